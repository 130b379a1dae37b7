const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes a file when `platform` is prebuilt. `filePath` is relative to the project root.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{
 *   platform: 'android' | 'ios',
 *   filePath: string,
 *   contents: string,
 * }>}
 */
const withGeneratedFile = (config, { platform, filePath, contents }) =>
  withDangerousMod(config, [
    platform,
    async (modConfig) => {
      const absolutePath = path.join(modConfig.modRequest.projectRoot, filePath);
      await fs.mkdir(path.dirname(absolutePath), { recursive: true });
      await fs.writeFile(absolutePath, contents);
      return modConfig;
    },
  ]);

module.exports = withGeneratedFile;
