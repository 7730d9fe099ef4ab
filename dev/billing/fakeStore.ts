import type { Billing, PurchaseOutcome } from '../../lib/billing/billing';

/** An in-memory store account. It holds its own entitlement, so it outlives a reinstall of the app. */
export class FakeStore implements Billing {
  isEntitled = false;
  /** What a purchase returns. `cancelled` and `unavailable` also apply to a restore. */
  outcome: PurchaseOutcome = 'owned';

  async isAvailable(): Promise<boolean> {
    return this.outcome !== 'unavailable';
  }

  async purchase(): Promise<PurchaseOutcome> {
    if (this.outcome === 'owned') this.isEntitled = true;
    return this.outcome;
  }

  async restore(): Promise<PurchaseOutcome> {
    if (this.outcome === 'cancelled' || this.outcome === 'unavailable') return this.outcome;
    return this.isEntitled ? 'owned' : 'notOwned';
  }
}
