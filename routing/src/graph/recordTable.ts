/** JSON records in one byte array, so that threads share them and decode only those that they read. */
export interface RecordTable<Item> {
  offsets: Uint32Array;
  bytes: Uint8Array;
  /** Never set: it only carries the type of the records. */
  itemType?: Item;
}

/** For each table, in each thread. Routes share the main roads, so most of their records are already decoded. */
const MAX_CACHED_RECORD_COUNT = 50_000;

const textDecoder = new TextDecoder();
const recordCaches = new WeakMap<RecordTable<unknown>, Map<number, unknown>>();

export function buildRecordTable<Item>(records: readonly Item[]): RecordTable<Item> {
  const texts = records.map((record) => JSON.stringify(record));
  const offsets = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (offsets[index + 1] = offsets[index] + Buffer.byteLength(text)));
  const bytes = new Uint8Array(offsets[texts.length]);
  const buffer = Buffer.from(bytes.buffer);
  texts.forEach((text, index) => buffer.write(text, offsets[index]));
  return { offsets, bytes };
}

function decodeRecord<Item>({ offsets, bytes }: RecordTable<Item>, index: number): Item {
  return JSON.parse(textDecoder.decode(bytes.subarray(offsets[index], offsets[index + 1])));
}

/** The record is shared with other callers. */
export function getRecord<Item>(table: RecordTable<Item>, index: number): Readonly<Item> {
  let cache = recordCaches.get(table) as Map<number, Item> | undefined;
  if (!cache || cache.size > MAX_CACHED_RECORD_COUNT) {
    cache = new Map();
    recordCaches.set(table, cache);
  }
  let record = cache.get(index);
  if (record === undefined) {
    record = decodeRecord(table, index);
    cache.set(index, record);
  }
  return record;
}

/** Decodes a new copy of every record. */
export function listRecords<Item>(table: RecordTable<Item>): Item[] {
  return Array.from({ length: table.offsets.length - 1 }, (_, index) => decodeRecord(table, index));
}
