/** Scripted expo-network. */
export const nativeNetwork = { isOnline: true };

export function resetNativeNetwork() {
  nativeNetwork.isOnline = true;
}

export async function getNetworkStateAsync() {
  return { isConnected: nativeNetwork.isOnline, isInternetReachable: nativeNetwork.isOnline };
}
