import type { Position } from '@gabarit/core/schemas/geometry';
import { MOTORWAY, RAILWAY, RIVER, type CorridorKind } from '../description/corridors';
import { locatePoint } from '../description/localPoint';
import { addBends, buildSpline } from './curves';
import { createRandom } from './random';

const MEANDER_AMPLITUDE_M = 480;
const MEANDER_SEED = 490_053;

export function buildCorridorLines(): Record<CorridorKind, Position[]> {
  return {
    river: buildSpline(addBends(RIVER.points.map(locatePoint), MEANDER_AMPLITUDE_M, createRandom(MEANDER_SEED))),
    railway: buildSpline(RAILWAY.points.map(locatePoint)),
    motorway: buildSpline(MOTORWAY.points.map(locatePoint)),
  };
}
