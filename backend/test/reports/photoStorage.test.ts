import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createPhotoStorage } from '../../src/adapters/createPhotoStorage';
import { s3SettingsSchema } from '../../src/adapters/s3PhotoStorage';

const dataDirectory = await mkdtemp(join(tmpdir(), 'gabarit-photos-'));
afterAll(() => rm(dataDirectory, { recursive: true }));

const s3Environment = Object.fromEntries(
  Object.keys(s3SettingsSchema.shape).map((name) => [name, process.env[`TEST_${name}`]]),
);

function defineContractTests(environment) {
  const storage = createPhotoStorage(environment, dataDirectory);

  function createObjectKey() {
    const objectKey = `${randomUUID()}/${randomUUID()}.jpg`;
    onTestFinished(() => storage.deletePhoto(objectKey));
    return objectKey;
  }

  test('reads back the bytes that were written', async () => {
    const [objectKey, bytes] = [createObjectKey(), randomBytes(500_000)];

    await storage.writePhoto(objectKey, bytes);

    expect((await storage.readPhoto(objectKey)).equals(bytes)).toBe(true);
  });

  test('rejects the reading of a deleted object', async () => {
    const objectKey = createObjectKey();
    await storage.writePhoto(objectKey, Buffer.from('photo'));

    await storage.deletePhoto(objectKey);

    await expect(storage.readPhoto(objectKey)).rejects.toThrow();
  });

  test('keeps other objects when one is deleted', async () => {
    const [keptKey, deletedKey] = [createObjectKey(), createObjectKey()];
    for (const objectKey of [keptKey, deletedKey]) await storage.writePhoto(objectKey, Buffer.from(objectKey));

    await storage.deletePhoto(deletedKey);

    expect(String(await storage.readPhoto(keptKey))).toBe(keptKey);
  });

  test('accepts the deletion of a missing object', async () => {
    await expect(storage.deletePhoto(createObjectKey())).resolves.toBeUndefined();
  });
}

describe('disk storage', () => defineContractTests({}));
describe.runIf(s3Environment.S3_ENDPOINT)('S3 storage', () => defineContractTests(s3Environment));

test('incomplete S3 settings are refused by name', () => {
  expect(() => createPhotoStorage({ S3_BUCKET: 'photos' }, dataDirectory)).toThrow(/S3_ENDPOINT.*S3_ACCESS_KEY_ID/s);
});
