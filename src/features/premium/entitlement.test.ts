import { getSubscriptionStatus, hasPremiumAccess } from './entitlement';

const EXPIRES_AT = Date.parse('2026-03-01T00:00:00Z');
const GRACE_END = Date.parse('2026-03-08T00:00:00Z');
const PREMIUM = { isPremium: true, productId: 'annual', expiresAt: EXPIRES_AT, inTrial: false };
const EXPIRED = { ...PREMIUM, isPremium: false };
const FREE = { ...EXPIRED, productId: null, expiresAt: null };

describe('hasPremiumAccess', () => {
  test('is false without an entitlement', () => {
    expect(hasPremiumAccess(null, EXPIRES_AT)).toBe(false);
  });

  test('is true until exactly 7 days after expiresAt', () => {
    expect(hasPremiumAccess(PREMIUM, GRACE_END)).toBe(true);
    expect(hasPremiumAccess(PREMIUM, GRACE_END + 1)).toBe(false);
  });

  test('has no grace period once the store reports the expiry', () => {
    expect(hasPremiumAccess(EXPIRED, EXPIRES_AT + 1)).toBe(false);
  });

  test('never ends when expiresAt is null', () => {
    expect(hasPremiumAccess({ ...PREMIUM, expiresAt: null }, GRACE_END + 1)).toBe(true);
  });
});

test.each([
  ['free', null, false],
  ['free', FREE, false],
  ['trial', { ...PREMIUM, inTrial: true }, true],
  ['active', PREMIUM, true],
  ['expired', EXPIRED, false],
  ['unconfirmed', PREMIUM, false],
])('the status is %s for %j with hasAccess %s', (expected, entitlement, hasAccess) => {
  expect(getSubscriptionStatus(entitlement, hasAccess)).toBe(expected);
});
