import mapValues from "lodash/mapValues";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import type { Backup } from "@/src/domain/backup/backupFile";
import { formatCalendarDate, toCalendarDate } from "@/src/domain/calendarDate";

import { describeCounts } from "./backupMessages";

type Props = { backup: Backup; isRestoring: boolean; onRestore(): void; onClose(): void };

export function BackupPreview({ backup, isRestoring, onRestore, onClose }: Props): ReactNode {
  const contents = [
    ...describeCounts(mapValues(backup.records, (records) => records.length)),
    { text: "Your settings", icon: "cog" },
  ];

  return (
    <>
      <Text role="heading" variant="heading">
        {`Backup from ${formatCalendarDate(toCalendarDate(new Date(backup.createdAt)))}`}
      </Text>
      <View style={styles.contents}>
        {contents.map(({ text, icon }) => (
          <View key={icon} style={styles.row}>
            <IconDisc icon={icon} size={32} background="primarySoft" color="primary" />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
      <Text variant="small" color="textMuted">
        These are added to what’s on this phone, and nothing is deleted. The backup’s settings
        replace the current ones.
      </Text>
      <Button
        label={isRestoring ? "Restoring…" : "Restore"}
        disabled={isRestoring}
        onPress={onRestore}
      />
      <Button variant="neutral" label="Cancel" disabled={isRestoring} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  contents: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
