import { z } from 'zod';
import { convoySchema } from './convoy';
import { latLngSchema, lineStringSchema } from './geometry';
import { createTextSchema } from './primitives';
import { assessedStructureSchema, routeCheckSchema } from './routeCheck';

export const MAX_VIA_COUNT = 25;
export const MAX_POINT_COUNT = MAX_VIA_COUNT + 2;
export const MAX_AVOID_LOCATION_COUNT = 100;
export const MAX_ROAD_TEXT_LENGTH = 600;

const roadTextSchema = createTextSchema(0, MAX_ROAD_TEXT_LENGTH);

export const routePlanRequestSchema = z.object({
  points: z
    .array(latLngSchema.extend({ headingDeg: z.number().min(0).max(360).optional() }))
    .min(2)
    .max(MAX_POINT_COUNT),
  convoy: convoySchema.nullable(),
  avoidConflicts: z.boolean().default(true),
  avoidLocations: z.array(latLngSchema).max(MAX_AVOID_LOCATION_COUNT).default([]),
});
export type RoutePlanRequest = z.infer<typeof routePlanRequestSchema>;

const MANEUVER_TYPES = [
  'depart',
  'turn',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'uTurn',
  'via',
  'arrive',
] as const;

export const TURN_DIRECTIONS = [
  'sharpLeft',
  'left',
  'slightLeft',
  'straight',
  'slightRight',
  'right',
  'sharpRight',
] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

export const maneuverSchema = z.object({
  type: z.enum(MANEUVER_TYPES),
  distanceAlongM: z.number(),
  /** Travel time from the start of the route. */
  durationAlongS: z.number().optional(),
  /** For a roundabout, the direction of the exit relative to the entry. */
  direction: z.enum(TURN_DIRECTIONS).optional(),
  /** The name, number and signposted destination of the road after the maneuver. */
  roadName: roadTextSchema.nullable().default(null),
  roadNumber: roadTextSchema.optional(),
  destination: roadTextSchema.optional(),
  exitNumber: z.int().positive().optional(),
  /** Where the route leaves a roundabout. */
  exitDistanceAlongM: z.number().optional(),
  /** The via reached, numbered from 1. */
  viaNumber: z.int().positive().optional(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

export const snappedPointSchema = latLngSchema.extend({
  roadName: roadTextSchema.nullable().default(null),
  distanceAlongM: z.number(),
});
export type SnappedPoint = z.infer<typeof snappedPointSchema>;

/** The response of `POST /route`. */
export const routePlanSchema = routeCheckSchema.extend({
  geometry: lineStringSchema,
  distanceM: z.number(),
  durationS: z.number(),
  /** One per request point, in the same order. */
  snappedPoints: z.array(snappedPointSchema),
  maneuvers: z.array(maneuverSchema),
  /** The red conflicts of the direct route that this route avoids. */
  avoidedStructures: z.array(assessedStructureSchema),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;
