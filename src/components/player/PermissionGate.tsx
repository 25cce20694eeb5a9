import type { ReactNode } from "react";

import { Button } from "@/src/components/ui/Button";
import { usePermission } from "@/src/hooks/recording/usePermission";
import { useServices } from "@/src/hooks/useServices";

import { OpenSettingsButton } from "./OpenSettingsButton";
import {
  type AudioInput,
  getPermissionExplanations,
  needsSpeechPermission,
} from "./permissionExplanations";
import { PlayerMessage } from "./PlayerMessage";
import { PlayerBody, PlayerFooter } from "./PlayerScreen";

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
