import { getNetworkStateAsync } from "expo-network";

import type { Network } from "./Network";

export function createExpoNetwork(): Network {
  return {
    // An unknown state counts as online, so that a failure is not wrongly blamed on the connection.
    isOnline: () =>
      getNetworkStateAsync().then(
        (state) => state.isInternetReachable !== false,
        () => true,
      ),
  };
}
