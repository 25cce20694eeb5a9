/** The `_date` columns hold the learner's calendar day (YYYY-MM-DD); the `_at` columns are UTC. */
export const CREATE_REVIEW_CARD_TABLE = `
  CREATE TABLE review_card (
    word_id TEXT PRIMARY KEY,
    -- A snapshot of the word, used when the lexicon has no entry for word_id.
    hanzi TEXT NOT NULL,
    jyutping TEXT NOT NULL,
    english TEXT NOT NULL,
    -- ts-fsrs State: 0 new, 1 learning, 2 review, 3 relearning.
    state INTEGER NOT NULL DEFAULT 0 CHECK (state BETWEEN 0 AND 3),
    stability REAL NOT NULL DEFAULT 0,
    difficulty REAL NOT NULL DEFAULT 0,
    review_count INTEGER NOT NULL DEFAULT 0,
    lapse_count INTEGER NOT NULL DEFAULT 0,
    due_date TEXT NOT NULL,
    last_review_date TEXT,
    last_reviewed_at TEXT,
    created_at TEXT NOT NULL,
    -- A corrected lexicon row keeps its id, so one word can arrive under two ids.
    UNIQUE (hanzi, jyutping)
  );
  CREATE INDEX review_card_by_time ON review_card (created_at);
`;
