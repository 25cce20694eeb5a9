import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconDisc } from "@/src/components/ui/IconDisc";
import { Touchable } from "@/src/components/ui/Touchable";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PILL_RADIUS } from "@/src/theme/metrics";

type Props = { icon: string; label: string; onPress(): void };

/** The round control at the centre of a full-colour screen. */
export function LargeControl({ icon, label, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <Touchable
      label={label}
      style={[styles.halo, { backgroundColor: colors.playerHighlight }]}
      onPress={onPress}
    >
      <IconDisc icon={icon} size={isCompact ? 76 : 112} background="onPlayer" color="player" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 10, borderRadius: PILL_RADIUS },
});
