import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SkipControls } from "@/src/components/reader/PlaybackBar";
import { Button } from "@/src/components/ui/Button";

export function AdjacentItemButtons({ noun, onPrevious, onNext }: SkipControls): ReactNode {
  return (
    <View style={styles.buttons}>
      {onPrevious && (
        <Button
          variant="secondary"
          label={`Previous ${noun}`}
          style={styles.button}
          onPress={onPrevious}
        />
      )}
      {onNext && <Button label={`Next ${noun}`} style={styles.button} onPress={onNext} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
});
