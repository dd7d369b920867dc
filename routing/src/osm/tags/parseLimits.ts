import { isMassDimension } from '@gabarit/core/conflicts/margin';
import { DIMENSIONS, type Dimension } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { OsmTags, WayDirection } from '../osmElement';
import { parseLengthM, parseWeightT } from './parseQuantity';

const DIMENSIONS_BY_KEY = new Map<string, Dimension>([
  ['maxheight', 'height'],
  ['maxwidth', 'width'],
  ['maxlength', 'length'],
  ['maxweight', 'weight'],
  ['maxweightrating', 'weight'],
  ['maxgcweight', 'weight'],
  ['maxaxleload', 'axleLoad'],
]);
const HEAVY_VEHICLE_QUALIFIERS = ['hgv', 'hgv_articulated', 'goods'];
/** Any other qualifier, such as `bus` or `signed`, makes a key irrelevant to a convoy. */
const QUALIFIERS = new Set([
  ...HEAVY_VEHICLE_QUALIFIERS,
  ...['vehicle', 'motor_vehicle', 'physical', 'legal', 'forward', 'backward', 'both', 'lanes', 'conditional'],
]);
const NO_LIMIT_VALUES = ['none', 'no', ''];
const UNSIGNED_VALUES = ['default', 'below_default', 'unsigned', 'no_sign', 'no_indications', 'unknown'];

/** The lowest limit of one dimension, in one direction. */
export interface TaggedLimit extends Pick<Structure, 'isBelowSigningHeight' | 'laneHeightsM' | 'exemption'> {
  dimension: Dimension;
  /** Null for a clearance without a figure. */
  value: number | null;
  /** The limit names heavy vehicles, so it is a regulation. */
  isForHeavyVehicles?: boolean;
}

export interface LimitTag {
  key: string;
  text: string;
  dimension: Dimension;
  qualifiers: string[];
}

/** The tags that can limit a convoy, with their qualifiers in any order: `hgv:maxheight:forward`, `maxweight:hgv`. */
export function listLimitTags(tags: OsmTags): LimitTag[] {
  const limitTags: LimitTag[] = [];
  for (const key in tags) {
    if (!key.includes('max')) continue;
    const parts = key.split(':');
    const limitKey = parts.find((part) => DIMENSIONS_BY_KEY.has(part)) ?? '';
    const dimension = DIMENSIONS_BY_KEY.get(limitKey);
    const qualifiers = parts.filter((part) => part !== limitKey);
    if (dimension && qualifiers.every((qualifier) => QUALIFIERS.has(qualifier))) {
      limitTags.push({ key, text: tags[key] ?? '', dimension, qualifiers });
    }
  }
  return limitTags;
}

export function parseLimits(limitTags: LimitTag[], direction: WayDirection): TaggedLimit[] {
  const applicableTags = limitTags.filter((tag) => appliesInDirection(tag, direction));
  return DIMENSIONS.flatMap((dimension) => {
    const dimensionTags = applicableTags.filter((tag) => tag.dimension === dimension);
    return dimensionTags.length === 0 ? [] : (parseDimensionLimit(dimension, dimensionTags) ?? []);
  });
}

export function appliesInDirection({ qualifiers }: LimitTag, direction: WayDirection): boolean {
  return !qualifiers.includes(direction === 'forward' ? 'backward' : 'forward');
}

export function isConditional({ qualifiers }: LimitTag): boolean {
  return qualifiers.includes('conditional');
}

/** Whether a value is neither a positive quantity nor a documented keyword. */
export function isUnreadable(tag: LimitTag): boolean {
  const isKeyword = (text: string): boolean => NO_LIMIT_VALUES.includes(text) || UNSIGNED_VALUES.includes(text);
  return !isConditional(tag) && splitValues(tag).some((text) => !isKeyword(text) && parseValue(tag, text) === null);
}

function parseDimensionLimit(dimension: Dimension, tags: LimitTag[]): TaggedLimit | null {
  const permanentTags = tags.filter((tag) => !isConditional(tag));
  if (dimension === 'height') return parseHeightLimit(permanentTags);
  const value = getLowestValue(permanentTags);
  if (value === null) return null;
  const isForHeavyVehicles = permanentTags.some(
    (tag) => parseTagValue(tag) === value && tag.qualifiers.some((part) => HEAVY_VEHICLE_QUALIFIERS.includes(part)),
  );
  return { dimension, value, isForHeavyVehicles, exemption: findExemption(tags) };
}

function parseHeightLimit(tags: LimitTag[]): TaggedLimit | null {
  const texts = tags.flatMap(splitValues);
  if (texts.every((text) => NO_LIMIT_VALUES.includes(text))) return null;
  const laneTag = tags.find((tag) => tag.qualifiers.includes('lanes'));
  return {
    dimension: 'height',
    value: getLowestValue(tags.filter((tag) => tag !== laneTag)),
    isBelowSigningHeight: texts.includes('below_default') || undefined,
    laneHeightsM: laneTag && splitValues(laneTag).map((text) => parseValue(laneTag, text)),
  };
}

function getLowestValue(tags: LimitTag[]): number | null {
  const lowestValue = Math.min(...tags.map(parseTagValue));
  return Number.isFinite(lowestValue) ? lowestValue : null;
}

/** The lowest of several values; of lanes, the highest, since the convoy chooses its lane. Infinity for no limit. */
function parseTagValue(tag: LimitTag): number {
  const values = splitValues(tag).map((text) => parseValue(tag, text) ?? Infinity);
  return tag.qualifiers.includes('lanes') ? Math.max(...values) : Math.min(...values);
}

function splitValues({ text }: LimitTag): string[] {
  return text.split(/[;|]/).map((part) => part.trim().toLowerCase());
}

function parseValue({ dimension }: LimitTag, text: string): number | null {
  return isMassDimension(dimension) ? parseWeightT(text) : parseLengthM(text);
}

function findExemption(tags: LimitTag[]): TaggedLimit['exemption'] {
  const conditionalTags = tags.filter(isConditional);
  return (['destination', 'delivery'] as const).find((word) => conditionalTags.some((tag) => tag.text.includes(word)));
}

/** False for a clearance of which nothing is known. */
export function hasFigure({ value, isBelowSigningHeight, laneHeightsM }: TaggedLimit): boolean {
  return value !== null || isBelowSigningHeight === true || laneHeightsM !== undefined;
}
