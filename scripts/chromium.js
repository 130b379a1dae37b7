const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const NO_BACKGROUND_NETWORKING_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-quic',
  '--disable-sync',
  '--no-pings',
];

/** @returns {string} */
function findChromiumExecutable() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!fs.existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
    }
    return configuredPath;
  }

  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** @returns {import('@playwright/test').LaunchOptions} */
function getChromiumLaunchOptions() {
  return { executablePath: findChromiumExecutable(), args: NO_BACKGROUND_NETWORKING_FLAGS };
}

module.exports = { getChromiumLaunchOptions };
