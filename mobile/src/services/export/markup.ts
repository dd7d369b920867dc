// HTML and XML templates in which every interpolated string is escaped, so that users' and sources' text stays text.
import escapeHtml from 'escape-html';

/** The result of `buildMarkup`, which another template inserts as it is. */
export interface Markup {
  source: string;
}

/** `false`, null and undefined insert nothing. */
export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

/** XML 1.0 cannot hold these characters, even escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[\0-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

function renderValue(value: MarkupValue): string {
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value.replace(FORBIDDEN_CHARACTER_PATTERN, ' '));
  return Array.isArray(value) ? value.map(renderValue).join('') : value.source;
}

export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal) };
}
