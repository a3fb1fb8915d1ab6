import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import type { AppleSettings } from '../settings';

/** Excludes Xcode and LocalTesting, for which the library skips signature verification. */
type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppleApiOptions {
  baseUrls: Record<SignedEnvironment, string>;
  timeoutMs: number;
}

const DEFAULT_API_OPTIONS: AppleApiOptions = {
  baseUrls: {
    [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
    [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
  },
  timeoutMs: 5000,
};

/** Online checks would reject a stored JWS whose certificate has expired since it was signed. */
const ENABLE_ONLINE_CHECKS = false;

export interface AppleClients {
  apiClient: AppStoreServerAPIClient;
  jwsVerifier: SignedDataVerifier;
}

export function createAppleClients(
  environment: SignedEnvironment,
  { appAppleId, bundleId, issuerId, keyId, privateKey, rootCertificates }: AppleSettings,
  { baseUrls, timeoutMs } = DEFAULT_API_OPTIONS,
): AppleClients {
  // The library has no timeout option; makeFetchRequest is its extension point.
  class TimeoutApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ) {
      const url = `${baseUrls[environment]}${path}?${query}`;
      return fetch(url, { method, body, headers, timeout: timeoutMs });
    }
  }

  return {
    apiClient: new TimeoutApiClient(privateKey, keyId, issuerId, bundleId, environment),
    jwsVerifier: new SignedDataVerifier(
      rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ),
  };
}
