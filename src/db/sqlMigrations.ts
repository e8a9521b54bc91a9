/** Append-only: `PRAGMA user_version` stores the number of migrations applied. */
export const SQL_MIGRATIONS: readonly string[] = [
  `CREATE TABLE segments (
     id INTEGER PRIMARY KEY,
     item_id TEXT NOT NULL,
     is_draft INTEGER NOT NULL,
     start_ms INTEGER NOT NULL,
     end_ms INTEGER NOT NULL,
     text TEXT NOT NULL,
     original_text TEXT,
     search_offset INTEGER
   );
   CREATE INDEX segments_by_item ON segments (item_id, is_draft, start_ms);
   CREATE INDEX segments_by_search_offset ON segments (item_id, search_offset);
   CREATE TABLE search_documents (
     item_id TEXT PRIMARY KEY,
     search_text TEXT NOT NULL
   );
   CREATE TABLE transcription_checkpoints (
     item_id TEXT PRIMARY KEY,
     resume_sample INTEGER NOT NULL,
     lang TEXT,
     is_complete INTEGER NOT NULL DEFAULT 0
   )`,
];
