export const CREATE_TONE_COACH_TABLE = `
  CREATE TABLE tone_coach_attempt (
    id TEXT PRIMARY KEY,
    hanzi TEXT NOT NULL,
    jyutping TEXT NOT NULL,
    target_tone INTEGER NOT NULL CHECK (target_tone BETWEEN 1 AND 6),
    -- Null when the pitch was unlike any tone.
    heard_tone INTEGER CHECK (heard_tone BETWEEN 1 AND 6),
    -- Set when the verdict was between two tones.
    second_heard_tone INTEGER CHECK (second_heard_tone BETWEEN 1 AND 6),
    created_at TEXT NOT NULL
  );
  CREATE INDEX tone_coach_attempt_by_time ON tone_coach_attempt (created_at, id);
`;
