const fs = require('node:fs');

const { getProjectPath, readText, runExpo } = require('./support/projectCopy');

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_ANDROID_BYTECODE_BYTES = 4_600_000;
const MAX_ANDROID_ASSET_BYTES = 1_800_000;

let fileMetadata;

function readExportedFile(filePath) {
  return fs.readFileSync(getProjectPath(`dist/${filePath}`));
}

beforeAll(() => {
  runExpo(['export', '--platform', 'android', '--platform', 'ios', '--source-maps']);
  ({ fileMetadata } = JSON.parse(readText('dist/metadata.json')));
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    const bytecode = readExportedFile(fileMetadata[platform].bundle);

    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('has index.ts and no module from dev/ or test/', () => {
    const { sources } = JSON.parse(readExportedFile(`${fileMetadata[platform].bundle}.map`));

    expect(sources).toContain('/index.ts');
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test('Android bytecode is at most 4.6 MB with its debug information', () => {
  // Without --source-maps, the debug information stays in the bytecode.
  runExpo(['export', '--platform', 'android', '--output-dir', 'dist/embedded']);
  const { bundle } = JSON.parse(readText('dist/embedded/metadata.json')).fileMetadata.android;
  const byteCount = readExportedFile(`embedded/${bundle}`).length;

  expect(byteCount).toBeLessThanOrEqual(MAX_ANDROID_BYTECODE_BYTES);
});

test('Android assets total at most 1.8 MB', () => {
  const assetPaths = new Set(fileMetadata.android.assets.map((asset) => asset.path));
  const byteCount = Buffer.concat([...assetPaths].map(readExportedFile)).length;

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_ANDROID_ASSET_BYTES);
});
