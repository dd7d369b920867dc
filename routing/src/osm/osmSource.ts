import { getEdge, isForwardArc } from '../graph/roadGraph';
import type { WayDirection } from './osmElement';
import type { OsmNodes } from './readNodes';
import type { OsmWays } from './readWays';
import type { Topology } from './splitWays';
import type { TaggedLimit } from './tags/parseLimits';
import type { NodeAttributes } from './tags/parseNode';
import type { RoadAttributes } from './tags/parseRoad';

/** Leads from the graph's nodes and edges back to the OSM elements, for the duration of an import. */
export interface OsmSource {
  ways: OsmWays;
  nodes: OsmNodes;
  topology: Topology;
}

export function getWayDirection(arc: number): WayDirection {
  return isForwardArc(arc) ? 'forward' : 'backward';
}

export function getEdgeAttributes({ ways, topology }: OsmSource, edge: number): RoadAttributes {
  return ways.attributes[ways.attributeIndexes[topology.edgeWays[edge]]];
}

export function listArcLimits(source: OsmSource, arc: number): TaggedLimit[] {
  return getEdgeAttributes(source, getEdge(arc)).limits[getWayDirection(arc)];
}

export function getNodeAttributes({ nodes, topology }: OsmSource, node: number): NodeAttributes | undefined {
  return nodes.attributesByPoint.get(topology.nodePoints[node]);
}

export function getNodeId({ nodes, topology }: OsmSource, node: number): number {
  return nodes.ids[topology.nodePoints[node]];
}
