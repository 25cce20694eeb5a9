import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ChoiceGroupProps } from "./Choice";
import { SegmentedControl } from "./SegmentedControl";
import { Text } from "./Text";

type Props<Value> = ChoiceGroupProps<Value> & { label: string };

export function ChoiceSetting<Value>(props: Props<Value>): ReactNode {
  return (
    <View style={styles.setting}>
      <Text role="heading" variant="bodyStrong">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: 8 },
});
