import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { pickPhotoForDraft } from '../services/interruptedEdit';
import { discardPhoto, importPhoto } from '../services/photos';
import type { EditorParams } from '../types/navigation';
import type { PickedPhoto } from '../types/photo';
import type { DDayForm } from './useDDayForm';
import { useTranslator } from './useTranslator';

interface PhotoPicking {
  isPicking: boolean;
  pickPhoto(): void;
}

/** Picks a photo into `form`, then opens the Photo Framer. */
export function usePhotoPicking(
  form: DDayForm,
  { shouldPickPhoto = false, pendingPhoto }: EditorParams,
): PhotoPicking {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { t } = useTranslator();
  const picksOnMount = shouldPickPhoto || pendingPhoto !== undefined;
  const [isPicking, setIsPicking] = useState(picksOnMount);
  const isMountedRef = useRef(false);

  async function attachPhoto(knownPhoto?: PickedPhoto): Promise<void> {
    const pickedPhoto = knownPhoto ?? (await pickPhotoForDraft(services, form.ddayId, form.draft));
    if (!pickedPhoto) return;
    const photo = await importPhoto(services, pickedPhoto);
    // The user can leave the Editor while a large photo is being copied.
    if (!isMountedRef.current) {
      discardPhoto(services, photo.photoUri);
      return;
    }
    form.replacePhoto(photo);
    if (navigation.isFocused()) navigation.navigate('PhotoFramer', { photo });
  }

  function runPick(knownPhoto?: PickedPhoto): void {
    attachPhoto(knownPhoto)
      .catch((error: unknown) => {
        services.logError('attachPhoto failed', error);
        showToast(t('errors.photo'));
      })
      .finally(() => setIsPicking(false));
  }

  const handleMount = useEffectEvent(() => {
    if (picksOnMount) runPick(pendingPhoto);
  });
  useEffect(() => {
    isMountedRef.current = true;
    handleMount();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return {
    isPicking,
    pickPhoto: () => {
      setIsPicking(true);
      runPick();
    },
  };
}
