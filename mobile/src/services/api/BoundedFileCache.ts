import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { FileStorage } from '../../platform/fileStorage';
import { createSerialExecutor } from '../storage/serialExecutor';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedFormat';

const entrySchema = z.object({ key: z.string(), fileName: z.string(), characterCount: z.number() });
type Entry = z.infer<typeof entrySchema>;

/** Lists the entries, newest first. Raise `version` when the app can no longer read older values: it discards them. */
const INDEX_FORMAT = { name: 'index.json', version: 1, schema: z.array(entrySchema) };

export interface CacheLimits {
  maxEntryCount: number;
  maxCharacterCount: number;
}

/** JSON values in one directory. The least recently written are evicted, and an unreadable one is a cache miss. */
export class BoundedFileCache {
  private entries: Entry[] | null = null;
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly files: FileStorage,
    private readonly directory: string,
    private readonly limits: CacheLimits,
  ) {}

  /** Newest first. */
  listKeys(): Promise<string[]> {
    return this.runSerially(async () => (await this.loadEntries()).map(({ key }) => key));
  }

  readValue<Value>(key: string): Promise<Value | null> {
    return this.runSerially(async () => {
      const entry = (await this.loadEntries()).find((candidate) => candidate.key === key);
      const text = entry && (await this.files.readText(this.getPath(entry.fileName)));
      return text ? (JSON.parse(text) as Value) : null;
    }).catch(() => null);
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.runSerially(async () => {
      const text = JSON.stringify(value);
      const newEntry = { key, fileName: `${randomUUID()}.json`, characterCount: text.length };
      const otherEntries = (await this.loadEntries()).filter((entry) => entry.key !== key);
      if (text.length > this.limits.maxCharacterCount) return this.saveEntries(otherEntries);
      // The index is written first, so that a crash leaves no file that eviction cannot find.
      await this.saveEntries(this.selectWithinLimits([newEntry, ...otherEntries]));
      await this.files.writeText(this.getPath(newEntry.fileName), text);
    });
  }

  deleteValue(key: string): Promise<void> {
    return this.runSerially(async () => {
      await this.saveEntries((await this.loadEntries()).filter((entry) => entry.key !== key));
    });
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }

  private selectWithinLimits(entries: Entry[]): Entry[] {
    let totalCharacterCount = 0;
    return entries.slice(0, this.limits.maxEntryCount).filter(({ characterCount }) => {
      totalCharacterCount += characterCount;
      return totalCharacterCount <= this.limits.maxCharacterCount;
    });
  }

  private async loadEntries(): Promise<Entry[]> {
    this.entries ??= await this.readIndex();
    return this.entries;
  }

  private async readIndex(): Promise<Entry[]> {
    const text = await this.files.readText(this.getPath(INDEX_FORMAT.name));
    try {
      return decodeStoredValue(INDEX_FORMAT, text ?? '');
    } catch {
      // Without a readable index, the remaining files would never be evicted.
      await this.files.deleteDirectory(this.directory);
      return [];
    }
  }

  private async saveEntries(entries: Entry[]): Promise<void> {
    const keptEntries = new Set(entries);
    for (const entry of await this.loadEntries()) {
      if (!keptEntries.has(entry)) await this.files.deleteFile(this.getPath(entry.fileName));
    }
    this.entries = entries;
    await this.files.writeText(this.getPath(INDEX_FORMAT.name), encodeStoredValue(INDEX_FORMAT, entries));
  }
}
