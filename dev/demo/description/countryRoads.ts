// The numbered roads between the towns. The generator adds bends between their control points.
import type { Road } from './road';
import { ROUNDABOUTS } from './roundabouts';
import { TOWNS } from './towns';

const { north, northEast, east, southEast, south, southWest, west, northWest, quatreVents } = ROUNDABOUTS;
const { courcelay, saintAubrin, noyal, chantelaie, laRoche, pontaurel, belorme, villedreux, lesLandelles } = TOWNS;
const { marcille, leTremblet, sainteOriane, grez, louvance, montgarel, laChapelle, bourgLevain, champverny } = TOWNS;

export const COUNTRY_ROADS: Road[] = [
  {
    tags: { highway: 'trunk', ref: 'N 162', name: 'Route de Noyal' },
    points: [north, [600, 4600], [650, 6200], sainteOriane, noyal, [2500, 20000]],
  },
  {
    tags: { highway: 'trunk', ref: 'N 162', name: 'Route de l’Anjou' },
    points: [south, [800, -8000], laChapelle, [2000, -20000]],
  },
  {
    tags: { highway: 'primary', ref: 'D 775', name: 'Route des Landelles' },
    points: [[-13000, -20000], lesLandelles, [-12700, -10500], [-13100, -9000], courcelay],
  },
  {
    tags: { highway: 'primary', ref: 'D 775', name: 'Route de Saint-Aubrin' },
    points: [courcelay, villedreux, [-12100, 3700], [-12200, 5300], saintAubrin, leTremblet, [-14000, 20000]],
  },
  {
    tags: { highway: 'primary', ref: 'D 948', name: 'Route de Bourg-Levain' },
    points: [[15000, -20000], bourgLevain, laRoche, [13600, -4500], quatreVents],
  },
  {
    tags: { highway: 'primary', ref: 'D 948', name: 'Route de Chantelaie' },
    points: [quatreVents, [12300, 5450], [12200, 7050], [12350, 9000], chantelaie, [13200, 16000], [15000, 20000]],
  },
  {
    tags: { highway: 'primary', ref: 'D 23', name: 'Route de Courcelay' },
    points: [west, [-6000, -900], belorme, courcelay, [-17500, -4800], [-20100, -5000]],
  },
  {
    tags: { highway: 'primary', ref: 'D 23', name: 'Route de Louvancé' },
    points: [east, [5200, 800], louvance, quatreVents, champverny, [20100, 1100]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 14', name: 'Route des Coteaux' },
    points: [[-20100, -14500], [-16500, -13200], lesLandelles, pontaurel, laChapelle],
  },
  {
    tags: { highway: 'secondary', ref: 'D 14', name: 'Route des Vergers' },
    points: [laChapelle, [7500, -15200], bourgLevain, [17000, -14800], [20100, -16000]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 28', name: 'Route de Marcillé' },
    points: [[-20100, 11000], [-17000, 9600], saintAubrin, marcille, noyal],
  },
  {
    tags: { highway: 'secondary', ref: 'D 28', name: 'Route de Grez' },
    points: [noyal, grez, chantelaie, [17500, 11700], [20100, 13000]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 31', name: 'Route de l’Hippodrome' },
    points: [northWest, [-6200, 3200], [-7600, 6200], saintAubrin],
  },
  {
    tags: { highway: 'secondary', ref: 'D 45', name: 'Route de Pontaurel' },
    points: [southWest, [-5500, -7000], pontaurel, [-7800, -16500], [-8500, -20000]],
  },
  {
    tags: { highway: 'secondary', ref: 'D 52', name: 'Route des Ardoisières' },
    points: [northEast, [5300, 3900], [7000, 8000], chantelaie],
  },
  {
    tags: { highway: 'secondary', ref: 'D 67', name: 'Route de Montgarel' },
    points: [southEast, montgarel, [8500, -8700], [11000, -9100], laRoche],
  },
  {
    tags: { highway: 'secondary', ref: 'D 76', name: 'Route des Carrières' },
    points: [laRoche, [17500, -7000], [20100, -6500]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 102', name: 'Route de Bélorme' },
    points: [[-6200, 3200], [-8800, 900], belorme, [-8700, -8200], lesLandelles],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 108', name: 'Route de la Vallée' },
    points: [[-12700, -10500], [-8700, -8200], [-5500, -7000], [800, -8000], montgarel],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 113', name: 'Route des Étangs' },
    points: [[5300, 3900], louvance, [8300, -1800], montgarel, [5600, -10500], laChapelle],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 119', name: 'Route de la Forêt' },
    points: [
      [8300, -1800],
      [10600, -4000],
      [8500, -8700],
      [7500, -15200],
      [8500, -20000],
    ],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 124', name: 'Route de Sainte-Oriane' },
    points: [[-7600, 6200], [-4500, 8600], sainteOriane, [7000, 8000]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 131', name: 'Route de Villedreux' },
    points: [[-20100, -200], [-16800, 600], villedreux, [-8800, 900], [-6000, -900]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 137', name: 'Route des Landes' },
    points: [[-16500, -13200], [-17500, -4800], [-16800, 600], [-17000, 9600], leTremblet],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 142', name: 'Route du Tremblet' },
    points: [leTremblet, [-7000, 17200], [-1500, 17600], noyal],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 146', name: 'Route des Moulins' },
    points: [[-4500, 8600], marcille, [-7000, 17200], [-8000, 20000]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 153', name: 'Route de la Fontaine' },
    points: [sainteOriane, grez, [8800, 17000], [13200, 16000], [20100, 17800]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 159', name: 'Route de Champverny' },
    points: [[17500, 11700], champverny, [16600, -3000], [17500, -7000], [17000, -14800]],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 165', name: 'Route des Bruyères' },
    points: [
      [10600, -4000],
      [13600, -4500],
      [16600, -3000],
    ],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 171', name: 'Route du Prieuré' },
    points: [
      [800, -8000],
      [-1500, -11000],
      [-1200, -16000],
      [-7800, -16500],
    ],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 176', name: 'Route des Haras' },
    points: [
      [-6200, 3200],
      [-4500, 8600],
    ],
  },
  {
    tags: { highway: 'tertiary', ref: 'D 182', name: 'Route du Bois Joli' },
    points: [[5300, 3900], [3600, 4500], [3300, 6500], sainteOriane],
  },
  {
    tags: { highway: 'unclassified', name: 'Route du Poste Électrique' },
    points: [
      [5200, 800],
      [5500, -700],
      [5355, -1750],
      [5300, -2500],
    ],
    isIsolated: true,
  },
];
