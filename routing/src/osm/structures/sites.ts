import { getBoundingBox, getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { getDistanceM } from '@gabarit/core/geometry/distance';
import { DisjointSets } from '../../graph/DisjointSets';
import { getDistanceAlongArcM } from '../../graph/edgeGeometry';
import { appendToGroup } from '../../graph/grouping';
import {
  getArcLengthM,
  getArcTail,
  getEdge,
  getForwardArc,
  isForwardArc,
  listOutgoingArcs,
  listTraversableArcs,
  shareRoadName,
  type RoadNetwork,
} from '../../graph/roadGraph';
import { buildSpatialIndex, searchSpatialIndex } from '../../graph/spatialIndex';
import { getEdgePointPosition, type DraftSpan, type EdgePoint } from './structureDraft';

/** Joins the two decks of an overbridge, and the tracks of a level crossing. */
export const CLUSTER_RADIUS_M = 40;

/** A point where something stands on or over an edge. */
export interface Site extends EdgePoint {
  key: string;
  name?: string;
}

/** A node as a site on each of its edges. */
export function listNodeSites(graph: RoadNetwork, node: number, key: string, name?: string): Site[] {
  return listOutgoingArcs(graph, node).map((arc) => ({
    edge: getEdge(arc),
    distanceAlongM: isForwardArc(arc) ? 0 : getArcLengthM(graph, arc),
    key,
    name,
  }));
}

/** Groups the sites that are close together on one road. Each group is sorted by key. */
export function clusterSites(graph: RoadNetwork, unsortedSites: Site[]): Site[][] {
  const sites = unsortedSites.toSorted((left, right) => Number(left.key > right.key) - Number(left.key < right.key));
  const positions = sites.map((site) => getEdgePointPosition(graph, site));
  const siteIndex = buildSpatialIndex(sites.length, (index) => getBoundingBox([positions[index]]));
  const clusters = new DisjointSets(sites);
  positions.forEach((position, index) => {
    for (const otherIndex of searchSpatialIndex(siteIndex, getBoundingBoxAround(position, CLUSTER_RADIUS_M))) {
      const isClose = otherIndex > index && getDistanceM(position, positions[otherIndex]) <= CLUSTER_RADIUS_M;
      if (isClose && isSameRoad(graph, sites[index].edge, sites[otherIndex].edge)) clusters.joinSets(index, otherIndex);
    }
  });
  return clusters.listSets();
}

/** One span for each traversable arc, from its first site to its last. */
export function buildSiteSpans(graph: RoadNetwork, sites: Site[]): DraftSpan[] {
  const distancesByArc = new Map<number, number[]>();
  for (const { edge, distanceAlongM } of sites) {
    for (const arc of listTraversableArcs(graph, edge)) {
      appendToGroup(distancesByArc, arc, getDistanceAlongArcM(graph, arc, distanceAlongM));
    }
  }
  return [...distancesByArc].map(([arc, distancesM]) => ({
    arc,
    startM: Math.min(...distancesM),
    endM: Math.max(...distancesM),
  }));
}

function isSameRoad(graph: RoadNetwork, edge: number, otherEdge: number): boolean {
  const listNodes = (arc: number): number[] => [graph.arcHeads[arc], getArcTail(graph, arc)];
  const otherNodes = listNodes(getForwardArc(otherEdge));
  const shareNode = listNodes(getForwardArc(edge)).some((node) => otherNodes.includes(node));
  return shareNode || shareRoadName(graph, edge, otherEdge);
}
