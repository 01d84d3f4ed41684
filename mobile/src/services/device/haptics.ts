import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ignoreError } from '../appError';
import type { Haptics } from '../services';

const PLAY_BY_FEEDBACK = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    PLAY_BY_FEEDBACK[feedback]().catch(ignoreError);
  },
};
