import { useSystemState } from '../contexts/SystemStateContext';
import { formatCount } from '../i18n/formatCount';
import type { CountFields } from '../types/dday';
import type { CountText } from '../types/widget';
import { useSettings } from './useAppStore';
import { useTranslator } from './useTranslator';

export function useCountText(fields: CountFields): CountText {
  return formatCount(fields, useSettings(), useSystemState().today, useTranslator().t);
}
