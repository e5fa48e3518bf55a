import { addDays } from 'date-fns/addDays';
import { createStore, type StoreApi } from 'zustand';
import type { Billing, Entitlement } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import { TRIAL_DURATION_DAYS } from '../../src/subscription/models/entitlement';

export const SUBSCRIPTION_STATES = ['none', 'trial', 'paid', 'lapsed'] as const;
type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** `cancelled` refuses purchases; `error` rejects every call, as offline. */
export const STORE_RESPONSES = ['success', 'cancelled', 'error'] as const;

const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DURATION_DAYS, paid: 30, lapsed: -1 };

interface FakeBillingState {
  subscription: SubscriptionState;
  expiresAt: number | null;
  response: (typeof STORE_RESPONSES)[number];
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  setSubscription: (subscription: SubscriptionState) => void;
}

/** Subscriptions never renew: each lapses when `clock` passes its `expiresAt`. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    subscription: 'none',
    expiresAt: null,
    response: 'success',
  }));

  function setSubscription(subscription: SubscriptionState): void {
    const expiresAt =
      subscription === 'none'
        ? null
        : addDays(clock.now(), DAYS_UNTIL_EXPIRY[subscription]).getTime();
    store.setState({ subscription, expiresAt });
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { subscription, expiresAt, response } = store.getState();
    if (response === 'error') {
      throw new Error('The fake billing response is set to "error"');
    }
    const active = expiresAt !== null && clock.now() < expiresAt;
    return { active, trial: active && subscription === 'trial', expiresAt };
  }

  return {
    store,
    setSubscription,
    getEntitlement,
    restore: getEntitlement,
    async getMonthlyPlan() {
      const { expiresAt } = await getEntitlement();
      return { localizedPrice: '£3.99', isTrialEligible: expiresAt === null };
    },
    purchaseMonthly() {
      const { subscription, response } = store.getState();
      if (response === 'success') {
        setSubscription(subscription === 'none' ? 'trial' : 'paid');
      }
      return getEntitlement();
    },
  };
}
