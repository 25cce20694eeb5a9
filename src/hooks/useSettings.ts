import type { Settings } from "@/src/domain/settings/settings";
import { changeSettings } from "@/src/state/settingsSlice";

import { useBatchMutation } from "./mutations/useBatchMutation";
import { useAppSelector, useAppStore } from "./useAppStore";
import { useServices } from "./useServices";

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

/** Returns a function that applies changes at once and then stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { storage } = useServices();
  const store = useAppStore();
  const { writeBatch } = useBatchMutation({
    // Reads the current values, because a setting can change again before Retry.
    write(names: string[]) {
      const { settings } = store.getState();
      const changedEntries = Object.entries(settings).filter(([name]) => names.includes(name));
      return storage.settings.saveSettings(Object.fromEntries(changedEntries));
    },
    scopes: [],
    errorMessage: "Couldn’t save this setting.",
  });

  return (changes) => {
    store.dispatch(changeSettings(changes));
    writeBatch(Object.keys(changes));
  };
}
