import { randomUUID } from "node:crypto";

import type { Tone } from "@/src/domain/jyutping/tones";
import type { ToneAttempt } from "@/src/domain/records/types";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import {
  createToneAttemptRepository,
  type ToneAttemptRepository,
} from "@/src/storage/toneAttemptRepository";
import { countRows } from "@/test/support/insertRecords";
import { openUserDatabase } from "@/test/support/userDatabase";

import { readQueryPlan } from "./readQueryPlan";

let database: SqlDatabase;
let toneAttempts: ToneAttemptRepository;

function createAttempts(answers: [string, number, number][], day = 1): ToneAttempt[] {
  const sessionId = randomUUID();
  return answers.map(([char, correctTone, chosenTone]) => ({
    id: randomUUID(),
    sessionId,
    char,
    correctTone: correctTone as Tone,
    chosenTone: chosenTone as Tone,
    correct: chosenTone === correctTone,
    createdAt: new Date(2027, 0, day).toISOString(),
  }));
}

beforeEach(async () => {
  database = await openUserDatabase();
  toneAttempts = createToneAttemptRepository(database);
});

test("identifies only the numbers that were answered correctly", async () => {
  await toneAttempts.saveSession(
    "numbers",
    createAttempts([
      ["三", 1, 1],
      ["九", 2, 5],
    ]),
  );

  expect(await database.queryRows("SELECT char FROM identified_number")).toEqual([{ char: "三" }]);
});

test("the words exercise identifies no number", async () => {
  await toneAttempts.saveSession("words", createAttempts([["二", 6, 6]]));

  expect(await countRows(database, "identified_number")).toBe(0);
});

test("saving a session twice stores it once", async () => {
  const attempts = createAttempts([["三", 1, 1]]);

  await toneAttempts.saveSession("numbers", attempts);
  await toneAttempts.saveSession("numbers", attempts);

  expect(await countRows(database, "tone_attempt")).toBe(1);
});

test("a failing last insert rolls back the attempts and the identified numbers", async () => {
  const attempts = createAttempts([
    ["三", 1, 1],
    ["九", 2, 7],
  ]);

  await expect(toneAttempts.saveSession("numbers", attempts)).rejects.toThrow("CHECK constraint");

  expect(await countRows(database, "tone_attempt")).toBe(0);
  expect(await countRows(database, "identified_number")).toBe(0);
});

test("lists the newest sessions of both exercises by timestamp, not by insertion order", async () => {
  await toneAttempts.saveSession(
    "numbers",
    createAttempts(
      [
        ["三", 1, 1],
        ["九", 2, 5],
      ],
      3,
    ),
  );
  await toneAttempts.saveSession("words", createAttempts([["試", 3, 6]], 2));
  await toneAttempts.saveSession("numbers", createAttempts([["零", 4, 4]], 1));

  const answers = await toneAttempts.listRecentAnswers(2);

  expect(answers.map(({ chosenTone }) => chosenTone).sort()).toEqual([1, 5, 6]);
});

test("listing recent answers needs no table scan and no sort", async () => {
  const queryRows = jest.spyOn(database, "queryRows");
  await toneAttempts.listRecentAnswers(20);
  const [sql, parameters] = queryRows.mock.calls[0];

  const plan = await readQueryPlan(database, sql, parameters);

  expect(plan).toMatch(/SEARCH tone_attempt USING INDEX tone_attempt_by_session/);
  expect(plan).toMatch(/INDEX tone_session_by_time/);
  expect(plan).not.toMatch(/TEMP B-TREE/);
});
