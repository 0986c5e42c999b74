import { z } from 'zod';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(['purchase', 'restore']),
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type RefusalReason = 'cancelled' | 'declined' | 'nothingToRestore' | 'unavailable';

export interface BillingRefusal {
  refusal: RefusalReason;
}

/** The one-time Pro purchase, made with the device's store account. */
export interface BillingService {
  /** `price` is formatted by the store, in the currency of the account. */
  getPrice: () => Promise<{ price: string } | BillingRefusal>;
  buyPro: () => Promise<Entitlement | BillingRefusal>;
  restorePro: () => Promise<Entitlement | BillingRefusal>;
}

export const STORE_UNAVAILABLE: BillingRefusal = { refusal: 'unavailable' };

/** For a build with no store adapter. It never grants Pro. */
export const unavailableBilling: BillingService = {
  getPrice: async () => STORE_UNAVAILABLE,
  buyPro: async () => STORE_UNAVAILABLE,
  restorePro: async () => STORE_UNAVAILABLE,
};
