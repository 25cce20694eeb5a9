import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RegisterBadge } from "@/src/components/text/RegisterBadge";
import { Badge } from "@/src/components/ui/Badge";
import { Text } from "@/src/components/ui/Text";
import type { ContentItem } from "@/src/domain/content/types";
import { useSettings } from "@/src/hooks/useSettings";

export function HeadwordDetails({ item }: { item: ContentItem }): ReactNode {
  const { showsEnglish } = useSettings();
  return (
    <View style={styles.details}>
      <View style={styles.badges}>
        <Badge text={`Level ${item.level}`} />
        {item.pattern && <Badge text={item.pattern} />}
        {item.register && <RegisterBadge register={item.register} />}
      </View>
      {showsEnglish && item.literalMeaning ? (
        <Text variant="small" isCentered>{`Literally: ${item.literalMeaning}`}</Text>
      ) : null}
      {showsEnglish && item.note ? (
        <Text variant="small" color="textMuted" isCentered>
          {item.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, marginTop: -8, paddingHorizontal: 20, paddingBottom: 20 },
  badges: { flexDirection: "row", justifyContent: "center", gap: 6 },
});
