import type { Settings } from "@/src/domain/settings/settings";
import { changeSettings } from "@/src/state/settingsSlice";

import { useAppDispatch, useAppSelector } from "./useAppStore";
import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

/** Returns a function that applies changes at once and then stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const { mutate: saveSettings } = useStorageMutation({
    write: storage.settings.saveSettings,
    scopes: [],
    errorMessage: "Couldn’t save this setting.",
  });

  return (changes) => {
    dispatch(changeSettings(changes));
    saveSettings(changes);
  };
}
