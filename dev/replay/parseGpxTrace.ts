import { latitudeSchema, longitudeSchema } from '@gabarit/core/schemas/geometry';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import { createQueryNumberSchema } from '@gabarit/core/schemas/primitives';
import { parseDecimal } from '@gabarit/core/text/parseDecimal';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

/** GPX has no accuracy in meters. This is the usual error of a receiver at a dilution of precision of 1. */
const METERS_PER_HDOP = 5;

const REPEATED_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

/** Loggers write an unknown value as an empty element or as a negative number. */
const optionalNumberSchema = z
  .string()
  .default('')
  .transform(parseDecimal)
  .transform((value) => (value !== null && value >= 0 ? value : null));

/** GPX times are in UTC, whether or not they say so. */
const timeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Expected an ISO 8601 time, such as 2027-01-08T06:30:00Z' })
  .transform((text) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`));

const trackPointSchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
  time: timeSchema,
  hdop: optionalNumberSchema,
  speed: optionalNumberSchema,
  course: optionalNumberSchema,
});

interface GpxDocument {
  gpx?: { trk?: { trkseg?: { trkpt?: unknown[] }[] }[] };
}

function parseTrackPoint(trackPoint: unknown, index: number): LocationFix {
  const result = trackPointSchema.safeParse(trackPoint);
  if (!result.success) throw new Error(`Track point ${index + 1} is invalid:\n${z.prettifyError(result.error)}`);
  const { lat, lon, time, hdop, speed, course } = result.data;
  const accuracyM = hdop === null ? null : hdop * METERS_PER_HDOP;
  return { lat, lng: lon, timestampMs: time, accuracyM, speedMps: speed, headingDeg: course };
}

/** The points of every track and segment, in time order. Only a position and a time are required. */
export function parseGpxTrace(text: string): LocationFix[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
  });
  const { gpx }: GpxDocument = parser.parse(text, true);
  const trackPoints = (gpx?.trk ?? []).flatMap(({ trkseg }) => trkseg ?? []).flatMap(({ trkpt }) => trkpt ?? []);
  if (trackPoints.length === 0) throw new Error('Expected a GPX document with at least one <trkpt>');
  return trackPoints.map(parseTrackPoint).sort((left, right) => left.timestampMs - right.timestampMs);
}
