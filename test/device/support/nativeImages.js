// The native halves of expo-image and expo-image-manipulator. An image file is the JSON of its
// properties, so any other content is unreadable.
import fs from 'node:fs';

import { convertUriToPath, readText, writeFile } from './nativeFileSystem';

/** The shared objects that hold a decoded image and have not been released. */
export const retainedObjects = new Set();

export const writeImage = (filePath, image) => writeFile(filePath, JSON.stringify(image));
export const readImage = (filePath) => JSON.parse(readText(filePath));

function decodeImage(uri) {
  return JSON.parse(fs.readFileSync(convertUriToPath(uri), 'utf8'));
}

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

function assertRetained(sharedObject) {
  if (!retainedObjects.has(sharedObject)) throw new Error('sharedObject was already released');
}

async function loadImage({ uri }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const { width, height, isAnimated } = decodeImage(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return createSharedObject({ width: width * scale, height: height * scale, isAnimated });
}

function createRenderedImage({ width, height, cropRect }) {
  const image = createSharedObject({
    width,
    height,
    saveAsync: async ({ format }) => {
      assertRetained(image);
      const uri = writeImage('cache/ImageManipulator/output', { width, height, cropRect, format });
      return { uri, width, height };
    },
  });
  return image;
}

function createContext(source) {
  if (source.isAnimated) throw new Error('The drawable cannot be converted to a bitmap');
  const changes = {};
  function applyChange(change) {
    Object.assign(changes, change);
    return context;
  }
  const context = createSharedObject({
    crop: (cropRect) => applyChange({ cropRect, width: cropRect.width, height: cropRect.height }),
    resize: applyChange,
    renderAsync: async () => {
      assertRetained(context);
      const image = typeof source === 'string' ? decodeImage(source) : source;
      return createRenderedImage({ ...image, ...changes });
    },
  });
  return context;
}

export function createImageModules() {
  retainedObjects.clear();
  return {
    ExpoImage: { loadAsync: jest.fn(loadImage), clearDiskCache: jest.fn(async () => true) },
    ExpoImageManipulator: { manipulate: createContext },
  };
}
