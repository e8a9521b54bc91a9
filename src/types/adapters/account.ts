import type { ComponentType } from 'react';

import type { Unsubscribe } from '../store';

export type IdentityProviderName = 'apple' | 'google';

export interface IdentityCredential {
  identityToken: string;
  /** Apple only. */
  authorizationCode?: string;
}

export interface IdentityProvider {
  /** The provider's own button, where its rules require it. Without one the app draws the button. */
  SignInButton?: ComponentType<{ onPress(): void }>;
  /** Shows the provider's dialog. The token's `nonce` claim is the SHA-256 of `nonce`. Throws `cancelled`. */
  requestCredential(nonce: string): Promise<IdentityCredential>;
}

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The billed price as the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreReceipt {
  transactionId: string;
  /** The transaction's JWS on iOS, the purchase token on Android. */
  payload: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: StoreReceipt } | { status: 'pending' | 'cancelled' };

/** The app store's billing. It grants nothing: the server verifies each receipt. */
export interface StoreBilling {
  getPlans(): Promise<Plan[]>;
  /** The store records `userId` with the transaction. */
  purchase(planId: PlanId, userId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can ask for a password, and returns `getReceipt()`. Throws `cancelled`. */
  restore(): Promise<StoreReceipt | null>;
  /** Returns the receipt of the store account's active subscription. */
  getReceipt(): Promise<StoreReceipt | null>;
  /** The store keeps a paid transaction in this list, across launches, until it is finished. */
  listUnfinishedReceipts(): Promise<StoreReceipt[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports transactions made outside `purchase`, such as a renewal or an approved pending payment. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}

export interface AccountAdapters {
  /** Has only the providers that this platform and build offer. */
  identityProviders: Partial<Record<IdentityProviderName, IdentityProvider>>;
  storeBilling: StoreBilling;
  /** Fills the banner's slot. With null the banner shows its placeholder. */
  AdContent: ComponentType | null;
  appVersion: string;
}
