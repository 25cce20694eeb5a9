import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Brand } from "@/src/components/art/Brand";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { SettingsGroup } from "@/src/components/ui/SettingsRow";
import { Text } from "@/src/components/ui/Text";
import { useServices } from "@/src/hooks/useServices";

import { AboutEntry } from "./AboutEntry";
import { ABOUT_SECTIONS } from "./aboutSections";
import { LibraryList } from "./LibraryList";

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices().platform;
  return (
    <Screen title="About">
      <ScrollPage>
        <View style={styles.header}>
          <Brand />
          <Text variant="small" color="textMuted">{`Version ${appVersion}`}</Text>
        </View>
        {ABOUT_SECTIONS.map(({ title, entries }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <SettingsGroup>
              {entries.map((entry) => (
                <AboutEntry key={entry.title} {...entry} />
              ))}
            </SettingsGroup>
          </Fragment>
        ))}
        <LibraryList />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 8, paddingTop: 8 },
});
