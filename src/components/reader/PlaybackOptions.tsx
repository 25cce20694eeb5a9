import { type ReactNode, useState } from "react";

import { SPEECH_RATE_CHOICES } from "@/src/components/labels";
import { Button } from "@/src/components/ui/Button";
import { CheckboxRow } from "@/src/components/ui/CheckboxRow";
import { Chip } from "@/src/components/ui/Chip";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useAppStore";
import { useSettings, useUpdateSettings } from "@/src/hooks/useSettings";
import { selectSpeechRate } from "@/src/state/store";
import { overrideSpeechRate } from "@/src/state/voiceSlice";

/** A chip that shows the speed and opens the playback options. */
export function PlaybackOptions(): ReactNode {
  const dispatch = useAppDispatch();
  const rate = useAppSelector(selectSpeechRate);
  const { pausesAfterLine } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Chip
        icon="sliders-h"
        text={`${rate}×`}
        label={`Playback options, speed ${rate}×`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <Text role="heading" variant="heading">
            Playback
          </Text>
          <Text variant="bodyStrong">Speed</Text>
          <SegmentedControl
            label="Speed"
            choices={SPEECH_RATE_CHOICES}
            selectedValue={rate}
            onSelect={(selectedRate) => dispatch(overrideSpeechRate(selectedRate))}
          />
          <CheckboxRow
            label="Pause after each line"
            description="Leaves time to say the line back before the next one plays."
            isChecked={pausesAfterLine}
            onChange={(isChecked) => updateSettings({ pausesAfterLine: isChecked })}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
