import { getNetworkStateAsync } from "expo-network";

import { createExpoNetwork } from "@/src/platform/network/expoNetwork";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])("resolves isOnline for the state %j with %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await createExpoNetwork().isOnline()).toBe(expected);
});

test("assumes a connection when the state cannot be read", async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error("Unable to access network state"));

  expect(await createExpoNetwork().isOnline()).toBe(true);
});
