import type { CorridorKind } from './corridors';
import type { LocalPoint } from './localPoint';
import type { OsmTags } from './road';

export interface CrossingStructure {
  name: string;
  /** The road's number, or its name if it has none. */
  road: string;
  /** How the road passes the corridor. */
  level: 'over' | 'under' | 'atGrade';
  corridor: CorridorKind;
  limits?: OsmTags;
}

/** At a crossing that is not listed, the road is on a bridge with no limit. */
// prettier-ignore
export const CROSSING_STRUCTURES: CrossingStructure[] = [
  { name: 'Pont des Tanneries', road: 'D 67', level: 'under', corridor: 'railway', limits: { maxheight: '4.3' } },
  { name: 'Pont de la Gare', road: 'D 162', level: 'under', corridor: 'railway', limits: { maxheight: '3.9' } },
  { name: 'Pont des Forges', road: 'N 162', level: 'under', corridor: 'railway', limits: { maxheight: '4.85' } },
  { name: 'Pont des Prairies', road: 'Rue des Prairies', level: 'under', corridor: 'railway', limits: { maxheight: '3.2' } },
  { name: 'Pont du Poste Électrique', road: 'Route du Poste Électrique', level: 'under', corridor: 'railway', limits: { maxheight: '4.3' } },
  { name: 'Pont de la Sablière', road: 'D 900', level: 'under', corridor: 'railway', limits: { maxheight: '4.6' } },
  { name: 'Pont de la Forêt', road: 'D 119', level: 'under', corridor: 'railway' },
  { name: 'Pont des Landes', road: 'D 137', level: 'under', corridor: 'railway' },
  { name: 'Pont de la Halte', road: 'D 948', level: 'over', corridor: 'railway', limits: { maxweight: '100' } },
  { name: 'PN 41 de Courcelay', road: 'D 775', level: 'atGrade', corridor: 'railway' },
  { name: 'PN 44 de Bélorme', road: 'D 102', level: 'atGrade', corridor: 'railway' },
  { name: 'PN 52 des Étangs', road: 'D 113', level: 'atGrade', corridor: 'railway' },
  { name: 'PN 58 des Bruyères', road: 'D 159', level: 'atGrade', corridor: 'railway' },

  { name: 'Vieux Pont', road: 'Rue du Vieux Pont', level: 'over', corridor: 'river', limits: { maxweight: '12' } },
  { name: 'Pont des Lavandières', road: 'Boulevard des Lavandières', level: 'over', corridor: 'river', limits: { maxweight: '44' } },
  { name: 'Pont de la Vallée', road: 'D 108', level: 'over', corridor: 'river', limits: { maxweight: '19' } },
  { name: 'Pont de Pontaurel', road: 'D 14', level: 'over', corridor: 'river', limits: { maxweight: '61' } },
  { name: 'Pont de Marcillé', road: 'D 28', level: 'over', corridor: 'river', limits: { maxweight: '72' } },
  { name: 'Pont du Moulin Neuf', road: 'D 124', level: 'over', corridor: 'river', limits: { maxweight: '26', maxwidth: '3.2' } },
  { name: 'Pont du Prieuré', road: 'D 171', level: 'over', corridor: 'river', limits: { maxaxleload: '9' } },
  { name: 'Pont du Tremblet', road: 'D 142', level: 'over', corridor: 'river' },

  { name: 'Pont de Chantelaie', road: 'D 948', level: 'under', corridor: 'motorway', limits: { maxheight: '4.55' } },
  { name: 'Pont des Ardoisières', road: 'D 52', level: 'under', corridor: 'motorway', limits: { maxheight: '4.2' } },
  { name: 'Pont de Champverny', road: 'D 159', level: 'under', corridor: 'motorway' },
];

export interface RoadSection {
  name: string;
  road: string;
  /** The middle of the section: one of the road's control points. */
  point: LocalPoint;
  lengthM: number;
  tags: OsmTags;
}

// prettier-ignore
export const ROAD_SECTIONS: RoadSection[] = [
  { name: 'Tunnel de la Roche', road: 'D 67', point: [11000, -9100], lengthM: 460, tags: { tunnel: 'yes', layer: '-1', maxheight: '4.4' } },
  { name: 'Tranchée couverte du Coteau', road: 'D 900', point: [-2950, -1300], lengthM: 240, tags: { tunnel: 'yes', layer: '-1' } },
  { name: 'Porte Saint-Martin', road: 'Rue Saint-Martin', point: [60, 500], lengthM: 16, tags: { tunnel: 'building_passage', maxheight: '3.4', maxwidth: '2.8' } },
  { name: 'Traversée des Étangs', road: 'D 113', point: [5600, -10500], lengthM: 180, tags: { maxwidth: '3' } },
  { name: 'Lacets du Prieuré', road: 'D 171', point: [-1500, -11000], lengthM: 600, tags: { maxlength: '15' } },
  { name: 'Péage de Chantelaie', road: 'A 815', point: [16000, 6700], lengthM: 60, tags: { 'maxheight:lanes': '2|4.8' } },
];
