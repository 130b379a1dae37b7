import { nativeModules } from './support/nativeModules';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { encodeImage } from '../../src/device/imageEncoding';
import { getFileUri, listPaths, writeFile } from './support/nativeFileSystem';
import { readImage, retainedObjects, writeImage } from './support/nativeImages';

const SIZE = { width: 40, height: 30 };

function encodeFile(fileName, sourceUri = writeImage('documents/source', SIZE)) {
  const context = ImageManipulator.manipulate(sourceUri);
  return encodeImage(context, new File(Paths.document, 'photos', fileName));
}

function expectNoLeaks() {
  expect(listPaths('cache')).toEqual([]);
  expect(retainedObjects.size).toBe(0);
}

test.each([
  ['a.jpg', 'jpeg'],
  ['a.png', 'png'],
])('writes %s as %s and returns its size', async (fileName, format) => {
  expect(await encodeFile(fileName)).toEqual(SIZE);
  expect(readImage(`documents/photos/${fileName}`)).toEqual({ ...SIZE, format });
  expectNoLeaks();
});

test("excludes the destination's directory from backup", async () => {
  await encodeFile('a.jpg');

  expect(nativeModules.TillsinceSystem.excludeFromBackup).toHaveBeenCalledWith(
    getFileUri('documents/photos'),
  );
});

test('rejects and releases the context when the source is unreadable', async () => {
  await expect(encodeFile('a.jpg', writeFile('documents/source'))).rejects.toThrow('JSON');
  expectNoLeaks();
});

test('rejects and deletes the temporary file when the move fails', async () => {
  writeFile('documents/photos/a.jpg');

  await expect(encodeFile('a.jpg')).rejects.toThrow('EEXIST');
  expectNoLeaks();
});
