import { NodeFlag } from '../../graph/roadGraph';
import type { OsmTags, WayDirection } from '../osmElement';
import { parseAccess } from './parseAccess';
import { parseLimits, type LimitTag, type TaggedLimit } from './parseLimits';
import { addUnknownClearance } from './parseRoad';

/** Barriers that open or can be driven over, unless an access tag says otherwise. */
const PASSABLE_BARRIERS = new Set([
  ...['no', 'toll_booth', 'border_control', 'height_restrictor', 'cattle_grid', 'entrance', 'kerb', 'sally_port'],
  ...['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'bump_gate'],
]);

export interface NodeAttributes {
  name?: string;
  flags: number;
  isLevelCrossing: boolean;
  isHeightBarrier: boolean;
  limits: Record<WayDirection, TaggedLimit[]>;
}

/** Undefined for a node that does not affect a convoy. */
export function parseNodeAttributes(tags: OsmTags, limitTags: LimitTag[]): NodeAttributes | undefined {
  const isHeightBarrier = tags.barrier === 'height_restrictor';
  const isLevelCrossing = tags.railway === 'level_crossing';
  const flags =
    (isClosedBarrier(tags) ? NodeFlag.BARRIER : 0) | (tags.barrier === 'toll_booth' ? NodeFlag.TOLL_PLAZA : 0);
  if (flags === 0 && !isLevelCrossing && !isHeightBarrier && limitTags.length === 0) return undefined;
  const listLimits = (direction: WayDirection): TaggedLimit[] => {
    const limits = parseLimits(limitTags, direction);
    return isHeightBarrier ? addUnknownClearance(limits) : limits;
  };
  const limits = { forward: listLimits('forward'), backward: listLimits('backward') };
  return { name: tags.name, flags, isLevelCrossing, isHeightBarrier, limits };
}

function isClosedBarrier(tags: OsmTags): boolean {
  if (!tags.barrier) return false;
  const access = parseAccess(tags);
  return access ? access === 'banned' : !PASSABLE_BARRIERS.has(tags.barrier) || tags.locked === 'yes';
}
