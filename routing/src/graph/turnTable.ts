// Compiles rules on sequences of arcs into an Aho-Corasick automaton. Each prefix of a rule that has two arcs or more
// becomes a duplicate state of its last arc. A state always stands for the longest such prefix that ends the path.
import { appendToGroup, findLowerBound, groupItems } from './grouping';
import type { RoadGraph, RoadNetwork, TurnTable } from './roadGraph';

export const BANNED_STATE = -1;
export const NO_RULE = -1;

export interface TurnRule {
  /** Two or more consecutive arcs. */
  arcs: number[];
  effect: 'ban' | 'uTurn';
}

interface Transition {
  state: number;
  arc: number;
  nextState: number;
  isUTurn: boolean;
}

export function getStateCount(graph: RoadGraph): number {
  return 2 * graph.edgeCount + graph.turns.duplicatedArcs.length;
}

export function getStateArc(graph: RoadGraph, state: number): number {
  const arcCount = 2 * graph.edgeCount;
  return state < arcCount ? state : graph.turns.duplicatedArcs[state - arcCount];
}

export function listArcStates(graph: RoadGraph, arc: number): number[] {
  const { duplicatedArcs } = graph.turns;
  const states = [arc];
  for (let index = findLowerBound(duplicatedArcs, arc); duplicatedArcs[index] === arc; index++) {
    states.push(2 * graph.edgeCount + index);
  }
  return states;
}

/** The index of the rule for the turn from `state` into `nextArc`, or `NO_RULE`. */
export function findTurnRule({ firstRules, ruleArcs }: TurnTable, state: number, nextArc: number): number {
  for (let rule = firstRules[state]; rule < firstRules[state + 1]; rule++) {
    if (ruleArcs[rule] === nextArc) return rule;
  }
  return NO_RULE;
}

/** The state after the turn from `state` into `nextArc`, or `BANNED_STATE`. */
export function getNextState(turns: TurnTable, state: number, nextArc: number): number {
  const rule = findTurnRule(turns, state, nextArc);
  return rule === NO_RULE ? nextArc : turns.ruleNextStates[rule];
}

export function buildTurnTable(graph: RoadNetwork, rules: TurnRule[]): TurnTable {
  const rulesByPrefix = new Map<string, TurnRule[]>();
  const prefixesByKey = new Map<string, number[]>();
  for (const rule of rules) {
    for (let length = 1; length < rule.arcs.length; length++) {
      const prefix = rule.arcs.slice(0, length);
      appendToGroup(rulesByPrefix, prefix.join(), rule);
      prefixesByKey.set(prefix.join(), prefix);
    }
  }
  const prefixes = [...prefixesByKey.values()];
  const duplicates = prefixes.filter((arcs) => arcs.length > 1).sort((left, right) => getLast(left) - getLast(right));
  const duplicateStates = new Map(duplicates.map((arcs, index) => [arcs.join(), 2 * graph.edgeCount + index]));
  const getState = (arcs: number[]): number => duplicateStates.get(arcs.join()) ?? getLast(arcs);

  const transitions = prefixes.flatMap((prefix) => listTransitions(prefix, rulesByPrefix, getState));
  const stateCount = 2 * graph.edgeCount + duplicates.length;
  const { firstItems, items } = groupItems(transitions.length, stateCount, (index) => transitions[index].state);
  return {
    duplicatedArcs: Uint32Array.from(duplicates, getLast),
    firstRules: firstItems,
    ruleArcs: items.map((index) => transitions[index].arc),
    ruleNextStates: Int32Array.from(items, (index) => transitions[index].nextState),
    ruleUTurns: Uint8Array.from(items, (index) => Number(transitions[index].isUTurn)),
  };
}

function listTransitions(
  path: number[],
  rulesByPrefix: Map<string, TurnRule[]>,
  getState: (arcs: number[]) => number,
): Transition[] {
  const transitionsByArc = new Map<number, Transition>();
  // Longer suffixes come later, so that their next state replaces that of a shorter one.
  for (let length = 1; length <= path.length; length++) {
    for (const rule of rulesByPrefix.get(path.slice(-length).join()) ?? []) {
      const arc = rule.arcs[length];
      const transition = transitionsByArc.get(arc) ?? { state: getState(path), arc, nextState: arc, isUTurn: false };
      transitionsByArc.set(arc, transition);
      if (transition.nextState === BANNED_STATE) continue;
      if (rule.arcs.length > length + 1) transition.nextState = getState(rule.arcs.slice(0, length + 1));
      else if (rule.effect === 'ban') transition.nextState = BANNED_STATE;
      else transition.isUTurn = true;
    }
  }
  return [...transitionsByArc.values()];
}

function getLast(arcs: number[]): number {
  return arcs[arcs.length - 1];
}
