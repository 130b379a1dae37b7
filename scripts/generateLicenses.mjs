// Writes the license texts of every package in the app: those in the two JavaScript bundles, and
// the direct dependencies, some of which contribute only native code.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'src/constants/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

/** @param {string} filePath */
function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** @returns {string[]} */
function listBundledDirectories() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tillsince-licenses-'));
  try {
    const exportArguments = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    execFileSync('npx', ['expo', 'export', ...exportArguments], {
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
    return fs
      .readdirSync(outputDirectory, { recursive: true })
      .filter((filePath) => filePath.endsWith('.map'))
      .flatMap((filePath) => readJson(path.join(outputDirectory, filePath)).sources)
      .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? []);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * @param {string} directory
 * @returns {{ name: string, license: string, paragraphs: string[] }}
 */
function readLicense(directory) {
  const { name, license, author, homepage } = readJson(path.join(directory, 'package.json'));
  const texts = fs
    .readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'));
  // A package that ships no license file is credited from its manifest.
  const text = (texts.length > 0 ? texts : [license, author?.name ?? author, homepage]).join(
    '\n\n',
  );
  const paragraphs = text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license, paragraphs: paragraphs.filter(Boolean) };
}

const directDirectories = Object.keys(readJson('package.json').dependencies).map(
  (name) => `node_modules/${name}`,
);
const directories = new Set([...listBundledDirectories(), ...directDirectories]);
const licensesByName = new Map(
  [...directories].map(readLicense).map((license) => [license.name, license]),
);
const licenses = [...licensesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);

// Most packages share their paragraphs, so each is stored once.
const paragraphs = [...new Set(licenses.flatMap((license) => license.paragraphs))];
const packages = licenses.map((license) => ({
  name: license.name,
  license: license.license,
  paragraphIndexes: license.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}));
const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
fs.writeFileSync(
  OUTPUT_PATH,
  await format(JSON.stringify({ packages, paragraphs }), prettierOptions),
);
