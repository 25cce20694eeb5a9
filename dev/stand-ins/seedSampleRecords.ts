import type { ToneExercise } from "@/src/domain/records/types";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import type { FileStore } from "@/src/platform/files/FileStore";
import { RECORDINGS_DIRECTORY } from "@/src/services/files/recordingFiles";
import { HISTORY_PAGE_SIZE } from "@/src/services/history/loadHistoryPage";

import { createRecording } from "./simulatedRecognizer";

const RECORDING_PATHS = [1, 2].map((number) => `${RECORDINGS_DIRECTORY}/sample-${number}.wav`);
const DAY_MINUTES = 1440;

/** Returns a quoted SQL timestamp. */
function createTimestamp(ageMinutes: number): string {
  return `'${new Date(Date.now() - ageMinutes * 60_000).toISOString()}'`;
}

/** Each of the space-separated `answers` is a character, its tone and the chosen tone. */
function createSessionValues(exercise: ToneExercise, ageMinutes: number, answers: string): string {
  const rows = answers.split(" ").map(
    ([char, correctTone, chosenTone], index) =>
      `('sample-${exercise}-${index}', 'sample-${exercise}', '${exercise}', ${index},
          '${char}', ${correctTone}, ${chosenTone}, ${createTimestamp(ageMinutes)})`,
  );
  return rows.join(", ");
}

/** Returns one attempt a day, so that History has a second page. */
function createOlderCoachValues(): string {
  const rows = Array.from(
    { length: HISTORY_PAGE_SIZE },
    (_, index) =>
      `('sample-older-coach-${index}', '史', 'si2', 2, ${[2, 5, "NULL"][index % 3]}, NULL,
          ${createTimestamp((5 + index) * DAY_MINUTES)})`,
  );
  return rows.join(", ");
}

/** Fills Favourites and History. A later launch adds only the samples that have been deleted. */
export async function seedSampleRecords(database: SqlDatabase, files: FileStore): Promise<void> {
  for (const path of RECORDING_PATHS) await files.writeBytes(path, createRecording());
  await database.runScript(`
    INSERT OR IGNORE INTO favorite (item_id, created_at) VALUES
      ('dialogue-cha-chaan-teng', ${createTimestamp(1)}),
      ('slang-ceoi-seoi', ${createTimestamp(2)}),
      ('article-going-for-yum-cha', ${createTimestamp(3)});

    INSERT OR IGNORE INTO note (id, item_id, text, updated_at) VALUES
      ('sample-note-1', 'dialogue-cha-chaan-teng', '唔該 for a service, 多謝 for a gift.',
        ${createTimestamp(1)}),
      ('sample-note-2', 'story-two-cups-of-milk-tea',
        'Ask how to order it with less sugar. Read this again on Sunday, without the Jyutping.',
        ${createTimestamp(2)});

    INSERT OR IGNORE INTO progress (item_id, studied, last_opened_at) VALUES
      ('dialogue-cha-chaan-teng', 1, ${createTimestamp(1)});

    INSERT OR IGNORE INTO speaking_attempt
      (id, segment_id, target_text, recognized_text, score, audio_uri, created_at) VALUES
      ('sample-speaking-1', 'dialogue-cha-chaan-teng:3', '我要一個菠蘿包。', '我要一個菠蘿包', 100,
        '${RECORDING_PATHS[0]}', ${createTimestamp(2)}),
      ('sample-speaking-2', 'dialogue-cha-chaan-teng:2', '坐呢度啦。你想食啲咩呀？', '坐呢度你想識咩呀', 70,
        '${RECORDING_PATHS[1]}', ${createTimestamp(4)}),
      ('sample-speaking-3', NULL, '我搭𨋢上去', '我答你想去', 40,
        NULL, ${createTimestamp(DAY_MINUTES)});

    INSERT OR IGNORE INTO tone_attempt
      (id, session_id, exercise, question_index, char, correct_tone, chosen_tone, created_at) VALUES
      ${createSessionValues("numbers", 9, "三11 九22 五52 四33 零44 二63 八33 十66 一11 六66")},
      ${createSessionValues("words", 4 * DAY_MINUTES, "詩11 史25 試33 時44 市52 事63 夫11 苦22 富36 父66")};

    INSERT OR IGNORE INTO tone_coach_attempt
      (id, hanzi, jyutping, target_tone, heard_tone, second_heard_tone, created_at) VALUES
      ('sample-coach-1', '詩', 'si1', 1, 1, NULL, ${createTimestamp(15)}),
      ('sample-coach-2', '市', 'si5', 5, 2, 5, ${createTimestamp(DAY_MINUTES + 5)}),
      ('sample-coach-3', '時', 'si4', 4, 6, NULL, ${createTimestamp(DAY_MINUTES + 6)}),
      ${createOlderCoachValues()};
  `);
}
