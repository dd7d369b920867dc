import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { Report } from '@gabarit/core/schemas/report';
import type { TravelDirection } from '@gabarit/core/schemas/routeCheck';
import { TEST_LOGINS } from '../../testLogins';
import type { LocalPoint } from './localPoint';

const [DRIVER, ESCORT] = TEST_LOGINS.map(({ email }) => email);

export interface DemoReport {
  email: string;
  type: Report['type'];
  /** A point on a road, or the name of a structure. */
  location: LocalPoint | string;
  text: string;
  ageHours: number;
  measurement?: Pick<Measurement, 'dimension' | 'valueM' | 'method'>;
}

export const REPORTS: DemoReport[] = [
  {
    email: ESCORT,
    type: 'roadworks',
    location: [3100, -1900],
    text: 'Réfection de chaussée, alternat par feux sur 400 m. Les balises se déplacent à la main.',
    ageHours: 20,
  },
  {
    email: DRIVER,
    type: 'pavement',
    location: [700, -2000],
    text: 'Accotement affaissé côté droit, rester dans l’axe.',
    ageHours: 5,
  },
  {
    email: ESCORT,
    type: 'obstacle',
    location: [-12100, 3700],
    text: 'Branches basses avant l’échangeur, se déporter à gauche.',
    ageHours: 2,
  },
  {
    email: DRIVER,
    type: 'roadworks',
    location: [7000, 13500],
    text: 'Tranchée ouverte dans le bourg, passage sur plaques.',
    ageHours: 70,
  },
  {
    email: ESCORT,
    type: 'structure_damage',
    location: 'Pont de la Sablière',
    text: 'Poutre de rive heurtée, un fer dépasse côté sud.',
    ageHours: 9,
    measurement: { dimension: 'height', valueM: 4.52, method: 'rangefinder' },
  },
  // This report has expired: only its measurement remains.
  {
    email: ESCORT,
    type: 'structure_damage',
    location: 'Pont des Tanneries',
    text: 'Traces de choc sous le tablier. Mesuré dans l’axe de la chaussée.',
    ageHours: 120,
    measurement: { dimension: 'height', valueM: 4.46, method: 'laser' },
  },
];

export interface DemoPassage {
  email: string;
  convoy: Convoy;
  direction: TravelDirection;
  ageDays: number;
  structureNames: string[];
}

export const PASSAGES: DemoPassage[] = [
  {
    email: DRIVER,
    convoy: { lengthM: 21, widthM: 3.2, heightM: 4.15, weightT: 56, axles: 6 },
    direction: 'forward',
    ageDays: 4,
    structureNames: ['Pont des Tanneries', 'Tunnel de la Roche', 'Pont de Pontaurel'],
  },
  {
    email: ESCORT,
    convoy: { lengthM: 24, widthM: 3.8, heightM: 4.4, weightT: 70, axles: 7 },
    direction: 'forward',
    ageDays: 11,
    structureNames: ['PN 41 de Courcelay', 'Pont de Chantelaie', 'Pont des Forges', 'Pont de la Sablière'],
  },
  {
    email: DRIVER,
    convoy: { lengthM: 19, widthM: 3, heightM: 4.1, weightT: 46, axles: 5 },
    direction: 'reverse',
    ageDays: 27,
    structureNames: ['Pont des Tanneries', 'Pont de Chantelaie', 'Pont de la Halte', 'Pont de Marcillé'],
  },
];
