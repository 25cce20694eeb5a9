import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayerMessage, type PlayerMessageProps } from "@/src/components/player/PlayerMessage";
import { RECORDING_FAILURE_MESSAGES } from "@/src/components/player/recordingFailureMessages";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { formatCount } from "@/src/domain/formatCount";
import type { DisplayedOutcome, RetryableFailure } from "@/src/hooks/recording/useAttemptRecorder";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { CharacterComparison } from "./CharacterComparison";
import { ScoreHeader } from "./ScoreHeader";
import { ToneHintRow } from "./ToneHintRow";

const FAILURE_MESSAGES: Record<RetryableFailure, PlayerMessageProps> = {
  noSpeech: {
    icon: "comment-slash",
    title: "We didn’t hear anything",
    message: "Speak a little louder, or closer to your phone, and try again.",
  },
  ...RECORDING_FAILURE_MESSAGES,
};

export function AttemptFeedback({ outcome }: { outcome: DisplayedOutcome }): ReactNode {
  const { isCompact } = useLayout();
  if (outcome.status !== "scored") return <PlayerMessage {...FAILURE_MESSAGES[outcome.status]} />;

  const { score, matchedCount, targetCount, comparison, toneHints } = outcome.result;
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <ScoreHeader
        score={score}
        detail={`${matchedCount} of ${formatCount(targetCount, "character")} matched`}
      />
      <CharacterComparison comparison={comparison} />
      {toneHints.length > 0 && <Divider />}
      {toneHints.map((hint, index) => (
        <ToneHintRow key={index} hint={hint} />
      ))}
      {outcome.attempt.audioUri === null && (
        <Text variant="small" color="textMuted">
          Your phone didn’t keep the audio, so there’s no recording to play back.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16 },
  compactCard: { gap: 8, padding: 12 },
});
