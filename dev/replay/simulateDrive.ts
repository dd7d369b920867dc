import { offsetPosition } from '@gabarit/core/geometry/distance';
import { getBearingAlongDeg, getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import { toLatLng } from '@gabarit/core/geometry/position';
import { StretchIndex } from '@gabarit/core/guidance/stretch';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import type { RoutePlan } from '@gabarit/core/schemas/routePlan';
import type { Random } from '../demo/generator/random';

const CRUISING_SPEED_MPS = { min: 9, max: 22 };
const TURNING = { speedMps: 3, radiusM: 30 };

/** The error of a receiver wanders instead of jumping: each second keeps this share of the previous one. */
const ERROR_PERSISTENCE = 0.9;
const MAX_ERROR_STEP_M = 6;
const MAX_HEADING_ERROR_DEG = 20;

/** Probabilities are per second. */
const OUTLIER = { probability: 0.005, maxErrorM: 100 };
const GAP = { probability: 0.005, maxDurationS: 10 };
const HALT = { probability: 0.002, maxDurationS: 60 };

export interface SimulatedFix extends LocationFix {
  trueDistanceAlongM: number;
}

/** The true distance along the route at each second of a drive that slows for turns and sometimes halts. */
function listTrueDistancesM(plan: RoutePlan, lengthM: number, random: Random): number[] {
  const cruisingSpeedMps = random.getNumber(CRUISING_SPEED_MPS.min, CRUISING_SPEED_MPS.max);
  const turns = new StretchIndex(plan.maneuvers, ({ distanceAlongM, exitDistanceAlongM = distanceAlongM }) => ({
    startM: distanceAlongM - TURNING.radiusM,
    endM: exitDistanceAlongM + TURNING.radiusM,
  }));
  const distancesM: number[] = [];
  for (let distanceM = 0; distanceM < lengthM;) {
    const durationS = random.getBoolean(HALT.probability) ? Math.ceil(random.getNumber(1, HALT.maxDurationS)) : 1;
    distancesM.push(...Array<number>(durationS).fill(distanceM));
    distanceM += turns.findItems(distanceM).length > 0 ? TURNING.speedMps : cruisingSpeedMps;
  }
  return distancesM;
}

/** A drive along `plan` with wandering GPS error, outliers and gaps. One receiver in three reports only positions. */
export function simulateDrive(plan: RoutePlan, random: Random): SimulatedFix[] {
  const line = measureLine(plan.geometry.coordinates);
  const distancesM = listTrueDistancesM(plan, line.lengthM, random);
  const isPositionOnly = random.getBoolean(1 / 3);
  const getNoise = (amplitude: number): number => random.getNumber(-amplitude, amplitude);
  let errorsM = [0, 0];
  let gapEndS = 0;

  return distancesM.flatMap((trueDistanceAlongM, timeS) => {
    errorsM = errorsM.map((errorM) => errorM * ERROR_PERSISTENCE + getNoise(MAX_ERROR_STEP_M));
    if (timeS < gapEndS) return [];
    if (random.getBoolean(GAP.probability)) gapEndS = timeS + random.getNumber(1, GAP.maxDurationS);
    const outlierM = random.getBoolean(OUTLIER.probability) ? OUTLIER.maxErrorM : 0;
    const [eastM, northM] = errorsM.map((errorM) => errorM + getNoise(outlierM));
    const headingDeg = (getBearingAlongDeg(line, trueDistanceAlongM) + getNoise(MAX_HEADING_ERROR_DEG) + 360) % 360;
    const speedMps = trueDistanceAlongM - (distancesM[timeS - 1] ?? 0);
    return {
      ...toLatLng(offsetPosition(getPositionAlong(line, trueDistanceAlongM), eastM, northM)),
      ...(isPositionOnly
        ? { accuracyM: null, speedMps: null, headingDeg: null }
        : { accuracyM: 12, speedMps, headingDeg }),
      timestampMs: timeS * 1_000,
      trueDistanceAlongM,
    };
  });
}
