import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types/device';

// A phone without a haptic engine may reject; the feedback is optional.
function ignoreRejection(): void {}

/** On Android the iOS-style calls run the vibrator, even with the system's touch feedback off. */
function playFeedback(androidType: AndroidHaptics, playOnIos: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos();
  playback.catch(ignoreRejection);
}

export const haptics: Haptics = {
  playSelection: () => playFeedback(AndroidHaptics.Clock_Tick, selectionAsync),
  playImpact: () =>
    playFeedback(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Light)),
};
