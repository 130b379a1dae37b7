const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { APPLE_TEAM_ID } = require('./expectedValues');
const deleteProjectCopy = require('./globalTeardown');
const { runExpo } = require('./projectCopy');

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../../..');
const EXCLUDED_PATHS = [
  '.expo',
  '.git',
  'android',
  'dist',
  'ios',
  'node_modules',
  'targets/widget/Info.plist',
  'targets/widget/Localizable.xcstrings',
  'test-results',
].map((relativePath) => path.join(CHECKOUT_DIRECTORY, relativePath));

module.exports = function prebuildProjectCopy() {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'tillsince-native-')));
  process.env.PROJECT_COPY_DIRECTORY = directory;
  process.env.APPLE_TEAM_ID = APPLE_TEAM_ID;

  try {
    fs.cpSync(CHECKOUT_DIRECTORY, directory, {
      recursive: true,
      filter: (sourcePath) => !EXCLUDED_PATHS.includes(sourcePath),
    });
    fs.symlinkSync(
      path.join(CHECKOUT_DIRECTORY, 'node_modules'),
      path.join(directory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install']);
  } catch (error) {
    // Jest skips globalTeardown when globalSetup throws.
    deleteProjectCopy();
    throw error;
  }
};
