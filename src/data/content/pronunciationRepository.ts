import type { JyutpingUnit, ToneSet } from "@/src/domain/content/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

export type PronunciationRepository = {
  listUnits(): Promise<JyutpingUnit[]>;
  listToneSets(): Promise<ToneSet[]>;
  /** Returns the usual readings of each traditional or simplified character in `text`. */
  getCharacterReadings(text: string): Promise<Map<string, string[]>>;
};

type UnitRow = Omit<JyutpingUnit, "examples"> & { examples: string };

export function createPronunciationRepository(database: SqlReader): PronunciationRepository {
  return {
    async listUnits() {
      const rows = await database.queryRows<UnitRow>(
        `SELECT id, kind, symbol, hint, examples, tone_number AS toneNumber
         FROM jyutping_unit ORDER BY "order"`,
      );
      return rows.map((row) => ({ ...row, examples: JSON.parse(row.examples) }));
    },

    async listToneSets() {
      const rows = await database.queryRows<{ syllable: string; words: string }>(
        'SELECT syllable, words FROM tone_set ORDER BY "order"',
      );
      return rows.map((row) => ({ ...row, words: JSON.parse(row.words) }));
    },

    async getCharacterReadings(text) {
      const rows = await database.queryRows<{ character: string; readings: string }>(
        `SELECT character, json_group_array(jyutping) AS readings FROM character_reading
         WHERE character IN (SELECT value FROM json_each(?)) GROUP BY character`,
        [JSON.stringify([...text])],
      );
      return new Map(rows.map((row) => [row.character, JSON.parse(row.readings)]));
    },
  };
}
