import AsyncStorage from "@react-native-async-storage/async-storage";

import type { FlagStore } from "./FlagStore";

export function createAsyncStorageFlagStore(): FlagStore {
  return {
    hasFlag: async (flag) => (await AsyncStorage.getItem(flag)) !== null,
    setFlag: (flag) => AsyncStorage.setItem(flag, "true"),
  };
}
