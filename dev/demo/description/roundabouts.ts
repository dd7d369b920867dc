import type { LocalPoint } from './localPoint';
import { TOWNS } from './towns';

export interface Roundabout {
  name: string;
  /** A control point of every road that the roundabout joins. */
  center: LocalPoint;
  radiusM: number;
}

export const ROUNDABOUTS = {
  north: { name: 'Rond-point de l’Europe', center: [500, 3000], radiusM: 42 },
  northEast: { name: 'Rond-point des Alouettes', center: [2500, 2200], radiusM: 32 },
  east: { name: 'Rond-point du Levant', center: [3400, 400], radiusM: 38 },
  southEast: { name: 'Rond-point des Forges', center: [1700, -3100], radiusM: 35 },
  south: { name: 'Rond-point de l’Anjou', center: [300, -3400], radiusM: 40 },
  southWest: { name: 'Rond-point des Prairies', center: [-2400, -2600], radiusM: 30 },
  west: { name: 'Rond-point de Bretagne', center: [-3100, -300], radiusM: 35 },
  northWest: { name: 'Rond-point de l’Hippodrome', center: [-2700, 1700], radiusM: 30 },
  champDeFoire: { name: 'Place du Champ de Foire', center: [200, 1000], radiusM: 28 },
  courcelay: { name: 'Rond-point de la Croix Verte', center: TOWNS.courcelay.center, radiusM: 30 },
  chantelaie: { name: 'Place des Halles', center: TOWNS.chantelaie.center, radiusM: 26 },
  saintAubrin: { name: 'Place du Marché', center: TOWNS.saintAubrin.center, radiusM: 24 },
  quatreVents: { name: 'Rond-point des Quatre Vents', center: [13000, 500], radiusM: 32 },
} satisfies Record<string, Roundabout>;
