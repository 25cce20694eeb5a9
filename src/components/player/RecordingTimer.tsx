import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { MAX_RECORDING_MS } from "@/src/services/speaking/recordSpeech";

const MAX_RECORDING_SECONDS = MAX_RECORDING_MS / 1000;

/** Mount it when the recording starts. */
export function RecordingTimer({ isRunning }: { isRunning: boolean }): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return (
    <Text color="onPlayer" hasLimitedScale style={styles.timer}>
      {`0:${String(elapsedSeconds).padStart(2, "0")} / 0:${MAX_RECORDING_SECONDS}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ["tabular-nums"] },
});
