import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/src/hooks/ui/useTheme";

import { Divider } from "./Divider";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type Props = Omit<ScreenHeaderProps, "color"> & {
  /** "page" behind cards; "surface" behind full-width rows. */
  background?: "page" | "surface";
  children: ReactNode;
};

/** Handles the top and side insets. Content that reaches the bottom edge adds `useBottomInset`. */
export function Screen({ background = "page", children, ...headerProps }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={[sidePadding, { paddingTop: insets.top, backgroundColor: colors.surface }]}>
        <ScreenHeader {...headerProps} />
      </View>
      <Divider />
      <View style={[styles.fill, sidePadding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
