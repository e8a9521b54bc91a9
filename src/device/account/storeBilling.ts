import { applicationId } from 'expo-application';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { AppError } from '@/lib/appError';
import type { PlanId, StoreBilling } from '@/types/adapters/account';

import nativeBilling from '../../../modules/store-billing';

const PRODUCT_IDS: Record<PlanId, string> = { monthly: 'dogear_pro_monthly', yearly: 'dogear_pro_yearly' };
const PLAN_IDS = Object.keys(PRODUCT_IDS) as PlanId[];

export function createDeviceStoreBilling(): StoreBilling {
  const isIos = Platform.OS === 'ios';
  const getReceipt: StoreBilling['getReceipt'] = async () => (await nativeBilling.listActiveTransactions())[0] ?? null;

  return {
    async getPlans() {
      const products = await nativeBilling.getProducts(Object.values(PRODUCT_IDS));
      return products.flatMap(({ productId, ...price }) =>
        PLAN_IDS.filter((id) => PRODUCT_IDS[id] === productId).map((id) => ({ id, ...price })),
      );
    },
    purchase: (planId, userId) => nativeBilling.purchase(PRODUCT_IDS[planId], userId),
    async restore() {
      // Google Play's list of purchases needs no synchronization.
      if (isIos && !(await nativeBilling.syncWithAppStore())) throw new AppError('cancelled', 'Restore was cancelled.');
      return getReceipt();
    },
    getReceipt,
    listUnfinishedReceipts: () => nativeBilling.listUnfinishedTransactions(),
    async finishTransaction(transactionId) {
      // On Android the server acknowledges the purchase when it verifies the receipt.
      if (isIos) await nativeBilling.finishTransaction(transactionId);
    },
    subscribeToTransactions(listener) {
      const subscription = nativeBilling.addListener('onTransactionsChange', listener);
      return () => subscription.remove();
    },
    async openSubscriptionManagement() {
      await openURL(
        isIos
          ? 'https://apps.apple.com/account/subscriptions'
          : `https://play.google.com/store/account/subscriptions?package=${applicationId}`,
      );
    },
  };
}
