import type { ReactNode } from "react";

import { PlayerMessage } from "@/src/components/player/PlayerMessage";
import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { openVoiceHelp } from "@/src/state/voiceSlice";

import { ButtonPair } from "./ButtonPair";

const MISSING_VOICE_TEXTS = {
  title: "This needs a Cantonese voice",
  message: "Your phone reads each question aloud. The voice is free, and works offline.",
};

const FAILED_VOICE_TEXTS = {
  title: "The question didn’t play",
  message: "Your phone’s Cantonese voice may need downloading.",
};

/** Replaces a question that cannot be heard, so that no guess is recorded. */
export function VoiceUnavailable({ onRetry }: { onRetry(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const isVoiceMissing = useIsVoiceMissing();
  const texts = isVoiceMissing ? MISSING_VOICE_TEXTS : FAILED_VOICE_TEXTS;
  const openHelp = (): void => void dispatch(openVoiceHelp());

  return (
    <>
      <PlayerBody>
        <PlayerMessage icon="volume-mute" {...texts} />
      </PlayerBody>
      <PlayerFooter>
        {isVoiceMissing ? (
          <Button variant="playerPrimary" label="How to install it" onPress={openHelp} />
        ) : (
          <ButtonPair
            secondary={{ label: "Help", onPress: openHelp }}
            primary={{ label: "Try again", onPress: onRetry }}
          />
        )}
      </PlayerFooter>
    </>
  );
}
