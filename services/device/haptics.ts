import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticName, Haptics } from '../feedback';

const EFFECTS: Record<HapticName, () => Promise<void>> = {
  // A stronger impact would shake a phone that leans on something.
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play(name) {
    void EFFECTS[name]();
  },
};
