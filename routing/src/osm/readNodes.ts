import { COORDINATE_UNITS_PER_DEGREE } from '../graph/edgeGeometry';
import { findLowerBound } from '../graph/grouping';
import type { OsmNode } from './osmElement';
import { readPbf } from './readPbf';
import type { OsmWays } from './readWays';
import { isUnreadable, listLimitTags } from './tags/parseLimits';
import { parseNodeAttributes, type NodeAttributes } from './tags/parseNode';

/** The OSM nodes that roads and bridges refer to. A point is an index into these columns. */
export interface OsmNodes {
  /** In ascending order. */
  ids: Float64Array;
  coordinates: Int32Array;
  /** 0 for a node that the extract omits. */
  isPresent: Uint8Array;
  attributesByPoint: Map<number, NodeAttributes>;
  unreadableLimitCount: number;
}

export function getPoint(nodes: OsmNodes, nodeId: number): number {
  return findLowerBound(nodes.ids, nodeId);
}

/** The second pass over a file. */
export async function readNodes(
  path: string,
  ways: OsmWays,
  reportFraction: (fraction: number) => void,
): Promise<OsmNodes> {
  const ids = listReferencedIds(ways);
  const nodes: OsmNodes = {
    ids,
    coordinates: new Int32Array(2 * ids.length),
    isPresent: new Uint8Array(ids.length),
    attributesByPoint: new Map(),
    unreadableLimitCount: 0,
  };
  await readPbf(path, (item) => item.type === 'node' && addNode(nodes, item), reportFraction);
  return nodes;
}

function listReferencedIds({ refs, decks }: OsmWays): Float64Array {
  const deckNodeIds = decks.flatMap((deck) => deck.nodeIds);
  const ids = new Float64Array(refs.length + deckNodeIds.length);
  ids.set(refs);
  ids.set(deckNodeIds, refs.length);
  ids.sort();
  let distinctCount = 0;
  for (let index = 0; index < ids.length; index++) {
    if (index === 0 || ids[index] !== ids[distinctCount - 1]) ids[distinctCount++] = ids[index];
  }
  return ids.slice(0, distinctCount);
}

function addNode(nodes: OsmNodes, { id, lon, lat, tags }: OsmNode): void {
  const point = getPoint(nodes, id);
  if (nodes.ids[point] !== id) return;
  nodes.isPresent[point] = 1;
  nodes.coordinates[2 * point] = Math.round(lon * COORDINATE_UNITS_PER_DEGREE);
  nodes.coordinates[2 * point + 1] = Math.round(lat * COORDINATE_UNITS_PER_DEGREE);
  if (!tags) return;
  const limitTags = listLimitTags(tags);
  const attributes = parseNodeAttributes(tags, limitTags);
  if (attributes) nodes.attributesByPoint.set(point, attributes);
  nodes.unreadableLimitCount += limitTags.filter(isUnreadable).length;
}
