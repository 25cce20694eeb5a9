import type { ReactNode } from "react";

import { Grid } from "@/src/components/ui/Grid";
import type { ToneWord } from "@/src/domain/content/types";
import type { ToneAttempt, ToneExercise } from "@/src/domain/records/types";

import { ToneChoice } from "./ToneChoice";
import { WordChoice } from "./WordChoice";

type Props = {
  exercise: ToneExercise;
  choices: readonly ToneWord[];
  attempt: ToneAttempt | undefined;
  spokenHanzi: string | null;
  onPressChoice(choice: ToneWord): void;
};

export function ChoiceGrid({
  exercise,
  choices,
  attempt,
  spokenHanzi,
  onPressChoice,
}: Props): ReactNode {
  const Choice = exercise === "numbers" ? ToneChoice : WordChoice;
  const hasTwoColumns = [2, 4].includes(choices.length);

  return (
    <Grid columnCount={hasTwoColumns ? 2 : 3} gap={8}>
      {choices.map((choice) => (
        <Choice
          key={choice.tone}
          word={choice}
          attempt={attempt}
          isSpoken={choice.hanzi === spokenHanzi}
          onPress={() => onPressChoice(choice)}
        />
      ))}
    </Grid>
  );
}
