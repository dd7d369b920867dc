import { getBearingDeg, getDistanceM } from '../geometry/distance';
import { toPosition } from '../geometry/position';
import type { LocationFix } from '../schemas/locationFix';
import type { Motion } from './guidanceState';

/** Below this speed, a receiver's heading is noise; Android then reports 0. */
const MIN_HEADING_SPEED_MPS = 1.5;

/** A shorter displacement can be jitter. */
const MIN_DISPLACEMENT_M = 30;
const DISPLACEMENT_PER_ACCURACY = 3;

/** After this long without a fix, the vehicle may face any direction. */
const MAX_FIX_INTERVAL_MS = 60_000;

function measureMotion(motion: Motion, referenceFix: LocationFix, fix: LocationFix): Motion {
  const [start, end] = [toPosition(referenceFix), toPosition(fix)];
  const displacementM = getDistanceM(start, end);
  const elapsedTimeS = (fix.timestampMs - referenceFix.timestampMs) / 1_000;
  const minDisplacementM = Math.max(MIN_DISPLACEMENT_M, (fix.accuracyM ?? 0) * DISPLACEMENT_PER_ACCURACY);
  if (displacementM < minDisplacementM) {
    return { ...motion, speedMps: Math.min(motion.speedMps, minDisplacementM / elapsedTimeS) };
  }
  return { headingDeg: getBearingDeg(start, end), speedMps: displacementM / elapsedTimeS, referenceFix: fix };
}

/** The receiver's heading and speed where it reports them; otherwise those of the recent displacement. */
export function estimateMotion(motion: Motion, previousFix: LocationFix | null, fix: LocationFix): Motion {
  const intervalMs = fix.timestampMs - (previousFix?.timestampMs ?? -Infinity);
  const measured =
    motion.referenceFix && intervalMs <= MAX_FIX_INTERVAL_MS
      ? measureMotion(motion, motion.referenceFix, fix)
      : { headingDeg: null, speedMps: 0, referenceFix: fix };
  const speedMps = fix.speedMps ?? measured.speedMps;
  if (fix.headingDeg === null || (fix.speedMps ?? Infinity) < MIN_HEADING_SPEED_MPS) return { ...measured, speedMps };
  return { ...measured, headingDeg: fix.headingDeg, speedMps };
}
