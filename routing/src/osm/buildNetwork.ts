import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getBearingDeg } from '@gabarit/core/geometry/distance';
import { getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import { getEdgeCoordinates } from '../graph/edgeGeometry';
import { groupItems } from '../graph/grouping';
import { getEdge, getForwardArc, getOppositeArc, ROAD_CLASSES, type RoadNetwork } from '../graph/roadGraph';
import { buildSpatialIndex } from '../graph/spatialIndex';
import { getEdgeAttributes, getNodeAttributes, getWayDirection, type OsmSource } from './osmSource';

/** A bearing is measured over this distance, which evens out the short segments inside a junction. */
const BEARING_DISTANCE_M = 20;

export function buildNetwork(source: OsmSource): RoadNetwork {
  const { ways, nodes, topology } = source;
  const { arcHeads, edgeWays, firstVertices, vertexPoints } = topology;
  const nodeCount = topology.nodePoints.length;
  const edgeCount = edgeWays.length;
  const outgoing = groupItems(2 * edgeCount, nodeCount, (arc) => arcHeads[getOppositeArc(arc)]);
  const vertexCoordinates = new Int32Array(2 * vertexPoints.length);
  vertexPoints.forEach((point, vertex) => {
    vertexCoordinates[2 * vertex] = nodes.coordinates[2 * point];
    vertexCoordinates[2 * vertex + 1] = nodes.coordinates[2 * point + 1];
  });
  const shapes = { firstVertices, vertexCoordinates };

  const network: RoadNetwork = {
    nodeCount,
    edgeCount,
    nodeFlags: new Uint8Array(nodeCount).map((_, node) => getNodeAttributes(source, node)?.flags ?? 0),
    firstOutgoing: outgoing.firstItems,
    outgoingArcs: outgoing.items,
    arcHeads,
    arcFlags: new Uint16Array(2 * edgeCount).map(
      (_, arc) => getEdgeAttributes(source, getEdge(arc)).flags[getWayDirection(arc)],
    ),
    arcDepartureBearingsDeg: new Uint16Array(2 * edgeCount),
    edgeLengthsM: new Float32Array(edgeCount),
    edgeRoadClasses: new Uint8Array(edgeCount).map((_, edge) =>
      ROAD_CLASSES.indexOf(getEdgeAttributes(source, edge).roadClass),
    ),
    edgeMaxSpeedsKmh: new Uint8Array(edgeCount).map((_, edge) => getEdgeAttributes(source, edge).maxSpeedKmh),
    edgeLayers: new Int8Array(edgeCount).map((_, edge) => getEdgeAttributes(source, edge).layer),
    edgeWayIds: new Float64Array(edgeCount).map((_, edge) => ways.ids[edgeWays[edge]]),
    edgeLabels: edgeWays.map((way) => ways.labelIndexes[way]),
    labels: ways.labels,
    ...shapes,
    edgeIndex: buildSpatialIndex(edgeCount, (edge) => getBoundingBox(getEdgeCoordinates(shapes, edge))),
  };
  for (let edge = 0; edge < edgeCount; edge++) measureEdge(network, edge);
  return network;
}

function measureEdge(network: RoadNetwork, edge: number): void {
  const line = measureLine(getEdgeCoordinates(network, edge));
  const measureBearingDeg = (fromM: number, toM: number): number =>
    Math.round(getBearingDeg(getPositionAlong(line, fromM), getPositionAlong(line, toM))) % 360;
  const arc = getForwardArc(edge);
  const { lengthM } = line;
  network.edgeLengthsM[edge] = lengthM;
  network.arcDepartureBearingsDeg[arc] = measureBearingDeg(0, BEARING_DISTANCE_M);
  network.arcDepartureBearingsDeg[getOppositeArc(arc)] = measureBearingDeg(lengthM, lengthM - BEARING_DISTANCE_M);
}
