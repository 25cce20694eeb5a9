import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PlayerMessage } from "@/src/components/player/PlayerMessage";
import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";

/** A PlayerScreen's content when the content pack has no tone set with the drill's tones. */
export function EmptyDrill(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <PlayerBody>
        <PlayerMessage
          icon="comment-slash"
          title="No words for this yet"
          message="Go back and choose another drill."
        />
      </PlayerBody>
      <PlayerFooter>
        <Button variant="playerPrimary" label="Go back" onPress={() => navigation.goBack()} />
      </PlayerFooter>
    </>
  );
}
