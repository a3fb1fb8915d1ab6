import type { VerifyRequest } from './contract';

/** `reason` is logged, so it holds fixed text and status codes, never a token or error message. */
export type VerificationResult =
  | {
      status: 'active';
      expiresAt: Date | null;
      /** Present while the store still requires an acknowledgement of the purchase. */
      acknowledgePurchase?: () => Promise<void>;
    }
  | { status: 'inactive' | 'refused' | 'unavailable'; reason: string };

/** A rejected promise is equivalent to the `unavailable` status. */
export type StoreVerifier = (request: VerifyRequest) => Promise<VerificationResult>;

export type StoreVerifiers = Record<VerifyRequest['store'], StoreVerifier>;
