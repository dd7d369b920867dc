// The lines that roads cross only at a structure.
import type { LocalPoint } from './localPoint';

export type CorridorKind = 'river' | 'railway' | 'motorway';

// prettier-ignore
const RIVER_POINTS: LocalPoint[] = [
  [-5000, 20000], [-3500, 16000], [-4800, 12000], [-2800, 8000], [-2200, 4000], [-1900, 2900], [-1100, 1800],
  [-650, 700], [-600, -200], [-950, -800], [-1300, -1500], [-1150, -2400], [-1500, -4000], [-3600, -8000],
  [-3700, -12000], [-4100, -13400], [-6500, -17000], [-6000, -20000],
];

// prettier-ignore
const RAILWAY_POINTS: LocalPoint[] = [
  [-20100, -8200], [-14000, -6700], [-8000, -3900], [-3000, -1700], [0, -1000], [1200, -905], [2600, -950],
  [4000, -1250], [5350, -1800], [8000, -3600], [13800, -8400], [20100, -11500],
];

// prettier-ignore
const MOTORWAY_POINTS: LocalPoint[] = [
  [-20100, 2400], [-16000, 4100], [-12150, 4500], [-8000, 4500], [-3500, 5600], [620, 5400], [4500, 5200],
  [8500, 6200], [12250, 6250], [16000, 6700], [20100, 8800],
];

export const RIVER = { name: 'L’Orvenne', points: RIVER_POINTS };
export const RAILWAY = { name: 'Ligne de Courcelay à La Roche-Maubert', points: RAILWAY_POINTS };

export interface Interchange {
  /** The number of the road that the ramps join. */
  road: string;
  exitNumber: number;
  destination: string;
}

const INTERCHANGES: Interchange[] = [
  { road: 'D 775', exitNumber: 11, destination: 'Saint-Aubrin;Courcelay' },
  { road: 'N 162', exitNumber: 12, destination: 'Valmorin;Noyal-Ferrand' },
  { road: 'D 948', exitNumber: 13, destination: 'Chantelaie;La Roche-Maubert' },
];

/** `points` run from west to east. */
export const MOTORWAY = {
  ref: 'A 815',
  name: 'Autoroute du Bocage',
  points: MOTORWAY_POINTS,
  eastDestination: 'Le Mans;Paris',
  westDestination: 'Rennes;Nantes',
  interchanges: INTERCHANGES,
  tollPlaza: { name: 'Péage de Chantelaie', point: [16000, 6700] satisfies LocalPoint },
};
