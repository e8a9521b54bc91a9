import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/serialQueue';
import type { Note } from '@/types/notes';
import type { ReadonlyStore } from '@/types/store';

import type { ItemRepository } from './itemRepository';
import type { RecordTable } from './recordTable';

export interface NoteReader<Value extends Note> {
  /** Has an entry for each item that was listed or written. It changes only after a write is stored. */
  store: ReadonlyStore<{ notesByItemId: Readonly<Record<string, Value[] | undefined>> }>;
  /** Returns an item's notes, oldest first. */
  list(itemId: string): Promise<Value[]>;
}

export interface NoteRepository<Value extends Note> extends NoteReader<Value> {
  /** Replaces the note with the same ID. Does nothing when the item has been deleted. */
  put(note: Value): Promise<void>;
  deleteByItem(itemId: string): Promise<void>;
}

export function createNoteRepository<Value extends Note>(
  table: RecordTable<Value>,
  items: ItemRepository,
): NoteRepository<Value> {
  const store = createStore<{ notesByItemId: Record<string, Value[] | undefined> }>(() => ({ notesByItemId: {} }));
  const enqueue = createSerialQueue();

  function publishNotes(itemId: string, notes: Value[]): Value[] {
    notes.sort((first, second) => first.createdAt - second.createdAt);
    store.setState(({ notesByItemId }) => ({ notesByItemId: { ...notesByItemId, [itemId]: notes } }));
    return notes;
  }

  async function loadNotes(itemId: string): Promise<Value[]> {
    return store.getState().notesByItemId[itemId] ?? publishNotes(itemId, await table.list(`${itemId}:`));
  }

  return {
    store,
    list: (itemId) => enqueue(() => loadNotes(itemId)),
    put: (note) =>
      enqueue(async () => {
        if (!items.get(note.itemId)) return;
        await table.put(`${note.itemId}:${note.id}`, note);
        const otherNotes = (await loadNotes(note.itemId)).filter(({ id }) => id !== note.id);
        publishNotes(note.itemId, [...otherNotes, note]);
      }),
    deleteByItem: (itemId) =>
      enqueue(async () => {
        await table.deleteByPrefix(`${itemId}:`);
        publishNotes(itemId, []);
      }),
  };
}
