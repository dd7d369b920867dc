import { getArcLengthM, isTraversable, listOutgoingArcs } from '../../src/graph/roadGraph';
import { BANNED_STATE, getNextState } from '../../src/graph/turnTable';
import { listDepartures } from '../../src/search/findPath';
import { createRequestCosts } from '../../src/search/RouteCosts';
import { snapPoints } from '../../src/search/snapPoint';

/** The optimal cost of a request, by Dijkstra's algorithm without any hierarchy. Infinity if it has no route. */
export function findOptimalCostS(snapshot, request) {
  const { graph } = snapshot;
  const terminals = snapPoints(graph, request.points);
  const costs = createRequestCosts(snapshot, request, terminals);
  const arrivals = terminals.reduce((previousArrivals, targets) => {
    const sources = previousArrivals.flatMap((arrival) => listDepartures(graph, arrival, arrival.costS));
    const entries = listEntries(graph, costs, sources);
    return targets.map((target) => ({
      ...target,
      costS: target.costS + Math.min(...entries.map((entry) => getArrivalCostS(graph, costs, entry, target))),
    }));
  });
  return Math.min(...arrivals.map((arrival) => arrival.costS));
}

/** The sources, and the cheapest entry into every state that they reach. */
function listEntries(graph, costs, sources) {
  const listNextEntries = (entry) => listTurns(graph, costs, entry, (arc) => getArcLengthM(graph, arc));
  const entriesByState = new Map();
  const queue = sources.flatMap(listNextEntries);
  while (queue.length > 0) {
    const entry = queue.sort((left, right) => right.costS - left.costS).pop();
    if (entriesByState.has(entry.state)) continue;
    entriesByState.set(entry.state, entry);
    queue.push(...listNextEntries(entry).filter(({ state }) => !entriesByState.has(state)));
  }
  return [...sources, ...entriesByState.values()];
}

function listTurns(graph, costs, { state, arc, distanceAlongM, costS }, getEndM) {
  const headCostS = costS + costs.arcCosts.getTravelCostS(arc, distanceAlongM, getArcLengthM(graph, arc));
  return listOutgoingArcs(graph, graph.arcHeads[arc])
    .map((nextArc) => ({
      state: getNextState(graph.turns, state, nextArc),
      arc: nextArc,
      distanceAlongM: 0,
      costS: headCostS + costs.getStepCostS(state, arc, distanceAlongM, nextArc, getEndM(nextArc)),
      isTurn: true,
    }))
    .filter((turn) => isTraversable(graph, turn.arc) && turn.state !== BANNED_STATE && turn.costS < Infinity);
}

function getArrivalCostS(graph, costs, entry, target) {
  const lastEntries = [
    ...(entry.isTurn ? [] : [entry]),
    ...listTurns(graph, costs, entry, () => target.distanceAlongM),
  ];
  return Math.min(
    ...lastEntries
      .filter(({ state, distanceAlongM }) => state === target.state && distanceAlongM <= target.distanceAlongM)
      .map(({ arc, distanceAlongM, costS }) => costS + costs.getFinalCostS(arc, distanceAlongM, target.distanceAlongM)),
  );
}
