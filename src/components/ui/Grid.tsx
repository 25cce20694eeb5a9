import chunk from "lodash/chunk";
import range from "lodash/range";
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { columnCount: number; gap: number; children: ReactNode };

/** Equal-width cells. The cells of a row are as tall as its tallest. */
export function Grid({ columnCount, gap, children }: Props): ReactNode {
  const rows = chunk(Children.toArray(children), columnCount);
  return (
    <View style={{ gap }}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
