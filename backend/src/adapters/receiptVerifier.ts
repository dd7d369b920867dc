import { createPublicKey, X509Certificate } from 'node:crypto';
import type { Receipt } from '@gabarit/core/schemas/entitlement';
import { z } from 'zod';
import { parseSettings } from '../config/settings';
import { verifyAppStoreReceipt } from './receipts/appStoreReceipt';
import { verifyGooglePlayReceipt } from './receipts/googlePlayReceipt';
import type { VerifiedPurchase } from './receipts/verifiedPurchase';

export interface ReceiptVerifier {
  /** Does no I/O, so a rejection always means that the receipt is refused, and gives the reason. */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>;
}

function createDerSettingSchema<Value>(description: string, parseDer: (der: Buffer) => Value): z.ZodType<Value> {
  return z.string().transform((text, context) => {
    try {
      return parseDer(Buffer.from(text, 'base64'));
    } catch {
      context.addIssue(`Expected ${description}, as base64 DER`);
      return z.NEVER;
    }
  });
}

const storeSettingsSchema = z.object({
  STORE_APPLICATION_ID: z.string().default('fr.gabarit.app'),
  APP_STORE_ROOT_CERTIFICATE: createDerSettingSchema('a certificate', (der) => new X509Certificate(der)).optional(),
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  GOOGLE_PLAY_PUBLIC_KEY: createDerSettingSchema('a public key', (der) =>
    createPublicKey({ key: der, format: 'der', type: 'spki' }),
  ).optional(),
});

/** Refuses every receipt of a store whose key is not configured. */
export function createStoreReceiptVerifier(environment: NodeJS.ProcessEnv): ReceiptVerifier {
  const {
    STORE_APPLICATION_ID: applicationId,
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    APP_STORE_ACCEPT_SANDBOX: isSandboxAccepted,
    GOOGLE_PLAY_PUBLIC_KEY: publicKey,
  } = parseSettings(storeSettingsSchema, environment);

  return {
    async verifyReceipt(receipt) {
      if (receipt.store === 'appStore' && rootCertificate) {
        return verifyAppStoreReceipt(receipt, { rootCertificate, bundleId: applicationId, isSandboxAccepted });
      }
      if (receipt.store === 'googlePlay' && publicKey) {
        return verifyGooglePlayReceipt(receipt, { publicKey, packageName: applicationId });
      }
      throw new Error(`No key is configured for the store ${receipt.store}`);
    },
  };
}
