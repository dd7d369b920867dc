import { isMassDimension } from '@gabarit/core/conflicts/margin';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Dimension, Margin } from '@gabarit/core/schemas/routeCheck';
import type { Language } from '@gabarit/core/schemas/user';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES: Record<Language, Locale> = { fr, en: enGB, es, it, de, nl };
const NO_BREAK_SPACE = '\u00A0';

/** An ISO 8601 date or timestamp, or milliseconds since the epoch. */
type DateInput = string | number;

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function appendUnit(valueText: string | number, unit: string): string {
  return `${valueText}${NO_BREAK_SPACE}${unit}`;
}

/** Writes numbers, quantities and dates in one language. */
export class Formatter {
  /** Constructing an Intl.NumberFormat is slow on Hermes. */
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();

  constructor(readonly language: Language) {}

  formatNumber(value: number, minimumFractionDigits = 0, maximumFractionDigits = minimumFractionDigits): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(this.language, { minimumFractionDigits, maximumFractionDigits });
    this.numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  /** The figure of a road sign, without its unit: "4.30" for a height, "7.5" for a weight. */
  formatDimensionValue(dimension: Dimension, value: number): string {
    if (dimension === 'height' || dimension === 'width') return this.formatNumber(value, 2);
    return this.formatNumber(value, 0, 2);
  }

  /** "4.30 m", "72 t" */
  formatDimension(dimension: Dimension, value: number): string {
    return appendUnit(this.formatDimensionValue(dimension, value), getDimensionUnit(dimension));
  }

  /** "−0.20 m", "+2 t" */
  formatMargin({ dimension, margin }: Pick<Margin, 'dimension' | 'margin'>): string {
    return `${margin < 0 ? '−' : '+'}${this.formatDimension(dimension, Math.abs(margin))}`;
  }

  /** "22 × 3.50 × 4.50 m · 60 t" */
  formatConvoy({ lengthM, widthM, heightM, weightT }: Convoy): string {
    const sizes = [
      this.formatDimensionValue('length', lengthM),
      this.formatDimensionValue('width', widthM),
      this.formatDimension('height', heightM),
    ];
    return `${sizes.join(' × ')} · ${this.formatDimension('weight', weightT)}`;
  }

  /** "550 m", "48.2 km", "126 km" */
  formatDistance(distanceM: number): string {
    const roundedDistanceM = Math.round(distanceM / 10) * 10;
    if (roundedDistanceM < 1_000) return appendUnit(roundedDistanceM, 'm');
    return appendUnit(this.formatNumber(distanceM / 1_000, distanceM < 100_000 ? 1 : 0), 'km');
  }

  /** A position along a route: "km 26.1" */
  formatDistanceAlong(distanceAlongM: number): string {
    return `km${NO_BREAK_SPACE}${this.formatNumber(distanceAlongM / 1_000, 1)}`;
  }

  /** "36 min", "1 h 12" */
  formatDuration(durationS: number): string {
    const minuteCount = Math.max(1, Math.round(durationS / 60));
    if (minuteCount < 60) return appendUnit(minuteCount, 'min');
    return [Math.floor(minuteCount / 60), 'h', String(minuteCount % 60).padStart(2, '0')].join(NO_BREAK_SPACE);
  }

  /** "15 Sep 2026" */
  formatDate(date: DateInput): string {
    return this.formatDatePattern(date, 'PP');
  }

  /** "06:30" */
  formatTime(date: DateInput): string {
    return this.formatDatePattern(date, 'p');
  }

  /** "Tue 19 Jan 2027, 21:00" */
  formatDateTime(date: DateInput): string {
    return this.formatDatePattern(date, 'EEE PP, p');
  }

  /** "2 days ago". A date ahead of the phone's clock counts as just past. */
  formatAge(date: DateInput): string {
    const nowMs = Date.now();
    const pastTimeMs = Math.min(toDate(date).getTime(), nowMs - 1_000);
    return formatDistanceStrict(pastTimeMs, nowMs, { addSuffix: true, locale: DATE_LOCALES[this.language] });
  }

  private formatDatePattern(date: DateInput, pattern: string): string {
    return format(toDate(date), pattern, { locale: DATE_LOCALES[this.language] });
  }
}

export function getDimensionUnit(dimension: Dimension): 't' | 'm' {
  return isMassDimension(dimension) ? 't' : 'm';
}

const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= new Formatter(language));
}
