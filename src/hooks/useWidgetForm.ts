import { useRef, useState } from 'react';

import { DEFAULT_WIDGET_STYLE } from '../constants/widget';
import { useServices } from '../contexts/ServicesContext';
import { findWidgetDraft } from '../services/widgets/widgetConfigs';
import type { WidgetDraft } from '../types/widget';
import { hasDifferentFields } from '../utils/objects';
import { useDDay } from './useAppStore';
import { useSortedDDays } from './useSortedDDays';
import { useWriteErrorHandler } from './useWrite';

export interface WidgetForm {
  /** Undefined for a new widget. */
  widgetId?: string;
  draft: WidgetDraft;
  hasChanges: boolean;
  canSubmit: boolean;
  changeDraft(changes: Partial<WidgetDraft>): void;
  /** Disables the form and calls `onSubmit`. Reports a rejection and enables the form again. */
  submitDraft(onSubmit: (draft: WidgetDraft) => Promise<void>): void;
}

/** A widget without a D-day starts with `ddayId`, else with the first in the list. */
export function useWidgetForm(widgetId?: string, ddayId?: string): WidgetForm {
  const services = useServices();
  const ddays = useSortedDDays();
  const handleWriteError = useWriteErrorHandler();
  const [storedDraft] = useState(() =>
    widgetId === undefined ? null : findWidgetDraft(services, widgetId),
  );
  // The D-day of a pending draft may have been deleted.
  const storedDDay = useDDay(storedDraft?.ddayId ?? null);
  const [changes, setChanges] = useState<Partial<WidgetDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A second tap can arrive before the render that disables Save.
  const isSubmittedRef = useRef(false);

  function updateIsSubmitted(value: boolean): void {
    isSubmittedRef.current = value;
    setIsSubmitted(value);
  }

  const baseDraft = {
    ...DEFAULT_WIDGET_STYLE,
    ...storedDraft,
    ddayId: storedDDay?.id ?? ddayId ?? ddays.at(0)?.id ?? null,
  };
  const draft = { ...baseDraft, ...changes };
  return {
    widgetId,
    draft,
    hasChanges: !isSubmitted && hasDifferentFields(baseDraft, changes),
    canSubmit: !isSubmitted && draft.ddayId !== null,
    changeDraft: (newChanges) =>
      setChanges((previousChanges) => ({ ...previousChanges, ...newChanges })),
    submitDraft: (onSubmit) => {
      if (isSubmittedRef.current) return;
      updateIsSubmitted(true);
      onSubmit(draft).catch((error: unknown) => {
        handleWriteError(error);
        updateIsSubmitted(false);
      });
    },
  };
}
