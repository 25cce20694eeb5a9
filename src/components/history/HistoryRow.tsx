import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DeleteButton } from "@/src/components/ui/DeleteButton";
import { ListRow } from "@/src/components/ui/ListRow";
import type { TouchableProps } from "@/src/components/ui/Touchable";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

export const RESULT_SIZE = 46;

type Props = Pick<TouchableProps, "label" | "accessibilityHint" | "aria-expanded" | "onPress"> & {
  /** A ring or disc of RESULT_SIZE. */
  result: ReactNode;
  /** Shown inside the pressable area, after the text. */
  trailing?: ReactNode;
  playButton?: ReactNode;
  deleteLabel: string;
  onDelete(): void;
  children: ReactNode;
};

export function HistoryRow({
  result,
  trailing,
  playButton,
  deleteLabel,
  onDelete,
  children,
  ...rowProps
}: Props): ReactNode {
  const { isCompact } = useLayout();
  return (
    <ListRow
      testID="history-row"
      action={
        <View style={!isCompact && styles.actionRow}>
          {playButton}
          <DeleteButton label={deleteLabel} onPress={onDelete} />
        </View>
      }
      {...rowProps}
    >
      {result}
      <View style={styles.text}>{children}</View>
      {trailing ? <View style={!isCompact && styles.trailing}>{trailing}</View> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actionRow: { flexDirection: "row" },
  text: { flex: 1 },
  // Aligns with the play buttons of other rows.
  trailing: { width: MIN_TOUCH_SIZE, alignItems: "center" },
});
