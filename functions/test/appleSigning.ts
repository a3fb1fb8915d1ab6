import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

// SignedDataVerifier requires these two marker extensions of Apple's certificates.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

// The certificates have expired, like those of an old receipt, but were valid at SIGNED_DATE.
const VALIDITY_PERIOD = { notbefore: '200101000000Z', notafter: '220101000000Z' };
const SIGNED_DATE = Date.UTC(2021, 0);

export function generateKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Without `issuer`, the certificate is self-signed. */
export function createCertificate(commonName, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPair();
  const subject = { str: `/CN=${commonName}` };
  const certificate = new KJUR.asn1.x509.Certificate({
    ...VALIDITY_PERIOD,
    serial: { int: 1 },
    subject,
    issuer: issuer?.subject ?? subject,
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { subject, privateKey, der: Buffer.from(certificate.tohex(), 'hex') };
}

/** Creates a root, intermediate and leaf certificate, and signs JWS payloads with the leaf. */
export function createSigningAuthority() {
  const root = createCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jwt.sign(
        { signedDate: SIGNED_DATE, environment: 'Production', ...payload },
        leaf.privateKey,
        {
          algorithm: 'ES256',
          header: { x5c },
        },
      ),
  };
}
