import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Notice } from "@/src/components/ui/Notice";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { Text } from "@/src/components/ui/Text";
import { useBackup } from "@/src/hooks/records/useBackup";

import { BackupSheet } from "./BackupSheet";

export function BackupScreen(): ReactNode {
  const controls = useBackup();
  const { status } = controls.state;

  return (
    <Screen title="Back up and restore">
      <ScrollPage>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            Back up
          </Text>
          <Text variant="small" color="textMuted">
            One file holds your progress, favourites, notes, saved words, History and settings. Keep
            it off this phone, in a cloud drive or your email.
          </Text>
          <Button
            icon="file-export"
            label={status === "sharing" ? "Preparing…" : "Save a backup"}
            disabled={status !== "idle"}
            style={styles.button}
            onPress={controls.shareBackup}
          />
        </Card>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            Restore
          </Text>
          <Text variant="small" color="textMuted">
            Add a backup to what’s on this phone. You’ll see what it holds before anything changes.
          </Text>
          <Button
            variant="secondary"
            icon="file-import"
            label={status === "picking" ? "Opening…" : "Choose a file"}
            disabled={status !== "idle"}
            style={styles.button}
            onPress={controls.pickBackup}
          />
        </Card>
        <Notice
          icon="microphone"
          title="Recordings stay on this phone"
          message="A backup has your speaking scores, but not the sound of your voice."
        />
      </ScrollPage>
      <BackupSheet controls={controls} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16 },
  button: { marginTop: 10 },
});
