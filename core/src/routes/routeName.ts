import { MAX_ROUTE_NAME_LENGTH, type RouteContent } from '../schemas/route';
import type { Language } from '../schemas/user';
import { hasStartAndEnd } from './editPoints';

/** Every language's suffixes are needed at once: a French driver imports a route that a Dutch escort imported. */
const SUFFIX_TEXTS = {
  imported: { fr: 'importé', en: 'imported', es: 'importada', it: 'importato', de: 'importiert', nl: 'geïmporteerd' },
  copy: { fr: 'copie', en: 'copy', es: 'copia', it: 'copia', de: 'Kopie', nl: 'kopie' },
  otherVersion: {
    fr: 'autre version',
    en: 'other version',
    es: 'otra versión',
    it: 'altra versione',
    de: 'andere Version',
    nl: 'andere versie',
  },
} satisfies Record<string, Record<Language, string>>;

const SUFFIX_ALTERNATIVES = Object.values(SUFFIX_TEXTS).flatMap(Object.values).join('|');
const TRAILING_SUFFIXES = new RegExp(`( \\((${SUFFIX_ALTERNATIVES})\\))+$`);
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const ENDPOINT_SEPARATOR = ' → ';
const MAX_ENDPOINT_NAME_LENGTH = Math.floor((MAX_ROUTE_NAME_LENGTH - ENDPOINT_SEPARATOR.length) / 2);

function truncateName(name: string, maxLength: number): string {
  return name.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

/** Names a copy of a route. The suffix replaces any earlier one, and the base name is shortened to fit it. */
export function appendNameSuffix(name: string, kind: keyof typeof SUFFIX_TEXTS, language: Language): string {
  const suffix = ` (${SUFFIX_TEXTS[kind][language]})`;
  return truncateName(name.replace(TRAILING_SUFFIXES, ''), MAX_ROUTE_NAME_LENGTH - suffix.length) + suffix;
}

/** "Depot → D 65", from the label or else the road of the start and the end. Null while either has neither. */
export function buildEndpointsName({
  points,
  snappedPoints,
}: Pick<RouteContent, 'points' | 'snappedPoints'>): string | null {
  if (!hasStartAndEnd(points)) return null;
  const [startName, endName] = [0, points.length - 1].map(
    (index) => points[index].label ?? snappedPoints.at(index)?.roadName,
  );
  if (!startName || !endName) return null;
  if (startName === endName) return truncateName(startName, MAX_ROUTE_NAME_LENGTH);
  const prefix = truncateName(startName, MAX_ENDPOINT_NAME_LENGTH) + ENDPOINT_SEPARATOR;
  return truncateName(prefix + endName, MAX_ROUTE_NAME_LENGTH);
}
