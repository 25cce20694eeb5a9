import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { TouchableCard } from "@/src/components/ui/Card";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { JYUTPING_UNIT_COUNT } from "@/src/domain/progress/learningPath";
import type { LearningProgress } from "@/src/services/progress/loadLearningProgress";

type CardLayoutProps = {
  overline: string;
  title: string;
  subtitle: string;
  fraction: number;
  progressText: string;
  levelText?: string;
  onPress(): void;
};

function CardLayout({
  overline,
  title,
  subtitle,
  fraction,
  progressText,
  levelText,
  onPress,
}: CardLayoutProps): ReactNode {
  return (
    <TouchableCard
      label={`${overline}: ${title}. ${progressText}`}
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="overline" color="primary">
            {overline}
          </Text>
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        <IconDisc icon="play" />
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} />
        <View style={styles.row}>
          <Text variant="small" color="textMuted">
            {progressText}
          </Text>
          <Text variant="small" color="textMuted">
            {levelText}
          </Text>
        </View>
      </View>
    </TouchableCard>
  );
}

export function ContinueCard({ progress }: { progress: LearningProgress }): ReactNode {
  const navigation = useNavigation();

  if (!progress.resumePoint) {
    return (
      <CardLayout
        overline="Welcome"
        title="Start with the Jyutping Guide"
        subtitle="Jyutping spells Cantonese sounds in letters you already know."
        fraction={progress.heardUnitCount / JYUTPING_UNIT_COUNT}
        progressText={`${progress.heardUnitCount} of ${JYUTPING_UNIT_COUNT} sounds heard`}
        onPress={() => navigation.navigate("Guide")}
      />
    );
  }

  const { item, segmentIndex } = progress.resumePoint;
  return (
    <CategoryTheme category={item.category}>
      <CardLayout
        overline={`Continue · ${CATEGORY_LABELS[item.category].title}`}
        title={item.english}
        subtitle={item.title}
        fraction={(segmentIndex + 1) / item.segments.length}
        progressText={`Line ${segmentIndex + 1} of ${item.segments.length}`}
        levelText={`Level ${item.level}`}
        onPress={() => navigation.navigate("ItemDetail", { itemId: item.id, segmentIndex })}
      />
    </CategoryTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 14,
    paddingHorizontal: 20,
    paddingVertical: 18,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  titles: { flex: 1, gap: 2 },
  progress: { gap: 6 },
});
