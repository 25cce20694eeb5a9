import noop from "lodash/noop";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import type { WordReading } from "@/src/domain/content/types";

import { useWordStack } from "./useWordStack";
import { WordStackView } from "./WordStackView";

/** The content of the word sheet as the right-hand pane on a tablet. */
export function WordPane({ word }: { word: WordReading }): ReactNode {
  const stack = useWordStack([word]);
  return (
    <Screen title="Word" navigationButton="none">
      <ScrollPage key={stack.words.length}>
        <Card style={styles.card}>
          <WordStackView stack={stack} onClose={noop} />
        </Card>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
});
