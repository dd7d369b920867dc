import { doubleCapacity } from '../graph/NumberList';

/** A link holds both arcs between a node and one neighbor, as three consecutive integers. */
export const LINK_SIZE = 3;
export const OUTGOING_WEIGHT = 1;
export const INCOMING_WEIGHT = 2;
export const NO_ARC_WEIGHT = 2 ** 30 - 1;

const INITIAL_LINK_CAPACITY = 3;

/** A mutable directed graph in typed arrays. The links of `node` fill `links` from `starts[node]` to `ends[node]`. */
export class ContractionGraph {
  links: Int32Array;
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  private readonly capacityEnds: Int32Array;
  private usedLength: number;

  constructor(readonly nodeCount: number) {
    const capacity = INITIAL_LINK_CAPACITY * LINK_SIZE;
    this.usedLength = nodeCount * capacity;
    this.links = new Int32Array(2 * this.usedLength);
    this.starts = new Int32Array(nodeCount).map((_, node) => node * capacity);
    this.ends = this.starts.slice();
    this.capacityEnds = this.starts.map((start) => start + capacity);
  }

  countNeighbors(node: number): number {
    return (this.ends[node] - this.starts[node]) / LINK_SIZE;
  }

  /** Adds an arc, or lowers the weight of the existing one. Capping the weight keeps it a lower bound. */
  addArc(tail: number, head: number, weight: number): void {
    if (tail === head) return;
    const cappedWeight = Math.min(weight, NO_ARC_WEIGHT - 1);
    const outgoing = this.findOrAddLink(tail, head) + OUTGOING_WEIGHT;
    const incoming = this.findOrAddLink(head, tail) + INCOMING_WEIGHT;
    this.links[outgoing] = this.links[incoming] = Math.min(this.links[outgoing], cappedWeight);
  }

  /** Removes `node` from its neighbors' links. It keeps its own, which all lead to nodes that are removed later. */
  detachNode(node: number): void {
    const { links, ends } = this;
    for (let link = this.starts[node]; link < ends[node]; link += LINK_SIZE) {
      const neighbor = links[link];
      const removedLink = this.findOrAddLink(neighbor, node);
      ends[neighbor] -= LINK_SIZE;
      for (let field = 0; field < LINK_SIZE; field++) links[removedLink + field] = links[ends[neighbor] + field];
    }
  }

  private findOrAddLink(node: number, neighbor: number): number {
    for (let link = this.starts[node]; link < this.ends[node]; link += LINK_SIZE) {
      if (this.links[link] === neighbor) return link;
    }
    if (this.ends[node] === this.capacityEnds[node]) this.relocateLinks(node);
    const link = this.ends[node];
    this.ends[node] += LINK_SIZE;
    this.links[link] = neighbor;
    this.links[link + OUTGOING_WEIGHT] = this.links[link + INCOMING_WEIGHT] = NO_ARC_WEIGHT;
    return link;
  }

  private relocateLinks(node: number): void {
    const length = this.ends[node] - this.starts[node];
    const start = this.usedLength;
    this.usedLength += 2 * length;
    while (this.usedLength > this.links.length) this.links = doubleCapacity(this.links, Int32Array);
    this.links.copyWithin(start, this.starts[node], this.ends[node]);
    this.starts[node] = start;
    this.ends[node] = start + length;
    this.capacityEnds[node] = this.usedLength;
  }
}
