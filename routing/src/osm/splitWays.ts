import { groupItems } from '../graph/grouping';
import { NumberList } from '../graph/NumberList';
import { getPoint, type OsmNodes } from './readNodes';
import type { OsmWays } from './readWays';

const NO_NODE = -1;

/** Ways are ordered on a grid of 1,024 by 1,024 cells of 0.026 degrees, which repeats around the globe. */
const GRID_BIT_COUNT = 10;
const CELL_SHIFT = 18;

/** The edges of the graph, in terms of the OSM ways and points that they come from. */
export interface Topology {
  nodePoints: Uint32Array;
  arcHeads: Uint32Array;
  edgeWays: Uint32Array;
  firstVertices: Uint32Array;
  vertexPoints: Uint32Array;
}

/** Cuts the ways into edges at their ends, at shared points, at points with attributes, and around missing points. */
export function splitWays(ways: OsmWays, nodes: OsmNodes): Topology {
  const refPoints = new Uint32Array(ways.refs.length).map((_, index) => getPoint(nodes, ways.refs[index]));
  const isNode = findSharedPoints(refPoints, nodes.ids.length);
  for (const point of nodes.attributesByPoint.keys()) isNode[point] = 1;

  const nodesByPoint = new Int32Array(nodes.ids.length).fill(NO_NODE);
  const nodePoints = new NumberList(Uint32Array);
  const arcHeads = new NumberList(Uint32Array);
  const edgeWays = new NumberList(Uint32Array);
  const firstVertices = new NumberList(Uint32Array);
  const vertexPoints = new NumberList(Uint32Array);
  const addArcHead = (point: number): void => {
    if (nodesByPoint[point] === NO_NODE) {
      nodesByPoint[point] = nodePoints.length;
      nodePoints.push(point);
    }
    arcHeads.push(nodesByPoint[point]);
  };

  for (const way of sortWaysSpatially(ways, nodes, refPoints)) {
    const wayPoints = refPoints.subarray(ways.firstRefs[way], ways.firstRefs[way + 1]);
    for (const points of splitPoints(wayPoints, isNode, nodes.isPresent)) {
      addArcHead(points[points.length - 1]);
      addArcHead(points[0]);
      edgeWays.push(way);
      firstVertices.push(vertexPoints.length);
      for (const point of points) vertexPoints.push(point);
    }
  }
  firstVertices.push(vertexPoints.length);
  return {
    nodePoints: nodePoints.toArray(),
    arcHeads: arcHeads.toArray(),
    edgeWays: edgeWays.toArray(),
    firstVertices: firstVertices.toArray(),
    vertexPoints: vertexPoints.toArray(),
  };
}

function findSharedPoints(refPoints: Uint32Array, pointCount: number): Uint8Array {
  const isUsed = new Uint8Array(pointCount);
  const isShared = new Uint8Array(pointCount);
  for (const point of refPoints) {
    isShared[point] = isUsed[point];
    isUsed[point] = 1;
  }
  return isShared;
}

function splitPoints(wayPoints: Uint32Array, isNode: Uint8Array, isPresent: Uint8Array): number[][] {
  const runs: number[][] = [[]];
  for (const point of wayPoints) {
    const run = runs[runs.length - 1];
    if (!isPresent[point]) runs.push([]);
    else if (point !== run.at(-1)) {
      run.push(point);
      if (isNode[point]) runs.push([point]);
    }
  }
  return runs.filter((run) => run.length > 1);
}

/** Orders the ways along a Z-order curve, so that neighbors in the graph are close in memory. */
function sortWaysSpatially(ways: OsmWays, { coordinates }: OsmNodes, refPoints: Uint32Array): Uint32Array {
  return groupItems(ways.ids.length, 1 << (2 * GRID_BIT_COUNT), (way) => {
    const point = refPoints[ways.firstRefs[way]];
    const column = coordinates[2 * point] >> CELL_SHIFT;
    const row = coordinates[2 * point + 1] >> CELL_SHIFT;
    let cell = 0;
    for (let bit = GRID_BIT_COUNT - 1; bit >= 0; bit--)
      cell = 4 * cell + 2 * ((row >> bit) & 1) + ((column >> bit) & 1);
    return cell;
  }).items;
}
