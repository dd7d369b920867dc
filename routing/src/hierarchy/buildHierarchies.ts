import { getArcLengthM, getArcTail, isTraversable, type RoadGraph } from '../graph/roadGraph';
import type { ProgressReporter } from '../progress';
import { ArcCosts } from '../search/ArcCosts';
import type { CostProfile } from '../search/costProfile';
import { MIN_VIOLATION_PENALTY_S } from '../search/penalties';
import type { Snapshot } from '../snapshot/snapshot';
import { contractGraph } from './contractGraph';
import { ContractionGraph } from './ContractionGraph';
import { getNodeCopy, WEIGHT_UNITS_PER_SECOND, type Hierarchy } from './hierarchy';

/** Minor nodes are minor under every profile, so this share of the first hierarchy's order serves the others too. */
const SHARED_ORDER_FRACTION = 0.9;

export function buildHierarchies(
  snapshot: Snapshot,
  profiles: CostProfile[],
  reportProgress?: ProgressReporter,
): Hierarchy[] {
  const { graph } = snapshot;
  let sharedOrder: Uint32Array = new Uint32Array(0);
  return profiles.map((profile, index) => {
    reportProgress?.(`Building hierarchy ${index + 1} of ${profiles.length}`);
    const costs = new ArcCosts(snapshot, profile);
    const copiedNodes = listViolationNodes(graph, costs);
    const { upwardGraph, order } = contractGraph(buildWeightedGraph(graph, costs, copiedNodes), sharedOrder);
    if (index === 0) {
      sharedOrder = order.subarray(0, SHARED_ORDER_FRACTION * order.length).filter((node) => node < graph.nodeCount);
    }
    return { profile, copiedNodes, ...upwardGraph };
  });
}

function listViolationNodes(graph: RoadGraph, costs: ArcCosts): Uint32Array {
  const nodes = new Set<number>();
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (isTraversable(graph, arc) && costs.hasViolation(arc, getArcLengthM(graph, arc))) {
      nodes.add(getArcTail(graph, arc)).add(graph.arcHeads[arc]);
    }
  }
  return Uint32Array.from(nodes).sort();
}

function buildWeightedGraph(graph: RoadGraph, costs: ArcCosts, copiedNodes: Uint32Array): ContractionGraph {
  const weightedGraph = new ContractionGraph(graph.nodeCount + copiedNodes.length);
  const getCopy = (node: number): number => getNodeCopy(copiedNodes, graph.nodeCount, node);
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (!isTraversable(graph, arc)) continue;
    const tail = getArcTail(graph, arc);
    const head = graph.arcHeads[arc];
    const lengthM = getArcLengthM(graph, arc);
    const weight = Math.floor(costs.getTravelCostS(arc, 0, lengthM) * WEIGHT_UNITS_PER_SECOND);
    if (costs.hasViolation(arc, lengthM)) weightedGraph.addArc(getCopy(tail), getCopy(head), weight);
    else weightedGraph.addArc(tail, head, weight);
  }
  for (const node of copiedNodes) {
    weightedGraph.addArc(node, getCopy(node), 0);
    weightedGraph.addArc(getCopy(node), node, MIN_VIOLATION_PENALTY_S * WEIGHT_UNITS_PER_SECOND);
  }
  return weightedGraph;
}
