import './preview.css';

import { registerRootComponent } from 'expo';

import { Preview } from './Preview';
import { loadPreviewDevice } from './previewDevice';
import { enableRowDragging } from './rowDragging';

enableRowDragging();
void loadPreviewDevice().then((device) => registerRootComponent(() => <Preview device={device} />));
