import type { Position } from '@gabarit/core/schemas/geometry';
import { COORDINATE_UNITS_PER_DEGREE } from '@gabarit/routing/graph/edgeGeometry';
import type { OsmElement, OsmNode, OsmWay } from '@gabarit/routing/osm/osmElement';
import type { RoadNetwork } from './way';

/** Far above every real way ID, so that no real structure inherits a demo structure's ID and history. */
export const FIRST_DEMO_WAY_ID = 100_000_000_000;

/** Vertices at the same position, to OSM's precision, become one node. */
export function buildOsmElements(network: RoadNetwork): OsmElement[] {
  const nodes = new Map<string, OsmNode>();

  function internNode([lon, lat]: Position): OsmNode {
    const key = `${Math.round(lon * COORDINATE_UNITS_PER_DEGREE)},${Math.round(lat * COORDINATE_UNITS_PER_DEGREE)}`;
    const node = nodes.get(key) ?? { type: 'node', id: nodes.size + 1, lon, lat };
    nodes.set(key, node);
    return node;
  }

  const ways = network.ways.map(({ tags, positions }, wayIndex): OsmWay => {
    const nodeIds = positions.map((position) => internNode(position).id);
    const refs = nodeIds.filter((nodeId, index) => nodeId !== nodeIds[index - 1]);
    return { type: 'way', id: FIRST_DEMO_WAY_ID + wayIndex, refs, tags };
  });
  for (const { position, tags } of network.taggedNodes) internNode(position).tags = tags;
  return [...nodes.values(), ...ways];
}
