import { format } from 'node:util';

import * as fc from 'fast-check';

import { deleteTemporaryDirectories } from './temporaryFileStore';

fc.configureGlobal({ seed: 20270107 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A test fails when it prints a warning or an error. One that expects it replaces the spy's implementation.
let printedMessages;

beforeEach(() => {
  printedMessages = [];
  for (const methodName of ['warn', 'error']) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...values) => printedMessages.push(format(...values)));
  }
});

afterEach(() => {
  deleteTemporaryDirectories();
  expect(printedMessages).toEqual([]);
});
