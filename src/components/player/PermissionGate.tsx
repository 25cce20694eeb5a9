import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { useOpenAppSettings } from "@/src/hooks/useOpenAppSettings";
import { usePermission } from "@/src/hooks/usePermission";
import { useServices } from "@/src/hooks/useServices";

import { PlayerMessage, type PlayerMessageProps } from "./PlayerMessage";
import { PlayerBody, PlayerFooter } from "./PlayerScreen";

/** The AppPlatform member whose permission is needed. */
type AudioInput = "recognizer" | "microphone";

type Explanations = Record<"undetermined" | "denied", PlayerMessageProps>;

const MICROPHONE_EXPLANATIONS: Explanations = {
  undetermined: {
    icon: "microphone",
    title: "Let Hoi Hau hear you",
    message:
      "To check how you sound, Hoi Hau needs your microphone. It only listens while you record.",
  },
  denied: {
    icon: "microphone-slash",
    title: "Hoi Hau can’t hear you",
    message: "To check how you sound, allow the microphone for Hoi Hau in Settings.",
  },
};

const IOS_RECOGNIZER_EXPLANATIONS: Explanations = {
  undetermined: {
    ...MICROPHONE_EXPLANATIONS.undetermined,
    message:
      "To check how you sound, Hoi Hau needs speech recognition and your microphone, so you’ll be asked twice. It only listens while you record.",
  },
  denied: {
    ...MICROPHONE_EXPLANATIONS.denied,
    message:
      "To check how you sound, allow both the microphone and speech recognition for Hoi Hau in Settings.",
  },
};

function needsSpeechPermission(input: AudioInput): boolean {
  return input === "recognizer" && Platform.OS === "ios";
}

export function getPermissionExplanations(input: AudioInput): Explanations {
  return needsSpeechPermission(input) ? IOS_RECOGNIZER_EXPLANATIONS : MICROPHONE_EXPLANATIONS;
}

export function OpenSettingsButton(): ReactNode {
  const openSettings = useOpenAppSettings();
  return <Button variant="playerPrimary" icon="cog" label="Open Settings" onPress={openSettings} />;
}

type Props = {
  input: AudioInput;
  /** Offered after a denial on iOS, where the microphone alone may still be allowed. */
  microphoneOnlyAction?: ReactNode;
  /** A PlayerScreen's content. It mounts once the permission is granted. */
  children: ReactNode;
};

/** Asks before the record button appears, because a system prompt would cancel the press on it. */
export function PermissionGate({ input, microphoneOnlyAction, children }: Props): ReactNode {
  const { status, requestPermission } = usePermission(useServices().platform[input]);
  if (status === null) return null;
  if (status === "granted") return children;

  return (
    <>
      <PlayerBody>
        <PlayerMessage {...getPermissionExplanations(input)[status]} />
      </PlayerBody>
      <PlayerFooter>
        {status === "denied" ? (
          <>
            <OpenSettingsButton />
            {needsSpeechPermission(input) && microphoneOnlyAction}
          </>
        ) : (
          <Button variant="playerPrimary" label="Continue" onPress={requestPermission} />
        )}
      </PlayerFooter>
    </>
  );
}
