import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';

import { NO_PHOTO } from '../constants/photo';
import { useServices } from '../contexts/ServicesContext';
import { useSystemState } from '../contexts/SystemStateContext';
import { discardPhoto } from '../services/photos';
import { saveDDay } from '../store/ddayThunks';
import type { DDayDraft } from '../types/dday';
import type { EditorParams } from '../types/navigation';
import type { PhotoFields } from '../types/photo';
import { createEmptyDraft } from '../utils/ddayDraft';
import { clampToSupportedDates } from '../utils/localDate';
import { hasDifferentFields } from '../utils/objects';
import { ddayDraftSchema, STRIP_UNKNOWN_KEYS } from '../utils/schemas';
import { useDDay } from './useAppStore';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { useWrite } from './useWrite';

export interface DDayForm {
  ddayId: string;
  draft: DDayDraft;
  isNew: boolean;
  isValid: boolean;
  /** Whether the user has edited `field` and its value is invalid. */
  hasError(field: keyof DDayDraft): boolean;
  changeDraft(changes: Partial<DDayDraft>): void;
  replacePhoto(photo: PhotoFields): void;
  saveAndClose(): void;
}

export function useDDayForm(params: EditorParams): DDayForm {
  const services = useServices();
  const runWrite = useWrite();
  const { today } = useSystemState();
  // The id exists before the first save, so a second tap on Save updates the same row.
  const [ddayId] = useState(() => params.ddayId ?? nanoid());
  const storedDDay = useDDay(ddayId);
  const [isNew] = useState(storedDDay === null);
  // A link can open Detail above this form and delete the D-day. Save then creates it again.
  const [initialDraft] = useState<DDayDraft>(() =>
    storedDDay
      ? { ...storedDDay, ...NO_PHOTO }
      : createEmptyDraft(params.initialDate ?? clampToSupportedDates(today)),
  );
  const [changes, setChanges] = useState<Partial<DDayDraft>>(params.restoredDraft ?? {});

  const baseDraft = storedDDay ?? initialDraft;
  const editedDraft = { ...baseDraft, ...changes };
  const draft =
    params.framedPhoto?.photoUri === editedDraft.photoUri
      ? { ...editedDraft, ...params.framedPhoto }
      : editedDraft;
  const validation = ddayDraftSchema.try(draft, STRIP_UNKNOWN_KEYS);
  const invalidFields = validation.ok ? [] : validation.issues.map(({ path }) => path[0]);

  function discardUnsavedPhoto(): void {
    if (draft.photoUri !== baseDraft.photoUri) discardPhoto(services, draft.photoUri);
  }

  const closeScreen = useUnsavedChangesGuard(
    hasDifferentFields(baseDraft, draft),
    discardUnsavedPhoto,
  );

  function changeDraft(newChanges: Partial<DDayDraft>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  return {
    ddayId,
    draft,
    isNew,
    isValid: validation.ok,
    hasError: (field) => field in changes && invalidFields.includes(field),
    changeDraft,
    replacePhoto: (photo) => {
      discardUnsavedPhoto();
      changeDraft(photo);
    },
    saveAndClose: () => {
      if (!runWrite(saveDDay(ddayId, draft))) return;
      services.haptics.playImpact();
      closeScreen();
    },
  };
}
