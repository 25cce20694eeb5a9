import { type ReactNode, useState } from "react";

import { PermissionGate } from "@/src/components/player/PermissionGate";
import { PlayerMessage } from "@/src/components/player/PlayerMessage";
import { PlayerBody, PlayerFooter, PlayerScreen } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { calibrateVoice } from "@/src/domain/pitch/calibrateVoice";
import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { useUpdateSettings } from "@/src/hooks/useSettings";

import { SetupRecorder } from "./SetupRecorder";

const STEP_MESSAGES = {
  introduction: {
    icon: "sliders-h",
    title: "Say six numbers",
    message:
      "Tone Coach needs to learn how high and low your voice goes. Your recordings aren’t kept, and never leave your phone.",
    buttonLabel: "Start",
  },
  failed: {
    icon: "comment-slash",
    title: "We couldn’t learn your voice",
    message: "We need to hear at least three of the numbers clearly. Try somewhere quieter.",
    buttonLabel: "Start again",
  },
  completed: {
    icon: "check",
    title: "Tone Coach knows your voice",
    message: "If its advice ever seems off, or someone else wants a turn, set it up again.",
    buttonLabel: "Start practising",
  },
};

export function VoiceSetup({ onFinish }: { onFinish(): void }): ReactNode {
  const updateSettings = useUpdateSettings();
  const [step, setStep] = useState<keyof typeof STEP_MESSAGES | "recording">("introduction");

  function saveProfile(recordings: PitchFrame[][]): void {
    const voiceProfile = calibrateVoice(recordings);
    if (voiceProfile) updateSettings({ voiceProfile });
    setStep(voiceProfile ? "completed" : "failed");
  }

  return (
    <PlayerScreen title="Set up your voice">
      {step === "recording" ? (
        <PermissionGate input="microphone">
          <SetupRecorder onFinish={saveProfile} />
        </PermissionGate>
      ) : (
        <>
          <PlayerBody>
            <PlayerMessage {...STEP_MESSAGES[step]} />
          </PlayerBody>
          <PlayerFooter>
            <Button
              variant="playerPrimary"
              label={STEP_MESSAGES[step].buttonLabel}
              onPress={() => (step === "completed" ? onFinish() : setStep("recording"))}
            />
          </PlayerFooter>
        </>
      )}
    </PlayerScreen>
  );
}
