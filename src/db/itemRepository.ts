import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/serialQueue';
import { itemSchema, type Item } from '@/types/item';
import type { ReadonlyStore } from '@/types/store';

import type { RecordStore } from './recordTable';

export interface ItemRepository {
  /** The items of every user of this device, by ID. It changes only after a write is stored. */
  store: ReadonlyStore<{ itemsById: Readonly<Record<string, Item>> }>;
  get(itemId: string): Item | null;
  listByUser(userId: string): Item[];
  /** Includes unreadable records, whose files must be kept. */
  listStoredIds(): Promise<string[]>;
  insert(item: Item): Promise<void>;
  /** Does nothing when the item has been deleted. A function receives the latest stored item. */
  update(itemId: string, changes: Partial<Item> | ((item: Item) => Partial<Item>)): Promise<void>;
  delete(itemId: string): Promise<void>;
}

export async function loadItemRepository(records: RecordStore): Promise<ItemRepository> {
  const table = records.openTable('item', itemSchema);
  const storedItems = await table.list();
  const store = createStore(() => ({ itemsById: Object.fromEntries(storedItems.map((item) => [item.id, item])) }));
  const enqueueWrite = createSerialQueue();

  const getItem = (itemId: string): Item | null => store.getState().itemsById[itemId] ?? null;

  async function putItem(item: Item): Promise<void> {
    await table.put(item.id, item);
    store.setState(({ itemsById }) => ({ itemsById: { ...itemsById, [item.id]: item } }));
  }

  return {
    store,
    get: getItem,
    listByUser: (userId) => Object.values(store.getState().itemsById).filter((item) => item.userId === userId),
    listStoredIds: table.listIds,
    insert: (item) => enqueueWrite(() => putItem(item)),
    update: (itemId, changes) =>
      enqueueWrite(async () => {
        const item = getItem(itemId);
        if (item) await putItem({ ...item, ...(typeof changes === 'function' ? changes(item) : changes) });
      }),
    delete: (itemId) =>
      enqueueWrite(async () => {
        await table.delete(itemId);
        const itemsById = { ...store.getState().itemsById };
        delete itemsById[itemId];
        store.setState({ itemsById });
      }),
  };
}
