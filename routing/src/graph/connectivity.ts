import { ArcFlag, getArcTail, getOppositeArc, isTraversable, listTraversableArcs, type RoadGraph } from './roadGraph';
import { BANNED_STATE, getNextState } from './turnTable';

/** A road network has one dominant component, which one of a few evenly spaced edges belongs to. */
const SEED_COUNT = 16;

/** Sets `ArcFlag.ISOLATED` on each edge that has no arc in the largest strongly connected component. */
export function flagIsolatedEdges(graph: RoadGraph): void {
  const isInComponent = findLargestComponent(graph);
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    if (!isInComponent[arc] && !isInComponent[getOppositeArc(arc)]) graph.arcFlags[arc] |= ArcFlag.ISOLATED;
  }
}

function findLargestComponent(graph: RoadGraph): Uint8Array {
  let largest = { members: new Uint8Array(0), size: 0 };
  for (let seedIndex = 0; seedIndex < SEED_COUNT && largest.size <= graph.edgeCount; seedIndex++) {
    const [seedArc] = listTraversableArcs(graph, Math.floor((seedIndex * graph.edgeCount) / SEED_COUNT));
    const reachesSeed = findReachableArcs(graph, seedArc, 'backward');
    const members = findReachableArcs(graph, seedArc, 'forward').map((flag, arc) => flag & reachesSeed[arc]);
    const size = members.reduce((sum, flag) => sum + flag, 0);
    if (size > largest.size) largest = { members, size };
  }
  return largest.members;
}

function findReachableArcs(graph: RoadGraph, seedArc: number, direction: 'forward' | 'backward'): Uint8Array {
  const isForward = direction === 'forward';
  const isReached = new Uint8Array(2 * graph.edgeCount);
  isReached[seedArc] = 1;
  const stack = [seedArc];
  for (let arc = stack.pop(); arc !== undefined; arc = stack.pop()) {
    const node = isForward ? graph.arcHeads[arc] : getArcTail(graph, arc);
    for (let index = graph.firstOutgoing[node]; index < graph.firstOutgoing[node + 1]; index++) {
      const neighbor = isForward ? graph.outgoingArcs[index] : getOppositeArc(graph.outgoingArcs[index]);
      if (isReached[neighbor] || !isTraversable(graph, neighbor)) continue;
      const state = isForward ? getNextState(graph.turns, arc, neighbor) : getNextState(graph.turns, neighbor, arc);
      if (state === BANNED_STATE) continue;
      isReached[neighbor] = 1;
      stack.push(neighbor);
    }
  }
  return isReached;
}
