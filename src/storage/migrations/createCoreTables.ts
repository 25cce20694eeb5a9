/** Timestamps are ISO 8601 in UTC, so that they sort as text. */
export const CREATE_CORE_TABLES = `
  CREATE TABLE favorite (
    item_id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE note (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL,
    text TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX note_by_item ON note (item_id);

  CREATE TABLE progress (
    item_id TEXT PRIMARY KEY,
    opened INTEGER NOT NULL DEFAULT 1,
    studied INTEGER NOT NULL DEFAULT 0,
    last_opened_at TEXT NOT NULL,
    last_segment_index INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX progress_by_time ON progress (last_opened_at);

  CREATE TABLE played_segment (
    item_id TEXT NOT NULL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (item_id, segment_index)
  ) WITHOUT ROWID;

  CREATE TABLE heard_unit (unit_id TEXT PRIMARY KEY) WITHOUT ROWID;

  -- Separate from tone_attempt, so that deleting History leaves the Tones percentage alone.
  CREATE TABLE identified_number (char TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE speaking_attempt (
    id TEXT PRIMARY KEY,
    segment_id TEXT,
    target_text TEXT NOT NULL,
    recognized_text TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
    audio_uri TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX speaking_attempt_by_time ON speaking_attempt (created_at, id);
  CREATE INDEX speaking_attempt_with_audio ON speaking_attempt (created_at)
    WHERE audio_uri IS NOT NULL;

  CREATE TABLE tone_attempt (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    exercise TEXT NOT NULL CHECK (exercise IN ('numbers', 'words')),
    question_index INTEGER NOT NULL,
    char TEXT NOT NULL,
    correct_tone INTEGER NOT NULL CHECK (correct_tone BETWEEN 1 AND 6),
    chosen_tone INTEGER NOT NULL CHECK (chosen_tone BETWEEN 1 AND 6),
    correct INTEGER GENERATED ALWAYS AS (chosen_tone = correct_tone),
    created_at TEXT NOT NULL
  );
  CREATE INDEX tone_attempt_by_session ON tone_attempt (session_id, question_index);
  CREATE INDEX tone_session_by_time ON tone_attempt (created_at, session_id)
    WHERE question_index = 0;

  -- value holds JSON.
  CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID;

  -- version is NULL for an update that failed before its manifest was read.
  CREATE TABLE content_pack (
    version INTEGER,
    status TEXT NOT NULL
      CHECK (status IN ('bundled', 'downloading', 'verifying', 'installed', 'failed')),
    installed_at TEXT,
    item_count INTEGER,
    failure_reason TEXT
  );
`;
