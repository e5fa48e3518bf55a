import { UserFacingError } from '../utils/UserFacingError';

export interface Entitlement {
  active: boolean;
  trial: boolean;
  /** The end of the current or last period. Null if there never was one. */
  expiresAt: number | null;
}

export interface MonthlyPlan {
  /** In the store's currency and format, such as "£3.99". */
  localizedPrice: string;
  isTrialEligible: boolean;
}

/** Each method rejects if the store cannot be reached. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  getMonthlyPlan(): Promise<MonthlyPlan>;
  /** Resolves to an inactive entitlement if the purchase is cancelled or refused. */
  purchaseMonthly(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new UserFacingError('Subscriptions aren’t available yet.');
}

/** The production implementation until a store's billing is connected. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => ({
    active: false,
    trial: false,
    expiresAt: null,
  }),
  getMonthlyPlan: rejectAsUnavailable,
  purchaseMonthly: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
