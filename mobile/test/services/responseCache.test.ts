import { describe, expect, jest, test } from '@jest/globals';
import { BoundedFileCache } from '../../src/services/api/BoundedFileCache';
import { createApiError } from '../support/fakes/fakeApi';
import { createMemoryFileStorage } from '../support/fakes/memoryStorage';
import { launchServices, launchSignedInServices } from '../support/testServices';

describe('fetchResponse', () => {
  const RESPONSE = { name: 'Vieux Pont' };

  async function launchWithStoredResponse() {
    const launch = await launchSignedInServices();
    launch.platform.fakeApi.setHandler('GET /item', () => RESPONSE);
    await launch.account.responseCache.fetchResponse('/item', { id: 1 });
    // The write follows the response.
    await new Promise(setImmediate);
    return launch;
  }

  function setApiError(platform, code) {
    platform.fakeApi.setHandler('GET /item', () => Promise.reject(createApiError(code)));
  }

  test('answers offline after a restart', async () => {
    const { platform } = await launchWithStoredResponse();
    platform.deviceStatus.setState({ isOnline: false });

    const { account } = await launchServices(platform);

    expect(await account.responseCache.fetchResponse('/item', { id: 1 })).toEqual(RESPONSE);
  });

  test('fails offline for other parameters', async () => {
    const { platform, account } = await launchWithStoredResponse();
    platform.deviceStatus.setState({ isOnline: false });

    await expect(account.responseCache.fetchResponse('/item', { id: 2 })).rejects.toMatchObject({
      code: 'NETWORK_ERROR',
    });
  });

  test.each(['SERVICE_UNAVAILABLE', 'RATE_LIMITED', 'UNAUTHENTICATED'])('falls back on %s', async (code) => {
    const { platform, account } = await launchWithStoredResponse();
    setApiError(platform, code);

    expect(await account.responseCache.fetchResponse('/item', { id: 1 })).toEqual(RESPONSE);
  });

  test('deletes a response whose resource no longer exists', async () => {
    const { platform, account } = await launchWithStoredResponse();
    setApiError(platform, 'NOT_FOUND');
    await account.responseCache.fetchResponse('/item', { id: 1 }).catch(() => null);
    platform.deviceStatus.setState({ isOnline: false });

    await expect(account.responseCache.fetchResponse('/item', { id: 1 })).rejects.toThrow();
  });

  test('returns the response when the disk is full', async () => {
    const { platform, account } = await launchWithStoredResponse();
    platform.cacheFiles.writeText = () => Promise.reject(new Error('No space left on device'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(await account.responseCache.fetchResponse('/item', { id: 2 })).toEqual(RESPONSE);
  });
});

describe('BoundedFileCache', () => {
  const LIMITS = { maxEntryCount: 2, maxCharacterCount: 20 };

  async function createCacheWith(values) {
    const storage = createMemoryFileStorage();
    const cache = new BoundedFileCache(storage, 'cache', LIMITS);
    for (const [key, value] of Object.entries(values)) await cache.writeValue(key, value);
    return { storage, cache };
  }

  test('deletes the oldest file beyond the entry limit', async () => {
    const { storage } = await createCacheWith({ first: 1, second: 2, third: 3 });

    storage.files.delete('cache/index.json');

    expect([...storage.files.values()]).toEqual(['2', '3']);
  });

  test('evicts the oldest value beyond the size limit', async () => {
    const { cache } = await createCacheWith({ first: 'x'.repeat(10), second: 'x'.repeat(10) });

    expect(await cache.listKeys()).toEqual(['second']);
  });

  test('keeps its values when given one larger than the whole cache', async () => {
    const { cache } = await createCacheWith({ small: 1, large: 'x'.repeat(30) });

    expect(await cache.listKeys()).toEqual(['small']);
  });

  test('misses a value whose file the system deleted', async () => {
    const { storage, cache } = await createCacheWith({ first: 1 });

    storage.files.clear();

    expect(await cache.readValue('first')).toBeNull();
  });

  test('discards the files of another format version', async () => {
    const { storage } = await createCacheWith({ first: 1 });
    storage.files.set('cache/index.json', JSON.stringify({ version: 0, value: [] }));

    await new BoundedFileCache(storage, 'cache', LIMITS).listKeys();

    expect(storage.files.size).toBe(0);
  });
});
