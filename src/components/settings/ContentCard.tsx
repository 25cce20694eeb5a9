import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { formatCount } from "@/src/domain/formatCount";
import { usePackInfo } from "@/src/hooks/content/useContentUpdate";

import { UpdateStatus } from "./UpdateStatus";

export function ContentCard(): ReactNode {
  const { version, itemCount } = usePackInfo();
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="bodyStrong">{`Content version ${version}`}</Text>
        <Text variant="small" color="textMuted">
          {`${formatCount(itemCount, "item")} on this phone`}
        </Text>
      </View>
      <UpdateStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
});
