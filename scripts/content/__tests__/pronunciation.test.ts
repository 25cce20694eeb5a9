import { listCharacterReadings } from "@/scripts/content/pack/characterReadings";
import { parseCourse } from "@/scripts/content/source/parseCourse";
import { readCourseSources } from "@/scripts/content/source/sourceFiles";
import { CONTENT_SOURCE_DIRECTORY } from "@/scripts/shared/paths";

const { units, toneSets, words } = parseCourse({
  ...readCourseSources(CONTENT_SOURCE_DIRECTORY),
  lessons: [],
});

function listUnits(kind) {
  return units.filter((unit) => unit.kind === kind);
}

test.each([
  ["initial", "b p m f d t n l g k ng h gw kw w z c s j"],
  [
    "final",
    "aa aai aau aam aan aang aap aat aak ai au am an ang ap at ak e ei eng ek " +
      "i iu im in ing ip it ik o oi ou on ong ot ok u ui un ung ut uk " +
      "oe oeng oek eoi eon eot yu yun yut m ng",
  ],
  ["tone", "1 2 3 4 5 6"],
])("the guide has every %s in order", (kind, expectedSymbols) => {
  expect(listUnits(kind).map((unit) => unit.symbol)).toEqual(expectedSymbols.split(" "));
});

test("the tones' first examples share the syllable si", () => {
  expect(listUnits("tone").map((unit) => unit.examples[0].hanzi)).toEqual([..."詩史試時市事"]);
});

test.each([
  [2, 5],
  [3, 6],
  [4, 6],
])("at least 15 tone sets contrast tones %i and %i", (firstTone, secondTone) => {
  const contrastingSets = toneSets.filter((toneSet) =>
    [firstTone, secondTone].every((tone) => toneSet.words.some((word) => word.tone === tone)),
  );

  expect(contrastingSets.length).toBeGreaterThanOrEqual(15);
});

test.each([
  ["事", "si6"],
  ["係", "hai6"],
])("the lexicon gives %s no usual reading but %s", (character, jyutping) => {
  const readings = listCharacterReadings(words).filter(
    (reading) => reading.character === character,
  );

  expect(readings).toEqual([{ character, jyutping }]);
});
