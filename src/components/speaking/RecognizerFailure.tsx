import type { ReactNode } from "react";

import { OpenSettingsButton } from "@/src/components/player/OpenSettingsButton";
import { getPermissionExplanations } from "@/src/components/player/permissionExplanations";
import { PlayerMessage, type PlayerMessageProps } from "@/src/components/player/PlayerMessage";
import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { UnsavedAttemptsNotice } from "@/src/components/recognition/UnsavedAttemptsNotice";
import { Button } from "@/src/components/ui/Button";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import type { OfflineModel } from "@/src/hooks/recording/useOfflineModel";
import type { BlockingFailure } from "@/src/hooks/recording/useRecognizerStatus";

import { OfflineModelNotice } from "./OfflineModelNotice";

const FAILURE_MESSAGES: Record<BlockingFailure, PlayerMessageProps> = {
  unavailable: {
    icon: "comment-slash",
    title: "Speech recognition for Cantonese isn't available on this device",
    message: "You can still record yourself, see your pitch and compare it with the model voice.",
  },
  offline: {
    icon: "plane",
    title: "You’re offline",
    message:
      "Scoring needs a connection here, so that attempt wasn’t saved. Record and compare works offline.",
  },
  permissionDenied: getPermissionExplanations("recognizer").denied,
};

type ButtonProps = { isPrimary?: boolean; onPress(): void };

export function RecordAndCompareButton({ isPrimary = false, onPress }: ButtonProps): ReactNode {
  return (
    <Button
      variant={isPrimary ? "playerPrimary" : "playerSecondary"}
      label="Record and compare"
      onPress={onPress}
    />
  );
}

type Props = {
  failure: BlockingFailure;
  recorder: AttemptRecorder;
  offlineModel: OfflineModel;
  onRecordAndCompare(): void;
};

export function RecognizerFailure({
  failure,
  recorder,
  offlineModel,
  onRecordAndCompare,
}: Props): ReactNode {
  const isDenied = failure === "permissionDenied";
  return (
    <>
      <PlayerBody>
        <PlayerMessage {...FAILURE_MESSAGES[failure]} />
        <UnsavedAttemptsNotice saving={recorder.saving} />
        {!isDenied && <OfflineModelNotice model={offlineModel} />}
      </PlayerBody>
      <PlayerFooter>
        {isDenied && <OpenSettingsButton />}
        <RecordAndCompareButton isPrimary={!isDenied} onPress={onRecordAndCompare} />
        {failure === "offline" && (
          <Button
            variant="playerSecondary"
            label="Try again"
            onPress={recorder.clearBlockingFailure}
          />
        )}
      </PlayerFooter>
    </>
  );
}
