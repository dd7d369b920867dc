// Contraction hierarchies (Geisberger et al.). Nodes are removed one by one, and shortcuts preserve the distances
// between those that remain. Every shortest path then has an equal one that first climbs the order and then descends it.
import { MinHeap } from '../graph/MinHeap';
import { NumberList } from '../graph/NumberList';
import { INCOMING_WEIGHT, LINK_SIZE, NO_ARC_WEIGHT, OUTGOING_WEIGHT, type ContractionGraph } from './ContractionGraph';
import { ShortcutFinder, type Shortcut } from './ShortcutFinder';
import { packUpwardGraph, type UpwardGraph } from './upwardGraph';

/** A node is contracted late if it is deep in the hierarchy, needs many shortcuts for its arcs, or has many arcs. */
const SHORTCUT_RATIO_PRIORITY = 4;
const ARC_PRIORITY = 0.5;

/** Contracts `leadingNodes` in the given order, and then the other nodes by priority. Returns the whole order. */
export function contractGraph(
  graph: ContractionGraph,
  leadingNodes: Uint32Array,
): { upwardGraph: UpwardGraph; order: Uint32Array } {
  const contraction = new Contraction(graph);
  contraction.contractInOrder(leadingNodes);
  contraction.contractByPriority();
  return { upwardGraph: packUpwardGraph(graph), order: contraction.order.toArray() };
}

class Contraction {
  readonly order = new NumberList(Uint32Array);
  private readonly finder: ShortcutFinder;
  private readonly depths: Uint16Array;
  private readonly isContracted: Uint8Array;

  constructor(private readonly graph: ContractionGraph) {
    this.finder = new ShortcutFinder(graph);
    this.depths = new Uint16Array(graph.nodeCount);
    this.isContracted = new Uint8Array(graph.nodeCount);
  }

  contractInOrder(nodes: Uint32Array): void {
    for (const node of nodes) this.contractNode(node, this.finder.findShortcuts(node));
  }

  /** Priorities are updated lazily: a node whose priority has risen since it was queued is queued again. */
  contractByPriority(): void {
    const { nodeCount } = this.graph;
    const queue = new MinHeap();
    // The fraction breaks ties by node, so that each round of equal priorities reads memory in order.
    for (let node = 0; node < nodeCount; node++) {
      if (!this.isContracted[node]) queue.push(node, this.getInitialPriority(node) + node / nodeCount);
    }
    while (queue.size > 0) {
      const queuedPriority = queue.getMinKey();
      const node = queue.pop();
      const shortcuts = this.finder.findShortcuts(node);
      const priority = this.getPriority(node, shortcuts.length);
      if (priority > queuedPriority) queue.push(node, priority + node / nodeCount);
      else this.contractNode(node, shortcuts);
    }
  }

  /** An estimate, exact in the middle of a two-way road, that saves a witness search for every node. */
  private getInitialPriority(node: number): number {
    return this.depths[node] + 2 * this.graph.countNeighbors(node);
  }

  private getPriority(node: number, shortcutCount: number): number {
    const { links, starts, ends } = this.graph;
    let arcCount = 0;
    for (let link = starts[node]; link < ends[node]; link += LINK_SIZE) {
      if (links[link + OUTGOING_WEIGHT] !== NO_ARC_WEIGHT) arcCount++;
      if (links[link + INCOMING_WEIGHT] !== NO_ARC_WEIGHT) arcCount++;
    }
    const shortcutRatio = shortcutCount / Math.max(arcCount, 1);
    return this.depths[node] + Math.round(SHORTCUT_RATIO_PRIORITY * shortcutRatio + ARC_PRIORITY * arcCount);
  }

  private contractNode(node: number, shortcuts: Shortcut[]): void {
    const { graph, depths } = this;
    for (let link = graph.starts[node]; link < graph.ends[node]; link += LINK_SIZE) {
      const neighbor = graph.links[link];
      depths[neighbor] = Math.max(depths[neighbor], depths[node] + 1);
    }
    graph.detachNode(node);
    for (const { tail, head, weight } of shortcuts) graph.addArc(tail, head, weight);
    this.isContracted[node] = 1;
    this.order.push(node);
  }
}
