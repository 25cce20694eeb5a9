import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/src/components/ui/Button";
import { DelayedSpinner, LOAD_FAILURE_MESSAGE } from "@/src/components/ui/QueryFallback";

import { PlayerMessage } from "./PlayerMessage";
import { PlayerBody, PlayerFooter } from "./PlayerScreen";

/** QueryFallback for a PlayerScreen. */
export function PlayerQueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.isError) return <DelayedSpinner color="onPlayer" />;
  return (
    <>
      <PlayerBody>
        <PlayerMessage icon="exclamation" {...LOAD_FAILURE_MESSAGE} />
      </PlayerBody>
      <PlayerFooter>
        <Button variant="playerPrimary" label="Retry" onPress={() => query.refetch()} />
      </PlayerFooter>
    </>
  );
}
