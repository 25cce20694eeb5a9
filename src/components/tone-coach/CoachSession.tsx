import union from "lodash/union";
import { type ReactNode, useState } from "react";

import { PermissionGate } from "@/src/components/player/PermissionGate";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { StepCounter } from "@/src/components/player/StepCounter";
import type { ToneWord } from "@/src/domain/content/types";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";

import { EmptyDrill } from "./EmptyDrill";
import { WordCoach } from "./WordCoach";

type Props = {
  words: ToneWord[];
  profile: VoiceProfile;
  /** Receives the words that were said in the right tone at least once. */
  onFinish(matchedWords: ToneWord[]): void;
};

export function CoachSession({ words, profile, onFinish }: Props): ReactNode {
  const [wordIndex, setWordIndex] = useState(0);
  const [matchedWords, setMatchedWords] = useState<ToneWord[]>([]);

  function advanceWord(): void {
    if (wordIndex === words.length - 1) onFinish(matchedWords);
    else setWordIndex(wordIndex + 1);
  }

  return (
    <PlayerScreen
      title="Tone Coach"
      actions={<StepCounter noun="Word" index={wordIndex} count={words.length} />}
    >
      {words.length > 0 ? (
        <PermissionGate input="microphone">
          <WordCoach
            words={words}
            wordIndex={wordIndex}
            profile={profile}
            onMatch={() => setMatchedWords(union(matchedWords, [words[wordIndex]]))}
            onAdvance={advanceWord}
          />
        </PermissionGate>
      ) : (
        <EmptyDrill />
      )}
    </PlayerScreen>
  );
}
