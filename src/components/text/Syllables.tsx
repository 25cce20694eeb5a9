import memoize from "lodash/memoize";
import { Fragment, type ReactNode, useEffect } from "react";
import { StyleSheet, Text } from "react-native";

import { getSyllableTone } from "@/src/domain/jyutping/syllable";
import { useTheme } from "@/src/hooks/ui/useTheme";

const logContentDefectOnce = memoize((syllable: string) => {
  console.warn(`Content defect: syllable "${syllable}" does not match ^[a-z]+[1-6]$.`);
});

function Syllable({ syllable }: { syllable: string }): ReactNode {
  const { colors, toneColors } = useTheme();
  const tone = getSyllableTone(syllable);

  useEffect(() => {
    if (tone === null) logContentDefectOnce(syllable);
  }, [syllable, tone]);

  const style =
    tone === null ? [styles.invalid, { color: colors.text }] : { color: toneColors[tone] };
  return <Text style={style}>{syllable}</Text>;
}

/** Space-separated syllables in their tone colours, for use inside a Text. */
export function Syllables({ syllables }: { syllables: string[] }): ReactNode {
  return syllables.map((syllable, index) => (
    <Fragment key={index}>
      {index > 0 && " "}
      <Syllable syllable={syllable} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  invalid: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
