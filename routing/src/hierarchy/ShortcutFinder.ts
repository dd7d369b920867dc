import { MinHeap } from '../graph/MinHeap';
import { INCOMING_WEIGHT, LINK_SIZE, NO_ARC_WEIGHT, OUTGOING_WEIGHT, type ContractionGraph } from './ContractionGraph';

/** A witness search that stops early only adds a superfluous shortcut. */
const MAX_SETTLED_NODES_PER_NEIGHBOR = 64;

export interface Shortcut {
  tail: number;
  head: number;
  weight: number;
}

/** Finds the arcs that must replace a node for all remaining distances to stay the same. */
export class ShortcutFinder {
  private readonly heap = new MinHeap();
  private readonly distances: Int32Array;
  /** `distances[node]` belongs to the current search only if `generations[node]` equals `generation`. */
  private readonly generations: Int32Array;
  private generation = 0;

  constructor(private readonly graph: ContractionGraph) {
    this.distances = new Int32Array(graph.nodeCount);
    this.generations = new Int32Array(graph.nodeCount);
  }

  findShortcuts(node: number): Shortcut[] {
    const { links, starts, ends } = this.graph;
    const shortcuts: Shortcut[] = [];
    for (let incoming = starts[node]; incoming < ends[node]; incoming += LINK_SIZE) {
      const incomingWeight = links[incoming + INCOMING_WEIGHT];
      if (incomingWeight === NO_ARC_WEIGHT) continue;
      this.searchWitnesses(links[incoming], node, incomingWeight);
      for (let outgoing = starts[node]; outgoing < ends[node]; outgoing += LINK_SIZE) {
        if (!this.lacksWitness(outgoing, incomingWeight)) continue;
        const weight = incomingWeight + links[outgoing + OUTGOING_WEIGHT];
        shortcuts.push({ tail: links[incoming], head: links[outgoing], weight });
      }
    }
    return shortcuts;
  }

  /** Runs Dijkstra's algorithm from `tail` around `node`, for as long as it can make a shortcut unnecessary. */
  private searchWitnesses(tail: number, node: number, incomingWeight: number): void {
    const { heap, graph } = this;
    const { links, starts, ends } = graph;
    this.generation++;
    heap.clear();
    this.relaxNode(tail, 0);
    const maxSettledCount = MAX_SETTLED_NODES_PER_NEIGHBOR * (graph.countNeighbors(node) - 2);
    let maxDistance = this.getLongestShortcutWeight(node, incomingWeight);
    for (let settledCount = 0; settledCount < maxSettledCount && heap.getMinKey() < maxDistance; settledCount++) {
      const distance = heap.getMinKey();
      const current = heap.pop();
      if (distance > this.distances[current]) continue;
      let isNeighbor = false;
      for (let link = starts[current]; link < ends[current]; link += LINK_SIZE) {
        const nextDistance = distance + links[link + OUTGOING_WEIGHT];
        if (links[link] === node) isNeighbor = true;
        else if (nextDistance <= maxDistance) this.relaxNode(links[link], nextDistance);
      }
      if (isNeighbor) maxDistance = this.getLongestShortcutWeight(node, incomingWeight);
    }
  }

  private relaxNode(node: number, distance: number): void {
    if (this.generations[node] === this.generation && this.distances[node] <= distance) return;
    this.generations[node] = this.generation;
    this.distances[node] = distance;
    this.heap.push(node, distance);
  }

  private lacksWitness(outgoing: number, incomingWeight: number): boolean {
    const head = this.graph.links[outgoing];
    const outgoingWeight = this.graph.links[outgoing + OUTGOING_WEIGHT];
    if (outgoingWeight === NO_ARC_WEIGHT) return false;
    return this.generations[head] !== this.generation || this.distances[head] > incomingWeight + outgoingWeight;
  }

  private getLongestShortcutWeight(node: number, incomingWeight: number): number {
    const { links, starts, ends } = this.graph;
    let longestWeight = 0;
    for (let outgoing = starts[node]; outgoing < ends[node]; outgoing += LINK_SIZE) {
      if (!this.lacksWitness(outgoing, incomingWeight)) continue;
      longestWeight = Math.max(longestWeight, incomingWeight + links[outgoing + OUTGOING_WEIGHT]);
    }
    return Math.min(longestWeight, NO_ARC_WEIGHT - 1);
  }
}
