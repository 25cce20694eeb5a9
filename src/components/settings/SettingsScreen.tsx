import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { SettingsGroup, SettingsRow } from "@/src/components/ui/SettingsRow";

import { ContentCard } from "./ContentCard";
import { MicrophoneRow } from "./MicrophoneRow";
import { PreferencesCard } from "./PreferencesCard";
import { ResetProgressRow } from "./ResetProgressRow";
import { VoiceRow } from "./VoiceRow";

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Settings">
      <ScrollPage>
        <PreferencesCard />

        <SectionTitle>Lessons</SectionTitle>
        <ContentCard />

        <SectionTitle>Voice and microphone</SectionTitle>
        <SettingsGroup>
          <VoiceRow />
          <MicrophoneRow />
        </SettingsGroup>

        <SectionTitle>Your data</SectionTitle>
        <SettingsGroup>
          <SettingsRow
            title="Back up and restore"
            icon="file-export"
            onPress={() => navigation.navigate("Backup")}
          />
          <ResetProgressRow />
        </SettingsGroup>
      </ScrollPage>
    </Screen>
  );
}
