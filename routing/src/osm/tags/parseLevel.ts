import type { OsmTags } from '../osmElement';

const MAX_LAYER = 9;
const CONDUIT_VALUES = ['pipeline', 'goods_conveyor'];
/** The bridge of a closed line still stands. */
const CARRIED_WAY_KEYS = ['', 'disused:', 'abandoned:'].flatMap((prefix) =>
  ['highway', 'railway', 'waterway', 'aeroway'].map((key) => prefix + key),
);
const ABSENT_WAY_VALUES = ['proposed', 'razed', 'dismantled'];

export function isBridge(tags: OsmTags): boolean {
  return tags.bridge !== undefined && tags.bridge !== 'no';
}

/** What a way runs inside: a tunnel, or a building or roof, which counts as an underpass. */
export function parseCover(tags: OsmTags): 'tunnel' | 'underpass' | undefined {
  if (tags.tunnel === 'building_passage') return 'underpass';
  if (tags.tunnel !== undefined && tags.tunnel !== 'no') return 'tunnel';
  return tags.covered !== undefined && tags.covered !== 'no' ? 'underpass' : undefined;
}

export function parseLayer(tags: OsmTags): number {
  const layer = Number.parseInt(tags.layer ?? '', 10);
  if (Math.abs(layer) <= MAX_LAYER) return layer;
  if (isBridge(tags)) return 1;
  return parseCover(tags) === 'tunnel' ? -1 : 0;
}

/** A standing bridge that carries a road, a path, a railway, a canal, a pipeline, a conveyor or a building. */
export function isBridgeDeck(tags: OsmTags): boolean {
  if (tags.building === 'bridge') return true;
  if (CONDUIT_VALUES.includes(tags.man_made ?? '')) return isBridge(tags) || tags.location === 'overhead';
  if (!isBridge(tags)) return false;
  const carriedWay = CARRIED_WAY_KEYS.map((key) => tags[key]).find(Boolean);
  return carriedWay !== undefined && !ABSENT_WAY_VALUES.includes(carriedWay);
}
