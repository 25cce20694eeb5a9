import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RegisterBadge } from "@/src/components/text/RegisterBadge";
import { RowSection } from "@/src/components/ui/RowSection";
import { Text } from "@/src/components/ui/Text";
import type { Word } from "@/src/domain/content/types";
import type { WordDetails } from "@/src/domain/dictionary/types";

export function LexiconMeaning({ word }: { word: Word }): ReactNode {
  return (
    <View style={styles.meaning}>
      <View style={styles.gloss}>
        <Text variant="heading" style={styles.text}>
          {word.english}
        </Text>
        {word.register && <RegisterBadge register={word.register} />}
      </View>
      {word.note ? <Text color="textMuted">{word.note}</Text> : null}
    </View>
  );
}

/** The first sense of a word that the lexicon lacks. */
export function DictionaryMeaning({ details }: { details: WordDetails }): ReactNode {
  const firstSense = details.writtenSenses.at(0);
  return (
    <View style={styles.meaning}>
      <Text variant="bodyStrong">{firstSense ?? "No meaning in the dictionary"}</Text>
      <Text variant="small" color="textMuted">
        {firstSense
          ? "Standard written Chinese. People may use another word in speech."
          : "It may be a name, or a rare or informal character."}
      </Text>
      {details.alternativeReadings.length > 0 && (
        <Text variant="small" color="textMuted">
          {`${firstSense ? "The meaning and the voice" : "The voice"} may follow another reading.`}
        </Text>
      )}
    </View>
  );
}

/** Lists the senses that DictionaryMeaning does not show. */
export function WrittenSenses({ details }: { details: WordDetails }): ReactNode {
  const senses = details.writtenSenses.slice(details.lexiconWord ? 0 : 1);
  if (senses.length === 0) return null;

  return (
    <RowSection title={`${details.lexiconWord ? "In" : "Also in"} standard written Chinese`}>
      <Text style={styles.senses}>{senses.join(" · ")}</Text>
    </RowSection>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: 2 },
  gloss: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  text: { flexShrink: 1 },
  senses: { marginTop: 8 },
});
