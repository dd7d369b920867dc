// Hidden Markov map matching (Newson and Krumm), with a forward and a backward min-sum pass instead of Viterbi's
// single path. Invariant: a candidate is dropped only when every path through it costs clearly more than the best.
import { getArcLengthM, getOppositeArc, listOutgoingArcs, type RoadNetwork } from '../graph/roadGraph';
import type { Interval } from './interval';
import type { Candidate, Sample } from './sampleLine';

/** Costs are in meters of offset for one sample. */
const OFF_GRAPH_COST = 8;
const DISCONTINUITY_COST = 30;
const PLAUSIBILITY_MARGIN = 2;

/** Two maps of one road differ, so a candidate costs nothing until it is clearly farther than the nearest. */
const AMBIGUOUS_OFFSET_RATIO = 1.5;
const AMBIGUOUS_OFFSET_M = 3;

/** How much longer than the line the graph may be between two samples, as where the line cuts a corner. */
export const MAX_DETOUR_M = 25;

/** The arc of the state that stands for a sample on no road of the graph. */
const OFF_GRAPH_ARC = -1;

/** The samples and their states, as columns: a long line has too many for an object each. */
interface Trellis {
  sampleStartsM: number[];
  sampleEndsM: number[];
  /** The states of `sample` are `firstStates[sample]` to `firstStates[sample + 1]`, exclusive. */
  firstStates: number[];
  arcs: number[];
  distancesAlongArcM: number[];
  ownCosts: number[];
  /** The least cost of the samples before each state, and after it. */
  costsBefore: number[];
  costsAfter: number[];
}

export type ArcPosition = Pick<Candidate, 'arc' | 'distanceAlongArcM'>;

/** A sample with only its plausible candidates. */
export interface MatchedSample extends Interval {
  candidates: ArcPosition[];
  /** The arcs that plausible paths cross between the previous sample and this one. Null at a discontinuity. */
  connectingArcs: number[] | null;
}

function addState(trellis: Trellis, arc: number, distanceAlongArcM: number, ownCost: number): void {
  trellis.arcs.push(arc);
  trellis.distancesAlongArcM.push(distanceAlongArcM);
  trellis.ownCosts.push(ownCost);
  trellis.costsBefore.push(0);
  trellis.costsAfter.push(0);
}

function buildTrellis(samples: Iterable<Sample>): Trellis {
  const trellis: Trellis = {
    sampleStartsM: [],
    sampleEndsM: [],
    firstStates: [0],
    arcs: [],
    distancesAlongArcM: [],
    ownCosts: [],
    costsBefore: [],
    costsAfter: [],
  };
  for (const { startM, endM, candidates } of samples) {
    const nearestOffsetM = candidates.reduce((minOffsetM, { offsetM }) => Math.min(minOffsetM, offsetM), Infinity);
    const ambiguousOffsetM = nearestOffsetM * AMBIGUOUS_OFFSET_RATIO + AMBIGUOUS_OFFSET_M;
    addState(trellis, OFF_GRAPH_ARC, 0, OFF_GRAPH_COST);
    for (const { arc, distanceAlongArcM, offsetM } of candidates) {
      addState(trellis, arc, distanceAlongArcM, Math.max(0, offsetM - ambiguousOffsetM));
    }
    trellis.sampleStartsM.push(startM);
    trellis.sampleEndsM.push(endM);
    trellis.firstStates.push(trellis.arcs.length);
  }
  return trellis;
}

/** Breadth-first search for the arcs between `fromArc` and `toArc`, at most `maxLengthM` long together. */
function findConnectingArcs(graph: RoadNetwork, fromArc: number, toArc: number, maxLengthM: number): number[] | null {
  if (maxLengthM < 0) return null;
  const queue = [{ arc: fromArc, path: [] as number[], lengthM: 0 }];
  for (const { arc, path, lengthM } of queue) {
    for (const nextArc of listOutgoingArcs(graph, graph.arcHeads[arc])) {
      if (nextArc === getOppositeArc(arc)) continue;
      if (nextArc === toArc) return path;
      const nextLengthM = lengthM + getArcLengthM(graph, nextArc);
      if (nextLengthM <= maxLengthM && !queue.some((entry) => entry.arc === nextArc)) {
        queue.push({ arc: nextArc, path: [...path, nextArc], lengthM: nextLengthM });
      }
    }
  }
  return null;
}

