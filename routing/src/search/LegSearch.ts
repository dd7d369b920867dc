// Edge-based A*. A label holds the cost of a route up to the end of an arc, and one loop applies every rule: one-ways,
// turn restrictions, limits and penalties. A leg costs at most the heuristic weight times the optimum.
import { MinHeap } from '../graph/MinHeap';
import type { ArcRange } from '../graph/placedStructure';
import { getArcLengthM, isTraversable, type RoadGraph } from '../graph/roadGraph';
import { BANNED_STATE, getNextState, getStateArc, getStateCount } from '../graph/turnTable';
import type { RoutingSnapshot } from '../hierarchy/hierarchy';
import { createHeuristicMemory, Heuristic, type HeuristicMemory } from './Heuristic';
import { LabelStore, NO_LABEL } from './LabelStore';
import type { Leg, Terminal } from './leg';
import type { RouteCosts } from './RouteCosts';

/** One thread's memory for searching a snapshot. It serves one search at a time. */
export interface SearchMemory {
  labels: LabelStore;
  heap: MinHeap;
  heuristic: HeuristicMemory;
}

/** One attempt at a leg. A larger perimeter reveals what the estimate of the previous attempt missed. */
export interface SearchRound {
  perimeterArcCount: number;
  /** The round gives up after settling this many labels in a row that came no closer to the targets. */
  maxStalledCount: number;
}

export type LegResult = Leg | 'unreachable' | 'limitReached';

export function createSearchMemory(snapshot: RoutingSnapshot): SearchMemory {
  const labels = new LabelStore(getStateCount(snapshot.graph));
  return { labels, heap: new MinHeap(), heuristic: createHeuristicMemory(snapshot) };
}

/** A label's parent is another label or, encoded as a negative number, the index of a source. */
const encodeSource = (sourceIndex: number): number => -1 - sourceIndex;
const decodeSource = encodeSource;

export class LegSearch {
  private readonly heuristic: Heuristic;
  private sources: Terminal[] = [];
  private targets: Terminal[] = [];
  private bestCostS = Infinity;
  private bestArrival?: { target: Terminal; parent: number; staysOnArc: boolean };

  constructor(
    private readonly graph: RoadGraph,
    private readonly memory: SearchMemory,
    private readonly costs: RouteCosts,
    heuristicWeight: number,
  ) {
    this.heuristic = new Heuristic(graph, memory.heuristic, costs, heuristicWeight);
  }

  /** Finds the cheapest leg from any source to any target. */
  findLeg(sources: Terminal[], targets: Terminal[], rounds: SearchRound[]): LegResult {
    this.sources = sources;
    this.targets = targets;
    for (const { perimeterArcCount, maxStalledCount } of rounds) {
      this.heuristic.setTargets(targets, perimeterArcCount);
      this.startRound();
      if (this.settleLabels(maxStalledCount)) return this.buildLeg() ?? 'unreachable';
    }
    return 'limitReached';
  }

  private startRound(): void {
    this.memory.labels.clear();
    this.memory.heap.clear();
    this.bestCostS = Infinity;
    this.bestArrival = undefined;
    this.sources.forEach(({ state, arc, distanceAlongM, costS }, sourceIndex) => {
      const parent = encodeSource(sourceIndex);
      for (const target of this.targets) {
        if (target.state !== state || target.distanceAlongM < distanceAlongM) continue;
        this.offerArrival(
          target,
          costS + this.costs.getFinalCostS(arc, distanceAlongM, target.distanceAlongM),
          parent,
          true,
        );
      }
      const travelCostS = this.costs.arcCosts.getTravelCostS(arc, distanceAlongM, getArcLengthM(this.graph, arc));
      this.expandState(state, distanceAlongM, costS + travelCostS, parent);
    });
  }

  /** Returns false if it stopped at `maxStalledCount`. */
  private settleLabels(maxStalledCount: number): boolean {
    const { labels, heap } = this.memory;
    let stalledCount = 0;
    let lowestEstimateS = Infinity;
    for (let key = heap.getMinKey(); key < this.bestCostS; key = heap.getMinKey()) {
      const label = heap.pop();
      if (!labels.settleLabel(label)) continue;
      const estimateS = key - labels.costsS[label];
      stalledCount = estimateS < lowestEstimateS ? 0 : stalledCount + 1;
      if (stalledCount > maxStalledCount) return false;
      lowestEstimateS = Math.min(lowestEstimateS, estimateS);
      this.expandState(labels.states[label], 0, labels.costsS[label], label);
    }
    return true;
  }

  private expandState(state: number, startM: number, costS: number, parent: number): void {
    const { graph, costs } = this;
    const { labels, heap } = this.memory;
    const arc = getStateArc(graph, state);
    const node = graph.arcHeads[arc];
    for (let index = graph.firstOutgoing[node]; index < graph.firstOutgoing[node + 1]; index++) {
      const nextArc = graph.outgoingArcs[index];
      if (!isTraversable(graph, nextArc)) continue;
      const nextState = getNextState(graph.turns, state, nextArc);
      if (nextState === BANNED_STATE) continue;

      for (const target of this.targets) {
        if (target.state !== nextState) continue;
        const stepCostS = costs.getStepCostS(state, arc, startM, nextArc, target.distanceAlongM);
        this.offerArrival(
          target,
          costS + stepCostS + costs.getFinalCostS(nextArc, 0, target.distanceAlongM),
          parent,
          false,
        );
      }

      const lengthM = getArcLengthM(graph, nextArc);
      const stepCostS = costs.getStepCostS(state, arc, startM, nextArc, lengthM);
      const nextCostS = costS + stepCostS + costs.arcCosts.getTravelCostS(nextArc, 0, lengthM);
      const label = labels.improveLabel(nextState, nextCostS, parent);
      if (label !== NO_LABEL) heap.push(label, nextCostS + this.heuristic.estimateCostS(nextArc));
    }
  }

  private offerArrival(target: Terminal, costS: number, parent: number, staysOnArc: boolean): void {
    if (costS + target.costS >= this.bestCostS) return;
    this.bestCostS = costS + target.costS;
    this.bestArrival = { target, parent, staysOnArc };
  }

  private buildLeg(): Leg | undefined {
    if (!this.bestArrival) return undefined;
    const { graph } = this;
    const { states, parents } = this.memory.labels;
    const { target, staysOnArc } = this.bestArrival;
    const ranges: ArcRange[] = [{ arc: target.arc, startM: 0, endM: target.distanceAlongM }];
    let { parent } = this.bestArrival;
    for (; parent >= 0; parent = parents[parent]) {
      const arc = getStateArc(graph, states[parent]);
      ranges.push({ arc, startM: 0, endM: getArcLengthM(graph, arc) });
    }
    const source = this.sources[decodeSource(parent)];
    if (staysOnArc) ranges[0].startM = source.distanceAlongM;
    else ranges.push({ arc: source.arc, startM: source.distanceAlongM, endM: getArcLengthM(graph, source.arc) });
    return { source, target, costS: this.bestCostS, ranges: ranges.reverse() };
  }
}
