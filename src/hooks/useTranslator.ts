import { useTranslation } from 'react-i18next';

import { getTranslator, type Translator } from '../i18n/translator';
import type { Language } from '../types/settings';

export function useTranslator(): Translator {
  return getTranslator(useTranslation().i18n.language as Language);
}
