import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../../services/billing';
import { formatDay } from '../../utils/formatDate';
import { toLocalDate } from '../../utils/localDate';

const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

/** An active cached entitlement is trusted until `expiresAt` plus 3 days. */
export function isCachedEntitlementActive(
  cached: Entitlement | null | undefined,
  now: number,
): boolean {
  return (
    cached?.active === true &&
    cached.expiresAt !== null &&
    now <= cached.expiresAt + OFFLINE_GRACE_MS
  );
}

export function describeEntitlement(
  cached: Entitlement | null | undefined,
  now: number,
): string {
  if (!cached?.expiresAt) {
    return 'Not subscribed';
  }
  const day = formatDay(
    toLocalDate(cached.expiresAt),
    'short',
    toLocalDate(now),
  );
  if (!isCachedEntitlementActive(cached, now)) {
    return now < cached.expiresAt ? 'Not subscribed' : `Ended on ${day}`;
  }
  if (now > cached.expiresAt) {
    return 'Waiting for the store to confirm your renewal';
  }
  return `${cached.trial ? 'Free trial' : 'Active'} until ${day}`;
}
