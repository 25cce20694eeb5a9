import { WORD_INDEX_SCHEMA } from "@/scripts/shared/wordIndex";

/**
 * Increment CONTENT_SCHEMA_VERSION with any change that the app's queries depend on.
 * A downloaded pack may lack `search_shortlist` and `content_item_by_topic`, which only add speed.
 * Link tables refer to `content_item."order"` and `word.number`, which are smaller than the text
 * ids but differ between packs, so they never leave the database.
 */
export const CONTENT_SCHEMA = `
CREATE TABLE pack_info (version INTEGER NOT NULL, item_count INTEGER NOT NULL);

CREATE TABLE category_count (category TEXT PRIMARY KEY, item_count INTEGER NOT NULL) WITHOUT ROWID;

CREATE TABLE content_item (
  "order" INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  category TEXT NOT NULL,
  title TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  english TEXT NOT NULL,
  level INTEGER NOT NULL,
  key_char TEXT,
  pattern TEXT,
  topic TEXT,
  register TEXT,
  literal_meaning TEXT,
  note TEXT
);
CREATE INDEX content_item_by_category ON content_item (category);
CREATE INDEX content_item_by_topic ON content_item (topic) WHERE topic IS NOT NULL;

CREATE TABLE segment (
  id TEXT NOT NULL,
  item_id TEXT NOT NULL,
  "index" INTEGER NOT NULL,
  hanzi TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  english TEXT NOT NULL,
  speaker TEXT,
  speech_text TEXT,
  tokens TEXT NOT NULL, -- JSON: StoredToken[]
  example_rank INTEGER UNIQUE, -- easiest first; NULL for a segment that is no example
  PRIMARY KEY (item_id, "index")
);

CREATE TABLE search_entry (
  item_order INTEGER NOT NULL,
  segment_index INTEGER NOT NULL, -- -1 for the title
  hanzi TEXT NOT NULL,
  toneless_jyutping TEXT NOT NULL,
  english TEXT NOT NULL,
  english_senses TEXT NOT NULL,
  PRIMARY KEY (item_order, segment_index)
) WITHOUT ROWID;

CREATE TABLE search_shortlist (
  term TEXT PRIMARY KEY, -- a query of one term that matches many items
  item_orders TEXT NOT NULL -- JSON: its results without a filter
);

CREATE TABLE word (
  number INTEGER PRIMARY KEY, -- ascends from the commonest word
  id TEXT NOT NULL UNIQUE,
  hanzi TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  english TEXT NOT NULL,
  register TEXT,
  note TEXT,
  speech_text TEXT,
  is_default INTEGER NOT NULL,
  use_count INTEGER NOT NULL, -- occurrences in titles and segments
  most_used_rank INTEGER UNIQUE -- from 1; NULL outside the mostUsed category
);
CREATE INDEX word_by_hanzi ON word (hanzi);
${WORD_INDEX_SCHEMA}
CREATE TABLE item_word (
  item_order INTEGER NOT NULL,
  word_index INTEGER NOT NULL,
  word_number INTEGER NOT NULL,
  PRIMARY KEY (item_order, word_index)
) WITHOUT ROWID;

CREATE TABLE word_example (
  word_number INTEGER NOT NULL,
  example_rank INTEGER NOT NULL,
  PRIMARY KEY (word_number, example_rank)
) WITHOUT ROWID;

CREATE TABLE jyutping_unit (
  "order" INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  symbol TEXT NOT NULL,
  hint TEXT NOT NULL,
  examples TEXT NOT NULL, -- JSON
  tone_number INTEGER,
  contour TEXT, -- JSON
  color TEXT
);

CREATE TABLE tone_set (
  "order" INTEGER PRIMARY KEY,
  syllable TEXT NOT NULL,
  words TEXT NOT NULL -- JSON
);

CREATE TABLE character_reading (
  character TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  PRIMARY KEY (character, jyutping)
) WITHOUT ROWID;
`;
