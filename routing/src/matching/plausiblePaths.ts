// Hidden Markov map matching (Newson and Krumm), with a forward and a backward min-sum pass instead of Viterbi's
// single path. Invariant: a candidate is dropped only when every path through it costs clearly more than the best.
import { getArcLengthM, getOppositeArc, listOutgoingArcs, type RoadNetwork } from '../graph/roadGraph';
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

interface State {
  /** Null for a sample that lies on no road of the graph. */
  candidate: Candidate | null;
  ownCost: number;
  /** The least cost of the samples before this state, and after it. */
  costBefore: number;
  costAfter: number;
}

interface Transition {
  from: State;
  to: State;
  /** The arcs between the two candidates. Null when the graph does not connect them. */
  connectingArcs: number[] | null;
  cost: number;
}

/** A sample with only its plausible candidates. */
export interface MatchedSample extends Sample {
  /** The arcs that plausible paths cross between the previous sample and this one. Null at a discontinuity. */
  connectingArcs: number[] | null;
}

function createStates({ candidates }: Sample): State[] {
  const nearestOffsetM = Math.min(...candidates.map(({ offsetM }) => offsetM));
  const ambiguousOffsetM = nearestOffsetM * AMBIGUOUS_OFFSET_RATIO + AMBIGUOUS_OFFSET_M;
  return [null, ...candidates].map((candidate) => ({
    candidate,
    ownCost: candidate ? Math.max(0, candidate.offsetM - ambiguousOffsetM) : OFF_GRAPH_COST,
    costBefore: Infinity,
    costAfter: Infinity,
  }));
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

function connectCandidates(graph: RoadNetwork, from: Candidate, to: Candidate, stepM: number): number[] | null {
  if (from.arc === to.arc) return [];
  const endLengthsM = getArcLengthM(graph, from.arc) - from.distanceAlongArcM + to.distanceAlongArcM;
  return findConnectingArcs(graph, from.arc, to.arc, stepM + MAX_DETOUR_M - endLengthsM);
}

function listTransitions(graph: RoadNetwork, fromStates: State[], toStates: State[], stepM: number): Transition[] {
  const transitions: Transition[] = [];
  for (const from of fromStates) {
    for (const to of toStates) {
      const connectingArcs =
        from.candidate && to.candidate && connectCandidates(graph, from.candidate, to.candidate, stepM);
      const isContinuous = connectingArcs !== null || (!from.candidate && !to.candidate);
      transitions.push({ from, to, connectingArcs, cost: isContinuous ? 0 : DISCONTINUITY_COST });
    }
  }
  return transitions;
}

function propagateCosts(states: State[][], transitions: Transition[][]): void {
  for (const state of states[0]) state.costBefore = 0;
  for (const state of states[states.length - 1]) state.costAfter = 0;
  for (const sampleTransitions of transitions) {
    for (const { from, to, cost } of sampleTransitions) {
      to.costBefore = Math.min(to.costBefore, from.costBefore + from.ownCost + cost);
    }
  }
  for (const sampleTransitions of transitions.toReversed()) {
    for (const { from, to, cost } of sampleTransitions) {
      from.costAfter = Math.min(from.costAfter, cost + to.ownCost + to.costAfter);
    }
  }
}

function getPathCost({ costBefore, ownCost, costAfter }: State): number {
  return costBefore + ownCost + costAfter;
}

function collectConnectingArcs(transitions: Transition[], maxCost: number): number[] | null {
  let arcs: number[] | null = null;
  for (const { from, to, connectingArcs } of transitions) {
    if (connectingArcs && from.costBefore + from.ownCost + to.ownCost + to.costAfter <= maxCost) {
      arcs = arcs ? connectingArcs.concat(arcs) : connectingArcs;
    }
  }
  return arcs;
}

/** Keeps the candidates that lie on the best path through `samples`, or on a path nearly as good. */
export function selectPlausibleCandidates(graph: RoadNetwork, samples: Sample[]): MatchedSample[] {
  if (samples.length === 0) return [];
  const states = samples.map(createStates);
  const transitions = samples.map(({ startM, endM }, index) =>
    listTransitions(graph, states[index - 1] ?? [], states[index], endM - startM),
  );
  propagateCosts(states, transitions);

  const maxCost = Math.min(...states[0].map(getPathCost)) + PLAUSIBILITY_MARGIN;
  return samples.map(({ startM, endM }, index) => ({
    startM,
    endM,
    candidates: states[index]
      .map((state) => (getPathCost(state) <= maxCost ? state.candidate : null))
      .filter((candidate) => candidate !== null),
    connectingArcs: index === 0 ? [] : collectConnectingArcs(transitions[index], maxCost),
  }));
}
