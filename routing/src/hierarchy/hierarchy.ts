// A hierarchy bounds the cost of a route from below; it has no turn logic and no path is ever unpacked from it.
// The search charges a violation when the route leaves it. To model that on nodes, violating arcs run between copies of
// their nodes: stepping onto a copy is free, and stepping back costs the smallest violation penalty.
import { findLowerBound } from '../graph/grouping';
import type { CostProfile } from '../search/costProfile';
import type { Snapshot } from '../snapshot/snapshot';
import type { UpwardGraph } from './upwardGraph';

/** Weights are integers, rounded down. */
export const WEIGHT_UNITS_PER_SECOND = 10;

export interface Hierarchy extends UpwardGraph {
  profile: CostProfile;
  /** In ascending order. The copy of `copiedNodes[i]` is node `nodeCount + i`. */
  copiedNodes: Uint32Array;
}

export interface RoutingSnapshot<Extension = unknown> extends Snapshot<Extension> {
  /** From the loosest bound to the tightest. The first is valid for every request. */
  hierarchies: Hierarchy[];
  /** The TE networks that have at least one edge. */
  networkMask: number;
}

export function getNodeCopy(copiedNodes: Uint32Array, nodeCount: number, node: number): number {
  return nodeCount + findLowerBound(copiedNodes, node);
}
