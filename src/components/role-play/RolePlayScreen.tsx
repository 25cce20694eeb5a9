import { type ReactNode, useState } from "react";

import { ItemFallback } from "@/src/components/item-detail/ItemFallback";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PlayerQueryFallback } from "@/src/components/player/PlayerQueryFallback";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import type { ContentItem } from "@/src/domain/content/types";
import {
  completeTurn,
  createRolePlaySession,
  recordResult,
  type RolePlaySession,
  startWeakLineRound,
} from "@/src/domain/role-play/rolePlaySession";
import { useItem } from "@/src/hooks/content/useItems";
import { useAttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import { usePermission } from "@/src/hooks/recording/usePermission";
import { useServices } from "@/src/hooks/useServices";

import { Conversation } from "./Conversation";
import { type RolePlayOptions, RolePlaySetup } from "./RolePlaySetup";
import { RolePlaySummary } from "./RolePlaySummary";
import { useUnscoredReason } from "./useUnscoredReason";

function RolePlay({ item }: { item: ContentItem }): ReactNode {
  const recorder = useAttemptRecorder();
  const permission = usePermission(useServices().platform.recognizer);
  const unscoredReason = useUnscoredReason(recorder, permission);
  const [options, setOptions] = useState<RolePlayOptions>({ role: "B", isEnglishOnly: false });
  const [session, setSession] = useState<RolePlaySession | null>(null);
  const needsPermission = permission.status === "undetermined" && !recorder.blockingFailure;

  async function startSession(): Promise<void> {
    if (needsPermission) await permission.requestPermission();
    setSession(createRolePlaySession(item.segments, options.role));
  }

  function updateSession(update: (current: RolePlaySession) => RolePlaySession): void {
    setSession((current) => current && update(current));
  }

  if (!session) {
    return (
      <PlayerScreen title="Role-play">
        <RolePlaySetup
          item={item}
          options={options}
          needsPermission={needsPermission}
          hasRecognizer={recorder.hasRecognizer}
          saving={recorder.saving}
          onChangeOptions={setOptions}
          onStart={startSession}
        />
      </PlayerScreen>
    );
  }

  return (
    <PlayerScreen title={item.english} progress={session.turnIndex / session.turns.length}>
      {session.turnIndex < session.turns.length ? (
        <Conversation
          session={session}
          isEnglishOnly={options.isEnglishOnly}
          recorder={recorder}
          unscoredReason={unscoredReason}
          onResult={(line, result) =>
            updateSession((current) => recordResult(current, line, result))
          }
          onTurnComplete={(line) => updateSession((current) => completeTurn(current, line))}
        />
      ) : (
        <RolePlaySummary
          session={session}
          saving={recorder.saving}
          onPractiseWeakLines={() => updateSession(startWeakLineRound)}
          onPlayAgain={() => setSession(null)}
        />
      )}
    </PlayerScreen>
  );
}

export function RolePlayScreen({ route }: RootScreenProps<"RolePlay">): ReactNode {
  const itemQuery = useItem(route.params.itemId);
  if (itemQuery.data === null) return <ItemFallback query={itemQuery} navigationButton="back" />;

  return (
    <CategoryTheme category="dialogue">
      {itemQuery.data ? (
        <RolePlay item={itemQuery.data} />
      ) : (
        <PlayerScreen title="Role-play">
          <PlayerQueryFallback query={itemQuery} />
        </PlayerScreen>
      )}
    </CategoryTheme>
  );
}
