// Depth-first traversal of lines that share end points. A native map creates one view per polyline, so each connected
// network becomes a single walk, which retraces a line to leave a dead end. Invariant: the walks cover every input
// line once or twice, and add no segment. Drawn in an opaque color, they look the same as the input.
import type { Position } from '../schemas/geometry';

interface Edge {
  coordinates: Position[];
  startNode: Node;
  endNode: Node;
  isVisited: boolean;
}

interface Node {
  edges: Edge[];
}

function buildNodes(lines: readonly Position[][]): Node[] {
  const nodesByKey = new Map<number, Node>();

  function getNode([lng, lat]: Position): Node {
    // End points within about a meter share a key, which stays below 2 ** 53.
    const key = Math.round(lng * 1e5) * 2e7 + Math.round(lat * 1e5);
    const node = nodesByKey.get(key) ?? { edges: [] };
    nodesByKey.set(key, node);
    return node;
  }

  for (const coordinates of lines) {
    const startNode = getNode(coordinates[0]);
    const endNode = getNode(coordinates[coordinates.length - 1]);
    const edge = { coordinates, startNode, endNode, isVisited: false };
    startNode.edges.push(edge);
    endNode.edges.push(edge);
  }
  return [...nodesByKey.values()];
}

/** Appends `edge` to `walk`, entering it at `node`, and returns its other end. */
function appendEdge(walk: Position[], edge: Edge, node: Node): Node {
  const isForward = edge.startNode === node;
  const lastIndex = edge.coordinates.length - 1;
  for (let index = walk.length === 0 ? 0 : 1; index <= lastIndex; index++) {
    walk.push(edge.coordinates[isForward ? index : lastIndex - index]);
  }
  return isForward ? edge.endNode : edge.startNode;
}

function traverseComponent(startNode: Node): Position[] {
  const walk: Position[] = [];
  const edgeStack: Edge[] = [];
  let coveringVertexCount = 0;
  let node = startNode;
  for (;;) {
    const unvisitedEdge = node.edges.find(({ isVisited }) => !isVisited);
    const edge = unvisitedEdge ?? edgeStack.pop();
    if (!edge) return walk.slice(0, coveringVertexCount);
    node = appendEdge(walk, edge, node);
    if (unvisitedEdge) {
      edge.isVisited = true;
      edgeStack.push(edge);
      coveringVertexCount = walk.length;
    }
  }
}

/** Joins `lines` into one walk per connected component. */
export function chainLines(lines: readonly Position[][]): Position[][] {
  const nodes = buildNodes(lines);
  // Starting at a dead end leaves an unbranched road with nothing to retrace.
  const deadEnds = nodes.filter(({ edges }) => edges.length === 1);
  return [...deadEnds, ...nodes].map(traverseComponent).filter((walk) => walk.length > 0);
}
