import 'intl-pluralrules';

import { LANGUAGES } from '../../src/constants/options';
import nativeStrings from '../../src/i18n/native.json';
import { listKeys, readMessages, TRANSLATED_LANGUAGES } from '../support/translations';

const LUNAR_NAME_KEY_PATTERN = /^lunar\.(month|day)Names\./;
const PLACEHOLDER_PATTERN = /{{.*?}}/g;

const D_STYLE_TEXTS = {
  'count.dMinus': 'D-{{count}}',
  'count.dDay': 'D-Day',
  'count.dPlus': 'D+{{count}}',
  'milestones.countdown': 'D-{{count}}',
};
const LOANWORDS = { es: ['Widget', 'Widgets'], pt: ['Widget', 'Widgets'], id: ['Widget'] };

const englishMessages = readMessages('en');

function findText(messages, key) {
  return messages.find((message) => message.key === key)?.text;
}

function serializePlaceholders(text) {
  return (text?.match(PLACEHOLDER_PATTERN) ?? []).sort().join();
}

describe.each(TRANSLATED_LANGUAGES)('%s against English', (language) => {
  const messages = readMessages(language).filter(
    ({ key }) => !(language.startsWith('zh') && LUNAR_NAME_KEY_PATTERN.test(key)),
  );

  test('has no missing or extra key', () => {
    expect(listKeys(messages)).toEqual(listKeys(englishMessages));
  });

  test('has the same placeholders, with the same formats', () => {
    const mismatchedMessages = messages.filter(
      ({ key, text }) =>
        serializePlaceholders(text) !== serializePlaceholders(findText(englishMessages, key)),
    );

    expect(mismatchedMessages).toEqual([]);
  });

  test('leaves only D-style labels and loanwords in English', () => {
    const allowedTexts = [...Object.values(D_STYLE_TEXTS), ...(LOANWORDS[language] ?? [])];
    const untranslatedMessages = messages
      .filter(({ key, text }) => text === findText(englishMessages, key))
      .filter(({ text }) => /[a-z]/i.test(text.replace(PLACEHOLDER_PATTERN, '')))
      .filter(({ text }) => !allowedTexts.includes(text));

    expect(untranslatedMessages).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  test('has exactly its own plural forms of each plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    // Portuguese puts 0 in the `one` category, but writes "0 dias".
    const expectedForms = language === 'pt' ? ['zero', ...pluralCategories] : pluralCategories;
    const expectedKeys = listKeys(englishMessages.filter(({ pluralForm }) => pluralForm)).flatMap(
      (key) => expectedForms.map((pluralForm) => `${key}_${pluralForm}`),
    );

    const actualKeys = messages.flatMap(({ key, pluralForm }) =>
      pluralForm ? `${key}_${pluralForm}` : [],
    );

    expect(actualKeys.sort()).toEqual(expectedKeys.sort());
  });

  test('has no blank text other than span.separator', () => {
    expect(listKeys(messages.filter(({ text }) => text.trim() === ''))).toEqual(['span.separator']);
  });

  test('writes D-style labels as D-5, D-Day and D+5', () => {
    const texts = Object.keys(D_STYLE_TEXTS).map((key) => findText(messages, key));

    expect(texts).toEqual(Object.values(D_STYLE_TEXTS));
  });

  test.each([
    ['photo.missing', 'photo.adjust'],
    ['settings.defaultsFooter', 'editor.moreOptions'],
  ])('%s quotes the label %s', (hintKey, labelKey) => {
    expect(findText(messages, hintKey)).toContain(findText(messages, labelKey));
  });

  test('has the same widget prompt in native.json', () => {
    expect(nativeStrings[language].widget_choose_dday).toBe(
      findText(messages, 'widget.choosePrompt'),
    );
  });
});

test('ko follows no placeholder with a particle that depends on a final consonant', () => {
  const particlePattern = /}}[’”]?[은는이가을를과와으로]/;

  expect(readMessages('ko').filter(({ text }) => particlePattern.test(text))).toEqual([]);
});
