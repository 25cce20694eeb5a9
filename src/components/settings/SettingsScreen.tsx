import type { ReactNode } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { SectionTitle } from "@/src/components/ui/SectionTitle";

import { ContentCard } from "./ContentCard";
import { MicrophoneRow } from "./MicrophoneRow";
import { PreferencesCard } from "./PreferencesCard";
import { ResetProgressRow } from "./ResetProgressRow";
import { SettingsGroup } from "./SettingsRow";
import { VoiceRow } from "./VoiceRow";

export function SettingsScreen(): ReactNode {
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
          <ResetProgressRow />
        </SettingsGroup>
      </ScrollPage>
    </Screen>
  );
}
