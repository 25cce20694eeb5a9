import type { ReactNode } from "react";

import { TONE_EXERCISE_TITLES } from "@/src/components/labels";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { formatTimeOfDay } from "@/src/domain/history/formatHistory";
import type { ToneSessionEntry } from "@/src/domain/history/types";
import { countCorrectAnswers } from "@/src/domain/tone-practice/accuracy";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { HistoryRow } from "./HistoryRow";
import { ResultRing } from "./ResultRing";
import { SessionAnswerRow } from "./SessionAnswerRow";

type Props = {
  entry: ToneSessionEntry;
  isExpanded: boolean;
  onToggle(sessionId: string): void;
  onDelete(entry: ToneSessionEntry): void;
};

export function ToneSessionRow({ entry, isExpanded, onToggle, onDelete }: Props): ReactNode {
  const { answers } = entry;
  const separator = useLayout().isCompact ? "\n" : " · ";
  const title = TONE_EXERCISE_TITLES[entry.exercise];
  const correctCount = countCorrectAnswers(answers);
  const summary = `${correctCount} of ${answers.length} correct`;
  const time = formatTimeOfDay(entry.createdAt);

  return (
    <>
      <HistoryRow
        label={`${title}, ${summary}, at ${time}`}
        aria-expanded={isExpanded}
        result={<ResultRing value={correctCount} maxValue={answers.length} />}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color="textMuted" />
        }
        deleteLabel={`Delete ${title} session`}
        onDelete={() => onDelete(entry)}
        onPress={() => onToggle(entry.id)}
      >
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted">
          {`${summary}${separator}${time}`}
        </Text>
      </HistoryRow>
      {isExpanded && answers.map((answer, index) => <SessionAnswerRow key={index} {...answer} />)}
    </>
  );
}
