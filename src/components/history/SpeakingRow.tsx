import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { RATING_LABELS } from "@/src/components/labels";
import { Hanzi } from "@/src/components/text/Hanzi";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { parseSegmentId } from "@/src/domain/content/segmentId";
import { formatTimeOfDay } from "@/src/domain/history/formatHistory";
import type { SpeakingEntry } from "@/src/domain/history/types";
import { getRating } from "@/src/domain/scoring/scoreAttempt";
import { useRecordingPlayback } from "@/src/hooks/audio/useRecordingPlayback";

import { HistoryRow } from "./HistoryRow";
import { ResultRing } from "./ResultRing";

type Props = { entry: SpeakingEntry; onDelete(entry: SpeakingEntry): void };

const NO_RECORDING_MESSAGE = "No recording on this phone";

export function SpeakingRow({ entry, onDelete }: Props): ReactNode {
  const { targetText, recognizedText, score } = entry;
  const navigation = useNavigation();
  const { isMissing, isPlaying, startPlayback, stopPlayback } = useRecordingPlayback(
    entry.audioUri,
  );
  const position = parseSegmentId(entry.segmentId);
  const rating = RATING_LABELS[getRating(score)];
  const time = formatTimeOfDay(entry.createdAt);

  return (
    <HistoryRow
      label={`${targetText}, ${rating}, score ${score}, heard ${recognizedText}, at ${time}`}
      accessibilityHint={position ? "Opens the lesson at this line" : undefined}
      result={<ResultRing value={score} maxValue={100} />}
      playButton={
        <IconButton
          icon={isPlaying ? "stop" : "play"}
          label={`${isPlaying ? "Stop" : "Play"} your recording of ${targetText}`}
          accessibilityHint={isMissing ? NO_RECORDING_MESSAGE : undefined}
          size={16}
          color={isMissing ? "textMuted" : "primary"}
          disabled={isMissing}
          onPress={isPlaying ? stopPlayback : startPlayback}
        />
      }
      deleteLabel={`Delete attempt at ${targetText}`}
      onDelete={() => {
        stopPlayback();
        onDelete(entry);
      }}
      onPress={position ? () => navigation.navigate("ItemDetail", position) : undefined}
    >
      <Hanzi size={19} numberOfLines={2}>
        {targetText}
      </Hanzi>
      {score < 100 && (
        <Text variant="small" numberOfLines={2}>
          {`Heard: ${recognizedText}`}
        </Text>
      )}
      <Text variant="small" color="textMuted">
        {`${rating} · ${time}`}
      </Text>
      {isMissing && (
        <Text variant="caption" color="textMuted">
          {NO_RECORDING_MESSAGE}
        </Text>
      )}
    </HistoryRow>
  );
}
