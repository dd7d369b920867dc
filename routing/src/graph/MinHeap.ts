import { doubleCapacity } from './NumberList';

const INITIAL_CAPACITY = 256;

/** A binary heap of integers. It has no decrease-key: callers push again, and skip the stale entry when it is popped. */
export class MinHeap {
  size = 0;
  private keys = new Float64Array(INITIAL_CAPACITY);
  private items = new Int32Array(INITIAL_CAPACITY);

  clear(): void {
    this.size = 0;
  }

  /** Infinity for an empty heap. */
  getMinKey(): number {
    return this.size === 0 ? Infinity : this.keys[0];
  }

  push(item: number, key: number): void {
    if (this.size === this.keys.length) {
      this.keys = doubleCapacity(this.keys, Float64Array);
      this.items = doubleCapacity(this.items, Int32Array);
    }
    const { keys, items } = this;
    let index = this.size++;
    while (index > 0) {
      const parent = (index - 1) >> 1;
      if (keys[parent] <= key) break;
      keys[index] = keys[parent];
      items[index] = items[parent];
      index = parent;
    }
    keys[index] = key;
    items[index] = item;
  }

  pop(): number {
    const { keys, items } = this;
    const minItem = items[0];
    const size = --this.size;
    const lastKey = keys[size];
    let index = 0;
    for (let child = 1; child < size; child = 2 * index + 1) {
      if (child + 1 < size && keys[child + 1] < keys[child]) child++;
      if (keys[child] >= lastKey) break;
      keys[index] = keys[child];
      items[index] = items[child];
      index = child;
    }
    keys[index] = lastKey;
    items[index] = items[size];
    return minItem;
  }
}
