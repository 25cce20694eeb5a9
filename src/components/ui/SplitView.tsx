import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

type Props = { detail: ReactNode; children: ReactNode };

/** Shows `detail` beside `children` on a tablet, and `children` alone on a phone. */
export function SplitView({ detail, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>{children}</View>
      {isWide && (
        <View
          style={[
            styles.detailPane,
            { backgroundColor: colors.page, borderLeftColor: colors.border },
          ]}
        >
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  listPane: { width: "42%", maxWidth: 400 },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
