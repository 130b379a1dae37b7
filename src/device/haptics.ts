import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../types/device';

// A phone without a haptic engine may reject; the feedback is optional.
function ignoreRejection(): void {}

export const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreRejection),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreRejection),
};