/** The arcs between a state of the previous sample and one of `sample`. Null when the graph does not connect them. */
function connectStates(
  graph: RoadNetwork,
  trellis: Trellis,
  sample: number,
  from: number,
  to: number,
): number[] | null {
  const { arcs, distancesAlongArcM } = trellis;
  if (arcs[from] === OFF_GRAPH_ARC || arcs[to] === OFF_GRAPH_ARC) return null;
  if (arcs[from] === arcs[to]) return [];
  const stepM = trellis.sampleEndsM[sample] - trellis.sampleStartsM[sample];
  const endLengthsM = getArcLengthM(graph, arcs[from]) - distancesAlongArcM[from] + distancesAlongArcM[to];
  return findConnectingArcs(graph, arcs[from], arcs[to], stepM + MAX_DETOUR_M - endLengthsM);
}

function getTransitionCost(graph: RoadNetwork, trellis: Trellis, sample: number, from: number, to: number): number {
  const isContinuous = trellis.arcs[from] === trellis.arcs[to] || connectStates(graph, trellis, sample, from, to);
  return isContinuous ? 0 : DISCONTINUITY_COST;
}

function propagateCostsForward(graph: RoadNetwork, trellis: Trellis): void {
  const { firstStates, ownCosts, costsBefore } = trellis;
  for (let sample = 1; sample < trellis.sampleStartsM.length; sample++) {
    for (let to = firstStates[sample]; to < firstStates[sample + 1]; to++) {
      let cost = Infinity;
      for (let from = firstStates[sample - 1]; from < firstStates[sample]; from++) {
        cost = Math.min(cost, costsBefore[from] + ownCosts[from] + getTransitionCost(graph, trellis, sample, from, to));
      }
      costsBefore[to] = cost;
    }
  }
}

function propagateCostsBackward(graph: RoadNetwork, trellis: Trellis): void {
  const { firstStates, ownCosts, costsAfter } = trellis;
  for (let sample = trellis.sampleStartsM.length - 1; sample > 0; sample--) {
    for (let from = firstStates[sample - 1]; from < firstStates[sample]; from++) {
      let cost = Infinity;
      for (let to = firstStates[sample]; to < firstStates[sample + 1]; to++) {
        cost = Math.min(cost, getTransitionCost(graph, trellis, sample, from, to) + ownCosts[to] + costsAfter[to]);
      }
      costsAfter[from] = cost;
    }
  }
}

function getPathCost({ costsBefore, ownCosts, costsAfter }: Trellis, state: number): number {
  return costsBefore[state] + ownCosts[state] + costsAfter[state];
}

function collectCandidates(trellis: Trellis, sample: number, maxCost: number): ArcPosition[] {
  const candidates: ArcPosition[] = [];
  for (let state = trellis.firstStates[sample]; state < trellis.firstStates[sample + 1]; state++) {
    if (trellis.arcs[state] === OFF_GRAPH_ARC || getPathCost(trellis, state) > maxCost) continue;
    candidates.push({ arc: trellis.arcs[state], distanceAlongArcM: trellis.distancesAlongArcM[state] });
  }
  return candidates;
}

function collectConnectingArcs(graph: RoadNetwork, trellis: Trellis, sample: number, maxCost: number): number[] | null {
  const { firstStates, ownCosts, costsBefore, costsAfter } = trellis;
  let arcs: number[] | null = null;
  for (let from = firstStates[sample - 1]; from < firstStates[sample]; from++) {
    for (let to = firstStates[sample]; to < firstStates[sample + 1]; to++) {
      if (costsBefore[from] + ownCosts[from] + ownCosts[to] + costsAfter[to] > maxCost) continue;
      const connectingArcs = connectStates(graph, trellis, sample, from, to);
      if (connectingArcs) arcs = arcs ? connectingArcs.concat(arcs) : connectingArcs;
    }
  }
  return arcs;
}

/** Keeps the candidates that lie on the best path through `samples`, or on a path nearly as good. */
export function* selectPlausibleCandidates(graph: RoadNetwork, samples: Iterable<Sample>): Generator<MatchedSample> {
  const trellis = buildTrellis(samples);
  propagateCostsForward(graph, trellis);
  propagateCostsBackward(graph, trellis);

  const firstSampleCosts = Array.from({ length: trellis.firstStates.at(1) ?? 0 }, (_, state) =>
    getPathCost(trellis, state),
  );
  const maxCost = Math.min(...firstSampleCosts) + PLAUSIBILITY_MARGIN;
  for (let sample = 0; sample < trellis.sampleStartsM.length; sample++) {
    yield {
      startM: trellis.sampleStartsM[sample],
      endM: trellis.sampleEndsM[sample],
      candidates: collectCandidates(trellis, sample, maxCost),
      connectingArcs: sample === 0 ? [] : collectConnectingArcs(graph, trellis, sample, maxCost),
    };
  }
}
