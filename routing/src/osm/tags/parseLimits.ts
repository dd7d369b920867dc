import { isMassDimension } from '@gabarit/core/conflicts/margin';
import { DIMENSIONS, type Dimension } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { OsmTags, WayDirection } from '../osmElement';
import { listQuantityTexts, parseLengthM, parseWeightT } from './parseQuantity';

const DIMENSIONS_BY_KEY = new Map<string, Dimension>([
  ['maxheight', 'height'],
  ['maxwidth', 'width'],
  ['maxlength', 'length'],
  ['maxweight', 'weight'],
  ['maxweightrating', 'weight'],
  ['maxgcweight', 'weight'],
  ['maxgcweightrating', 'weight'],
  ['maxaxleload', 'axleLoad'],
]);
const HEAVY_VEHICLE_QUALIFIERS = ['hgv', 'hgv_articulated', 'goods', 'trailer'];
const EXEMPTIONS = ['destination', 'delivery'] as const;
/** Any other qualifier, such as `bus` or `signed`, makes a key irrelevant to a convoy. */
const QUALIFIERS = new Set([
  ...HEAVY_VEHICLE_QUALIFIERS,
  ...EXEMPTIONS,
  ...['vehicle', 'motor_vehicle', 'physical', 'legal', 'conditional'],
  ...['forward', 'backward', 'both', 'lanes', 'left', 'right', 'side'],
]);
const NO_LIMIT_VALUES = ['none', 'no', ''];
const UNSIGNED_VALUES = ['default', 'below_default', 'unsigned', 'no_sign', 'no_indications', 'unknown'];
/** A greater `maxheight` is a speed or a weight under the wrong key, or lacks its decimal separator. */
const MAX_SIGNED_HEIGHT_M = 10;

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

/**
 * The physical limits of a way that `parseLimits` omits because a traffic order is stricter. A permit or an exemption
 * lifts the order, but not the capacity of the bridge.
 */
export function parseUnderlyingLimits(
  limitTags: LimitTag[],
  direction: WayDirection,
  isBridge: boolean,
): TaggedLimit[] {
  const physicalTags = limitTags
    .filter((tag) => isBridge || tag.qualifiers.includes('physical'))
    .filter((tag) => tag.dimension !== 'length' && !isConditional(tag) && !namesHeavyVehicles(tag));
  const underlyingTags = parseLimits(limitTags, direction)
    .filter(isRegulatory)
    .flatMap(({ dimension, value }) =>
      physicalTags.filter((tag) => tag.dimension === dimension && parseTagValue(tag) !== value),
    );
  return parseLimits(underlyingTags, direction);
}

/** Whether a limit is a traffic order wherever it stands, even on a bridge. */
export function isRegulatory({ dimension, isForHeavyVehicles, exemption }: TaggedLimit): boolean {
  return dimension === 'length' || isForHeavyVehicles === true || exemption !== undefined;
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

function namesHeavyVehicles({ qualifiers }: LimitTag): boolean {
  return qualifiers.some((qualifier) => HEAVY_VEHICLE_QUALIFIERS.includes(qualifier));
}

function parseDimensionLimit(dimension: Dimension, tags: LimitTag[]): TaggedLimit | null {
  const permanentTags = tags.filter((tag) => !isConditional(tag));
  if (dimension === 'height') return parseHeightLimit(permanentTags);
  const value = getLowestValue(permanentTags);
  if (value === null) return null;
  const isForHeavyVehicles = permanentTags.some((tag) => parseTagValue(tag) === value && namesHeavyVehicles(tag));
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

/** A text that is not one quantity counts as the lowest quantity in it. */
function parseValue({ dimension, qualifiers }: LimitTag, text: string): number | null {
  const parseQuantity = isMassDimension(dimension) ? parseWeightT : parseLengthM;
  const value =
    parseQuantity(text) ?? Math.min(...listQuantityTexts(text).map((part) => parseQuantity(part) ?? Infinity));
  const isImplausible = dimension === 'height' && value > MAX_SIGNED_HEIGHT_M && !qualifiers.includes('physical');
  return value === Infinity || isImplausible ? null : value;
}

/** `none @ delivery` lifts a limit; `7.5 @ delivery` only replaces it. */
function findExemption(tags: LimitTag[]): TaggedLimit['exemption'] {
  const liftingClauses = tags
    .filter(isConditional)
    .flatMap(splitValues)
    .filter((clause) => !/^\d/.test(clause));
  return EXEMPTIONS.find((exemption) => liftingClauses.some((clause) => clause.includes(exemption)));
}

/** False for a clearance of which nothing is known. */
export function hasFigure({ value, isBelowSigningHeight, laneHeightsM }: TaggedLimit): boolean {
  return value !== null || isBelowSigningHeight === true || laneHeightsM !== undefined;
}
