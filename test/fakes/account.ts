import type { AccountAdapters, IdentityProvider } from '@/types/adapters/account';

import { createFakeStoreBilling, type FakeStoreBilling } from './storeBilling';

export interface FakeAccountAdapters extends AccountAdapters {
  storeBilling: FakeStoreBilling;
}

export function createFakeIdentityProvider(getEmail = () => 'user@example.org'): IdentityProvider {
  return { requestCredential: async () => ({ identityToken: `dev-identity:${getEmail()}` }) };
}

export function createFakeAccountAdapters(): FakeAccountAdapters {
  return {
    identityProviders: { apple: createFakeIdentityProvider(), google: createFakeIdentityProvider() },
    storeBilling: createFakeStoreBilling(),
    AdContent: null,
    appVersion: '1.0.0',
  };
}
