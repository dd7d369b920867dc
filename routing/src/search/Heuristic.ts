// The estimate of the remaining cost for A*. A bounded backward Dijkstra search settles a perimeter around the targets
// with their true costs, which include any violation that the targets force. Every route enters that perimeter through
// its frontier, so the hierarchy's distance to the frontier, plus the frontier's cost, is a lower bound outside it.
import { MinHeap } from '../graph/MinHeap';
import { getArcLengthM, getArcTail, getOppositeArc, isTraversable, type RoadGraph } from '../graph/roadGraph';
import { BANNED_STATE, getNextState } from '../graph/turnTable';
import { getNodeCopy, type RoutingSnapshot } from '../hierarchy/hierarchy';
import { Potential, type PotentialTarget } from '../hierarchy/Potential';
import { LabelStore, NO_LABEL } from './LabelStore';
import type { Terminal } from './leg';
import { MIN_VIOLATION_PENALTY_S } from './penalties';
import type { RouteCosts } from './RouteCosts';

/** The memory of a heuristic, which is as large as the graph and is therefore reused. */
export interface HeuristicMemory {
  labels: LabelStore;
  heap: MinHeap;
  potential: Potential;
}

export function createHeuristicMemory({ graph, hierarchies }: RoutingSnapshot): HeuristicMemory {
  return { labels: new LabelStore(2 * graph.edgeCount), heap: new MinHeap(), potential: new Potential(hierarchies) };
}

export class Heuristic {
  constructor(
    private readonly graph: RoadGraph,
    private readonly memory: HeuristicMemory,
    private readonly costs: RouteCosts,
    private readonly weight: number,
  ) {}

  setTargets(targets: Terminal[], perimeterArcCount: number): void {
    const { labels, heap, potential } = this.memory;
    labels.clear();
    heap.clear();
    for (const { state, arc, distanceAlongM, costS } of targets) {
      const finalCostS = costS + this.costs.getFinalCostS(arc, 0, distanceAlongM);
      this.relaxPredecessors(arc, distanceAlongM, finalCostS, state === arc);
    }
    for (let settledCount = 0; settledCount < perimeterArcCount && heap.size > 0;) {
      const label = heap.pop();
      if (!labels.settleLabel(label)) continue;
      settledCount++;
      const arc = labels.states[label];
      this.relaxPredecessors(arc, getArcLengthM(this.graph, arc), this.getCostFromTailS(label), false);
    }
    potential.setTargets(this.costs.hierarchy, this.listFrontier());
  }

  /** The estimated cost from the end of `arc`; Infinity if no target can be reached. */
  estimateCostS(arc: number): number {
    const { labels, potential } = this.memory;
    const label = labels.findLabel(arc);
    if (label !== NO_LABEL && labels.isSettled[label]) return labels.costsS[label];
    const boundS = potential.getCostS(this.getHierarchyNode(arc, this.graph.arcHeads[arc]));
    const estimateS = scaleTravelCost(boundS, this.weight);
    return label === NO_LABEL ? estimateS : Math.min(estimateS, labels.costsS[label]);
  }

  /** Rules that span more than two arcs are ignored, which can only lower a cost. */
  private relaxPredecessors(nextArc: number, nextEndM: number, nextCostS: number, excludesDuplicates: boolean): void {
    const { graph } = this;
    const { labels, heap } = this.memory;
    const node = getArcTail(graph, nextArc);
    for (let index = graph.firstOutgoing[node]; index < graph.firstOutgoing[node + 1]; index++) {
      const arc = getOppositeArc(graph.outgoingArcs[index]);
      if (!isTraversable(graph, arc)) continue;
      const nextState = getNextState(graph.turns, arc, nextArc);
      if (nextState === BANNED_STATE || (excludesDuplicates && nextState !== nextArc)) continue;
      const costS = nextCostS + this.costs.getStepCostS(arc, arc, 0, nextArc, nextEndM);
      const label = labels.improveLabel(arc, costS, NO_LABEL);
      if (label !== NO_LABEL) heap.push(label, costS);
    }
  }

  /** The costs inside the perimeter are exact, so they are divided here by the weight that is applied later. */
  private listFrontier(): PotentialTarget[] {
    const { labels } = this.memory;
    const frontier: PotentialTarget[] = [];
    for (let label = 0; label < labels.count; label++) {
      if (labels.isSettled[label]) continue;
      const arc = labels.states[label];
      const node = this.getHierarchyNode(arc, getArcTail(this.graph, arc));
      frontier.push({ node, costS: scaleTravelCost(this.getCostFromTailS(label), 1 / this.weight) });
    }
    return frontier;
  }

  private getCostFromTailS(label: number): number {
    const { states, costsS } = this.memory.labels;
    const arc = states[label];
    return costsS[label] + this.costs.arcCosts.getTravelCostS(arc, 0, getArcLengthM(this.graph, arc));
  }

  /** The node of the hierarchy at which `arc` meets `node`. */
  private getHierarchyNode(arc: number, node: number): number {
    const { hierarchy, hierarchyCosts } = this.costs;
    const isViolating = hierarchyCosts.hasViolation(arc, getArcLengthM(this.graph, arc));
    return isViolating ? getNodeCopy(hierarchy.copiedNodes, this.graph.nodeCount, node) : node;
  }
}

/** Leaves the violations in `costS` unscaled, so that a weighted search never accepts one more to finish sooner. */
function scaleTravelCost(costS: number, factor: number): number {
  if (costS === Infinity) return costS;
  const violationCostS = Math.floor(costS / MIN_VIOLATION_PENALTY_S) * MIN_VIOLATION_PENALTY_S;
  return violationCostS + (costS - violationCostS) * factor;
}
