import './preview.css';

import { registerRootComponent } from 'expo';

import { Preview } from './Preview';
import { loadPreviewDevice } from './previewDevice';

void loadPreviewDevice().then((device) => registerRootComponent(() => <Preview device={device} />));
