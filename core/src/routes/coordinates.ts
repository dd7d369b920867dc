import { latLngSchema, type LatLng } from '../schemas/geometry';
import type { Language } from '../schemas/user';
import { parseDecimal } from '../text/parseDecimal';

/** Admits a map application's link. */
export const MAX_COORDINATES_TEXT_LENGTH = 1_000;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?(?!\d)`;

/** Captures the sign, the degrees, the minutes and the seconds. */
const ANGLE = String.raw`([+-])?(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;

/** Beside a hemisphere letter, which delimits the angle, spaces may replace the unit symbols. */
const DELIMITED_ANGLE = String.raw`([+-])?(${NUMBER})(?:[ °]+(${NUMBER})(?:[ ']+(${NUMBER}))?)?[ °'"]*`;

const SEPARATOR = '[ ,;/]';
const SIGNED_PAIR = new RegExp(`^${ANGLE}${SEPARATOR}+${ANGLE}$`);
const SUFFIXED_PAIR = new RegExp(`^${DELIMITED_ANGLE}[NSEWO]${SEPARATOR}*${DELIMITED_ANGLE}[NSEWO]$`);
const PREFIXED_PAIR = new RegExp(`^[NSEWO] ?${DELIMITED_ANGLE}${SEPARATOR}*[NSEWO] ?${DELIMITED_ANGLE}$`);

/** "47,65" can be one number, and "47,65,2" splits in two ways. */
const AMBIGUOUS_COMMAS = /^[+-]?\d+(,\d+){1,2}$/;

/** Ouest, oeste and ovest are west; Ost and oost are east. An English reader got the letter from a French permit. */
const LETTER_O_HEMISPHERES: Record<Language, string> = { fr: 'W', en: 'W', es: 'W', it: 'W', de: 'E', nl: 'E' };

/** From the most to the least specific: a link's place, its query, the center of its view. */
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&](?:q|query|ll|destination|coordinate)=(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i,
  /(?:^geo:|\/@)(-?\d+\.\d+),(-?\d+\.\d+)/i,
];

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .replace(/^LAT(?:ITUDE)?[ .:=]*(.*?)(?:LONGITUDE|LONG?|LNG)[ .:=]*/, '$1 ');
}

/** NaN when the minutes or seconds are out of range, or follow a fraction. */
function toDegrees([sign, ...numberTexts]: (string | undefined)[]): number {
  const [degrees, minutes, seconds] = numberTexts.map((text) => parseDecimal(text ?? '0') ?? Number.NaN);
  const followsFraction = (minutes > 0 && !Number.isInteger(degrees)) || (seconds > 0 && !Number.isInteger(minutes));
  if (minutes >= 60 || seconds >= 60 || followsFraction) return Number.NaN;
  return (sign === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3_600);
}

function applyHemispheres(anglesDeg: number[], hemispheres: string[]): Partial<LatLng> {
  const location: Partial<LatLng> = {};
  hemispheres.forEach((hemisphere, index) => {
    const angleDeg = 'SW'.includes(hemisphere) ? -Math.abs(anglesDeg[index]) : anglesDeg[index];
    location['NS'.includes(hemisphere) ? 'lat' : 'lng'] = angleDeg;
  });
  return location;
}

function parseAnglePair(text: string, language: Language): Partial<LatLng> | null {
  const match = SIGNED_PAIR.exec(text) ?? SUFFIXED_PAIR.exec(text) ?? PREFIXED_PAIR.exec(text);
  if (!match || AMBIGUOUS_COMMAS.test(text)) return null;
  const anglesDeg = [toDegrees(match.slice(1, 5)), toDegrees(match.slice(5, 9))];
  const hemispheres = text.replace('O', LETTER_O_HEMISPHERES[language]).match(/[NSEW]/g);
  return hemispheres ? applyHemispheres(anglesDeg, hemispheres) : { lat: anglesDeg[0], lng: anglesDeg[1] };
}

function parseLink(text: string): LatLng | null {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/**
 * Reads a latitude and a longitude in decimal degrees, with a decimal point or comma; in degrees, minutes and seconds;
 * or from a map link. The latitude comes first unless hemisphere letters say otherwise. Returns null for other text.
 */
export function parseCoordinates(text: string, language: Language): LatLng | null {
  if (text.length > MAX_COORDINATES_TEXT_LENGTH) return null;
  return latLngSchema.safeParse(parseLink(text) ?? parseAnglePair(normalizeText(text), language)).data ?? null;
}

/** "47.74186, -0.93395": to about a meter, and with a decimal point in every language, as map applications write it. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
