import { type ReactNode, useState } from "react";

import { AttemptBody } from "@/src/components/player/AttemptBody";
import { PlayerFooter } from "@/src/components/player/PlayerScreen";
import { AttemptFeedback } from "@/src/components/recognition/AttemptFeedback";
import { LiveSpeech } from "@/src/components/recognition/LiveSpeech";
import { UnsavedAttemptsNotice } from "@/src/components/recognition/UnsavedAttemptsNotice";
import type { Segment } from "@/src/domain/content/types";
import type { LineResult, RolePlaySession } from "@/src/domain/role-play/rolePlaySession";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import { EnglishPromptBubble, LineBubble } from "./LineBubble";
import { PartnerTurnControls } from "./PartnerTurnControls";
import { ScoredTurnControls } from "./ScoredTurnControls";
import { UnscoredReasonRow } from "./UnscoredReasonRow";
import { UnscoredTurnControls } from "./UnscoredTurnControls";
import type { UnscoredReason } from "./useUnscoredReason";

type Props = {
  session: RolePlaySession;
  isEnglishOnly: boolean;
  recorder: AttemptRecorder;
  unscoredReason: UnscoredReason | null;
  onResult(line: Segment, result: LineResult): void;
  onTurnComplete(line: Segment): void;
};

function getCaption({ role, results, turns, turnIndex }: RolePlaySession, line: Segment): string {
  if (line.speaker !== role) return `Speaker ${line.speaker}`;
  if (line === turns[turnIndex]) return "Your turn";
  const result = results[line.id];
  if (result === undefined) return "You";
  return result === "skipped" ? "You · skipped" : `You · scored ${result}`;
}

export function Conversation({
  session,
  isEnglishOnly,
  recorder,
  unscoredReason,
  onResult,
  onTurnComplete,
}: Props): ReactNode {
  const { role, turns, turnIndex } = session;
  const { liveSpeech, isChecking, saving } = recorder;
  // Feedback invites another attempt, and an unscored turn has no record button.
  const outcome = unscoredReason ? null : recorder.outcome;
  const [revealedLine, setRevealedLine] = useState<Segment | null>(null);
  const line = turns[turnIndex];
  const isLearnerTurn = line.speaker === role;
  const isLineHidden = isLearnerTurn && isEnglishOnly && revealedLine !== line;
  const hasFeedback = !liveSpeech && (outcome !== null || saving.unsavedCount > 0);
  useAnnouncement(isLearnerTurn ? `Your turn: ${line.english}` : null);

  const revealLine = (): void => setRevealedLine(line);

  function handleResult(result: LineResult): void {
    revealLine();
    onResult(line, result);
  }

  function handleComplete(): void {
    recorder.clearOutcome();
    onTurnComplete(line);
  }

  function renderBubble(turn: Segment): ReactNode {
    const caption = getCaption(session, turn);
    return (
      <LineBubble key={turn.id} line={turn} caption={caption} isLearner={turn.speaker === role} />
    );
  }

  // Each turn has its own key, because unmounting its controls stops the audio that they started.
  function renderControls(): ReactNode {
    const turnProps = { line, onComplete: handleComplete };
    if (!isLearnerTurn) return <PartnerTurnControls key={line.id} {...turnProps} />;
    return unscoredReason ? (
      <UnscoredTurnControls
        key={line.id}
        {...turnProps}
        isLineHidden={isLineHidden}
        onReveal={revealLine}
      />
    ) : (
      <ScoredTurnControls
        key={line.id}
        {...turnProps}
        recorder={recorder}
        onResult={handleResult}
      />
    );
  }

  return (
    <>
      <AttemptBody
        visibleSection={outcome ? "feedback" : "line"}
        liveSpeech={liveSpeech}
        lineText={line.hanzi}
        lineIndex={turnIndex}
        previousLines={turns.slice(0, turnIndex).map(renderBubble)}
        currentLine={
          isLineHidden ? (
            <EnglishPromptBubble line={line} onReveal={revealLine} />
          ) : (
            renderBubble(line)
          )
        }
        feedback={
          hasFeedback && (
            <>
              <UnsavedAttemptsNotice saving={saving} />
              {outcome && <AttemptFeedback outcome={outcome} />}
            </>
          )
        }
      />
      {liveSpeech && <LiveSpeech isSmall store={liveSpeech} isChecking={isChecking} />}
      <PlayerFooter>
        {unscoredReason && <UnscoredReasonRow {...unscoredReason} />}
        {renderControls()}
      </PlayerFooter>
    </>
  );
}
