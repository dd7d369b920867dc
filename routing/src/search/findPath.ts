// Joins legs by dynamic programming. Each terminal of a via keeps its cheapest path, and the next leg continues from
// all of them in the same search state, so that direction and turn restrictions carry through the via.
import { getArcLengthM, getOppositeArc, isTraversable, type RoadGraph } from '../graph/roadGraph';
import type { Leg, Terminal } from './leg';
import type { LegSearch, SearchRound } from './LegSearch';
import { U_TURN_PENALTY_S } from './penalties';

/** Once one terminal of a via has a leg, the others get only the first rounds. */
const ALTERNATIVE_ROUND_COUNT = 2;

export type PathResult =
  { status: 'found'; legs: Leg[] } | { status: 'unreachable' | 'limitReached'; legIndex: number };

export function findPath(
  graph: RoadGraph,
  search: LegSearch,
  [startTerminals, ...laterTerminals]: Terminal[][],
  rounds: SearchRound[],
): PathResult {
  const previousLegs = new Map<Terminal, Leg>();
  let sources = startTerminals.flatMap((terminal) => listDepartures(graph, terminal, terminal.costS));
  let lastLeg: Leg | undefined;
  for (const [legIndex, targets] of laterTerminals.entries()) {
    const bestLeg = search.findLeg(sources, targets, rounds);
    if (typeof bestLeg === 'string') return { status: bestLeg, legIndex };
    lastLeg = bestLeg;
    if (legIndex === laterTerminals.length - 1) break;

    const alternativeLegs = targets
      .filter((target) => target !== bestLeg.target)
      .map((target) => search.findLeg(sources, [target], rounds.slice(0, ALTERNATIVE_ROUND_COUNT)))
      .filter((result) => typeof result !== 'string');
    sources = [bestLeg, ...alternativeLegs].flatMap((leg) => {
      const departures = listDepartures(graph, leg.target, leg.costS);
      for (const departure of departures) previousLegs.set(departure, leg);
      return departures;
    });
  }

  const legs: Leg[] = [];
  for (let leg = lastLeg; leg; leg = previousLegs.get(leg.source)) legs.unshift(leg);
  return { status: 'found', legs };
}

/** Straight on, or back after a U-turn. At a node the search itself turns round, under the rules of that node. */
export function listDepartures(graph: RoadGraph, terminal: Terminal, costS: number): Terminal[] {
  const arc = getOppositeArc(terminal.arc);
  const distanceAlongM = getArcLengthM(graph, arc) - terminal.distanceAlongM;
  const canTurnRound = isTraversable(graph, arc) && distanceAlongM > 0 && terminal.distanceAlongM > 0;
  const continuation = { ...terminal, costS };
  const reversal = { state: arc, arc, distanceAlongM, costS: costS + U_TURN_PENALTY_S, isReversal: true };
  return canTurnRound ? [continuation, reversal] : [continuation];
}
