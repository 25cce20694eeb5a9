import { CommonActions, DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const NAVIGATION_BUTTONS = {
  back: { icon: "chevron-left", label: "Back", action: CommonActions.goBack() },
  close: { icon: "times", label: "Close", action: CommonActions.goBack() },
  menu: { icon: "bars", label: "Menu", action: DrawerActions.openDrawer() },
};

export type ScreenHeaderProps = {
  title: ReactNode;
  navigationButton?: keyof typeof NAVIGATION_BUTTONS | "none";
  actions?: ReactNode;
  /** The width that a long title must leave free for `actions`. */
  actionsWidth?: number;
  color?: ColorName;
};

export function ScreenHeader({
  title,
  navigationButton = "back",
  actions,
  actionsWidth = MIN_TOUCH_SIZE,
  color = "text",
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const button = navigationButton === "none" ? null : NAVIGATION_BUTTONS[navigationButton];

  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leading]}>
        {button && (
          <IconButton
            icon={button.icon}
            label={button.label}
            color={color}
            onPress={() => navigation.dispatch(button.action)}
          />
        )}
      </View>
      <View style={[styles.spacer, { maxWidth: actionsWidth - MIN_TOUCH_SIZE }]} />
      {typeof title === "string" ? (
        <Text
          role="heading"
          variant="barTitle"
          color={color}
          numberOfLines={1}
          hasLimitedScale
          style={styles.title}
        >
          {title}
        </Text>
      ) : (
        title
      )}
      <View style={[styles.side, styles.actions, { flexBasis: actionsWidth }]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: 4 },
  // The spacer evens out the sides, which then share the free width. That centres the title.
  spacer: { flexGrow: 1000 },
  side: { flexDirection: "row", alignItems: "center", flexGrow: 1 },
  leading: { flexBasis: MIN_TOUCH_SIZE },
  actions: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
