import type { Device } from "@/src/platform/device/Device";

/** A test scripts the device by assigning `isScreenReaderEnabled` and `clipboardText`. */
type FakeDevice = Device & {
  isScreenReaderEnabled: boolean;
  isKeptAwake: boolean;
  clipboardText: string;
};

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    isScreenReaderEnabled: false,
    isKeptAwake: false,
    clipboardText: "",
    playHaptic: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    readClipboardText: async () => device.clipboardText,
    keepScreenAwake() {
      device.isKeptAwake = true;
      return () => {
        device.isKeptAwake = false;
      };
    },
    observeScreenReader(listener) {
      listener(device.isScreenReaderEnabled);
      return () => {};
    },
  };
  return device;
}
