import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArtDisc } from "@/src/components/art/ArtDisc";
import type { Category } from "@/src/domain/content/types";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { Button } from "./Button";
import { Text } from "./Text";

type Props = {
  /** The category whose drawing illustrates the state. */
  art: Category;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
};

/** Does not scroll: place it in a ScrollPage or in a list's empty slot. */
export function EmptyState({ art, title, message, action }: Props): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.container, !isCompact && styles.padded]}>
      {!isCompact && (
        <View style={styles.art}>
          <ArtDisc category={art} size={176} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? "heading" : "title"} isCentered>
        {title}
      </Text>
      <Text
        variant={isCompact ? "small" : "body"}
        color="textMuted"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button label={action.label} style={styles.action} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 8,
  },
  padded: { paddingHorizontal: 16, paddingVertical: 24 },
  art: { marginBottom: 12 },
  message: { maxWidth: 300 },
  action: { marginTop: 12, minWidth: 160 },
});
