import type { AccountAdapters } from '@/types/adapters/account';

export function createDeviceAccountAdapters(): AccountAdapters {
  return {};
}
