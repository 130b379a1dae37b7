import fs from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/constants/options';

const LOCALE_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');

export const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

function flattenMessages(node, keyPath) {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([name, child]) =>
      flattenMessages(child, [...keyPath, name]),
    );
  }
  const [key, pluralForm] = keyPath.join('.').split('_');
  return { key, pluralForm, text: node };
}

/** Returns `{ key, pluralForm, text }` for each string of a locale file. `key` has no plural suffix. */
export function readMessages(language) {
  const json = fs.readFileSync(path.join(LOCALE_DIRECTORY, `${language}.json`), 'utf8');
  return flattenMessages(JSON.parse(json), []);
}

/** Returns the distinct keys of `messages`, sorted. */
export function listKeys(messages) {
  return [...new Set(messages.map(({ key }) => key))].sort();
}
