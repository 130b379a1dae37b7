// Android may destroy the activity, and the Editor's form with it, while the photo picker is open.
import * as v from '@badrap/valita';

import { MINUTE_MS } from '../constants/time';
import type { DDayDraft } from '../types/dday';
import type { EditorParams } from '../types/navigation';
import type { PickedPhoto } from '../types/photo';
import { ddayDraftSchema, idSchema } from '../utils/schemas';
import type { AppServices } from './appServices';
import {
  deletePendingDraft,
  readPendingDraft,
  writePendingDraft,
} from './database/pendingDraftRepository';
import { runOptionalTask } from './optionalTask';

const DRAFT_LIFETIME_MS = 60 * MINUTE_MS;

// The text of an unfinished form may be empty or too long.
const pendingEditSchema = v.object({
  ddayId: idSchema,
  draft: ddayDraftSchema.extend({ title: v.string(), note: v.string() }),
});

/** Opens the photo picker, and stores the form for as long as the picker is open. */
export async function pickPhotoForDraft(
  services: AppServices,
  ddayId: string,
  draft: DDayDraft,
): Promise<PickedPhoto | null> {
  const { database, clock, photoPicker } = services;
  void runOptionalTask(services, 'writePendingDraft', () =>
    writePendingDraft(
      database,
      'editor',
      { ddayId, draft },
      clock.getEpochMs() + DRAFT_LIFETIME_MS,
    ),
  );
  try {
    return await photoPicker.pickPhoto();
  } finally {
    void runOptionalTask(services, 'deletePendingDraft', () =>
      deletePendingDraft(database, 'editor'),
    );
  }
}

/** Returns the Editor parameters that resume an interrupted pick, once, else null. */
export async function takeInterruptedEdit(services: AppServices): Promise<EditorParams | null> {
  const { database, clock, photoPicker, createdPhotoUris } = services;
  const pendingEdit = readPendingDraft(database, 'editor', pendingEditSchema, clock.getEpochMs());
  // An expired draft is deleted too, because it holds the user's text.
  deletePendingDraft(database, 'editor');
  if (!pendingEdit) return null;

  const { ddayId, draft } = pendingEdit;
  if (draft.photoUri !== null) createdPhotoUris.add(draft.photoUri);
  const editorParams: EditorParams = { ddayId, restoredDraft: draft };
  await runOptionalTask(services, 'getPendingPhoto', async () => {
    editorParams.pendingPhoto = (await photoPicker.getPendingPhoto()) ?? undefined;
  });
  return editorParams;
}
