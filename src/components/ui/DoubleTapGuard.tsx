import { type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/ui/useDoubleTapFilter";

type Props = { contentKey?: string | number; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Wraps controls that replace the one just pressed. They ignore touches for DOUBLE_TAP_INTERVAL_MS
 * after the mount and after each change of `contentKey`.
 */
export function DoubleTapGuard({ contentKey = 0, style, children }: Props): ReactNode {
  const [enabledKey, setEnabledKey] = useState<Props["contentKey"]>();

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <View collapsable={false} style={[style, enabledKey !== contentKey && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
