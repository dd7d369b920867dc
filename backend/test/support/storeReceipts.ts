// Receipts in both stores' formats, signed with generated keys.
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

export const DAY_MS = 86_400_000;

const APPLICATION_ID = 'fr.gabarit.app';
const EC_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate({ name, issuer, isAuthority, markerOid }) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(EC_ALGORITHM, false, ['sign', 'verify']);
  const markerExtensions = markerOid ? [new Extension(markerOid, false, ASN1_NULL)] : [];
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - 365 * DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    signingAlgorithm: EC_ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [new BasicConstraintsExtension(isAuthority), ...markerExtensions],
  });
  return { name, privateKey, base64: certificate.toString('base64') };
}

export async function createAppStore({ leafOid = '1.2.840.113635.100.6.11.1' } = {}) {
  const root = await createCertificate({ name: 'Test root', isAuthority: true });
  const intermediate = await createCertificate({
    name: 'Test authority',
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
  });
  const leaf = await createCertificate({
    name: 'Test store',
    issuer: intermediate,
    isAuthority: false,
    markerOid: leafOid,
  });

  async function signReceipt(overrides = {}) {
    const transaction = {
      originalTransactionId: randomUUID(),
      bundleId: APPLICATION_ID,
      productId: 'gabarit_pro_month',
      environment: 'Production',
      purchaseDate: Date.now(),
      expiresDate: Date.now() + 30 * DAY_MS,
      signedDate: Date.now(),
      ...overrides,
    };
    const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
      .sign(leaf.privateKey);
    return { store: 'appStore', signedTransaction };
  }

  return { settings: { APP_STORE_ROOT_CERTIFICATE: root.base64 }, signReceipt };
}

export function createGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });

  function signReceipt(overrides = {}) {
    const purchaseData = JSON.stringify({
      packageName: APPLICATION_ID,
      productId: 'gabarit_pro_year',
      purchaseToken: randomUUID(),
      purchaseState: 0,
      purchaseTime: Date.now(),
      ...overrides,
    });
    const signature = sign('sha1', Buffer.from(purchaseData), privateKey).toString('base64');
    return { store: 'googlePlay', purchaseData, signature };
  }

  const settings = { GOOGLE_PLAY_PUBLIC_KEY: publicKey.export({ format: 'der', type: 'spki' }).toString('base64') };
  return { settings, signReceipt };
}
