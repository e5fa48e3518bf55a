import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import {
  createStoredValueQuery,
  useStoredValueWriter,
} from '../../hooks/useStoredValue';
import type { Entitlement } from '../../services/billing';
import { UserFacingError } from '../../utils/UserFacingError';
import { STORED_ENTITLEMENT } from '../models/entitlement';
import { throwBillingError } from '../utils/billingErrors';
import { isCachedEntitlementActive } from '../utils/entitlementStatus';

/** Each action caches the store's answer. */
interface EntitlementActions {
  /** Asks the store or, if it cannot be reached, the cache. */
  checkEntitlement: () => Promise<boolean>;
  /** Rejects with a UserFacingError unless the user is then subscribed. */
  purchaseSubscription: () => Promise<void>;
  /** Rejects with a UserFacingError unless the user is then subscribed. */
  restoreSubscription: () => Promise<void>;
}

export function useEntitlementActions(): EntitlementActions {
  const { billing, clock, keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const writeCache = useStoredValueWriter(STORED_ENTITLEMENT);

  async function cacheEntitlement(entitlement: Entitlement): Promise<void> {
    await writeCache({ ...entitlement, checkedAt: clock.now() });
  }

  async function requireActiveEntitlement(
    request: Promise<Entitlement>,
    inactiveMessage: string,
  ): Promise<void> {
    const entitlement = await request.catch(throwBillingError);
    await cacheEntitlement(entitlement);
    if (!entitlement.active) {
      throw new UserFacingError(inactiveMessage);
    }
  }

  return {
    async checkEntitlement() {
      const cached = await queryClient.fetchQuery(
        createStoredValueQuery(keyValueStorage, STORED_ENTITLEMENT),
      );
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (!entitlement) {
        return isCachedEntitlementActive(cached, clock.now());
      }
      await cacheEntitlement(entitlement);
      return entitlement.active;
    },
    purchaseSubscription: () =>
      requireActiveEntitlement(
        billing.purchaseMonthly(),
        'The purchase wasn’t completed, so you’re not subscribed.',
      ),
    restoreSubscription: () =>
      requireActiveEntitlement(
        billing.restore(),
        'Your store account has no active subscription to restore.',
      ),
  };
}

/** Checks the entitlement on launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { checkEntitlement } = useEntitlementActions();
  function refreshEntitlement(): void {
    checkEntitlement().catch(showErrorToast);
  }
  const handleLaunch = useEffectEvent(refreshEntitlement);
  useEffect(() => handleLaunch(), []);
  useForegroundEffect(refreshEntitlement);
}
