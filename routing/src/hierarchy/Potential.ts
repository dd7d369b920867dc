// CH-Potentials (Strasser and Zeitz): the exact distance in a hierarchy from any node to a set of targets. One backward
// search covers the descending half of every path; the climbing half is evaluated on demand, and memoized.
import { MinHeap } from '../graph/MinHeap';
import { INCOMING_WEIGHT, LINK_SIZE, NO_ARC_WEIGHT, OUTGOING_WEIGHT } from './ContractionGraph';
import { WEIGHT_UNITS_PER_SECOND, type Hierarchy } from './hierarchy';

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
  private links: Int32Array;
  private firstLinks: Uint32Array;

  constructor(hierarchies: Hierarchy[]) {
    const capacity = Math.max(...hierarchies.map((hierarchy) => hierarchy.firstLinks.length));
    this.distances = new Float64Array(capacity);
    this.generations = new Uint32Array(capacity);
    ({ links: this.links, firstLinks: this.firstLinks } = hierarchies[0]);
  }

  setTargets({ links, firstLinks }: Hierarchy, targets: PotentialTarget[]): void {
    const { heap } = this;
    this.links = links;
    this.firstLinks = firstLinks;
    this.generation += 2;
    for (const { node, costS } of targets) this.relaxNode(node, costS * WEIGHT_UNITS_PER_SECOND);
    while (heap.size > 0) {
      const distance = heap.getMinKey();
      const node = heap.pop();
      if (distance > this.distances[node]) continue;
      for (let link = firstLinks[node]; link < firstLinks[node + 1]; link += LINK_SIZE) {
        const weight = links[link + INCOMING_WEIGHT];
        if (weight !== NO_ARC_WEIGHT) this.relaxNode(links[link], distance + weight);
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
    const { links, firstLinks, distances, generations, generation } = this;
    let distance = generations[node] === generation ? distances[node] : Infinity;
    for (let link = firstLinks[node]; link < firstLinks[node + 1]; link += LINK_SIZE) {
      const weight = links[link + OUTGOING_WEIGHT];
      if (weight === NO_ARC_WEIGHT) continue;
      const higherNode = links[link];
      if (generations[higherNode] <= generation) this.finalizeNode(higherNode);
      if (weight + distances[higherNode] < distance) distance = weight + distances[higherNode];
    }
    distances[node] = distance;
    generations[node] = generation + 1;
  }
}
