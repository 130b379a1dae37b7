import {
  dragPhoto,
  getPhotoPlacement,
  layOutFramer,
  pickPhoto,
  pinchPhoto,
} from '../support/photoActions';
import { restartApp } from '../support/renderApp';
import { openEditor } from '../support/screenActions';
import { pressButton } from '../support/userActions';

test('photo framing: the thumbnail and Detail show a 2× zoom and a drag after a restart', async () => {
  const device = await openEditor();

  await pickPhoto(device, 'Add photo');
  await layOutFramer();
  await pinchPhoto(2);
  await dragPhoto(100, -75);
  await pressButton('Done');
  await pressButton('Save');
  await restartApp(device);

  const expectedPlacement = { left: -25, top: -75, width: 200 };
  expect(getPhotoPlacement()).toEqual(expectedPlacement);
  await pressButton(/^Exam,/);
  expect(getPhotoPlacement()).toEqual(expectedPlacement);
});
