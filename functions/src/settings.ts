import { defineSecret, defineString } from 'firebase-functions/params';
import { LoggableError } from './describeError';

const APPLICATION_ID = 'id.kunang.app';

export const serviceAccountEmail = defineString('SERVICE_ACCOUNT_EMAIL', {
  description: 'Service account that runs the function and is a user of the Play Console',
});
const androidPackageName = defineString('ANDROID_PACKAGE_NAME', { default: APPLICATION_ID });
const appleBundleId = defineString('APPLE_BUNDLE_ID', { default: APPLICATION_ID });
const appleAppId = defineString('APPLE_APP_ID', {
  description: 'Numeric Apple ID of the app in App Store Connect',
});
const appleIssuerId = defineString('APPLE_ISSUER_ID', {
  description: 'Issuer ID of the In-App Purchase key',
});
const appleKeyId = defineString('APPLE_KEY_ID', {
  description: 'Key ID of the In-App Purchase key',
});
const appleRootCertificates = defineString('APPLE_ROOT_CERTIFICATES', {
  description: 'Trusted Apple root certificates as comma-separated base64 DER',
});
export const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

function readRequiredValue(parameter: { name: string; value(): string }): string {
  const value = parameter.value().trim();
  if (!value) throw new LoggableError(`Parameter ${parameter.name} is not set`);
  return value;
}

export function readGoogleSettings() {
  return { packageName: readRequiredValue(androidPackageName) };
}

export function readAppleSettings() {
  return {
    bundleId: readRequiredValue(appleBundleId),
    appAppleId: Number(readRequiredValue(appleAppId)),
    issuerId: readRequiredValue(appleIssuerId),
    keyId: readRequiredValue(appleKeyId),
    privateKey: readRequiredValue(applePrivateKey),
    rootCertificates: readRequiredValue(appleRootCertificates)
      .split(',')
      .map((certificate) => Buffer.from(certificate, 'base64')),
  };
}

export type GoogleSettings = ReturnType<typeof readGoogleSettings>;
export type AppleSettings = ReturnType<typeof readAppleSettings>;
