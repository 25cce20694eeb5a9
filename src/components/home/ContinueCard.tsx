import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { TouchableCard } from "@/src/components/ui/Card";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { formatCount } from "@/src/domain/formatCount";
import { JYUTPING_UNIT_COUNT } from "@/src/domain/progress/learningPath";
import { NUMBER_WORDS } from "@/src/domain/tone-practice/numberQuestions";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useSettings } from "@/src/hooks/useSettings";
import type { LearningProgress } from "@/src/services/progress/loadLearningProgress";

type CardLayoutProps = {
  overline: string;
  title: string;
  subtitle?: string;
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
  const { isCompact } = useLayout();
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
          <Text variant={isCompact ? "heading" : "title"} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {!isCompact && <IconDisc icon="play" />}
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} />
        <View style={styles.row}>
          <Text variant="small" color="textMuted" style={styles.progressText}>
            {progressText}
          </Text>
          {isCompact ? (
            <IconDisc icon="play" size={36} />
          ) : (
            <Text variant="small" color="textMuted">
              {levelText}
            </Text>
          )}
        </View>
      </View>
    </TouchableCard>
  );
}

/** Leads along the learning path until the learner opens an item. */
function FirstStepsCard({ progress }: { progress: LearningProgress }): ReactNode {
  const navigation = useNavigation();
  const { heardUnitCount, identifiedNumberCount, itemCounts } = progress;

  if (heardUnitCount < JYUTPING_UNIT_COUNT) {
    return (
      <CardLayout
        overline="Welcome"
        title="Start with the Jyutping Guide"
        subtitle="Jyutping spells Cantonese sounds in letters you already know."
        fraction={heardUnitCount / JYUTPING_UNIT_COUNT}
        progressText={`${heardUnitCount} of ${JYUTPING_UNIT_COUNT} sounds heard`}
        onPress={() => navigation.navigate("Guide")}
      />
    );
  }

  if (identifiedNumberCount === 0) {
    return (
      <CardLayout
        overline="Next step"
        title="Try Tone Practice"
        subtitle="You’ve heard every sound. Now tell the six tones apart."
        fraction={0}
        progressText={`0 of ${NUMBER_WORDS.length} numbers recognised`}
        onPress={() => navigation.navigate("TonePractice")}
      />
    );
  }

  return (
    <CardLayout
      overline="Next step"
      title="Learn your first words"
      subtitle="Begin with the ones people say most."
      fraction={0}
      progressText={`0 of ${formatCount(itemCounts.mostUsed, "word")} studied`}
      onPress={() => navigation.navigate("CategoryList", { step: "vocabulary" })}
    />
  );
}

export function ContinueCard({ progress }: { progress: LearningProgress }): ReactNode {
  const navigation = useNavigation();
  const { showsEnglish, romanizationMode } = useSettings();
  if (!progress.resumePoint) return <FirstStepsCard progress={progress} />;

  const { item, segmentIndex } = progress.resumePoint;
  const jyutping = romanizationMode === "always" ? item.jyutping : undefined;
  return (
    <CategoryTheme category={item.category}>
      <CardLayout
        overline={`Continue · ${CATEGORY_LABELS[item.category].title}`}
        title={showsEnglish ? item.english : item.title}
        subtitle={showsEnglish ? item.title : jyutping}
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
  progressText: { flex: 1 },
});
