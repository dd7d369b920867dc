// Reads the user's data. Invariant: a damaged value counts as missing, so that the rest stays usable, but only once its
// text has been copied under `damaged/`, where no later write replaces it.
import type { FileStorage } from '../../platform/fileStorage';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { decodeStoredValue, NewerVersionError, type StoredFormat } from './storedFormat';

type TextStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

async function copyDamagedText(storage: TextStorage, key: string, text: string, copyNumber = 1): Promise<void> {
  const copyKey = `damaged/${key}.${copyNumber}`;
  const earlierText = await storage.getItem(copyKey);
  if (earlierText === null) await storage.setItem(copyKey, text);
  else if (earlierText !== text) await copyDamagedText(storage, key, text, copyNumber + 1);
}

/** Resolves to null for a missing or damaged value. Rejects for a later release's value, which an update can read. */
export async function readStoredValue<Value>(
  storage: TextStorage,
  key: string,
  format: StoredFormat<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return decodeStoredValue(format, text);
  } catch (error) {
    if (error instanceof NewerVersionError) throw error;
    console.warn(`Stored ${format.name} "${key}" is damaged`, error);
    await copyDamagedText(storage, key, text);
    return null;
  }
}

export function readStoredFile<Value>(
  files: FileStorage,
  path: string,
  format: StoredFormat<Value>,
): Promise<Value | null> {
  return readStoredValue({ getItem: files.readText, setItem: files.writeText }, path, format);
}

/** Reads every value whose key is `keyPrefix` followed by an ID. */
export async function readStoredCollection<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: StoredFormat<Value>,
): Promise<{ values: Value[]; damagedIds: string[] }> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const values = await Promise.all(keys.map((key) => readStoredValue(storage, key, format)));
  return {
    values: values.filter((value) => value !== null),
    damagedIds: keys.filter((_, index) => values[index] === null).map((key) => key.slice(keyPrefix.length)),
  };
}
