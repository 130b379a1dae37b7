import { applyLanguagePreference, resolveLanguage } from '../../src/i18n/resolveLanguage';

test.each([
  [['en-GB'], 'en'],
  [['ko-KR'], 'ko'],
  [['ja-JP-u-ca-japanese'], 'ja'],
  [['es-419'], 'es'],
  [['pt-BR'], 'pt'],
  [['pt-PT'], 'pt'],
  [['vi'], 'vi'],
  [['id-ID'], 'id'],
  [['in-ID'], 'id'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['ZH_tw'], 'zh-Hant'],
  [['fr-FR'], 'en'],
  [['kok-IN'], 'en'],
  [['ca-ES'], 'en'],
  [[''], 'en'],
  [[], 'en'],
  [['fr-FR', 'ja-JP', 'ko-KR'], 'ja'],
  [['en-US', 'ko-KR'], 'en'],
])('resolveLanguage maps %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  ['system', 'ko'],
  ['en', 'en'],
])('applyLanguagePreference maps %s to %s on a Korean system', (preference, expectedLanguage) => {
  expect(applyLanguagePreference(preference, 'ko')).toBe(expectedLanguage);
});
