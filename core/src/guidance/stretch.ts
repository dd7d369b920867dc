const BUCKET_LENGTH_M = 1_000;

/** A part of the route, between two distances along it. */
export interface Stretch {
  startM: number;
  endM: number;
}

/** Items bucketed by kilometer, so that the cost of a query does not depend on the length of the route. */
export class StretchIndex<Item> {
  private readonly buckets: (Stretch & { item: Item })[][] = [];

  constructor(items: Item[], getStretch: (item: Item) => Stretch) {
    for (const item of items) {
      const { startM, endM } = getStretch(item);
      const entry = { startM, endM, item };
      for (let index = getBucketIndex(startM); index <= getBucketIndex(endM); index++) {
        (this.buckets[index] ??= []).push(entry);
      }
    }
  }

  /** The items whose stretch touches the one from `startM` to `endM`. */
  findItems(startM: number, endM: number = startM): Item[] {
    const items = new Set<Item>();
    for (let index = getBucketIndex(startM); index <= getBucketIndex(endM); index++) {
      for (const entry of this.buckets[index] ?? []) {
        if (entry.startM <= endM && entry.endM >= startM) items.add(entry.item);
      }
    }
    return [...items];
  }
}

function getBucketIndex(distanceAlongM: number): number {
  return Math.max(0, Math.floor(distanceAlongM / BUCKET_LENGTH_M));
}
