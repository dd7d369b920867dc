import { MAX_ROUTE_NAME_LENGTH } from '../schemas/route';
import type { Language } from '../schemas/user';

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

/** Names a copy of a route. The suffix replaces any earlier one, and the base name is shortened to fit it. */
export function appendNameSuffix(name: string, kind: keyof typeof SUFFIX_TEXTS, language: Language): string {
  const suffix = ` (${SUFFIX_TEXTS[kind][language]})`;
  const baseName = name
    .replace(TRAILING_SUFFIXES, '')
    .slice(0, MAX_ROUTE_NAME_LENGTH - suffix.length)
    .replace(TRAILING_HIGH_SURROGATE, '');
  return baseName.trimEnd() + suffix;
}
