import type { AccountAdapters } from '@/types/adapters/account';

export type FakeAccountAdapters = AccountAdapters;

export function createFakeAccountAdapters(): FakeAccountAdapters {
  return {};
}
