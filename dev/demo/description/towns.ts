import type { LocalPoint } from './localPoint';

export interface Town {
  name: string;
  center: LocalPoint;
  radiusM: number;
}

export const TOWNS = {
  valmorin: { name: 'Valmorin', center: [200, -200], radiusM: 2600 },
  courcelay: { name: 'Courcelay', center: [-14000, -5700], radiusM: 1000 },
  saintAubrin: { name: 'Saint-Aubrin', center: [-13000, 9000], radiusM: 1100 },
  noyal: { name: 'Noyal-Ferrand', center: [1000, 14000], radiusM: 850 },
  chantelaie: { name: 'Chantelaie', center: [12500, 11000], radiusM: 1200 },
  laRoche: { name: 'La Roche-Maubert', center: [13200, -9200], radiusM: 1050 },
  pontaurel: { name: 'Pontaurel', center: [-4700, -12900], radiusM: 950 },
  belorme: { name: 'Bélorme', center: [-9000, -2500], radiusM: 450 },
  villedreux: { name: 'Villedreux', center: [-12600, -500], radiusM: 450 },
  lesLandelles: { name: 'Les Landelles', center: [-12000, -13000], radiusM: 500 },
  marcille: { name: 'Marcillé-le-Haut', center: [-7500, 12500], radiusM: 500 },
  leTremblet: { name: 'Le Tremblet', center: [-12000, 15500], radiusM: 400 },
  sainteOriane: { name: 'Sainte-Oriane', center: [1400, 9500], radiusM: 450 },
  grez: { name: 'Grez-Fontaine', center: [7000, 13500], radiusM: 450 },
  louvance: { name: 'Louvancé', center: [8000, 1200], radiusM: 550 },
  montgarel: { name: 'Montgarel', center: [5000, -6000], radiusM: 500 },
  laChapelle: { name: 'La Chapelle-Auvry', center: [2500, -13500], radiusM: 550 },
  bourgLevain: { name: 'Bourg-Levain', center: [12500, -14500], radiusM: 450 },
  champverny: { name: 'Champverny', center: [17200, 1400], radiusM: 400 },
} satisfies Record<string, Town>;
