import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { TextButton } from "@/src/components/ui/TextButton";
import type { ColorName } from "@/src/theme/colors";

type Props = { color: ColorName; style?: StyleProp<ViewStyle> };

export function RepeatSetupButton(props: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <TextButton
      {...props}
      hasLimitedScale
      icon="sliders-h"
      label="Set up your voice again"
      onPress={() => navigation.navigate("VoiceSetup")}
    />
  );
}
