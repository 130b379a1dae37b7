// Access to the temporary copy of the project that globalSetup prebuilds.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

function getProjectPath(filePath) {
  return path.resolve(process.env.PROJECT_COPY_DIRECTORY, filePath);
}

function readText(filePath) {
  return fs.readFileSync(getProjectPath(filePath), 'utf8');
}

/** Lists files recursively. Each returned path starts with `directory`. */
function listFiles(directory) {
  return fs
    .readdirSync(getProjectPath(directory), { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => fs.statSync(getProjectPath(filePath)).isFile());
}

function runScript(scriptPath, args) {
  return execFileSync(process.execPath, [getProjectPath(scriptPath), ...args], {
    cwd: getProjectPath('.'),
    // Jest sets NODE_ENV to "test", which changes what Babel emits.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runExpo(args) {
  runScript('node_modules/expo/bin/cli', args);
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('node_modules/expo/bin/autolinking', args));
}

module.exports = { getProjectPath, listFiles, readText, runAutolinking, runExpo };
