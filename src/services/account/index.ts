import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';

export interface AccountServices {
  startAccountServices(): Unsubscribe;
}

export async function createAccountServices(dependencies: CoreServices): Promise<AccountServices> {
  return { startAccountServices: () => () => undefined };
}
