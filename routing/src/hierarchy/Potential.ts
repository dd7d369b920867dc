// CH-Potentials (Strasser and Zeitz): the exact distance in a hierarchy from any node to a set of targets. One backward
// search covers the descending half of every path; the climbing half is evaluated on demand, and memoized.
import { MinHeap } from '../graph/MinHeap';
import { WEIGHT_UNITS_PER_SECOND, type Hierarchy } from './hierarchy';
import { CLIMBS, DESCENDS, ENTRY_SIZE, ENTRY_WEIGHT, FLAG_BIT_COUNT } from './upwardGraph';

export interface PotentialTarget {
  node: number;
  costS: number;
}

export class Potential {
  private readonly heap = new MinHeap();
  private readonly distances: Float64Array;
  /** `generation` marks a descending distance, `generation + 1` a final one, and anything lower no distance. */
  private readonly generations: Uint32Array;
  private generation = 0;
  private entries: Int32Array;
  private firstEntries: Uint32Array;

  constructor(hierarchies: Hierarchy[]) {
    const capacity = Math.max(...hierarchies.map((hierarchy) => hierarchy.firstEntries.length));
    this.distances = new Float64Array(capacity);
    this.generations = new Uint32Array(capacity);
    ({ entries: this.entries, firstEntries: this.firstEntries } = hierarchies[0]);
  }

  setTargets({ entries, firstEntries }: Hierarchy, targets: PotentialTarget[]): void {
    const { heap } = this;
    this.entries = entries;
    this.firstEntries = firstEntries;
    this.generation += 2;
    for (const { node, costS } of targets) this.relaxNode(node, costS * WEIGHT_UNITS_PER_SECOND);
    while (heap.size > 0) {
      const distance = heap.getMinKey();
      const node = heap.pop();
      if (distance > this.distances[node]) continue;
      for (let entry = firstEntries[node]; entry < firstEntries[node + 1]; entry += ENTRY_SIZE) {
        if (!(entries[entry] & DESCENDS)) continue;
        this.relaxNode(entries[entry] >> FLAG_BIT_COUNT, distance + entries[entry + ENTRY_WEIGHT]);
      }
    }
  }

  /** Infinity if no target can be reached. */
  getCostS(node: number): number {
    if (this.generations[node] <= this.generation) this.finalizeNode(node);
    return this.distances[node] / WEIGHT_UNITS_PER_SECOND;
  }

  private relaxNode(node: number, distance: number): void {
    if (this.generations[node] === this.generation && this.distances[node] <= distance) return;
    this.generations[node] = this.generation;
    this.distances[node] = distance;
    this.heap.push(node, distance);
  }

  private finalizeNode(node: number): void {
    const { entries, firstEntries, distances, generations, generation } = this;
    let distance = generations[node] === generation ? distances[node] : Infinity;
    for (let entry = firstEntries[node]; entry < firstEntries[node + 1]; entry += ENTRY_SIZE) {
      if (!(entries[entry] & CLIMBS)) continue;
      const higherNode = entries[entry] >> FLAG_BIT_COUNT;
      const weight = entries[entry + ENTRY_WEIGHT];
      if (generations[higherNode] <= generation) this.finalizeNode(higherNode);
      if (weight + distances[higherNode] < distance) distance = weight + distances[higherNode];
    }
    distances[node] = distance;
    generations[node] = generation + 1;
  }
}
