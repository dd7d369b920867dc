import { appendToGroup } from './grouping';

/** Union-find over the indexes of `items`. */
export class DisjointSets<Item> {
  private readonly parents: number[];

  constructor(private readonly items: Item[]) {
    this.parents = items.map((_, index) => index);
  }

  joinSets(leftIndex: number, rightIndex: number): void {
    this.parents[this.findRoot(leftIndex)] = this.findRoot(rightIndex);
  }

  listSets(): Item[][] {
    const itemsByRoot = new Map<number, Item[]>();
    this.items.forEach((item, index) => appendToGroup(itemsByRoot, this.findRoot(index), item));
    return [...itemsByRoot.values()];
  }

  private findRoot(index: number): number {
    const { parents } = this;
    while (parents[index] !== index) {
      parents[index] = parents[parents[index]];
      index = parents[index];
    }
    return index;
  }
}
