import { getStringAsync } from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import noop from "lodash/noop";
import uniqueId from "lodash/uniqueId";
import { AccessibilityInfo, Linking } from "react-native";

import type { Device, HapticKind } from "./Device";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createExpoDevice(): Device {
  return {
    playHaptic(kind: HapticKind): void {
      // A device without a vibrator rejects.
      HAPTIC_EFFECTS[kind]().catch(noop);
    },
    keepScreenAwake(): () => void {
      // With a shared tag, the first caller to finish would release the screen for all of them.
      const tag = uniqueId("keepAwake");
      // Android rejects both calls once the activity is destroyed, which also releases the screen.
      activateKeepAwakeAsync(tag).catch(noop);
      return () => void deactivateKeepAwake(tag).catch(noop);
    },
    observeScreenReader(listener: (isEnabled: boolean) => void): () => void {
      void AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    readClipboardText: () => getStringAsync(),
  };
}
