import type { Billing, BillingResult } from '@/types/purchases';

async function reportUnavailable(): Promise<BillingResult<never>> {
  return { status: 'failed', reason: 'unavailable' };
}

/** The `Billing` of a build without a store adapter. It sells and grants nothing. */
export const unavailableBilling: Billing = {
  getProducts: reportUnavailable,
  purchase: reportUnavailable,
  restore: reportUnavailable,
};
