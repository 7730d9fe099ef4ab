/** After `purchase`, `notOwned` means that the store deferred the purchase, as it does for a parent's approval. */
export type PurchaseOutcome = 'owned' | 'notOwned' | 'cancelled' | 'unavailable';

/** The app store's billing for the one-time supporter pass. No method rejects: a failure is `unavailable`. */
export interface Billing {
  isAvailable(): Promise<boolean>;
  purchase(): Promise<PurchaseOutcome>;
  /** Reads the store's entitlement. */
  restore(): Promise<PurchaseOutcome>;
}
