import fc from "fast-check";

import { createTypicalProfile } from "@/src/domain/pitch/voiceProfile";
import { SPEECH_RATES } from "@/src/domain/settings/settings";
import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { openUserDatabase } from "@/test/support/userDatabase";

/** A small pool, so that two databases often share a key. */
const id = fc.constantFrom("a", "b", "007", "null", '["c"]', "𨋢-lip1");
const text = fc.oneof(
  fc.string({ unit: "binary", maxLength: 500 }),
  fc.string({ unit: fc.constantFrom(..."'\"\\\r\n\t\0%_{}[]1 𨋢", "\uD800") }),
  id,
);
const timestamp = fc
  .date({ min: new Date("2000"), max: new Date("2100"), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = timestamp.map((value) => value.slice(0, 10));
const count = fc.nat(3);
const tone = fc.integer({ min: 1, max: 6 });

/** ts-fsrs rounds to eight decimal places. */
function createDecimalArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 1e8, max: max * 1e8 }).map((value) => value / 1e8);
}

function createTableArbitrary(columns: Record<string, fc.Arbitrary<unknown>>) {
  return fc.array(fc.record(columns), { maxLength: 5 });
}

export const userDatabaseArbitrary = fc.record({
  settings: fc.record(
    {
      theme: fc.constantFrom("system", "light", "dark"),
      romanizationMode: fc.constantFrom("always", "onTap", "hidden"),
      reviewPrompt: fc.constantFrom("sound", "characters", "english"),
      showsEnglish: fc.boolean(),
      speechRate: fc.constantFrom(...SPEECH_RATES),
      textScale: fc.double({ min: 0.85, max: 1.5, noNaN: true }),
      voiceProfile: fc.option(
        fc
          .double({ min: 1, max: 30, noNaN: true })
          .map((center) => createTypicalProfile(center, 1)),
      ),
    },
    { requiredKeys: [] },
  ),
  tables: fc.record({
    favorite: createTableArbitrary({ item_id: id, created_at: timestamp }),
    note: createTableArbitrary({ id, item_id: id, text, updated_at: timestamp }),
    progress: createTableArbitrary({
      item_id: id,
      opened: fc.nat(1),
      studied: fc.nat(1),
      last_opened_at: timestamp,
      last_segment_index: count,
    }),
    played_segment: createTableArbitrary({ item_id: id, segment_index: count }),
    heard_unit: createTableArbitrary({ unit_id: id }),
    identified_number: createTableArbitrary({ char: id }),
    speaking_attempt: createTableArbitrary({
      id,
      segment_id: fc.option(id),
      target_text: text,
      recognized_text: text,
      score: fc.nat(100),
      audio_uri: fc.option(id),
      created_at: timestamp,
    }),
    tone_attempt: createTableArbitrary({
      id,
      session_id: id,
      exercise: fc.constantFrom("numbers", "words"),
      question_index: count,
      char: text,
      correct_tone: tone,
      chosen_tone: tone,
      created_at: timestamp,
    }),
    tone_coach_attempt: createTableArbitrary({
      id,
      hanzi: text,
      jyutping: text,
      target_tone: tone,
      heard_tone: fc.option(tone),
      second_heard_tone: fc.option(tone),
      created_at: timestamp,
    }),
    review_card: createTableArbitrary({
      word_id: id,
      hanzi: id,
      jyutping: fc.constantFrom("", "lip1"),
      english: text,
      state: fc.nat(3),
      stability: createDecimalArbitrary(0.001, 36_500),
      difficulty: createDecimalArbitrary(1, 10),
      review_count: count,
      lapse_count: count,
      due_date: calendarDate,
      last_review_date: fc.option(calendarDate),
      last_reviewed_at: fc.option(timestamp),
      created_at: timestamp,
    }),
  }),
});

export async function openGeneratedDatabase({ settings, tables }) {
  const database = await openUserDatabase();
  await createSettingsRepository(database).saveSettings(settings);
  for (const [tableName, rows] of Object.entries(tables)) {
    for (const row of rows) {
      const columnNames = Object.keys(row);
      await database.runStatement(
        `INSERT INTO ${tableName} (${columnNames}) VALUES (${columnNames.map(() => "?")})
         ON CONFLICT DO NOTHING`,
        Object.values(row),
      );
    }
  }
  return database;
}
