import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Jyutping } from "@/src/components/text/Jyutping";
import { Text } from "@/src/components/ui/Text";

import { Logo } from "./Logo";

/** The logo above the app's name and its meaning. */
export function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <Logo size={72} />
      <Text variant="title">Hoi Hau</Text>
      <View style={styles.reading}>
        <Text>開口</Text>
        <Jyutping>hoi1 hau2</Jyutping>
      </View>
      <Text variant="small" color="textMuted">
        “Start speaking”
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: 2 },
  reading: { flexDirection: "row", alignItems: "center", gap: 8 },
});
