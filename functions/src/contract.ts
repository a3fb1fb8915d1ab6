import * as z from 'zod';

export const verifyRequestSchema = z.strictObject({
  store: z.enum(['google', 'apple']),
  productId: z.enum(['full', 'kelas1', 'worksheets_monthly']),
  /** A Google Play purchase token, or a StoreKit 2 signed transaction (JWS). */
  token: z.string().trim().min(1),
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type ProductId = VerifyRequest['productId'];

/** The body of a 200 response. */
export interface VerifyResponse {
  productId: ProductId;
  active: boolean;
  /** ISO 8601 in UTC; `null` for a one-time or inactive purchase. */
  expiresAt: string | null;
}

/** The body of every other response. */
export interface ErrorResponse {
  error: 'invalid_request' | 'refused' | 'unavailable';
  field?: string;
  message: string;
}

export function isSubscription(productId: ProductId): boolean {
  return productId === 'worksheets_monthly';
}
