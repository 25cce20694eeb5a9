import type { ReactNode } from "react";

import { ExpressionRow } from "@/src/components/text/ExpressionRow";
import { Icon } from "@/src/components/ui/Icon";
import { RowSection } from "@/src/components/ui/RowSection";
import type { WordReading } from "@/src/domain/content/types";

type Props = {
  title: string;
  words: (WordReading & { english?: string })[];
  onOpenWord(word: WordReading): void;
};

export function WordRows({ title, words, onOpenWord }: Props): ReactNode {
  return (
    <RowSection title={title}>
      {words.map(({ hanzi, jyutping, english = "" }, index) => (
        <ExpressionRow
          key={index}
          expression={{ hanzi, jyutping, english }}
          trailing={<Icon name="chevron-right" size={13} color="textMuted" />}
          onPress={() => onOpenWord({ hanzi, jyutping })}
        />
      ))}
    </RowSection>
  );
}
