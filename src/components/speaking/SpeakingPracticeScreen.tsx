import { type ReactNode, useState } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { PermissionGate } from "@/src/components/player/PermissionGate";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { StepCounter } from "@/src/components/player/StepCounter";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { useAttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import { useOfflineModel } from "@/src/hooks/recording/useOfflineModel";
import { useServices } from "@/src/hooks/useServices";

import { LinePractice } from "./LinePractice";
import { RecognizerFailure, RecordAndCompareButton } from "./RecognizerFailure";

export function SpeakingPracticeScreen({
  route: { params },
  navigation,
}: RootScreenProps<"SpeakingPractice">): ReactNode {
  const { lines, initialIndex, category } = params;
  const { audio } = useServices();
  const [lineIndex, setLineIndex] = useState(initialIndex);
  const recorder = useAttemptRecorder();
  const offlineModel = useOfflineModel(recorder.clearBlockingFailure);
  const isLastLine = lineIndex === lines.length - 1;
  const hasSeveralLines = lines.length > 1;

  function advanceLine(): void {
    if (isLastLine) return navigation.goBack();
    audio.cancelCurrentActivity();
    recorder.clearOutcome();
    setLineIndex(lineIndex + 1);
  }

  function openRecordAndCompare(): void {
    navigation.replace("RecordAndCompare", { ...params, initialIndex: lineIndex });
  }

  return (
    <CategoryTheme category={category}>
      <PlayerScreen
        title="Speaking Practice"
        actions={<StepCounter noun="Line" index={lineIndex} count={lines.length} />}
      >
        {recorder.blockingFailure ? (
          <RecognizerFailure
            failure={recorder.blockingFailure}
            recorder={recorder}
            offlineModel={offlineModel}
            onRecordAndCompare={openRecordAndCompare}
          />
        ) : (
          <PermissionGate
            input="recognizer"
            microphoneOnlyAction={<RecordAndCompareButton onPress={openRecordAndCompare} />}
          >
            <LinePractice
              line={lines[lineIndex]}
              lineIndex={lineIndex}
              recorder={recorder}
              offlineModel={offlineModel}
              advanceButton={
                (hasSeveralLines || recorder.outcome !== null) && (
                  <AdvanceButton label="Next line" isLast={isLastLine} onPress={advanceLine} />
                )
              }
            />
          </PermissionGate>
        )}
      </PlayerScreen>
    </CategoryTheme>
  );
}
