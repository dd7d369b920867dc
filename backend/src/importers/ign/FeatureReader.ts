import { latitudeSchema, longitudeSchema, type Position } from '@gabarit/core/schemas/geometry';
import { dateSchema } from '@gabarit/core/schemas/primitives';
import { parseDecimal } from '@gabarit/core/text/parseDecimal';
import { z } from 'zod';

const featureSchema = z.object({ properties: z.record(z.string(), z.unknown()), geometry: z.unknown().optional() });
export type Feature = z.infer<typeof featureSchema>;

export const featureCollectionSchema = z.object({ features: z.array(featureSchema) });

/** Drops the altitude that BD TOPO appends. */
const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);
const lineSchema = z.array(positionSchema).min(2);

const linesSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema.transform((line) => [line]) }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
]);

const pointsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema.transform((position) => [position]) }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).min(1) }),
]);

/** An entry of a COVADIS code list. The service sends either the code or the label. */
export interface CodeListEntry {
  code: string;
  label: string;
}

const labelCollator = new Intl.Collator('fr', { sensitivity: 'base', ignorePunctuation: true });

/** Reads one feature's values, whatever their letter case and decimal separator, and records the invalid ones. */
export class FeatureReader {
  readonly issues: string[] = [];
  private readonly values: Map<string, unknown>;

  constructor(private readonly feature: Feature) {
    this.values = new Map(Object.entries(feature.properties).map(([field, value]) => [field.toLowerCase(), value]));
  }

  readText(field: string): string | null {
    return String(this.values.get(field.toLowerCase()) ?? '').trim() || null;
  }

  readRequiredText(field: string): string | null {
    return this.readText(field) ?? this.recordIssue(field, 'a value');
  }

  /** Zero or less means unknown. */
  readLimit(field: string, unit: 'm' | 't'): number | null {
    const text = this.readText(field)?.toLowerCase();
    if (!text) return null;
    const limit = parseDecimal(text.endsWith(unit) ? text.slice(0, -1) : text);
    if (limit === null) return this.recordIssue(field, `a number (${unit})`);
    return limit > 0 ? limit : null;
  }

  readDate(field: string): string | null {
    const text = this.readText(field);
    if (!text) return null;
    const date = text
      .slice(0, 10)
      .replace(/[/.]/g, '-')
      .replace(/^(\d\d)-(\d\d)-(\d{4})$/, '$3-$2-$1');
    return dateSchema.safeParse(date).data ?? this.recordIssue(field, 'YYYY-MM-DD or DD/MM/YYYY');
  }

  readFlag(field: string): boolean {
    return /^(true|t|1|oui|o|vrai)$/i.test(this.readText(field) ?? '');
  }

  hasValue(field: string, expectedValue: string): boolean {
    return labelCollator.compare(this.readText(field) ?? '', expectedValue) === 0;
  }

  findCode<Entry extends CodeListEntry>(field: string, codeList: readonly Entry[]): Entry | undefined {
    return codeList.find(({ code, label }) => this.hasValue(field, code) || this.hasValue(field, label));
  }

  readLines(): Position[][] {
    return linesSchema.safeParse(this.feature.geometry).data?.coordinates ?? this.recordGeometryIssue('LineString');
  }

  readPoints(): Position[] {
    return pointsSchema.safeParse(this.feature.geometry).data?.coordinates ?? this.recordGeometryIssue('Point');
  }

  recordIssue(field: string, expectation: string): null {
    this.issues.push(`${field} is ${JSON.stringify(this.readText(field))}, expected ${expectation}`);
    return null;
  }

  private recordGeometryIssue(geometryType: string): never[] {
    this.issues.push(`geometry is not a ${geometryType} or Multi${geometryType} in longitude and latitude (EPSG:4326)`);
    return [];
  }
}
