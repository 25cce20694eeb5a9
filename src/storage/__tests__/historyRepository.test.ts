import fc from "fast-check";

import type { HistoryEntry } from "@/src/domain/history/types";
import { createHistoryRepository } from "@/src/storage/historyRepository";
import {
  insertSpeakingAttempt,
  insertToneCoachAttempt,
  insertToneSession,
  SESSION_CHARACTERS,
} from "@/test/support/insertRecords";
import { openUserDatabase, readUserRecords } from "@/test/support/userDatabase";

import { readQueryPlan } from "./readQueryPlan";

const ENTRY_WRITERS = {
  speaking: (database, id, columns = {}) => insertSpeakingAttempt(database, { id, ...columns }),
  toneSession: (database, id, columns = {}) =>
    insertToneSession(database, { session_id: id, ...columns }),
  toneCoach: (database, id, columns = {}) => insertToneCoachAttempt(database, { id, ...columns }),
};
const ENTRY_KINDS = Object.keys(ENTRY_WRITERS) as HistoryEntry["kind"][];

async function openRepository() {
  const database = await openUserDatabase();
  return { database, history: createHistoryRepository(database) };
}

test("paging returns every entry once and newest first, even when timestamps are equal", async () => {
  const entryArbitrary = fc.record({
    kind: fc.constantFrom(...ENTRY_KINDS),
    day: fc.integer({ min: 1, max: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary),
      fc.integer({ min: 1, max: 4 }),
      async (entries, limit) => {
        const { database, history } = await openRepository();
        const expectedKeys: string[] = [];
        for (const [index, { kind, day }] of entries.entries()) {
          const createdAt = `2027-01-0${day}T00:00:00.000Z`;
          await ENTRY_WRITERS[kind](database, `id-${index}`, { created_at: createdAt });
          expectedKeys.push(`${createdAt} id-${index} ${kind}`);
        }

        const listedEntries: HistoryEntry[] = [];
        for (let pageIndex = 0; pageIndex <= entries.length / limit; pageIndex++) {
          listedEntries.push(...(await history.listEntries(listedEntries.at(-1) ?? null, limit)));
        }

        const listedKeys = listedEntries.map(
          ({ createdAt, id, kind }) => `${createdAt} ${id} ${kind}`,
        );
        expect(listedKeys).toEqual(expectedKeys.sort().reverse());
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test("a tone session lists its answers in question order", async () => {
  const { database, history } = await openRepository();
  await insertToneSession(database, { exercise: "words" });

  expect(await history.listEntries(null, 1)).toMatchObject([
    { exercise: "words", answers: SESSION_CHARACTERS.map((char) => ({ char })) },
  ]);
});

test("every page query seeks a time index instead of scanning its table", async () => {
  const { database, history } = await openRepository();
  const queryRows = jest.spyOn(database, "queryRows");
  await history.listEntries(null, 30);
  const queries = [...queryRows.mock.calls];

  expect(queries).toHaveLength(ENTRY_KINDS.length);
  for (const [sql, parameters] of queries) {
    const plan = await readQueryPlan(database, sql, parameters);
    expect(plan).toMatch(/SEARCH \w+_attempt USING (COVERING )?INDEX \w+_by_time/);
    expect(plan).not.toMatch(/SCAN \w+_attempt/);
  }
});

test.each(ENTRY_KINDS)(
  "deleting a %s entry keeps the others, and restoring it loses no column",
  async (kind) => {
    const { database, history } = await openRepository();
    await ENTRY_WRITERS[kind](database, "retained");
    await ENTRY_WRITERS[kind](database, "deleted");
    const originalRecords = await readUserRecords(database);

    const deletedRows = await history.deleteEntry({ kind, id: "deleted" });
    expect(await history.listEntries(null, 10)).toMatchObject([{ id: "retained" }]);

    await history.restoreRows(deletedRows!);
    expect(await readUserRecords(database)).toEqual(originalRecords);
  },
);
