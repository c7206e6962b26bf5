import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On Android the cross-platform functions drive the vibrator, even with touch feedback turned off.
// These two Android types exist in every version; `Confirm` and the toggles do not.

export function playSuccessHaptic(): void {
  if (Platform.OS === "android") {
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  } else {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}

export function playSelectionHaptic(): void {
  if (Platform.OS === "android") {
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click);
  } else {
    void Haptics.selectionAsync();
  }
}
