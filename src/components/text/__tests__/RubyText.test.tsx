import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { ThemeProvider } from "@/src/components/ui/ThemeProvider";
import { containsHanzi } from "@/src/domain/text/hanzi";
import { MAX_READING_WIDTH } from "@/src/theme/metrics";

test.each([0, 1])("clause %i of a pair is wider than its words, by less than a point", (index) => {
  const tokens = "人 之 初 ， 性 本善 。"
    .split(" ")
    .map((text) => ({ text, jyutping: "", headword: containsHanzi(text) ? text : null }));

  render(
    <ThemeProvider theme="light" textScale={1}>
      <RubyText tokens={tokens} />
    </ThemeProvider>,
  );

  const { flexGrow = 0 } = StyleSheet.flatten(screen.toJSON().children[index].props.style);
  const maxAddedWidth = flexGrow * MAX_READING_WIDTH;
  expect(maxAddedWidth).toBeGreaterThan(0);
  expect(maxAddedWidth).toBeLessThan(1);
});
