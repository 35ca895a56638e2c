import * as ExpoHaptics from "expo-haptics";

import type { HapticPattern, Haptics } from "./haptics";

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  playPattern: (pattern) => void PLAYERS[pattern](),
};
