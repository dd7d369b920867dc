// Offline verification of a StoreKit 2 transaction: an ES256 JWS whose `x5c` header holds its certificate chain.
import { X509Certificate, type KeyObject } from 'node:crypto';
import { proProductIdSchema, type AppStoreReceipt } from '@gabarit/core/schemas/entitlement';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import type { VerifiedPurchase } from './verifiedPurchase';

// Apple's root also certifies keys that developers hold. Only these extensions mark the App Store's own chain.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

interface AppStoreSettings {
  rootCertificate: X509Certificate;
  bundleId: string;
  isSandboxAccepted: boolean;
}

/** Dates are milliseconds since the epoch. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: proProductIdSchema,
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

function verifyCertificate(certificate: X509Certificate, issuer: X509Certificate, oid: string, timeMs: number): void {
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error('x5c does not chain to the configured root certificate');
  }
  if (timeMs < Date.parse(certificate.validFrom) || timeMs > Date.parse(certificate.validTo)) {
    throw new Error('An x5c certificate was not valid at signedDate');
  }
  if (!new ParsedCertificate(certificate.toString()).getExtension(oid)) {
    throw new Error(`An x5c certificate lacks the extension ${oid}`);
  }
}

/** The header's own copy of the root certificate is never trusted. */
function getTrustedSigningKey(signedTransaction: string, root: X509Certificate, signedAtMs: number): KeyObject {
  const { x5c } = decodeProtectedHeader(signedTransaction);
  if (x5c?.length !== 3) throw new Error('Expected 3 certificates in x5c');
  const [leaf, intermediate] = x5c.map((text) => new X509Certificate(Buffer.from(text, 'base64')));
  verifyCertificate(intermediate, root, DEVELOPER_RELATIONS_AUTHORITY_OID, signedAtMs);
  verifyCertificate(leaf, intermediate, RECEIPT_SIGNING_OID, signedAtMs);
  return leaf.publicKey;
}

export async function verifyAppStoreReceipt(
  { signedTransaction }: AppStoreReceipt,
  { rootCertificate, bundleId, isSandboxAccepted }: AppStoreSettings,
): Promise<VerifiedPurchase> {
  const transaction = transactionSchema.parse(decodeJwt(signedTransaction));
  const signingKey = getTrustedSigningKey(signedTransaction, rootCertificate, transaction.signedDate);
  await compactVerify(signedTransaction, signingKey, { algorithms: ['ES256'] });
  if (transaction.bundleId !== bundleId) throw new Error(`Expected the bundleId ${bundleId}`);
  if (transaction.environment === 'Sandbox' && !isSandboxAccepted) {
    throw new Error('Expected the Production environment');
  }

  return {
    purchaseId: `appStore:${transaction.originalTransactionId}`,
    productId: transaction.productId,
    purchasedAt: new Date(transaction.purchaseDate),
    signedAt: new Date(transaction.signedDate),
    activeUntil: new Date(Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity)),
  };
}
