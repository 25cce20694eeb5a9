import { createExpoDevice } from "@/src/platform/device/expoDevice";

/** The native modules keep the screen on while this set is not empty. */
const mockActiveTags = new Set();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test("keeps the screen awake until the last of two overlapping callers releases it", () => {
  const device = createExpoDevice();
  const releaseFirst = device.keepScreenAwake();
  const releaseSecond = device.keepScreenAwake();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
