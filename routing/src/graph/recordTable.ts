/** JSON records in one byte array, so that threads share them and decode only those that they read. */
export interface RecordTable<Item> {
  offsets: Uint32Array;
  bytes: Uint8Array;
  /** Never set: it only carries the type of the records. */
  itemType?: Item;
}

const textDecoder = new TextDecoder();

export function buildRecordTable<Item>(records: readonly Item[]): RecordTable<Item> {
  const texts = records.map((record) => JSON.stringify(record));
  const offsets = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (offsets[index + 1] = offsets[index] + Buffer.byteLength(text)));
  const bytes = new Uint8Array(offsets[texts.length]);
  const buffer = Buffer.from(bytes.buffer);
  texts.forEach((text, index) => buffer.write(text, offsets[index]));
  return { offsets, bytes };
}

/** Decodes a new copy of the record at `index`. */
export function getRecord<Item>({ offsets, bytes }: RecordTable<Item>, index: number): Item {
  return JSON.parse(textDecoder.decode(bytes.subarray(offsets[index], offsets[index + 1])));
}

export function listRecords<Item>(table: RecordTable<Item>): Item[] {
  return Array.from({ length: table.offsets.length - 1 }, (_, index) => getRecord(table, index));
}
