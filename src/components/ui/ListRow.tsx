import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/useTheme";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "style"> & {
  /** The row's one secondary control, shown on the right. */
  action?: ReactNode;
  isSelected?: boolean;
};

/** A full-width row. `children` are laid out side by side. */
export function ListRow({ action, isSelected = false, ...touchableProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.page }]}>
      <Touchable style={[styles.main, !action && styles.withoutAction]} {...touchableProps} />
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: PAGE_MARGIN,
    paddingVertical: 10,
  },
  withoutAction: { paddingRight: PAGE_MARGIN },
  action: { paddingRight: 4 },
});
