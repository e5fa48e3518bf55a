import { UserFacingError } from '../utils/UserFacingError';

export interface Entitlement {
  active: boolean;
  trial: boolean;
  expiresAt: number | null;
}

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchaseMonthly(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new UserFacingError('Subscriptions aren’t available yet.');
}

/** The production implementation until a store's billing is connected. */
export const unavailableBilling: Billing = {
  getEntitlement: rejectAsUnavailable,
  purchaseMonthly: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
