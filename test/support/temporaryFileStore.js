import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const temporaryDirectories = [];

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tillsince-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0))
    fs.rmSync(directory, { recursive: true, force: true });
}

/** A FileStore on a temporary directory, which is deleted after the test. */
export function createTemporaryFileStore() {
  let rootDirectory = createTemporaryDirectory();
  const resolvePath = (filePath) => path.join(rootDirectory, filePath);

  function listPaths(directoryPath) {
    if (!fs.existsSync(resolvePath(directoryPath))) return [];
    return fs.readdirSync(resolvePath(directoryPath), { withFileTypes: true }).flatMap((entry) => {
      const entryPath = `${directoryPath}/${entry.name}`;
      return entry.isDirectory() ? listPaths(entryPath) : entryPath;
    });
  }

  return {
    readFile: (filePath) => new Uint8Array(fs.readFileSync(resolvePath(filePath))),
    writeFile: (filePath, bytes) => {
      fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
      fs.writeFileSync(resolvePath(filePath), bytes);
    },
    deleteFile: (filePath) => fs.rmSync(resolvePath(filePath), { force: true }),
    hasFile: (filePath) => fs.existsSync(resolvePath(filePath)),
    listPaths,
    resolveUri: (filePath) => `file://${resolvePath(filePath)}`,
    /** Moves every file under another root, as an iOS app update does. */
    moveRootDirectory: () => {
      const movedDirectory = path.join(createTemporaryDirectory(), 'moved');
      fs.renameSync(rootDirectory, movedDirectory);
      rootDirectory = movedDirectory;
    },
  };
}
