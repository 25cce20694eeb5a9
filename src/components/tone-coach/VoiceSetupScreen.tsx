import type { ReactNode } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";

import { VoiceSetup } from "./VoiceSetup";

export function VoiceSetupScreen({ navigation }: RootScreenProps<"VoiceSetup">): ReactNode {
  return <VoiceSetup onFinish={navigation.goBack} />;
}
