import type { OsmTags, WayDirection } from '../osmElement';

/** From the most to the least specific. */
const ONE_WAY_KEYS = ['oneway:hgv', 'oneway:motor_vehicle', 'oneway:vehicle', 'oneway'];

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

/** The directions in which a heavy vehicle may drive. A reversible road has none that can be relied on. */
export function parseOpenDirections(tags: OsmTags): WayDirection[] {
  const value = ONE_WAY_KEYS.map((key) => tags[key]).find(Boolean) ?? '';
  if (['yes', 'true', '1'].includes(value)) return ['forward'];
  if (['-1', 'reverse'].includes(value)) return ['backward'];
  if (['no', 'false', '0', 'alternating'].includes(value)) return ['forward', 'backward'];
  if (value === 'reversible') return [];
  const isOneWayByDefault = isRoundabout(tags) || tags.highway === 'motorway' || tags.highway === 'motorway_link';
  return isOneWayByDefault ? ['forward'] : ['forward', 'backward'];
}
