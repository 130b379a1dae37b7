import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useConfirmDiscard } from './useConfirmation';

/**
 * Asks before any navigation removes a screen with unsaved changes, including Android's back button
 * and iOS's swipe. Returns a function that closes the screen without asking.
 */
export function useUnsavedChangesGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);
  const isPromptOpenRef = useRef(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    // A second tap can arrive before the dialog appears, and its action would close another screen.
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    const isConfirmed = await confirmDiscard();
    isPromptOpenRef.current = false;
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  // Navigates after the render that disables the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
