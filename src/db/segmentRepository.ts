import { createStore } from 'zustand/vanilla';

import type { TranscriptionWindow } from '@/types/adapters/speech';
import type { SqlConnection } from '@/types/adapters/storage';
import type { Segment, TimedText } from '@/types/item';
import type { ReadonlyStore } from '@/types/store';

import { rebuildSearchDocument } from './searchIndex';
import type { SqlDatabase } from './sqlDatabase';

const ITEM_TABLES = ['segments', 'search_documents', 'transcription_checkpoints'];

export interface TranscriptionCheckpoint {
  resumeSample: number;
  lang: string | null;
  isComplete: boolean;
}

/** A draft is a new transcript that stays hidden until it is complete and replaces the visible one. */
export interface SegmentRepository {
  /** An item's revision increases whenever the result of `list` changes. */
  store: ReadonlyStore<{ revisionsByItemId: Readonly<Record<string, number>> }>;
  /** Returns the transcript that the user sees, sorted by `startMs`. */
  list(itemId: string): Promise<Segment[]>;
  count(itemId: string, isDraft: boolean): Promise<number>;
  listItemIds(): Promise<string[]>;
  /** Stores a complete transcript. */
  replaceAll(itemId: string, segments: TimedText[]): Promise<void>;
  /** Keeps the recognized text in `originalText`, and clears it when `text` equals the recognized text again. */
  updateText(itemId: string, segmentId: number, text: string): Promise<void>;
  getCheckpoint(itemId: string): Promise<TranscriptionCheckpoint>;
  /** Stores the window's segments and its resume offset in one transaction. */
  appendWindow(itemId: string, window: TranscriptionWindow, isDraft: boolean): Promise<void>;
  /** Publishes a draft, indexes the transcript for search and marks the checkpoint complete, in one transaction. */
  completeTranscription(itemId: string, isDraft: boolean): Promise<void>;
  /** Deletes the draft and the checkpoint, so that the next transcription starts at the first sample. */
  discardDraft(itemId: string): Promise<void>;
  deleteByItem(itemId: string): Promise<void>;
}

export function createSegmentRepository(database: SqlDatabase): SegmentRepository {
  const store = createStore<{ revisionsByItemId: Record<string, number> }>(() => ({ revisionsByItemId: {} }));

  async function changeTranscript(itemId: string, task: (connection: SqlConnection) => Promise<void>): Promise<void> {
    await database.runTransaction(task);
    store.setState(({ revisionsByItemId }) => ({
      revisionsByItemId: { ...revisionsByItemId, [itemId]: (revisionsByItemId[itemId] ?? 0) + 1 },
    }));
  }

  return {
    store,
    list: (itemId) =>
      database.selectRows<Segment>(
        `SELECT id, start_ms AS startMs, end_ms AS endMs, text, original_text AS originalText
         FROM segments WHERE item_id = ? AND is_draft = 0 ORDER BY start_ms, id`,
        [itemId],
      ),
    async count(itemId, isDraft) {
      const [row] = await database.selectRows<{ rowCount: number }>(
        'SELECT count(*) AS rowCount FROM segments WHERE item_id = ? AND is_draft = ?',
        [itemId, Number(isDraft)],
      );
      return row?.rowCount ?? 0;
    },
    async listItemIds() {
      // Each segment belongs to an indexed transcript or to a checkpoint, so the largest table is not scanned.
      const rows = await database.selectRows<{ item_id: string }>(
        'SELECT item_id FROM search_documents UNION SELECT item_id FROM transcription_checkpoints',
        [],
      );
      return rows.map((row) => row.item_id);
    },
    replaceAll: (itemId, segments) =>
      changeTranscript(itemId, async (connection) => {
        await deleteItemRows(connection, itemId);
        await insertSegments(connection, itemId, segments, false);
        await rebuildSearchDocument(connection, itemId);
      }),
    updateText: (itemId, segmentId, text) =>
      changeTranscript(itemId, async (connection) => {
        await connection.runAsync(
          'UPDATE segments SET original_text = nullif(coalesce(original_text, text), ?1), text = ?1 WHERE id = ?2',
          [text, segmentId],
        );
        await rebuildSearchDocument(connection, itemId);
      }),
    async getCheckpoint(itemId) {
      const [row] = await database.selectRows<{ resume_sample: number; lang: string | null; is_complete: number }>(
        'SELECT resume_sample, lang, is_complete FROM transcription_checkpoints WHERE item_id = ?',
        [itemId],
      );
      return { resumeSample: row?.resume_sample ?? 0, lang: row?.lang ?? null, isComplete: row?.is_complete === 1 };
    },
    appendWindow(itemId, window, isDraft) {
      const task = async (connection: SqlConnection): Promise<void> => {
        await insertSegments(connection, itemId, window.segments, isDraft);
        await connection.runAsync(
          'INSERT OR REPLACE INTO transcription_checkpoints (item_id, resume_sample, lang) VALUES (?, ?, ?)',
          [itemId, window.resumeSample, window.lang],
        );
      };
      return isDraft ? database.runTransaction(task) : changeTranscript(itemId, task);
    },
    completeTranscription: (itemId, isDraft) =>
      changeTranscript(itemId, async (connection) => {
        if (isDraft) {
          await connection.runAsync('DELETE FROM segments WHERE item_id = ? AND is_draft = 0', [itemId]);
          await connection.runAsync('UPDATE segments SET is_draft = 0 WHERE item_id = ?', [itemId]);
        }
        await rebuildSearchDocument(connection, itemId);
        await connection.runAsync('UPDATE transcription_checkpoints SET is_complete = 1 WHERE item_id = ?', [itemId]);
      }),
    discardDraft: (itemId) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM segments WHERE item_id = ? AND is_draft = 1', [itemId]);
        await connection.runAsync('DELETE FROM transcription_checkpoints WHERE item_id = ?', [itemId]);
      }),
    deleteByItem: (itemId) => changeTranscript(itemId, (connection) => deleteItemRows(connection, itemId)),
  };
}

/** Passes the segments as one JSON parameter, because each statement is a call into native code. */
async function insertSegments(
  connection: SqlConnection,
  itemId: string,
  segments: TimedText[],
  isDraft: boolean,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO segments (item_id, is_draft, start_ms, end_ms, text)
     SELECT ?, ?, value ->> 'startMs', value ->> 'endMs', value ->> 'text' FROM json_each(?)`,
    [itemId, Number(isDraft), JSON.stringify(segments)],
  );
}

async function deleteItemRows(connection: SqlConnection, itemId: string): Promise<void> {
  for (const table of ITEM_TABLES) await connection.runAsync(`DELETE FROM ${table} WHERE item_id = ?`, [itemId]);
}
