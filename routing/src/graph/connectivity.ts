import { ArcFlag, getArcTail, getOppositeArc, isTraversable, type RoadNetwork } from './roadGraph';

/** A road network has one dominant component, which one of a few evenly spaced nodes belongs to. */
const SEED_COUNT = 16;

/** Sets `ArcFlag.ISOLATED` outside the largest strongly connected component. */
export function flagIsolatedArcs(graph: RoadNetwork): void {
  const isInComponent = findLargestComponent(graph);
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    const isConnected = isInComponent[graph.arcHeads[arc]] && isInComponent[getArcTail(graph, arc)];
    if (!isConnected) graph.arcFlags[arc] |= ArcFlag.ISOLATED;
  }
}

function findLargestComponent(graph: RoadNetwork): Uint8Array {
  let largest = { members: new Uint8Array(0), size: 0 };
  for (let seedIndex = 0; seedIndex < SEED_COUNT && largest.size <= graph.nodeCount / 2; seedIndex++) {
    const seedNode = Math.floor((seedIndex * graph.nodeCount) / SEED_COUNT);
    const reachesSeed = findReachableNodes(graph, seedNode, 'backward');
    const members = findReachableNodes(graph, seedNode, 'forward').map((flag, node) => flag & reachesSeed[node]);
    const size = members.reduce((sum, flag) => sum + flag, 0);
    if (size > largest.size) largest = { members, size };
  }
  return largest.members;
}

function findReachableNodes(graph: RoadNetwork, seedNode: number, direction: 'forward' | 'backward'): Uint8Array {
  const isReached = new Uint8Array(graph.nodeCount);
  isReached[seedNode] = 1;
  const stack = [seedNode];
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    for (let index = graph.firstOutgoing[node]; index < graph.firstOutgoing[node + 1]; index++) {
      const arc = graph.outgoingArcs[index];
      const head = graph.arcHeads[arc];
      if (isReached[head] || !isTraversable(graph, direction === 'forward' ? arc : getOppositeArc(arc))) continue;
      isReached[head] = 1;
      stack.push(head);
    }
  }
  return isReached;
}
