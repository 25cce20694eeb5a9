import { type ReactNode, useState } from "react";

import { PlayerQueryFallback } from "@/src/components/player/PlayerQueryFallback";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import type { ToneSet, ToneWord } from "@/src/domain/content/types";
import type { Tone } from "@/src/domain/jyutping/tones";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";
import { selectDrillWords } from "@/src/domain/tone-coach/selectDrillWords";
import { useToneSets } from "@/src/hooks/content/useToneSets";
import { useServices } from "@/src/hooks/useServices";

import { CoachSession } from "./CoachSession";
import { DrillSummary } from "./DrillSummary";

type Props = { tones: readonly Tone[]; profile: VoiceProfile };

function LoadedDrill({ toneSets, tones, profile }: Props & { toneSets: ToneSet[] }): ReactNode {
  const { random } = useServices().platform;
  const [words, setWords] = useState(() => selectDrillWords(toneSets, tones, random));
  const [matchedWords, setMatchedWords] = useState<ToneWord[] | null>(null);

  function restartDrill(): void {
    setWords(selectDrillWords(toneSets, tones, random));
    setMatchedWords(null);
  }

  return matchedWords ? (
    <DrillSummary words={words} matchedWords={matchedWords} onRestart={restartDrill} />
  ) : (
    <CoachSession words={words} profile={profile} onFinish={setMatchedWords} />
  );
}

export function ToneDrill(props: Props): ReactNode {
  const query = useToneSets();
  if (query.data) return <LoadedDrill {...props} toneSets={query.data} />;

  return (
    <PlayerScreen title="Tone Coach">
      <PlayerQueryFallback query={query} />
    </PlayerScreen>
  );
}
