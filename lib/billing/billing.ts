export type PurchaseOutcome = 'owned' | 'notOwned' | 'cancelled' | 'unavailable';

/** The app store's billing for the one-time supporter pass. */
export interface Billing {
  isAvailable(): Promise<boolean>;
  purchase(): Promise<PurchaseOutcome>;
  /** Reads the store's entitlement. */
  restore(): Promise<PurchaseOutcome>;
}
