import {
  describeEntitlement,
  isCachedEntitlementActive,
} from '../../src/subscription/utils/entitlementStatus';

const EXPIRES_AT = new Date(2027, 0, 15, 18).getTime();
const GRACE_END = new Date(2027, 0, 18, 18).getTime();
const PAID = { active: true, trial: false, expiresAt: EXPIRES_AT };

describe('isCachedEntitlementActive', () => {
  test('trusts the cache at expiresAt plus 3 days', () => {
    expect(isCachedEntitlementActive(PAID, GRACE_END)).toBe(true);
  });

  test('stops trusting the cache 1 ms later', () => {
    expect(isCachedEntitlementActive(PAID, GRACE_END + 1)).toBe(false);
  });

  test('gives no grace to an entitlement that the store reported inactive', () => {
    expect(
      isCachedEntitlementActive({ ...PAID, active: false }, EXPIRES_AT),
    ).toBe(false);
  });

  test('is false without a cache', () => {
    expect(isCachedEntitlementActive(null, EXPIRES_AT)).toBe(false);
  });
});

test.each([
  ['Not subscribed', null, EXPIRES_AT],
  ['Free trial until 15 Jan', { ...PAID, trial: true }, EXPIRES_AT - 1],
  ['Active until 15 Jan', PAID, EXPIRES_AT - 1],
  ['Waiting for the store to confirm your renewal', PAID, GRACE_END],
  ['Ended on 15 Jan', PAID, GRACE_END + 1],
])('describeEntitlement returns "%s"', (expected, entitlement, now) => {
  expect(describeEntitlement(entitlement, now)).toBe(expected);
});
