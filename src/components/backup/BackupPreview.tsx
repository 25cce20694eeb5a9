import mapValues from "lodash/mapValues";
import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottomControls } from "@/src/components/ui/BottomControls";
import { Button } from "@/src/components/ui/Button";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import type { Backup } from "@/src/domain/backup/backupFile";
import { formatCalendarDate, toCalendarDate } from "@/src/domain/calendarDate";

import { describeContents } from "./backupMessages";

type Props = { backup: Backup; isRestoring: boolean; onRestore(): void; onClose(): void };

export function BackupPreview({ backup, isRestoring, onRestore, onClose }: Props): ReactNode {
  const counts = mapValues(backup.records, (records) => records.length);
  const date = formatCalendarDate(toCalendarDate(new Date(backup.createdAt)));

  return (
    <>
      <Text role="heading" variant="heading">
        {/* The no-break space keeps the day with its month. */}
        {`Backup from ${date.replace(" ", "\u00A0")}`}
      </Text>
      <View style={styles.contents}>
        {describeContents(counts, true).map(({ text, icon }) => (
          <View key={icon} style={styles.row}>
            <IconDisc icon={icon} size={32} background="primarySoft" color="primary" />
            <Text style={styles.text}>{upperFirst(text)}</Text>
          </View>
        ))}
      </View>
      <Text variant="small" color="textMuted">
        Nothing on this phone is deleted, but your settings are replaced.
      </Text>
      <BottomControls style={styles.buttons}>
        {!isRestoring && (
          <Button variant="neutral" label="Cancel" style={styles.button} onPress={onClose} />
        )}
        <Button
          label={isRestoring ? "Restoring…" : "Restore"}
          disabled={isRestoring}
          style={styles.button}
          onPress={onRestore}
        />
      </BottomControls>
    </>
  );
}

const styles = StyleSheet.create({
  contents: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  // Extends over the sheet's bottom padding, which a toast must also clear.
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginBottom: -20, paddingBottom: 20 },
  button: { flexGrow: 1 },
});
