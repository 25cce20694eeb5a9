import { buildPack } from "@/scripts/content/pack/buildPack";
import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { CONTENT_SCHEMA_VERSION, readPackInfo } from "@/src/data/content/packInfo";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { TONE_STROKES } from "@/src/theme/colors";
import { parseFixtureCourse } from "@/test/fixtures/fixtureCourse";

/** The SQLite header's write and read versions: 1 for a rollback journal, 2 for WAL. */
const FORMAT_VERSION_OFFSETS = [18, 19];

let bytes: Uint8Array;
let database: SqlDatabase;

beforeAll(async () => {
  bytes = await buildPack(parseFixtureCourse());
  database = await openMemoryDatabase(bytes);
});

test("builds identical bytes from identical sources", async () => {
  expect(Buffer.compare(await buildPack(parseFixtureCourse()), bytes)).toBe(0);
});

test("uses a rollback journal, not WAL", () => {
  expect(FORMAT_VERSION_OFFSETS.map((offset) => bytes[offset])).toEqual([1, 1]);
});

test("stores the schema version as user_version", async () => {
  expect(await database.queryRows("PRAGMA user_version")).toEqual([
    { user_version: CONTENT_SCHEMA_VERSION },
  ]);
});

test("stores the pack's version and item count", async () => {
  expect(await readPackInfo(database)).toEqual({ version: 7, itemCount: 14 });
});

test("stores a contour and colour for tones only", async () => {
  expect(
    await database.queryRows('SELECT contour, color FROM jyutping_unit ORDER BY "order"'),
  ).toEqual([
    { contour: null, color: null },
    { contour: null, color: null },
    { contour: "[2,5]", color: TONE_STROKES[2] },
  ]);
});
