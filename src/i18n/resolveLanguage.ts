import { LANGUAGES } from '../constants/options';
import type { Language, LanguagePreference } from '../types/settings';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh') {
    // A script subtag takes precedence over the region.
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Older Android versions report Indonesian by its obsolete code.
  if (primarySubtag === 'in') return 'id';
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Returns the first of the user's preferred languages that the app supports, else English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

export function applyLanguagePreference(
  preference: LanguagePreference,
  systemLanguage: Language,
): Language {
  return preference === 'system' ? systemLanguage : preference;
}
