import {
  STORE_UNAVAILABLE,
  type BillingRefusal,
  type BillingService,
  type Entitlement,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';

export const BILLING_FAULTS = ['none', 'slow', 'cancelled', 'declined', 'unavailable'] as const;

const SLOW_DELAY_MS = 2_000;

/** A store that charges nothing. */
export class FakeBilling implements BillingService {
  fault: (typeof BILLING_FAULTS)[number] = 'none';

  /** Whether the store account has bought Pro, on this device or another. */
  isOwned = false;

  constructor(private readonly clock: Clock) {}

  getPrice: BillingService['getPrice'] = async () =>
    (await this.connect()) ? { price: '$29.99' } : STORE_UNAVAILABLE;

  async buyPro(): Promise<Entitlement | BillingRefusal> {
    if (!(await this.connect())) return STORE_UNAVAILABLE;
    if (this.fault === 'cancelled' || this.fault === 'declined') return { refusal: this.fault };
    this.isOwned = true;
    return this.createEntitlement('purchase');
  }

  async restorePro(): Promise<Entitlement | BillingRefusal> {
    if (!(await this.connect())) return STORE_UNAVAILABLE;
    return this.isOwned ? this.createEntitlement('restore') : { refusal: 'nothingToRestore' };
  }

  private async connect(): Promise<boolean> {
    if (this.fault === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    return this.fault !== 'unavailable';
  }

  private createEntitlement(source: Entitlement['source']): Entitlement {
    return { pro: true, source, checkedAt: this.clock.getNow().toISOString() };
  }
}
