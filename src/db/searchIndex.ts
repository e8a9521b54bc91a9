import { foldQuery } from '@/lib/searchText';
import type { SqlConnection } from '@/types/adapters/storage';

import type { SqlDatabase } from './sqlDatabase';

/** Thai, CJK punctuation, kana, Han and full-width forms, which are written without spaces. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** The first occurrence of a query in one transcript. */
export interface TranscriptMatch {
  startMs: number;
  /** The text of the segments that the occurrence spans. */
  excerpt: string;
}

function getSeparator(previousText: string, text: string): string {
  const isUnspaced = UNSPACED_CHARACTER.test(previousText.slice(-1)) && UNSPACED_CHARACTER.test(text.charAt(0));
  return previousText === '' || isUnspaced ? '' : ' ';
}

/**
 * Stores an item's folded transcript as one document, so that a search scans one row an item and finds a phrase that
 * spans segments. `search_offset` is a segment's offset in that document, in code points, as `instr()` counts.
 */
export async function rebuildSearchDocument(connection: SqlConnection, itemId: string): Promise<void> {
  const rows = await connection.getAllAsync<{ id: number; text: string }>(
    'SELECT id, text FROM segments WHERE item_id = ? AND is_draft = 0 ORDER BY start_ms, id',
    [itemId],
  );
  const offsetsById: Record<number, number> = {};
  let searchText = '';
  let offset = 0;
  let previousText = '';
  for (const { id, text } of rows) {
    const foldedText = foldQuery(text);
    if (foldedText === '') continue;
    const part = getSeparator(previousText, text) + foldedText;
    offsetsById[id] = offset;
    searchText += part;
    offset += Array.from(part).length;
    previousText = text;
  }
  await connection.runAsync(
    `UPDATE segments SET search_offset = entry.value FROM json_each(?) AS entry
     WHERE segments.id = CAST(entry.key AS INTEGER)`,
    [JSON.stringify(offsetsById)],
  );
  await connection.runAsync('INSERT OR REPLACE INTO search_documents (item_id, search_text) VALUES (?, ?)', [
    itemId,
    searchText,
  ]);
}

/** Searches every complete transcript. Returns the matches by item ID. */
export async function findLibraryMatches(database: SqlDatabase, query: string): Promise<Map<string, TranscriptMatch>> {
  const foldedQuery = foldQuery(query);
  const matchesByItemId = new Map<string, TranscriptMatch>();
  if (foldedQuery === '') return matchesByItemId;
  const rows = await database.selectRows<{ itemId: string; startMs: number; text: string }>(
    `WITH matches AS MATERIALIZED (SELECT item_id, instr(search_text, ?1) - 1 AS match_offset FROM search_documents)
     SELECT matches.item_id AS itemId, start_ms AS startMs, text
     FROM matches CROSS JOIN segments ON segments.item_id = matches.item_id
     WHERE match_offset >= 0
       AND search_offset < match_offset + length(?1)
       AND search_offset >= (
         SELECT max(search_offset) FROM segments WHERE item_id = matches.item_id AND search_offset <= match_offset
       )
     ORDER BY search_offset`,
    [foldedQuery],
  );
  for (const { itemId, startMs, text } of rows) {
    const match = matchesByItemId.get(itemId) ?? { startMs, excerpt: '' };
    match.excerpt += getSeparator(match.excerpt, text) + text.trim().replace(/\s+/g, ' ');
    matchesByItemId.set(itemId, match);
  }
  return matchesByItemId;
}

/** Reads every search document into SQLite's page cache, so that the next search does not wait for the disk. */
export async function preloadSearchDocuments(database: SqlDatabase): Promise<void> {
  await database.selectRows("SELECT sum(instr(search_text, '')) FROM search_documents", []);
}
