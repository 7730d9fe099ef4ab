import { requireOptionalNativeModule } from 'expo';

import type { Billing, PurchaseOutcome } from './billing';

/** The interface of modules/store-billing. A StoreKit error rejects the promise. */
export interface StoreBillingModule {
  isAvailable(productId: string): Promise<boolean>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(productId: string): Promise<PurchaseOutcome>;
}

const unavailableBilling: Billing = {
  isAvailable: async () => false,
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
};

/** Billing is unavailable without `productId`, and in a build without the native module, such as Android's. */
export function createStoreBilling(
  productId: string | undefined,
  nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
): Billing {
  if (!productId || !nativeModule) return unavailableBilling;
  return {
    isAvailable: () => nativeModule.isAvailable(productId).catch(unavailableBilling.isAvailable),
    purchase: () => nativeModule.purchase(productId).catch(unavailableBilling.purchase),
    restore: () => nativeModule.restore(productId).catch(unavailableBilling.restore),
  };
}
