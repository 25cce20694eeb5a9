import fc from "fast-check";
import range from "lodash/range";
import set from "lodash/set";

import { parseBackup, serializeBackup } from "@/src/domain/backup/backupFile";
import { BACKUP_FIXTURE } from "@/test/support/userDatabase";

const FILE = JSON.parse(BACKUP_FIXTURE);
const BACKUP = { createdAt: FILE.createdAt, settings: FILE.settings, records: FILE.records };

function parseEditedBackup(path: string, value: unknown) {
  return parseBackup(JSON.stringify(set(JSON.parse(BACKUP_FIXTURE), path, value)));
}

test.each([
  ["as the app writes it", serializeBackup(BACKUP)],
  ["with a byte order mark", `\uFEFF${BACKUP_FIXTURE}`],
  ["with CRLF line endings", BACKUP_FIXTURE.replaceAll("\n", "\r\n")],
  ["indented with tabs", JSON.stringify(FILE, null, "\t")],
  ["with its keys reordered", JSON.stringify({ records: FILE.records, ...FILE })],
  ["with an unknown key", JSON.stringify({ ...FILE, comment: "old phone" })],
  ["with escaped hanzi", BACKUP_FIXTURE.replace("𨋢", "\\ud860\\udee2")],
])("a backup %s yields the same data", (_variant, text) => {
  expect(parseBackup(text)).toEqual({ backup: BACKUP });
});

test.each([
  "2026-12-04T10:00:00Z",
  "2026-12-04 10:00:00.000Z",
  "2026-12-04T10:00:00.000+00:00",
  "2026-12-04T15:30:00+05:30",
])("the timestamp %s is normalised to UTC with milliseconds", (timestamp) => {
  expect(parseEditedBackup("createdAt", timestamp)).toEqual({ backup: BACKUP });
});

test("a note keeps non-breaking spaces and curly punctuation as they are", () => {
  const text = "It’s\u00A0“少甜”";

  expect(parseEditedBackup("records.notes.0.text", text)).toHaveProperty(
    "backup.records.notes.0.text",
    text,
  );
});

test("a note of 500 supplementary characters is within the limit", () => {
  expect(parseEditedBackup("records.notes.0.text", "𨋢".repeat(500))).toHaveProperty("backup");
});

test.each([
  ["compact", serializeBackup(BACKUP)],
  ["indented", BACKUP_FIXTURE.trim()],
])("every proper prefix of the %s form is reported as truncated", (_form, text) => {
  const failures = range(1, text.length).map(
    (length) => parseBackup(text.slice(0, length)).failure,
  );

  expect(new Set(failures)).toEqual(new Set(["truncated"]));
});

test.each(["", "\uFEFF\r\n"])("%j is reported as empty", (text) => {
  expect(parseBackup(text)).toEqual({ failure: "empty" });
});

test.each(["<!DOCTYPE html>", "hanzi,english\n我,I", '{"name": "cut', '{"format":"other"}'])(
  "%j is reported as foreign",
  (text) => {
    expect(parseBackup(text)).toEqual({ failure: "foreign" });
  },
);

test("any other JSON value is reported as foreign", () => {
  fc.assert(
    fc.property(fc.json(), (text) => {
      expect(parseBackup(text)).toEqual({ failure: "foreign" });
    }),
    { seed: 6 },
  );
});

test("a newer format is reported as such, whatever its structure", () => {
  expect(parseBackup('{"format":"hoi-hau-backup","version":2,"data":[]}')).toEqual({
    failure: "newerFormat",
  });
});

test.each([
  ["version", undefined],
  ["records.notes", undefined],
  ["records.notes.0.text", "字".repeat(501)],
  ["records.favorites.0.createdAt", "01/12/2026"],
  ["records.favorites.1.createdAt", "2026-12-01T08:00:00"],
  ["records.speakingAttempts.0.score", 101],
  ["records.toneAttempts.0.chosenTone", "1"],
  ["records.reviewCards.0.dueDate", "2027-02-30"],
  ["records.reviewCards.0.difficulty", 0],
])("an invalid %s is reported as damaged", (path, value) => {
  expect(parseEditedBackup(path, value)).toEqual({ failure: "damaged" });
});

test.each([
  ["theme", undefined],
  ["speechRate", "n/a"],
  ["voiceProfile", null],
  ["futureSetting", true],
])("the setting %s = %p is left out instead of being reset", (name, value) => {
  const result = parseEditedBackup(`settings.${name}`, value);

  expect(result).toHaveProperty("backup.settings.textScale", 1.15);
  expect(result).not.toHaveProperty(`backup.settings.${name}`);
});
