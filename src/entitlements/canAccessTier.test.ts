import { canAccessTier } from './canAccessTier';

const EXPIRY = Date.parse('2026-02-01T00:00Z');
const GRACE_END = Date.parse('2026-02-04T00:00Z');

test.each([
  ['full', true, null, Date.parse('2060-01-01'), ['free', 'core']],
  ['full', false, null, EXPIRY, ['free']],
  ['kelas1', true, null, EXPIRY, ['free', 'kelas1']],
  ['worksheets_monthly', true, EXPIRY, GRACE_END, ['free', 'subscription']],
  ['worksheets_monthly', true, EXPIRY, GRACE_END + 1, ['free']],
  ['worksheets_monthly', false, EXPIRY, EXPIRY - 1, ['free']],
  ['worksheets_monthly', true, null, EXPIRY, ['free']],
])(
  '%s with active %s and expiresAt %s, at %d, opens %j',
  (productId, active, expiresAt, now, expectedTiers) => {
    const entitlements = [{ productId, active, expiresAt, lastVerified: 0 }];
    const tiers = ['free', 'core', 'kelas1', 'subscription'];
    expect(tiers.filter((tier) => canAccessTier(tier, entitlements, now))).toEqual(expectedTiers);
  },
);
