import prettyBytes from "pretty-bytes";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { TextButton } from "@/src/components/ui/TextButton";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { useServices } from "@/src/hooks/useServices";
import type { DownloadProgress } from "@/src/platform/files/FileStore";

type Props = { title: string; progress?: DownloadProgress };

function formatBytes(byteCount: number): string {
  return prettyBytes(byteCount, { maximumFractionDigits: 1 });
}

function describeProgress({ receivedBytes, totalBytes }: DownloadProgress): string {
  return `${formatBytes(receivedBytes)} ${totalBytes ? `of ${formatBytes(totalBytes)}` : "so far"}`;
}

export function UpdateProgress({ title, progress }: Props): ReactNode {
  const { updater } = useServices();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  useAnnouncement(title);

  const cancelButton = <TextButton label="Cancel" onPress={() => updater.cancelUpdate()} />;

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <View accessible style={styles.text}>
          <Text variant="smallStrong">{title}</Text>
          {progress && (
            <Text variant="small" color="textMuted">
              {describeProgress(progress)}
            </Text>
          )}
        </View>
        {!isCompact && cancelButton}
      </View>
      {progress?.totalBytes ? (
        <ProgressBar fraction={progress.receivedBytes / progress.totalBytes} />
      ) : null}
      {isCompact && cancelButton}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 50 },
  text: { flex: 1 },
});
