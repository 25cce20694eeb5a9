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
    <View style={styles.container}>
      <ArtDisc category={art} size={isCompact ? 112 : 176} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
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
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  title: { marginTop: 12 },
  message: { maxWidth: 340 },
  action: { marginTop: 12, minWidth: 160 },
});
