import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArtDisc } from "@/src/components/art/ArtDisc";
import { getPermissionExplanations } from "@/src/components/player/permissionExplanations";
import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { NetworkUseNotice } from "@/src/components/recognition/NetworkUseNotice";
import { UnsavedAttemptsNotice } from "@/src/components/recognition/UnsavedAttemptsNotice";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Notice } from "@/src/components/ui/Notice";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import { type ContentItem, DIALOGUE_ROLES, type DialogueRole } from "@/src/domain/content/types";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import type { AttemptSaving } from "@/src/hooks/recording/useAttemptSaving";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useOneTimeNotice } from "@/src/hooks/ui/useOneTimeNotice";

import { RoleOption } from "./RoleOption";

export type RolePlayOptions = { role: DialogueRole; isEnglishOnly: boolean };

const DISPLAY_CHOICES = [
  { value: false, label: "In full" },
  { value: true, label: "English only" },
];

type Props = {
  item: ContentItem;
  options: RolePlayOptions;
  /** True when starting will show the system's permission prompt. */
  needsPermission: boolean;
  hasRecognizer: boolean;
  saving: AttemptSaving;
  onChangeOptions(options: RolePlayOptions): void;
  onStart(): void;
};

export function RolePlaySetup({
  item,
  options,
  needsPermission,
  hasRecognizer,
  saving,
  onChangeOptions,
  onStart,
}: Props): ReactNode {
  const { isCompact, isShort } = useLayout();
  const networkNotice = useOneTimeNotice("recognizerNetworkNoticeShown", hasRecognizer);
  const isVoiceMissing = useIsVoiceMissing();
  const hasSpaceForArt =
    !isShort && !networkNotice.isVisible && !needsPermission && !isVoiceMissing;

  function handleStart(): void {
    if (networkNotice.isVisible) networkNotice.dismissNotice();
    onStart();
  }

  return (
    <>
      <PlayerBody>
        <UnsavedAttemptsNotice saving={saving} />
        <NetworkUseNotice {...networkNotice} />
        <VoiceBanner isOnPlayer />
        <View accessible role="heading" accessibilityLanguage="zh-HK" style={styles.title}>
          {hasSpaceForArt && <ArtDisc category="dialogue" size={140} />}
          <Hanzi size={isCompact ? 20 : 38} color="onPlayer" isCentered>
            {item.title}
          </Hanzi>
          <Text variant={isCompact ? "smallStrong" : "heading"} color="onPlayer" isCentered>
            {item.english}
          </Text>
        </View>
        <Card style={styles.card}>
          <SectionTitle>Choose your part</SectionTitle>
          <View role="radiogroup" aria-label="Your part" style={styles.roles}>
            {DIALOGUE_ROLES.map((role) => (
              <RoleOption
                key={role}
                role={role}
                lines={item.segments.filter((segment) => segment.speaker === role)}
                isSelected={role === options.role}
                onSelect={() => onChangeOptions({ ...options, role })}
              />
            ))}
          </View>
          <SectionTitle>Show your lines</SectionTitle>
          <SegmentedControl
            label="Show your lines"
            choices={DISPLAY_CHOICES}
            selectedValue={options.isEnglishOnly}
            onSelect={(isEnglishOnly) => onChangeOptions({ ...options, isEnglishOnly })}
          />
        </Card>
        {needsPermission && (
          <Notice isOnPlayer {...getPermissionExplanations("recognizer").undetermined} />
        )}
      </PlayerBody>
      <PlayerFooter>
        <Button variant="playerPrimary" label="Start" onPress={handleStart} />
      </PlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  card: { gap: 12, padding: 16, paddingTop: 8 },
  roles: { gap: 8 },
});
