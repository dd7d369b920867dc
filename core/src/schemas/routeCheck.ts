import { z } from 'zod';
import { measureLine } from '../geometry/measuredLine';
import { convoySchema } from './convoy';
import { datasetSchema } from './dataSource';
import { lineStringSchema } from './geometry';
import { MEASUREMENT_METHODS } from './measurement';
import { timestampSchema } from './primitives';
import { reportSchema } from './report';
import { MAX_STRUCTURE_LIST_LENGTH, structureSchema } from './structure';
import { prescriptionSchema, teSectionSchema } from './teSection';

/** From worst to mildest. */
export const SEVERITIES = ['red', 'amber', 'unknown', 'none'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const DIMENSIONS = ['height', 'width', 'length', 'weight', 'axleLoad'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const TRAVEL_DIRECTIONS = ['forward', 'reverse', 'unknown'] as const;
export type TravelDirection = (typeof TRAVEL_DIRECTIONS)[number];

/** One limit compared with the convoy. Values are in meters, or in tonnes for weight and axle load. */
export const marginSchema = z.object({
  dimension: z.enum(DIMENSIONS),
  limit: z.number(),
  convoyValue: z.number(),
  /** `limit` minus `convoyValue`. */
  margin: z.number(),
  severity: z.enum(['red', 'amber', 'none']),
  /** Present when `limit` is a community measurement. */
  measurementMethod: z.enum(MEASUREMENT_METHODS).optional(),
  /** The lanes that are too low, numbered from 1 on the left. */
  failingLanes: z.array(z.int()).max(MAX_STRUCTURE_LIST_LENGTH).optional(),
  /** The real clearance is below `limit` by an unknown amount. */
  isUpperBound: z.boolean().optional(),
});
export type Margin = z.infer<typeof marginSchema>;

export const assessedStructureSchema = structureSchema.extend({
  severity: z.enum(SEVERITIES),
  /** Worst first. Empty without a convoy. */
  margins: z.array(marginSchema).max(MAX_STRUCTURE_LIST_LENGTH).default([]),
});
export type AssessedStructure = z.infer<typeof assessedStructureSchema>;

/** One pass of the route through a structure, with the limits of that direction. */
export const routeStructureSchema = assessedStructureSchema.extend({
  distanceAlongM: z.number(),
  exitDistanceAlongM: z.number(),
  /** The last junction before the structure where the convoy can leave the route. */
  lastJunctionDistanceAlongM: z.number().nullable(),
  /** The start of each underpass and tunnel inside a height limit. */
  overheadDistancesAlongM: z.array(z.number()).default([]),
  direction: z.enum(TRAVEL_DIRECTIONS).default('unknown'),
  /** The route enters the structure on a motorway or trunk road. */
  isOnMotorway: z.boolean().default(false),
});
export type RouteStructure = z.infer<typeof routeStructureSchema>;

export const routeTeSectionSchema = teSectionSchema.omit({ geometry: true, prescription: true }).extend({
  roadName: z.string().nullable(),
  relation: z.enum(['followed', 'crossed']),
  distanceAlongM: z.number(),
  exitDistanceAlongM: z.number(),
  /** Keys into `RouteCheck.prescriptions`. */
  prescriptionIds: z.array(z.string()),
});
export type RouteTeSection = z.infer<typeof routeTeSectionSchema>;

export const routeReportSchema = reportSchema.extend({ distanceAlongM: z.number() });
export type RouteReport = z.infer<typeof routeReportSchema>;

/** Warnings that only the search can raise. A later check of the same geometry does not repeat them. */
export const SEARCH_WARNING_CODES = ['FORCED_U_TURN', 'AVOIDED_LOCATION_USED', 'SEARCH_LIMIT_REACHED'] as const;
const CHECK_WARNING_CODES = [
  'ACCESS_BAN',
  'DESTINATION_ONLY',
  'BARRIER',
  'TOLL_PLAZA',
  'CONDITIONAL_RESTRICTION',
  'UNMATCHED_GEOMETRY',
] as const;

export const routeWarningSchema = z.object({
  code: z.enum([...SEARCH_WARNING_CODES, ...CHECK_WARNING_CODES]),
  distanceAlongM: z.number(),
  roadName: z.string().nullable().default(null),
  /** The source's text of a condition that was not evaluated. */
  condition: z.string().optional(),
});
export type RouteWarning = z.infer<typeof routeWarningSchema>;

/** Bounds the time that map matching can take. */
const MAX_CHECKED_LENGTH_KM = 5_000;

export const routeCheckRequestSchema = z.object({
  // Not a refinement with the `when` option, which keeps zod from compiling the geometry's parser.
  geometry: lineStringSchema.superRefine(({ coordinates }, context) => {
    if (context.issues.length > 0 || measureLine(coordinates).lengthM <= MAX_CHECKED_LENGTH_KM * 1_000) return;
    context.addIssue({ code: 'custom', message: `Expected a length of at most ${MAX_CHECKED_LENGTH_KM} km` });
  }),
  convoy: convoySchema.nullable(),
});
export type RouteCheckRequest = z.infer<typeof routeCheckRequestSchema>;

/** Every list with a `distanceAlongM` is in route order. */
export const routeCheckSchema = z.object({
  /** The convoy that the severities refer to. Null means "not checked". */
  convoy: convoySchema.nullable(),
  structures: z.array(routeStructureSchema),
  /** Limits within 25 m that govern another road. Their severity is always `none`. */
  adjacentStructures: z.array(routeStructureSchema),
  teSections: z.array(routeTeSectionSchema),
  prescriptions: z.array(prescriptionSchema).default([]),
  /** The distance outside the TE networks that admit the convoy. Null without a convoy. */
  offNetworkDistanceM: z.number().nullable().default(null),
  reports: z.array(routeReportSchema),
  warnings: z.array(routeWarningSchema),
  /** Every toll plaza on the route. `warnings` repeats them when the convoy is too wide for a toll lane. */
  tollPlazas: z.array(routeWarningSchema).optional(),
  datasets: z.array(datasetSchema).default([]),
  checkedAt: timestampSchema.nullable().default(null),
});
export type RouteCheck = z.infer<typeof routeCheckSchema>;
