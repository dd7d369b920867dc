import { isMassDimension } from '@gabarit/core/conflicts/margin';
import type { Dimension } from '@gabarit/core/schemas/routeCheck';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

/** The language of a sentence. */
export interface Wording {
  t: TFunction;
  formatter: Formatter;
}

/** Nearer than this, a distance would be out of date before it is spoken. */
const MIN_SPOKEN_DISTANCE_M = 20;

function getRoundingStepM(distanceM: number): number {
  if (distanceM < 100) return 10;
  if (distanceM < 500) return 50;
  return distanceM < 2_000 ? 100 : 1_000;
}

/** "300 metres", "one kilometre". In German it is in the dative, which every sentence that takes it requires. */
export function describeDistance(distanceM: number, { t }: Wording): string {
  const stepM = getRoundingStepM(distanceM);
  const roundedM = Math.max(stepM, Math.round(distanceM / stepM) * stepM);
  if (roundedM === 1_000) return t('voice.distances.oneKilometer');
  if (roundedM < 2_000) return t('voice.distances.meters', { value: roundedM });
  return t('voice.distances.kilometers', { value: roundedM / 1_000 });
}

function describeMass(massT: number, { t, formatter }: Wording): string {
  if (massT % 1 === 0.5) return t('voice.quantities.tonnesAndHalf', { tonnes: Math.floor(massT) });
  return t('voice.quantities.tonnes', { value: formatter.formatNumber(massT, 0, 2) });
}

/** "4 metres 30", as drivers say it, and "7.5 tonnes". Units are spelled out, since engines misread symbols. */
export function describeQuantity(dimension: Dimension, value: number, wording: Wording): string {
  if (isMassDimension(dimension)) return describeMass(value, wording);
  const { t } = wording;
  const totalCm = Math.round(value * 100);
  if (totalCm < 100) return t('voice.quantities.centimeters', { centimeters: totalCm });
  const meters = t('voice.quantities.meters', { count: Math.floor(totalCm / 100) });
  const centimeters = totalCm % 100;
  if (centimeters === 0) return meters;
  return t(`voice.quantities.${centimeters < 10 ? 'withOneDigit' : 'withTwoDigits'}`, { meters, centimeters });
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A label, as it is written inside a sentence. German nouns keep their capital. */
export function toInlineLabel(label: string, { formatter }: Wording): string {
  return formatter.language === 'de' ? label : label.toLowerCase();
}

/** "In 300 metres, `subject`." */
export function describeAhead(subject: string, distanceM: number, wording: Wording): string {
  if (distanceM < MIN_SPOKEN_DISTANCE_M) return `${capitalizeText(subject)}.`;
  return wording.t('voice.ahead', { distance: describeDistance(distanceM, wording), subject });
}

export function joinParts(parts: (string | false | null | undefined)[], separator: string): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}
