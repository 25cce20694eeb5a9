import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { getLabelLanguage, Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "style"> & {
  /** The row's one secondary control, shown on the right. */
  action?: ReactNode;
  isSelected?: boolean;
};

/** A full-width row. `children` are laid out side by side. Without `onPress`, it is no button. */
export function ListRow({ action, isSelected = false, ...touchableProps }: Props): ReactNode {
  const { colors } = useTheme();
  const { label, testID, onPress, children } = touchableProps;
  const mainStyle = [styles.main, !action && styles.withoutAction];
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.page }]}>
      {onPress ? (
        <Touchable
          accessibilityState={{ selected: isSelected }}
          style={mainStyle}
          {...touchableProps}
        />
      ) : (
        <View
          accessible
          aria-label={label}
          accessibilityLanguage={getLabelLanguage(label)}
          testID={testID}
          style={mainStyle}
        >
          {children}
        </View>
      )}
      {isSelected && <View style={[styles.selectionBar, { backgroundColor: colors.primary }]} />}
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
  selectionBar: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
});
