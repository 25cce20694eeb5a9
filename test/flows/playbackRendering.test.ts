import { LineCard } from "@/src/components/reader/LineCard";
import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import { advanceTime, launchApp, openItem, pressControl } from "@/test/support/appDriver";

test("advancing playback re-renders only the previous and the next line", async () => {
  // A memo component keeps its render function in `type`.
  const renderLineCard = jest.spyOn(LineCard, "type");
  await launchApp();
  await openItem("Stories");
  await pressControl("Play all");
  renderLineCard.mockClear();

  await advanceTime(1.5 * UTTERANCE_DURATION_MS);

  expect(renderLineCard.mock.calls.map(([props]) => props.index)).toEqual([0, 1]);
});
