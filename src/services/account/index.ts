import type { Unsubscribe } from '@/types/store';

import type { CoreServices } from '../core';

import { startAccountSync } from './accountSync';
import { createAuthService, type AuthService } from './auth';
import { createBillingService, type BillingService } from './billing';
import { createEntitlementService, type EntitlementService } from './entitlement';
import { createPaywallService, type PaywallService } from './paywall';
import { createUsageService, type UsageService } from './usage';

export interface AccountServices {
  auth: AuthService;
  billing: BillingService;
  entitlement: EntitlementService;
  paywall: PaywallService;
  usage: UsageService;
  startAccountServices(): Unsubscribe;
}

export async function createAccountServices(core: CoreServices): Promise<AccountServices> {
  const entitlement = createEntitlementService(core.session);
  const services = {
    auth: createAuthService(core),
    billing: createBillingService(core, entitlement),
    entitlement,
    paywall: createPaywallService(entitlement),
    usage: await createUsageService(core, entitlement),
  };
  return { ...services, startAccountServices: () => startAccountSync({ ...core, ...services }) };
}
