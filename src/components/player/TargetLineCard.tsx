import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ReaderLine } from "@/src/domain/content/readerLine";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { getHeadwordFontSize } from "@/src/theme/typography";

import { SpokenLineCard } from "./SpokenLineCard";

/** Keeps a line of ordinary length whole above the record button. */
const COMPACT_SIZE_RATIO = 0.62;

/** The line that the learner is asked to say. Key it by line. */
export function TargetLineCard({ line }: { line: ReaderLine }): ReactNode {
  const { isCompact } = useLayout();
  const fullSize = getHeadwordFontSize(countCodePoints(line.hanzi));
  return (
    <SpokenLineCard
      isCentered
      line={line}
      hanziSize={isCompact ? fullSize * COMPACT_SIZE_RATIO : fullSize}
      style={isCompact ? styles.compactCard : styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 20 },
  compactCard: { padding: 10 },
});
