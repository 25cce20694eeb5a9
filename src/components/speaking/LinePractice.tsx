import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AttemptBody } from "@/src/components/player/AttemptBody";
import { PlayerFooter } from "@/src/components/player/PlayerScreen";
import { TargetLineCard } from "@/src/components/player/TargetLineCard";
import { AttemptControls } from "@/src/components/recognition/AttemptControls";
import { AttemptFeedback } from "@/src/components/recognition/AttemptFeedback";
import { LiveSpeech } from "@/src/components/recognition/LiveSpeech";
import { NetworkUseNotice } from "@/src/components/recognition/NetworkUseNotice";
import { UnsavedAttemptsNotice } from "@/src/components/recognition/UnsavedAttemptsNotice";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import type { OfflineModel } from "@/src/hooks/recording/useOfflineModel";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useOneTimeNotice } from "@/src/hooks/ui/useOneTimeNotice";

import { OfflineModelNotice } from "./OfflineModelNotice";

type Props = {
  line: ReaderLine;
  lineIndex: number;
  recorder: AttemptRecorder;
  offlineModel: OfflineModel;
  advanceButton: ReactNode;
};

export function LinePractice({
  line,
  lineIndex,
  recorder,
  offlineModel,
  advanceButton,
}: Props): ReactNode {
  const { liveSpeech, isChecking, outcome, saving, startRecording } = recorder;
  const { isShort } = useLayout();
  const networkNotice = useOneTimeNotice("recognizerNetworkNoticeShown", recorder.hasRecognizer);

  function handleStart(): void {
    if (networkNotice.isVisible) networkNotice.dismissNotice();
    void startRecording(line);
  }

  const feedback = (
    <>
      <UnsavedAttemptsNotice saving={saving} />
      {outcome ? (
        <AttemptFeedback outcome={outcome} />
      ) : (
        <>
          <VoiceBanner isOnPlayer />
          <OfflineModelNotice model={offlineModel} />
          <View style={styles.prompt}>
            <Text color="onPlayer" isCentered hasLimitedScale>
              Say it aloud to get a score.
            </Text>
          </View>
        </>
      )}
    </>
  );

  return (
    <>
      <AttemptBody
        visibleSection={outcome ? "feedback" : "line"}
        liveSpeech={liveSpeech}
        lineText={line.hanzi}
        lineIndex={lineIndex}
        currentLine={
          <>
            <NetworkUseNotice {...networkNotice} />
            <TargetLineCard line={line} />
          </>
        }
        feedback={!liveSpeech && feedback}
      />
      {liveSpeech && <LiveSpeech store={liveSpeech} isChecking={isChecking} isSmall={isShort} />}
      <PlayerFooter>
        {!liveSpeech && advanceButton}
        <AttemptControls line={line} recorder={recorder} onStart={handleStart} />
      </PlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: "center" },
});
