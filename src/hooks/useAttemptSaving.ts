import type { SpeakingAttempt } from "@/src/domain/records/types";
import { saveSpeakingAttempt } from "@/src/services/speaking/recordingRetention";

import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";

export type AttemptSaving = {
  unsavedCount: number;
  /** Also saves the attempts whose save failed earlier. */
  saveAttempt(attempt: SpeakingAttempt): void;
  retrySave(): void;
};

export function useAttemptSaving(): AttemptSaving {
  const { storage, platform } = useServices();
  const { isError, variables, mutate } = useStorageMutation({
    async write(attempts: SpeakingAttempt[]) {
      for (const attempt of attempts) {
        await saveSpeakingAttempt(storage.speakingAttempts, platform.files, attempt);
      }
    },
    scopes: ["history"],
    errorMessage: "Couldn’t save your attempt.",
  });
  const unsavedAttempts = isError ? variables : [];

  return {
    unsavedCount: unsavedAttempts.length,
    saveAttempt: (attempt) => mutate([...unsavedAttempts, attempt]),
    retrySave: () => mutate(unsavedAttempts),
  };
}
