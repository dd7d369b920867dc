import { parseDecimal } from '@gabarit/core/text/parseDecimal';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;

/** A bare number from these values upwards can only be in centimeters, or in kilograms. */
const MIN_BARE_CENTIMETERS = 150;
const MIN_BARE_KILOGRAMS = 1_000;

const METERS_PER_UNIT = new Map([
  ['', 1],
  ['m', 1],
  ['meter', 1],
  ['metre', 1],
  ['mètre', 1],
  ['cm', 0.01],
  ['mm', 0.001],
  ['feet', METERS_PER_FOOT],
]);

const TONNES_PER_UNIT = new Map([
  ['', 1],
  ['t', 1],
  ['ton', 1],
  ['tonne', 1],
  ['kg', 0.001],
  ['st', 0.90718474],
  ['lt', 1.0160469],
  ['lb', 0.00045359237],
]);

/** Reads `4.3`, `4,30 m`, `3m80` or `11'6"`, rounded down to a centimeter. Null unless it is positive. */
export function parseLengthM(text: string): number | null {
  const imperial = /^(\d+(?:\.\d+)?) ?(?:['′’]|ft) ?(?:(\d+(?:\.\d+)?) ?(?:["″”]|''|in)?)?$/i.exec(text.trim());
  const lengthM = imperial
    ? Number(imperial[1]) * METERS_PER_FOOT + Number(imperial[2] ?? 0) * METERS_PER_INCH
    : parseWithUnit(Number(text) >= MIN_BARE_CENTIMETERS ? `${text} cm` : text, METERS_PER_UNIT);
  return roundDown(lengthM);
}

/** Reads `7.5`, `3t5`, `7500 kg` or `7.5 st`, rounded down to 10 kg. Null unless it is positive. */
export function parseWeightT(text: string): number | null {
  return roundDown(parseWithUnit(Number(text) >= MIN_BARE_KILOGRAMS ? `${text} kg` : text, TONNES_PER_UNIT));
}

/** The numbers of a free text such as `19t sauf desserte` or `3.8-4.2`, each with its metric unit. */
export function listQuantityTexts(text: string): string[] {
  const [textBeforeCondition] = text.split('@');
  return textBeforeCondition.match(/\d+(?:[.,]\d+)?(?: ?(?:[cm]?m|t|kg)\d*\b)?/gi) ?? [];
}

function parseWithUnit(text: string, factorsByUnit: Map<string, number>): number {
  // French signs put the unit in place of the decimal separator. In kilograms, a separator groups thousands.
  const normalizedText = text
    .toLowerCase()
    .trim()
    .replace(/^(\d+) ?([mt]) ?(\d+)$/, '$1.$3$2')
    .replace(/^(\d+)[ .,](\d{3} ?(?:kg|lbs?))$/, '$1$2');
  const [, numberText = '', unit = ''] = /^([\d.,]+)\s*(\p{L}*?)s?\.?$/u.exec(normalizedText) ?? [];
  return (parseDecimal(numberText) ?? 0) * (factorsByUnit.get(unit) ?? 0);
}

function roundDown(value: number): number | null {
  // The tolerance absorbs the representation error of a product such as 4.35 * 100.
  const roundedValue = Math.floor(value * 100 + 1e-6) / 100;
  return roundedValue > 0 ? roundedValue : null;
}
