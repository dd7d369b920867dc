import { getBoundingBox, getBoundingBoxCenter } from '@gabarit/core/geometry/boundingBox';
import { getDistanceM } from '@gabarit/core/geometry/distance';
import { getDistanceAlongArcM } from '../../graph/edgeGeometry';
import {
  ArcFlag,
  getArcLengthM,
  getArcTail,
  getEdge,
  getForwardArc,
  hasArcFlag,
  listOutgoingArcs,
  type RoadNetwork,
} from '../../graph/roadGraph';
import { getEdgeAttributes, getWayDirection, type OsmSource } from '../osmSource';
import { hasFigure } from '../tags/parseLimits';
import type { DeckCrossings } from './findDeckCrossings';
import { joinTrafficOrders } from './joinTrafficOrders';
import { findLimitZones, type LimitZone } from './limitZones';
import { CLUSTER_RADIUS_M } from './sites';
import { getEdgePointPosition, type EdgePoint, type StructureDraft, type StructureKind } from './structureDraft';

interface ZoneContext {
  graph: RoadNetwork;
  source: OsmSource;
  crossings: DeckCrossings;
}

/** The limits and tunnels that are mapped on ways. */
export function draftWayStructures(context: ZoneContext): StructureDraft[] {
  return joinTrafficOrders(context.graph, findLimitZones(context.graph, context.source))
    .flatMap((zone) => omitUnsignedUnderpasses(context, zone))
    .filter(({ arcs, limits }) => arcs.length > 0 && limits.length > 0)
    .map((zone) => draftZone(context, zone));
}

/**
 * `maxheight=default` beneath bridges adds nothing to the underpasses derived there, one for each bridge. Such a zone
 * keeps its other limits, and its unknown clearance only inside tunnels.
 */
function omitUnsignedUnderpasses({ source, crossings }: ZoneContext, zone: LimitZone): LimitZone[] {
  if (!zone.arcs.some((arc) => crossings.has(getEdge(arc)))) return [zone];
  const coveredArcs = zone.arcs.filter((arc) => getEdgeAttributes(source, getEdge(arc)).cover);
  return [
    { ...zone, limits: zone.limits.filter(hasFigure) },
    { ...zone, arcs: coveredArcs, limits: zone.limits.filter((limit) => !hasFigure(limit)) },
  ];
}

function draftZone(context: ZoneContext, zone: LimitZone): StructureDraft {
  const { graph, source } = context;
  const getWayId = (arc: number): number => graph.edgeWayIds[getEdge(arc)];
  const oldestArc = zone.arcs.reduce((oldest, arc) => (getWayId(arc) < getWayId(oldest) ? arc : oldest));
  const { dimension } = zone.limits[0];
  const { points, ...kind } = classifyZone(context, zone);
  const anchor = findCentralPoint(graph, points);
  return {
    ...kind,
    key: `way/${getWayId(oldestArc)}/${getWayDirection(oldestArc)}/${dimension}`,
    name: zone.isTrafficOrder ? undefined : getEdgeAttributes(source, anchor.edge).structureName,
    anchor,
    limits: zone.limits,
    spans: zone.arcs.map((arc) => ({
      arc,
      startM: 0,
      endM: getArcLengthM(graph, arc),
      overheadDistancesM: dimension === 'height' ? listOverheadDistancesM(context, arc) : undefined,
    })),
  };
}

/** The kind of a zone, and the points of it that are of that kind. */
function classifyZone(
  { graph, source, crossings }: ZoneContext,
  zone: LimitZone,
): StructureKind & { points: EdgePoint[] } {
  const edges = [...new Set(zone.arcs.map(getEdge))];
  const midpoints = edges.map((edge) => ({ edge, distanceAlongM: graph.edgeLengthsM[edge] / 2 }));
  if (zone.isTrafficOrder) return { type: 'other', subtype: 'trafficOrder', points: midpoints };
  if (zone.limits[0].dimension !== 'height') {
    const bridges = midpoints.filter(({ edge }) => hasArcFlag(graph, getForwardArc(edge), ArcFlag.BRIDGE));
    if (bridges.length > 0) return { type: 'bridge', subtype: null, points: bridges };
    return { type: 'other', subtype: 'narrowing', points: midpoints };
  }
  const covered = midpoints.filter(({ edge }) => getEdgeAttributes(source, edge).cover);
  const tunnels = covered.filter(({ edge }) => getEdgeAttributes(source, edge).cover === 'tunnel');
  if (tunnels.length > 0) return { type: 'tunnel', subtype: null, points: tunnels };
  const underpasses = [...covered, ...edges.flatMap((edge) => crossings.get(edge) ?? [])];
  if (underpasses.length > 0) return { type: 'underpass', subtype: null, points: underpasses };
  return { type: 'other', subtype: 'heightLimit', points: midpoints };
}

function findCentralPoint(graph: RoadNetwork, points: EdgePoint[]): EdgePoint {
  const positions = points.map((point) => getEdgePointPosition(graph, point));
  const center = getBoundingBoxCenter(getBoundingBox(positions));
  const distancesM = positions.map((position) => getDistanceM(position, center));
  return points[distancesM.indexOf(distancesM.reduce((left, right) => Math.min(left, right)))];
}

function listOverheadDistancesM({ graph, source, crossings }: ZoneContext, arc: number): number[] {
  const isCovered = (otherArc: number): boolean => getEdgeAttributes(source, getEdge(otherArc)).cover !== undefined;
  if (isCovered(arc)) {
    const startsAtPortal = listOutgoingArcs(graph, getArcTail(graph, arc)).some((otherArc) => !isCovered(otherArc));
    return startsAtPortal ? [0] : [];
  }
  return (crossings.get(getEdge(arc)) ?? [])
    .map((site) => getDistanceAlongArcM(graph, arc, site.distanceAlongM))
    .sort((left, right) => left - right)
    .filter((distanceM, index, distancesM) => index === 0 || distanceM - distancesM[index - 1] > CLUSTER_RADIUS_M);
}
