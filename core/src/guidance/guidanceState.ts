import { z } from 'zod';
import { locationFixSchema } from '../schemas/locationFix';

const motionSchema = z.object({
  headingDeg: z.number().nullable(),
  speedMps: z.number(),
  /** The fix from which displacement is measured, for receivers that report no heading or speed. */
  referenceFix: locationFixSchema.nullable(),
});
export type Motion = z.infer<typeof motionSchema>;

/** Plain JSON of bounded size, so that the phone can store it while driving and resume from it. */
export const guidanceStateSchema = z.object({
  status: z.enum(['locating', 'onRoute', 'offRoute', 'arrived']),
  lastFix: locationFixSchema.nullable(),
  motion: motionSchema,
  /** The last position matched onto the route, and its time. */
  distanceAlongM: z.number(),
  matchedAtMs: z.number().nullable(),
  /** The furthest confirmed position. Cues follow it, so that jitter cannot repeat one. */
  furthestDistanceAlongM: z.number(),
  /** The stretch that the vehicle is known to have driven without interruption. */
  drivenStretch: z.object({ startM: z.number(), endM: z.number() }),
  /** The consecutive fixes that contradict `status`. */
  pendingTransition: z.object({ startedAtMs: z.number(), fixCount: z.int() }).nullable(),
  weakSignalSinceMs: z.number().nullable(),
  /** The cues already announced that could still fall due. */
  announcedCueKeys: z.array(z.string()),
  lastRedAlertAtMs: z.number().nullable(),
  silencedTargetKeys: z.array(z.string()),
});
export type GuidanceState = z.infer<typeof guidanceStateSchema>;

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  status: 'locating',
  lastFix: null,
  motion: { headingDeg: null, speedMps: 0, referenceFix: null },
  distanceAlongM: 0,
  matchedAtMs: null,
  furthestDistanceAlongM: 0,
  drivenStretch: { startM: 0, endM: 0 },
  pendingTransition: null,
  weakSignalSinceMs: null,
  announcedCueKeys: [],
  lastRedAlertAtMs: null,
  silencedTargetKeys: [],
};

export function isPositionConfirmed({ distanceAlongM, furthestDistanceAlongM }: GuidanceState): boolean {
  return distanceAlongM <= furthestDistanceAlongM;
}
