import fs from 'node:fs';
import path from 'node:path';

import { listKeys, readMessages } from '../support/translations';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const sourceText = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => /\.tsx?$/.test(filePath))
  .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

// One pattern for each key that is a template literal, with a capture group for each substitution.
const templatePatterns = [...sourceText.matchAll(/\b(?:t|translateCount)\(\s*`(.+?)`/g)].map(
  ([, template]) => {
    const fixedParts = template.split(/\${.+?}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${fixedParts.join('(\\w+)')}$`);
  },
);

function hasStringLiteral(value) {
  return sourceText.includes(`'${value}'`);
}

/** A template uses `key` only when each substituted value is also a string literal in the source. */
function isKeyUsed(key) {
  return (
    hasStringLiteral(key) ||
    templatePatterns.some((pattern) => key.match(pattern)?.slice(1).every(hasStringLiteral))
  );
}

test('the source uses every English key', () => {
  expect(listKeys(readMessages('en')).filter((key) => !isKeyUsed(key))).toEqual([]);
});

test.each(['actions.rename', 'editor.repeatRules.biweekly'])(
  'isKeyUsed returns false for %s, which the source cannot produce',
  (key) => {
    expect(isKeyUsed(key)).toBe(false);
  },
);
