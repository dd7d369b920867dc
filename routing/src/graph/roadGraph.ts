// The road graph, as columns of typed arrays that worker threads share. An edge is the part of one OSM way between two
// nodes. An arc is an edge in one direction: `2 * edge` follows the way, and `2 * edge + 1` runs against it.
import { getRecord, type RecordTable } from './recordTable';

/** From the most to the least important. A link road has the class of the road that it serves. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export const ArcFlag = {
  /** Clear on the arc that runs against a one-way. */
  TRAVERSABLE: 1 << 0,
  ROUNDABOUT: 1 << 1,
  LINK: 1 << 2,
  BRIDGE: 1 << 3,
  TUNNEL: 1 << 4,
  NARROW: 1 << 5,
  BUILT_UP: 1 << 6,
  /** Closed to heavy vehicles. */
  ACCESS_BAN: 1 << 7,
  DESTINATION_ONLY: 1 << 8,
  /** Carries a restriction that was not evaluated. Its text is the label's `condition`. */
  CONDITIONAL: 1 << 9,
  /** Outside the largest strongly connected component. */
  ISOLATED: 1 << 10,
} as const;

export const NodeFlag = { BARRIER: 1 << 0, TOLL_PLAZA: 1 << 1 } as const;

export interface RoadLabel {
  name?: string;
  number?: string;
  /** The signposted destination along the way, and against it. */
  forwardDestination?: string;
  backwardDestination?: string;
  condition?: string;
}

/**
 * Turn rules, as transitions between search states. A state is an arc or, from `2 * edgeCount` upwards, a duplicate of
 * an arc that remembers how it was entered. A turn without a rule leads to the state of the next arc itself.
 */
export interface TurnTable {
  /** The arc of each duplicate state, in ascending order. */
  duplicatedArcs: Uint32Array;
  /** The rules of `state` are `firstRules[state]` to `firstRules[state + 1]`, exclusive. */
  firstRules: Uint32Array;
  ruleArcs: Uint32Array;
  /** Negative for a banned turn. */
  ruleNextStates: Int32Array;
  /** 1 where the turn completes a U-turn through a gap in a median. */
  ruleUTurns: Uint8Array;
}

export interface RoadNetwork {
  nodeCount: number;
  edgeCount: number;
  nodeFlags: Uint8Array;
  /** The arcs that leave `node`, traversable or not, are at `firstOutgoing[node]` to `firstOutgoing[node + 1]`. */
  firstOutgoing: Uint32Array;
  outgoingArcs: Uint32Array;
  /** The node where each arc ends. */
  arcHeads: Uint32Array;
  arcFlags: Uint16Array;
  arcDepartureBearingsDeg: Uint16Array;
  edgeLengthsM: Float32Array;
  /** Indexes into `ROAD_CLASSES`. */
  edgeRoadClasses: Uint8Array;
  /** 0 where no speed limit is mapped. */
  edgeMaxSpeedsKmh: Uint8Array;
  /** The vertical order of roads that cross. */
  edgeLayers: Int8Array;
  edgeWayIds: Float64Array;
  edgeLabels: Uint32Array;
  labels: RecordTable<RoadLabel>;
  /** The vertices of `edge`, both ends included, are `firstVertices[edge]` to `firstVertices[edge + 1]`, exclusive. */
  firstVertices: Uint32Array;
  /** Longitude and latitude of each vertex, in units of 1e-7 degrees. */
  vertexCoordinates: Int32Array;
  /** A spatial index of the edges' bounding boxes. */
  edgeIndex: Uint8Array;
}

export interface RoadGraph extends RoadNetwork {
  turns: TurnTable;
}

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function getForwardArc(edge: number): number {
  return edge << 1;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function getArcTail(graph: RoadNetwork, arc: number): number {
  return graph.arcHeads[getOppositeArc(arc)];
}

export function getArcLengthM(graph: RoadNetwork, arc: number): number {
  return graph.edgeLengthsM[getEdge(arc)];
}

/** Whether `arc` has any of `flags`. */
export function hasArcFlag(graph: RoadNetwork, arc: number, flags: number): boolean {
  return (graph.arcFlags[arc] & flags) !== 0;
}

export function isTraversable(graph: RoadNetwork, arc: number): boolean {
  return hasArcFlag(graph, arc, ArcFlag.TRAVERSABLE);
}

export function getArrivalBearingDeg(graph: RoadNetwork, arc: number): number {
  return (graph.arcDepartureBearingsDeg[getOppositeArc(arc)] + 180) % 360;
}

/** The number of edge ends at `node`. A junction has three or more. */
export function getNodeDegree(graph: RoadNetwork, node: number): number {
  return graph.firstOutgoing[node + 1] - graph.firstOutgoing[node];
}

/** The arcs that leave `node`, traversable or not. Their opposites are the arcs that enter it. */
export function listOutgoingArcs(graph: RoadNetwork, node: number): number[] {
  const arcs: number[] = [];
  for (let index = graph.firstOutgoing[node]; index < graph.firstOutgoing[node + 1]; index++) {
    arcs.push(graph.outgoingArcs[index]);
  }
  return arcs;
}

/** The traversable arcs that continue from `arc`, without its opposite. Turn restrictions are not applied. */
export function listNextArcs(graph: RoadNetwork, arc: number): number[] {
  return listOutgoingArcs(graph, graph.arcHeads[arc]).filter(
    (nextArc) => nextArc !== getOppositeArc(arc) && isTraversable(graph, nextArc),
  );
}

export function listTraversableArcs(graph: RoadNetwork, edge: number): number[] {
  const forwardArc = getForwardArc(edge);
  return [forwardArc, getOppositeArc(forwardArc)].filter((arc) => isTraversable(graph, arc));
}

export function getRoadClass(graph: RoadNetwork, edge: number): RoadClass {
  return ROAD_CLASSES[graph.edgeRoadClasses[edge]];
}

export function isMinorRoad(graph: RoadNetwork, edge: number): boolean {
  return graph.edgeRoadClasses[edge] > ROAD_CLASSES.indexOf('tertiary');
}

export function getRoadLabel(graph: RoadNetwork, edge: number): RoadLabel {
  return getRecord(graph.labels, graph.edgeLabels[edge]);
}

/** The road's number, or else its name. */
export function getRoadName(graph: RoadNetwork, edge: number): string | null {
  const { name, number } = getRoadLabel(graph, edge);
  return number ?? name ?? null;
}

export function shareRoadName(graph: RoadNetwork, edge: number, otherEdge: number): boolean {
  const roadName = getRoadName(graph, edge);
  return roadName !== null && roadName === getRoadName(graph, otherEdge);
}
