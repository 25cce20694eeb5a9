import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS } from "@/src/theme/metrics";

import { Touchable, type TouchableProps } from "./Touchable";

function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderRadius: CARD_RADIUS,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };
}

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), style]} {...touchableProps} />;
}
