import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArtDisc } from "@/src/components/art/ArtDisc";
import { Chip } from "@/src/components/ui/Chip";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useLayout } from "@/src/hooks/ui/useLayout";

const EXAMPLE_GROUPS = [
  { title: "In English", queries: ["thank you", "delicious", "where"] },
  { title: "In Jyutping, tones optional", queries: ["nei hou", "mgoi", "jam2 caa4"] },
  { title: "In traditional or simplified", queries: ["菠蘿包", "幾多錢", "广东话"] },
];

export function SearchStart({ onSearch }: { onSearch(query: string): void }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <ScrollPage>
      <View style={styles.introduction}>
        {!isCompact && <ArtDisc category="mostUsed" size={96} />}
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            Look up anything
          </Text>
          <Text color="textMuted">Every lesson and a full dictionary, all offline.</Text>
        </View>
      </View>
      {EXAMPLE_GROUPS.map(({ title, queries }) => (
        <View key={title} style={styles.group}>
          <SectionTitle>{title}</SectionTitle>
          <View style={styles.chips}>
            {queries.map((query) => (
              <Chip
                key={query}
                text={query}
                label={`Search for ${query}`}
                onPress={() => onSearch(query)}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1, gap: 2 },
  group: { gap: 8 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
