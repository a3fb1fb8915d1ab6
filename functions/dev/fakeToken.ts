// The app's fake Billing bundles this module, so it has no runtime imports.

const PURCHASE_STATES = ['purchased', 'pending', 'refunded'] as const;
const TOKEN_PATTERN = /^fake:(\w+):(\w+):(never|\d{1,15})$/;

export interface FakePurchase {
  productId: string;
  state: (typeof PURCHASE_STATES)[number];
  /** Epoch milliseconds; `null` for a one-time purchase. */
  expiresAt: number | null;
}

/** The colons make the token malformed for both real verifiers. */
export function encodeFakeToken({ productId, state, expiresAt }: FakePurchase): string {
  return `fake:${productId}:${state}:${expiresAt === null ? 'never' : Math.round(expiresAt)}`;
}

export function decodeFakeToken(token: string): FakePurchase | null {
  const [, productId, stateName, expiry] = TOKEN_PATTERN.exec(token) ?? [];
  const state = PURCHASE_STATES.find((candidate) => candidate === stateName);
  if (!productId || !state) return null;
  return { productId, state, expiresAt: expiry === 'never' ? null : Number(expiry) };
}
