import { MAX_ROAD_TEXT_LENGTH } from '@gabarit/core/schemas/routePlan';
import { ArcFlag, ROAD_CLASSES, type RoadClass, type RoadLabel } from '../../graph/roadGraph';
import type { OsmTags, WayDirection } from '../osmElement';
import { listConditions, parseAccess } from './parseAccess';
import { isBridge, parseCover, parseLayer } from './parseLevel';
import { parseLimits, parseUnderlyingLimits, type LimitTag, type TaggedLimit } from './parseLimits';
import { isRoundabout, parseOpenDirections } from './parseOneWay';
import { parseLengthM } from './parseQuantity';

const ROAD_CLASSES_BY_HIGHWAY = new Map<string, RoadClass>([
  ...ROAD_CLASSES.map((roadClass) => [roadClass, roadClass] as const),
  ['living_street', 'residential'],
  ['road', 'unclassified'],
]);
const EXCLUDED_SERVICES = ['parking_aisle', 'drive-through'];
const BUILT_UP_SPEED_KMH = 50;
const MAX_SPEED_KMH = 130;
const NARROW_WIDTH_M = { oneWay: 3, twoWay: 5 };

/** The attributes of a drivable way. Many ways have the same, so the importer stores each combination once. */
export interface RoadAttributes {
  roadClass: RoadClass;
  maxSpeedKmh: number;
  layer: number;
  cover?: 'tunnel' | 'underpass';
  structureName?: string;
  flags: Record<WayDirection, number>;
  limits: Record<WayDirection, TaggedLimit[]>;
}

/** Undefined for a way that a convoy cannot use. */
export function parseRoadClass(tags: OsmTags): RoadClass | undefined {
  if (!tags.highway || tags.area === 'yes' || EXCLUDED_SERVICES.includes(tags.service ?? '')) return undefined;
  if (parseOpenDirections(tags).length === 0) return undefined;
  return ROAD_CLASSES_BY_HIGHWAY.get(tags.highway.replace(/_link$/, ''));
}

export function parseRoadAttributes(tags: OsmTags, roadClass: RoadClass, limitTags: LimitTag[]): RoadAttributes {
  const maxSpeedKmh = parseMaxSpeedKmh(tags);
  const cover = parseCover(tags);
  const isBuiltUp = maxSpeedKmh > 0 ? maxSpeedKmh <= BUILT_UP_SPEED_KMH : roadClass === 'residential';
  const wayFlags = parseWayFlags(tags) | (isBuiltUp ? ArcFlag.BUILT_UP : 0);
  const parseFlags = (direction: WayDirection): number => wayFlags | parseDirectionFlags(tags, limitTags, direction);
  const listLimits = (direction: WayDirection): TaggedLimit[] => {
    const limits = parseLimits(limitTags, direction).concat(
      parseUnderlyingLimits(limitTags, direction, isBridge(tags)),
    );
    return cover ? addUnknownClearance(limits) : limits;
  };
  return {
    roadClass,
    maxSpeedKmh,
    layer: parseLayer(tags),
    cover,
    structureName: formatText(tags['tunnel:name'] ?? tags['bridge:name']),
    flags: { forward: parseFlags('forward'), backward: parseFlags('backward') },
    limits: { forward: listLimits('forward'), backward: listLimits('backward') },
  };
}

export function parseRoadLabel(tags: OsmTags, limitTags: LimitTag[]): RoadLabel {
  const directions = parseOpenDirections(tags);
  const conditions = new Set(directions.flatMap((direction) => listConditions(tags, limitTags, direction)));
  const parseDestination = (direction: WayDirection): string | undefined => {
    const signpost = tags.destination ?? tags['destination:ref'];
    return formatText(tags[`destination:${direction}`] ?? (direction === directions[0] ? signpost : undefined));
  };
  return {
    name: formatText(tags.name),
    number: formatText(tags.ref?.split(';')[0]),
    forwardDestination: parseDestination('forward'),
    backwardDestination: parseDestination('backward'),
    condition: [...conditions].join('; ') || undefined,
  };
}

/** For an element that stands over the road: its clearance is unknown unless a tag states it. */
export function addUnknownClearance(limits: TaggedLimit[]): TaggedLimit[] {
  const hasHeight = limits.some((limit) => limit.dimension === 'height');
  return hasHeight ? limits : [{ dimension: 'height', value: null }, ...limits];
}

function parseWayFlags(tags: OsmTags): number {
  let flags = 0;
  if (isRoundabout(tags)) flags |= ArcFlag.ROUNDABOUT;
  if (tags.highway?.endsWith('_link')) flags |= ArcFlag.LINK;
  if (isBridge(tags)) flags |= ArcFlag.BRIDGE;
  if (parseCover(tags) === 'tunnel') flags |= ArcFlag.TUNNEL;
  if (isNarrow(tags)) flags |= ArcFlag.NARROW;
  return flags;
}

function parseDirectionFlags(tags: OsmTags, limitTags: LimitTag[], direction: WayDirection): number {
  const access = parseAccess(tags, direction) ?? (tags.service === 'emergency_access' ? 'banned' : 'allowed');
  let flags = 0;
  if (parseOpenDirections(tags).includes(direction)) flags |= ArcFlag.TRAVERSABLE;
  if (access === 'banned') flags |= ArcFlag.ACCESS_BAN;
  if (access === 'destinationOnly') flags |= ArcFlag.DESTINATION_ONLY;
  if (listConditions(tags, limitTags, direction).length > 0) flags |= ArcFlag.CONDITIONAL;
  return flags;
}

function isNarrow(tags: OsmTags): boolean {
  const isTwoWay = parseOpenDirections(tags).length === 2;
  const widthM = tags.width === undefined ? null : parseLengthM(tags.width);
  if (widthM !== null) return widthM < (isTwoWay ? NARROW_WIDTH_M.twoWay : NARROW_WIDTH_M.oneWay);
  return tags.narrow === 'yes' || tags.oneway === 'alternating' || (isTwoWay && tags.lanes === '1');
}

/** Reads `70`, `FR:urban` or `FR:zone30`; 0 for anything else. */
function parseMaxSpeedKmh(tags: OsmTags): number {
  const text = tags['maxspeed:hgv'] ?? tags.maxspeed ?? '';
  if (text.endsWith('urban')) return BUILT_UP_SPEED_KMH;
  return Math.min(Number(/\d+/.exec(text)?.[0] ?? 0), MAX_SPEED_KMH);
}

function formatText(text: string | undefined): string | undefined {
  const parts = text?.split(';').map((part) => part.trim());
  return parts?.filter(Boolean).join(', ').slice(0, MAX_ROAD_TEXT_LENGTH) || undefined;
}
