import { type ReactNode, useState } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { getSyllableTone } from "@/src/domain/jyutping/syllable";
import { useSettings } from "@/src/hooks/useSettings";

import { CoachSession } from "./CoachSession";
import { DrillMenu } from "./DrillMenu";
import { ToneDrill } from "./ToneDrill";
import { VoiceSetup } from "./VoiceSetup";

export function ToneCoachScreen({
  route: { params },
  navigation,
}: RootScreenProps<"ToneCoach">): ReactNode {
  const { voiceProfile } = useSettings();
  const [isSettingUp, setIsSettingUp] = useState(voiceProfile === null);

  if (isSettingUp || !voiceProfile) return <VoiceSetup onFinish={() => setIsSettingUp(false)} />;
  if (!params) return <DrillMenu />;
  if ("tones" in params) return <ToneDrill tones={params.tones} profile={voiceProfile} />;

  const tone = getSyllableTone(params.word.jyutping);
  return (
    <CoachSession
      words={tone ? [{ ...params.word, tone }] : []}
      profile={voiceProfile}
      onFinish={() => navigation.goBack()}
    />
  );
}
