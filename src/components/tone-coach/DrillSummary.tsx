import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PlayerBody, PlayerFooter, PlayerScreen } from "@/src/components/player/PlayerScreen";
import { ButtonPair } from "@/src/components/tone-practice/ButtonPair";
import { ScoreCard } from "@/src/components/tone-practice/ScoreCard";
import { WordResultList } from "@/src/components/tone-practice/WordResultList";
import type { ToneWord } from "@/src/domain/content/types";

type Props = { words: ToneWord[]; matchedWords: ToneWord[]; onRestart(): void };

export function DrillSummary({ words, matchedWords, onRestart }: Props): ReactNode {
  const navigation = useNavigation();
  const results = words.map((word) => ({
    word,
    mistakeText: matchedWords.includes(word) ? null : "Needs practice",
  }));

  return (
    <PlayerScreen title="Tone Coach">
      <PlayerBody>
        <ScoreCard correctCount={matchedWords.length} totalCount={words.length} />
        <WordResultList title="Your words" results={results} />
      </PlayerBody>
      <PlayerFooter>
        <ButtonPair
          secondary={{ label: "Done", onPress: () => navigation.goBack() }}
          primary={{ label: "Go again", onPress: onRestart }}
        />
      </PlayerFooter>
    </PlayerScreen>
  );
}
