import type { OsmTags, WayDirection } from '../osmElement';
import { appliesInDirection, isConditional, type LimitTag } from './parseLimits';

export type Access = 'allowed' | 'destinationOnly' | 'banned';

/** From the most to the least specific. */
const ACCESS_KEYS = ['hgv_articulated', 'hgv', 'access:hgv', 'goods', 'motorcar', 'motor_vehicle', 'vehicle', 'access'];
/** A restriction on vans or cars holds for a heavy vehicle too, but a permission does not. */
const LIGHT_VEHICLE_KEY_PATTERN = /^(goods|motorcar)/;
const DIRECTED_ACCESS_KEYS: Record<WayDirection, string[]> = {
  forward: ACCESS_KEYS.flatMap((key) => [`${key}:forward`, key]),
  backward: ACCESS_KEYS.flatMap((key) => [`${key}:backward`, key]),
};
const ALLOWED_VALUES = ['yes', 'designated', 'permissive', 'public', 'official', 'unknown', 'none'];
const DESTINATION_VALUES = ['destination', 'delivery', 'customers', 'discouraged'];

/** The access of a heavy vehicle according to the most specific tag; undefined without one. */
export function parseAccess(tags: OsmTags, direction?: WayDirection): Access | undefined {
  for (const key of direction ? DIRECTED_ACCESS_KEYS[direction] : ACCESS_KEYS) {
    const text = tags[key];
    if (!text) continue;
    const access = classifyAccess(text);
    if (access !== 'allowed' || !LIGHT_VEHICLE_KEY_PATTERN.test(key)) return access;
  }
  return undefined;
}

/** The restrictions that hold only under a condition, each as `key=value`. The router does not evaluate them. */
export function listConditions(tags: OsmTags, limitTags: LimitTag[], direction: WayDirection): string[] {
  const restrictiveKeys = Object.keys(tags).filter((key) => {
    if (!key.endsWith(':conditional')) return false;
    const baseKey = key.replace(':conditional', '').replace(`:${direction}`, '');
    const values = listConditionalValues(tags[key] ?? '');
    if (baseKey === 'oneway') return values.includes(direction === 'forward' ? '-1' : 'yes');
    return ACCESS_KEYS.includes(baseKey) && values.some((value) => classifyAccess(value) !== 'allowed');
  });
  const limitKeys = limitTags
    .filter((tag) => isConditional(tag) && appliesInDirection(tag, direction))
    .filter((tag) => listConditionalValues(tag.text).some((value) => /^\d/.test(value)) || /[<>]/.test(tag.text))
    .map((tag) => tag.key);
  return [...restrictiveKeys, ...limitKeys].map((key) => `${key}=${tags[key]}`);
}

function classifyAccess(text: string): Access {
  const values = text.split(';').map((value) => value.trim().toLowerCase());
  if (values.some((value) => ALLOWED_VALUES.includes(value))) return 'allowed';
  return values.some((value) => DESTINATION_VALUES.includes(value)) ? 'destinationOnly' : 'banned';
}

/** The value before each `@` of `no @ (Sa; Su); delivery @ 06:00-10:00`. */
function listConditionalValues(text: string): string[] {
  return text
    .replace(/\([^)]*\)/g, '')
    .split(';')
    .map((restriction) => restriction.split('@')[0].trim())
    .filter(Boolean);
}
