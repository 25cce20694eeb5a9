import { v4 as createUuid } from "uuid";

import type { ToneWord } from "@/src/domain/content/types";
import { adaptProfile } from "@/src/domain/pitch/adaptProfile";
import type { ToneVerdict } from "@/src/domain/pitch/classifyTone";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";
import type { ToneCoachAttempt } from "@/src/domain/records/types";
import { useBatchMutation } from "@/src/hooks/mutations/useBatchMutation";
import { useAppStore } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { changeSettings } from "@/src/state/settingsSlice";

/**
 * Returns a function that stores a verdict, together with any whose save failed earlier, and the
 * `profile` that follows from it.
 */
export function useSaveToneVerdict(
  profile: VoiceProfile,
): (word: ToneWord, verdict: ToneVerdict) => void {
  const { storage, platform } = useServices();
  const store = useAppStore();
  const { writeBatch } = useBatchMutation({
    async write(attempts: ToneCoachAttempt[]) {
      for (const attempt of attempts) await storage.toneCoachAttempts.saveAttempt(attempt);
      await storage.settings.saveSettings({ voiceProfile: store.getState().settings.voiceProfile });
    },
    scopes: ["history"],
    errorMessage: "Couldn’t save your attempt.",
  });

  return ({ hanzi, jyutping, tone }, verdict) => {
    store.dispatch(changeSettings({ voiceProfile: adaptProfile(profile, verdict) }));
    const attempt = {
      id: createUuid(),
      hanzi,
      jyutping,
      targetTone: tone,
      heardTone: verdict.tones.at(0) ?? null,
      secondHeardTone: verdict.tones.at(1) ?? null,
      createdAt: platform.clock().toISOString(),
    };
    writeBatch([attempt]);
  };
}
