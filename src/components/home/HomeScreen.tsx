import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/src/components/art/Logo";
import { DueWordsRow } from "@/src/components/review/DueWordsRow";
import { Grid } from "@/src/components/ui/Grid";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import { CATEGORIES } from "@/src/domain/content/types";
import { useLearningProgress } from "@/src/hooks/records/useProgress";
import { useColumnCount, useLayout } from "@/src/hooks/ui/useLayout";
import type { LearningProgress } from "@/src/services/progress/loadLearningProgress";
import { MAX_PAGE_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

import { CategoryTile } from "./CategoryTile";
import { ContinueCard } from "./ContinueCard";
import { LearningPathCard } from "./LearningPathCard";
import { NextItemRow } from "./NextItemRow";

const MIN_TILE_WIDTH = 140;
const MAX_TILE_COLUMN_COUNT = 5;

function Wordmark(): ReactNode {
  return (
    <View style={styles.wordmark}>
      <Logo size={32} />
      <Text role="heading" variant="heading" hasLimitedScale>
        Hoi Hau
      </Text>
    </View>
  );
}

function HomeContent({ progress }: { progress: LearningProgress }): ReactNode {
  const { isWide } = useLayout();
  const columnCount = Math.min(
    useColumnCount(MIN_TILE_WIDTH, MAX_PAGE_WIDTH),
    MAX_TILE_COLUMN_COUNT,
  );

  return (
    <ScrollPage maxWidth={MAX_PAGE_WIDTH}>
      <VoiceBanner />
      <View style={isWide ? styles.overviewRow : styles.overviewColumn}>
        <View style={isWide && styles.continuePane}>
          <ContinueCard progress={progress} />
          {progress.nextItem && <NextItemRow item={progress.nextItem} />}
          <DueWordsRow />
        </View>
        {!isWide && <SectionTitle>Learning path</SectionTitle>}
        <View style={isWide && styles.pathPane}>
          <LearningPathCard counts={progress} />
        </View>
      </View>
      <SectionTitle>Library</SectionTitle>
      <Grid columnCount={columnCount} gap={12}>
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            itemCount={progress.itemCounts[category]}
            isHorizontal={columnCount === 1}
          />
        ))}
      </Grid>
    </ScrollPage>
  );
}

export function HomeScreen(): ReactNode {
  const query = useLearningProgress(useIsFocused());
  return (
    <Screen title={<Wordmark />} navigationButton="menu">
      {query.data ? <HomeContent progress={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: "row", alignItems: "center", gap: 6 },
  overviewColumn: { gap: 12 },
  overviewRow: { flexDirection: "row", gap: PAGE_MARGIN },
  continuePane: { flex: 3 },
  pathPane: { flex: 5 },
});
