import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createStoreReceiptVerifier } from '../../src/adapters/receiptVerifier';
import { createAppStore, createGooglePlay, DAY_MS } from '../support/storeReceipts';
import { startTestApi } from '../support/testApi';

const appStore = await createAppStore();
const googlePlay = createGooglePlay();
const api = await startTestApi({
  receiptVerifier: createStoreReceiptVerifier({ ...appStore.settings, ...googlePlay.settings }),
});

/** Presents the receipts in order from a new account, and returns the last response's body. */
async function verifyReceipts(...receipts) {
  const { client } = await api.createUser();
  let response;
  for (const receipt of receipts) response = await client.post('/entitlements/verify').send(await receipt);
  return response.body;
}

async function createTamperedTransaction() {
  const [header, , signature] = (await appStore.signReceipt()).signedTransaction.split('.');
  const [, payload] = (await appStore.signReceipt()).signedTransaction.split('.');
  return { store: 'appStore', signedTransaction: [header, payload, signature].join('.') };
}

test('an App Store transaction grants its product until its expiry', async () => {
  const expiresDate = Date.now() + 12 * DAY_MS;

  const { entitlements } = await verifyReceipts(appStore.signReceipt({ expiresDate }));

  const activeUntil = new Date(expiresDate).toISOString();
  expect(entitlements).toEqual([{ productId: 'gabarit_pro_month', activeUntil, source: 'store' }]);
});

test.each([
  ['gabarit_pro_month', 27, 1],
  ['gabarit_pro_month', 32, 0],
  ['gabarit_pro_year', 364, 1],
  ['gabarit_pro_year', 367, 0],
])('a Google Play purchase of %s made %i days ago grants %i entitlement', async (productId, ageDays, expectedCount) => {
  const receipt = googlePlay.signReceipt({ productId, purchaseTime: Date.now() - ageDays * DAY_MS });

  expect((await verifyReceipts(receipt)).entitlements).toHaveLength(expectedCount);
});

test('verifying a receipt again changes nothing', async () => {
  const { client } = await api.createUser();
  const receipt = googlePlay.signReceipt();
  const firstResponse = await client.post('/entitlements/verify').send(receipt);

  await client.post('/entitlements/verify').send(receipt).expect(200);

  expect((await client.get('/entitlements')).body).toEqual(firstResponse.body);
});

test('of two accounts that present one receipt at once, one is refused', async () => {
  const receipt = googlePlay.signReceipt();

  const bodies = await Promise.all([verifyReceipts(receipt), verifyReceipts(receipt)]);

  expect(bodies.flatMap(({ error }) => error?.code ?? [])).toEqual(['RECEIPT_ALREADY_USED']);
});

test("a deleted account's purchase can be restored on a new account", async () => {
  const { client } = await api.createUser();
  const receipt = googlePlay.signReceipt();
  await client.post('/entitlements/verify').send(receipt);
  await client.delete('/me');

  expect((await verifyReceipts(receipt)).entitlements).toHaveLength(1);
});

test('a renewal stands when the expired transaction is presented again', async () => {
  const originalTransactionId = randomUUID();
  const expiredReceipt = appStore.signReceipt({
    originalTransactionId,
    purchaseDate: Date.now() - 31 * DAY_MS,
    expiresDate: Date.now() - DAY_MS,
  });

  const body = await verifyReceipts(expiredReceipt, appStore.signReceipt({ originalTransactionId }), expiredReceipt);

  expect(body.entitlements).toHaveLength(1);
});

test('a refund stands when the earlier receipt is presented again', async () => {
  const purchase = { originalTransactionId: randomUUID(), purchaseDate: Date.now() - 2 * DAY_MS };
  const paidReceipt = appStore.signReceipt({ ...purchase, signedDate: purchase.purchaseDate });
  const refundedReceipt = appStore.signReceipt({ ...purchase, revocationDate: Date.now() - DAY_MS });

  expect((await verifyReceipts(paidReceipt, refundedReceipt, paidReceipt)).entitlements).toEqual([]);
});

test.each([
  ['a transaction under another root certificate', async () => (await createAppStore()).signReceipt()],
  ['a transaction with a replaced payload', createTamperedTransaction],
  ['a transaction signed outside the validity of its certificate', () => appStore.signReceipt({ signedDate: 0 })],
  ["another app's transaction", () => appStore.signReceipt({ bundleId: 'com.example.other' })],
  ['a sandbox transaction', () => appStore.signReceipt({ environment: 'Sandbox' })],
  ['a transaction that is not a JWS', () => ({ store: 'appStore', signedTransaction: 'text' })],
  [
    'a purchase with replaced data',
    () => ({ ...googlePlay.signReceipt(), signature: googlePlay.signReceipt().signature }),
  ],
  ["another app's purchase", () => googlePlay.signReceipt({ packageName: 'com.example.other' })],
  ['a purchase whose payment is pending', () => googlePlay.signReceipt({ purchaseState: 4 })],
  ['a purchase of an unknown product', () => googlePlay.signReceipt({ productId: 'coins' })],
])('%s is refused', async (_title, createReceipt) => {
  expect((await verifyReceipts(createReceipt())).error.code).toBe('INVALID_RECEIPT');
});

test('a certificate that the root issued for another purpose signs no receipt', async () => {
  const otherService = await createAppStore({ leafOid: '1.2.3.4' });
  const verifier = createStoreReceiptVerifier(otherService.settings);

  await expect(verifier.verifyReceipt(await otherService.signReceipt())).rejects.toThrow('lacks the extension');
});

test('APP_STORE_ACCEPT_SANDBOX admits a sandbox transaction', async () => {
  const verifier = createStoreReceiptVerifier({ ...appStore.settings, APP_STORE_ACCEPT_SANDBOX: 'true' });

  const purchase = await verifier.verifyReceipt(await appStore.signReceipt({ environment: 'Sandbox' }));

  expect(purchase.productId).toBe('gabarit_pro_month');
});

test('a store without a configured key has its receipts refused', async () => {
  await expect(createStoreReceiptVerifier({}).verifyReceipt(googlePlay.signReceipt())).rejects.toThrow('No key');
});

test.each(['APP_STORE_ROOT_CERTIFICATE', 'GOOGLE_PLAY_PUBLIC_KEY'])('a malformed %s is named at start', (name) => {
  expect(() => createStoreReceiptVerifier({ [name]: 'not a key' })).toThrow(name);
});
