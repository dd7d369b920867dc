/** Collects distinct records, compared by their JSON text. */
export class RecordInterner<Item> {
  readonly records: Item[] = [];
  private readonly indexesByText = new Map<string, number>();

  /** Returns the index of `record` in `records`. */
  internRecord(record: Item): number {
    const text = JSON.stringify(record);
    let index = this.indexesByText.get(text);
    if (index === undefined) {
      index = this.records.push(record) - 1;
      this.indexesByText.set(text, index);
    }
    return index;
  }
}
