import { useServices } from '../contexts/ServicesContext';
import { useSystemState } from '../contexts/SystemStateContext';
import { createWidgetContent } from '../services/widgets/widgetContent';
import type { Size } from '../types/geometry';
import type { WidgetContent, WidgetDraft } from '../types/widget';
import { useDDay, useSettings } from './useAppStore';
import { useTranslator } from './useTranslator';

export function useWidgetContent(draft: WidgetDraft, size: Size): WidgetContent {
  const dday = useDDay(draft.ddayId);
  const settings = useSettings();
  const { today } = useSystemState();
  const { t } = useTranslator();
  const { photoStorage } = useServices();
  return createWidgetContent({ style: draft, dday, size }, { settings, today, t, photoStorage });
}
