import { createStore } from 'zustand/vanilla';

import { foldText } from '@/lib/searchText';
import type { Segment } from '@/types/item';
import type { ReadonlyStore } from '@/types/store';

import type { SqlDatabase } from './sqlDatabase';

export interface SegmentRepository {
  /** An item's revision increases whenever the result of `list` changes. */
  store: ReadonlyStore<{ revisionsByItemId: Readonly<Record<string, number>> }>;
  /** Returns the transcript that the user sees, sorted by `startMs`. */
  list(itemId: string): Promise<Segment[]>;
  /** Keeps the recognized text in `originalText`, and clears it when `text` equals the recognized text again. */
  updateText(itemId: string, segmentId: number, text: string): Promise<void>;
  deleteByItem(itemId: string): Promise<void>;
}

export function createSegmentRepository(database: SqlDatabase): SegmentRepository {
  const store = createStore<{ revisionsByItemId: Record<string, number> }>(() => ({ revisionsByItemId: {} }));

  function increaseRevision(itemId: string): void {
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
    async updateText(itemId, segmentId, text) {
      await database.runTransaction(async (connection) => {
        await connection.runAsync(
          `UPDATE segments SET original_text = nullif(coalesce(original_text, text), ?), text = ?, search_text = ?
           WHERE id = ?`,
          [text, text, foldText(text), segmentId],
        );
      });
      increaseRevision(itemId);
    },
    async deleteByItem(itemId) {
      await database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM segments WHERE item_id = ?', [itemId]);
        await connection.runAsync('DELETE FROM transcription_checkpoints WHERE item_id = ?', [itemId]);
      });
      increaseRevision(itemId);
    },
  };
}
