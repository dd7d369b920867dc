import { FeatureReader, type Feature } from './FeatureReader';

/** A few invalid rows must not block a national import. More than this means that the format has changed. */
const MAX_INVALID_ROW_RATIO = 0.01;

/** Converts the rows of one layer into records, and keeps a warning for each invalid row. */
export class RecordCollector<Item> {
  readonly warnings: string[] = [];
  private readonly records: Item[] = [];
  private rowCount = 0;

  constructor(
    private readonly sourceName: string,
    private readonly parseRow: (reader: FeatureReader) => Item[],
  ) {}

  addFeatures(features: Feature[]): void {
    for (const feature of features) {
      const reader = new FeatureReader(feature);
      this.records.push(...this.parseRow(reader));
      this.rowCount++;
      if (reader.issues.length > 0) {
        this.warnings.push(`${this.sourceName}, feature ${this.rowCount}: ${reader.issues.join('; ')}`);
      }
    }
  }

  /** Throws when the layer is empty or mostly unreadable, so that it never replaces stored data. */
  getRecords(): Item[] {
    if (this.warnings.length > this.records.length * MAX_INVALID_ROW_RATIO) {
      throw new Error(`${this.warnings[0]}. Invalid features in all: ${this.warnings.length}.`);
    }
    if (this.records.length === 0) throw new Error(`${this.sourceName} contains no record to import.`);
    return this.records;
  }
}

/** The parts of a multi-part geometry share an identifier: the second becomes `ID#2`, and so on. */
export function assignUniqueIds<Item extends { id: string }>(records: Item[]): Item[] {
  const partCounts = new Map<string, number>();
  return records.map((record) => {
    const partNumber = (partCounts.get(record.id) ?? 0) + 1;
    partCounts.set(record.id, partNumber);
    return partNumber === 1 ? record : { ...record, id: `${record.id}#${partNumber}` };
  });
}
