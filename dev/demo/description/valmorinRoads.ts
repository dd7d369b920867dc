// The ring road and the main streets of the largest town.
import type { Road } from './road';
import { ROUNDABOUTS } from './roundabouts';

const { north, northEast, east, southEast, south, southWest, west, northWest, champDeFoire } = ROUNDABOUTS;

const TRAFFIC_ORDER = { 'maxweightrating:hgv': '7.5', 'maxweightrating:hgv:conditional': 'none @ delivery' };

export const VALMORIN_ROADS: Road[] = [
  {
    tags: { highway: 'trunk', ref: 'N 162', name: 'Rocade Est' },
    points: [south, southEast, [3100, -1900], east, northEast, north],
  },
  {
    tags: { highway: 'primary', ref: 'D 900', name: 'Rocade Ouest' },
    points: [north, [-1200, 2750], northWest, west, [-2950, -1300], southWest, [-1000, -3300], south],
  },
  {
    tags: { highway: 'secondary', ref: 'D 162', name: 'Avenue de l’Anjou' },
    points: [south, [250, -2600], [20, -1800], [-50, -700]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 162', name: 'Avenue de l’Europe' },
    points: [champDeFoire, [180, 1700], [430, 2400], north],
  },
  {
    tags: { highway: 'secondary', ref: 'D 323', name: 'Avenue de Bretagne' },
    points: [west, [-2300, -280], [-1500, -50]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 323', name: 'Avenue du Levant' },
    points: [[1150, -100], [1800, 50], [2300, 130], east],
  },
  {
    tags: { highway: 'secondary', ref: 'D 67', name: 'Avenue des Tanneries' },
    points: [southEast, [1500, -2480], [1340, -1950], [1260, -1400], [1205, -950], [1170, -540], [1150, -100]],
  },
  {
    tags: { highway: 'secondary', name: 'Boulevard des Remparts' },
    points: [[1150, -100], [1000, 500], [650, 850], champDeFoire],
  },
  {
    tags: { highway: 'secondary', name: 'Boulevard des Lavandières' },
    points: [champDeFoire, [-400, 1100], [-1050, 950], [-1420, 500], [-1500, -50]],
  },
  {
    tags: { highway: 'secondary', name: 'Boulevard de la Gare' },
    points: [
      [1170, -540],
      [600, -650],
      [-50, -700],
      [-550, -680],
      [-1200, -500],
      [-1500, -50],
    ],
  },
  {
    tags: { highway: 'secondary', name: 'Boulevard de l’Industrie' },
    points: [
      [1340, -1950],
      [1800, -1820],
      [2150, -1500],
      [2320, -700],
      [2300, 130],
    ],
  },
  {
    tags: { highway: 'tertiary', name: 'Avenue des Alouettes' },
    points: [[650, 850], [1300, 1450], [1900, 1700], northEast],
  },
  {
    tags: { highway: 'tertiary', name: 'Rue de Beausoleil' },
    points: [
      [2300, 130],
      [2050, 900],
      [1300, 1450],
      [180, 1700],
    ],
  },
  { tags: { highway: 'tertiary', name: 'Avenue de l’Hippodrome' }, points: [[-1420, 500], [-2100, 950], northWest] },
  {
    tags: { highway: 'tertiary', name: 'Rue des Prairies' },
    points: [[-1200, -500], [-1600, -1100], [-1850, -1900], southWest],
  },
  {
    tags: { highway: 'tertiary', name: 'Rue des Maraîchers' },
    points: [
      [1340, -1950],
      [700, -2000],
      [20, -1800],
      [-600, -1950],
      [-550, -2550],
      [250, -2600],
    ],
  },
  {
    tags: { highway: 'tertiary', name: 'Rue du Vieux Pont' },
    points: [
      [-1500, -50],
      [-900, 80],
      [-350, 60],
    ],
  },
  {
    tags: { highway: 'tertiary', name: 'Grande Rue', ...TRAFFIC_ORDER },
    points: [
      [-350, 60],
      [20, 0],
      [550, -130],
      [1150, -100],
    ],
  },
  {
    tags: { highway: 'tertiary', name: 'Rue Saint-Martin', ...TRAFFIC_ORDER },
    points: [[-50, -700], [-70, -350], [20, 0], [60, 500], champDeFoire],
  },
  {
    tags: { highway: 'residential', name: 'Quai des Bateliers', oneway: 'yes' },
    points: [
      [-550, -680],
      [-470, -250],
      [-480, 300],
      [-540, 700],
      [-400, 1100],
    ],
  },
];
