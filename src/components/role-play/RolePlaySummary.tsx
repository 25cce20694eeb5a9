import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RATING_LABELS } from "@/src/components/labels";
import { PlayerMessage } from "@/src/components/player/PlayerMessage";
import { GuardedPlayerFooter, PlayerBody } from "@/src/components/player/PlayerScreen";
import { ScoreHeader } from "@/src/components/recognition/ScoreHeader";
import { UnsavedAttemptsNotice } from "@/src/components/recognition/UnsavedAttemptsNotice";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Badge } from "@/src/components/ui/Badge";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import type { Segment } from "@/src/domain/content/types";
import { formatCount } from "@/src/domain/formatCount";
import {
  computeAverageScore,
  type LineResult,
  listLearnerLines,
  listWeakLines,
  type RolePlaySession,
} from "@/src/domain/role-play/rolePlaySession";
import { getRating } from "@/src/domain/scoring/scoreAttempt";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import type { AttemptSaving } from "@/src/hooks/recording/useAttemptSaving";

const BADGE_COLORS = { great: "success", close: "primary", tryAgain: "danger" } as const;

function ResultBadge({ result }: { result: LineResult }): ReactNode {
  if (result === "skipped") return <Badge text="Skipped" />;
  const rating = getRating(result);
  return <Badge text={`${result} · ${RATING_LABELS[rating]}`} color={BADGE_COLORS[rating]} />;
}

function LineRow({ line, result }: { line: Segment; result: LineResult | undefined }): ReactNode {
  const { startSpeech } = useSpeech();
  return (
    <Touchable
      testID="summary-line"
      label={[line.hanzi, line.english, result].filter((part) => part !== undefined).join(", ")}
      style={styles.row}
      onPress={() => startSpeech(line)}
    >
      <View style={styles.rowText}>
        {result !== undefined && <ResultBadge result={result} />}
        <Hanzi size={18}>{line.hanzi}</Hanzi>
        <Text variant="small" color="textMuted">
          {line.english}
        </Text>
      </View>
      <SpeakerIcon />
    </Touchable>
  );
}

type Props = {
  session: RolePlaySession;
  saving: AttemptSaving;
  onPractiseWeakLines(): void;
  onPlayAgain(): void;
};

export function RolePlaySummary({
  session,
  saving,
  onPractiseWeakLines,
  onPlayAgain,
}: Props): ReactNode {
  const navigation = useNavigation();
  const averageScore = computeAverageScore(session);
  const weakLineCount = listWeakLines(session).length;

  return (
    <>
      <PlayerBody>
        <UnsavedAttemptsNotice saving={saving} />
        {averageScore === null ? (
          <PlayerMessage
            icon="check"
            title="End of the conversation"
            message="Next time, take the other part, or work from the English alone."
          />
        ) : (
          <Card style={styles.score}>
            <ScoreHeader score={averageScore} detail="Your average score" />
          </Card>
        )}
        <Card style={styles.lines}>
          {listLearnerLines(session).map((line, index) => (
            <Fragment key={line.id}>
              {index > 0 && <Divider />}
              <LineRow line={line} result={session.results[line.id]} />
            </Fragment>
          ))}
        </Card>
      </PlayerBody>
      <GuardedPlayerFooter>
        {weakLineCount > 0 && (
          <Button
            variant="playerPrimary"
            label={`Retry ${formatCount(weakLineCount, "weak line")}`}
            onPress={onPractiseWeakLines}
          />
        )}
        <View style={styles.buttons}>
          <Button
            variant="playerSecondary"
            label="Play again"
            style={styles.button}
            onPress={onPlayAgain}
          />
          <Button
            variant={weakLineCount > 0 ? "playerSecondary" : "playerPrimary"}
            label="Done"
            style={styles.button}
            onPress={() => navigation.goBack()}
          />
        </View>
      </GuardedPlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  score: { padding: 16 },
  lines: { paddingHorizontal: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  rowText: { flex: 1, alignItems: "flex-start", gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
