import type { SpeakingAttempt } from "@/src/domain/records/types";
import { useBatchMutation } from "@/src/hooks/mutations/useBatchMutation";
import { useServices } from "@/src/hooks/useServices";
import { saveSpeakingAttempt } from "@/src/services/speaking/recordingRetention";

export type AttemptSaving = {
  unsavedCount: number;
  /** Also saves the attempts whose save failed earlier. */
  saveAttempt(attempt: SpeakingAttempt): void;
  retrySave(): void;
};

export function useAttemptSaving(): AttemptSaving {
  const { storage, platform } = useServices();
  const { failedCount, writeBatch } = useBatchMutation({
    async write(attempts: SpeakingAttempt[]) {
      for (const attempt of attempts) {
        await saveSpeakingAttempt(storage.speakingAttempts, platform.files, attempt);
      }
    },
    scopes: ["history"],
    errorMessage: "Couldn’t save your attempt.",
  });

  return {
    unsavedCount: failedCount,
    saveAttempt: (attempt) => writeBatch([attempt]),
    retrySave: () => writeBatch([]),
  };
}
