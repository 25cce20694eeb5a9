import { useNavigation } from "@react-navigation/native";

import type { SpeakingAttempt } from "@/src/domain/records/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useServices } from "@/src/hooks/useServices";
import { saveSpeakingAttempt } from "@/src/services/speaking/recordingRetention";

export type AttemptSaving = {
  unsavedCount: number;
  /** Also saves the attempts whose save failed earlier. */
  saveAttempt(attempt: SpeakingAttempt): void;
  retrySave(): void;
};

/** Reports a failure in `unsavedCount` while the screen is focused, and in a toast afterwards. */
export function useAttemptSaving(): AttemptSaving {
  const { storage, platform } = useServices();
  const navigation = useNavigation();

  async function writeAttempts(attempts: SpeakingAttempt[]): Promise<void> {
    for (const attempt of attempts) {
      await saveSpeakingAttempt(storage.speakingAttempts, platform.files, attempt);
    }
  }

  const {
    mutate,
    variables: submittedAttempts = [],
    data: failedAttempts,
  } = useStorageMutation({
    write: (attempts: SpeakingAttempt[]) =>
      writeAttempts(attempts).then(
        () => [],
        (error: unknown) => (navigation.isFocused() ? attempts : Promise.reject(error)),
      ),
    scopes: ["history"],
    errorMessage: "Couldn’t save your attempt.",
  });
  // A pending write can still fail, and writing an attempt twice is idempotent.
  const unsavedAttempts = failedAttempts ?? submittedAttempts;

  return {
    unsavedCount: failedAttempts?.length ?? 0,
    saveAttempt: (attempt) => mutate([...unsavedAttempts, attempt]),
    retrySave: () => mutate(unsavedAttempts),
  };
}
