import { createStore } from 'zustand/vanilla';

import type { RecordStore } from '@/db/recordTable';
import type { ApiSchemas } from '@/types/api';
import type { ReadonlyStore } from '@/types/store';

import {
  chargeRecordSchema,
  computeUsage,
  INITIAL_USAGE,
  toUsageState,
  usageStateSchema,
  type ChargeRecord,
  type UsageState,
} from './usageState';

const USAGE_ID = 'device';

export type ChargeKey = Pick<ChargeRecord, 'itemId' | 'attempt'>;

/** The server's last count and the device's charges, stored across launches. It makes no request. */
interface UsageLedger {
  store: ReadonlyStore<UsageState>;
  /** Recomputes `store` for the current time. */
  publish(): void;
  getCharge(key: ChargeKey): ChargeRecord | undefined;
  listCharges(): ChargeRecord[];
  /** `apiUsage` is the server's response to the charge. Both are published in one update. */
  putCharge(charge: Omit<ChargeRecord, 'countedUntil'>, apiUsage?: ApiSchemas['Usage']): Promise<void>;
  deleteCharge(key: ChargeKey, apiUsage?: ApiSchemas['Usage']): Promise<void>;
  putServerUsage(apiUsage: ApiSchemas['Usage']): Promise<void>;
  clear(): Promise<void>;
}

export async function loadUsageLedger(records: RecordStore): Promise<UsageLedger> {
  const usageTable = records.openTable('usage', usageStateSchema);
  const chargeTable = records.openTable('charge', chargeRecordSchema);
  const [storedUsage, storedCharges] = await Promise.all([usageTable.get(USAGE_ID), chargeTable.list()]);
  const chargesById = new Map(storedCharges.map((charge) => [getChargeId(charge), charge]));
  let serverUsage = storedUsage ?? INITIAL_USAGE;

  const listCharges = (): ChargeRecord[] => [...chargesById.values()];
  const computeState = (): UsageState => computeUsage(serverUsage, listCharges(), Date.now());
  const store = createStore(computeState);
  const publish = (): void => store.setState(computeState());

  async function commitUsage(apiUsage?: ApiSchemas['Usage']): Promise<void> {
    if (apiUsage) serverUsage = toUsageState(apiUsage, Date.now());
    publish();
    if (apiUsage) await usageTable.put(USAGE_ID, serverUsage);
  }

  return {
    store,
    publish,
    getCharge: (key) => chargesById.get(getChargeId(key)),
    listCharges,
    async putCharge(charge, apiUsage) {
      const id = getChargeId(charge);
      const countedUntil = apiUsage ? Date.parse(apiUsage.resetsAt) : (chargesById.get(id)?.countedUntil ?? null);
      const record = { ...charge, countedUntil };
      await chargeTable.put(id, record);
      chargesById.set(id, record);
      await commitUsage(apiUsage);
    },
    async deleteCharge(key, apiUsage) {
      await chargeTable.delete(getChargeId(key));
      chargesById.delete(getChargeId(key));
      await commitUsage(apiUsage);
    },
    putServerUsage: commitUsage,
    async clear() {
      await Promise.all([usageTable.delete(USAGE_ID), chargeTable.deleteByPrefix('')]);
      chargesById.clear();
      serverUsage = INITIAL_USAGE;
      publish();
    },
  };
}

function getChargeId({ itemId, attempt }: ChargeKey): string {
  return `${itemId}:${attempt}`;
}
