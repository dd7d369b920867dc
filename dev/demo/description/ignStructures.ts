// Records in IGN's own field names.
import type { WfsFeature } from '../../wfs/queryFeatures';
import type { LocalPoint } from './localPoint';
import type { PrescriptionId } from './prescriptions';

type Fields = WfsFeature['properties'];

interface TeStructure {
  name: string;
  /** Absent when the road network has a structure of that name. */
  point?: LocalPoint;
  fields: Fields;
  prescriptionIds?: PrescriptionId[];
}

const UNDERPASS = { nature: 'OA', type_de_franchissement: 'F' };
const BRIDGE = { nature: 'OA', type_de_franchissement: 'P' };

// prettier-ignore
export const TE_STRUCTURES: TeStructure[] = [
  { name: 'Pont des Tanneries', fields: { ...UNDERPASS, restriction_de_hauteur_te: 4.3, restriction_de_largeur_te: 6 } },
  { name: 'Pont des Forges', fields: { ...UNDERPASS, restriction_de_hauteur_te: 4.85, restriction_de_largeur_te: 9 } },
  { name: 'Pont de la Sablière', fields: { ...UNDERPASS, restriction_de_hauteur_te: 4.6 } },
  { name: 'Pont de Chantelaie', fields: { ...UNDERPASS, restriction_de_hauteur_te: 4.55, restriction_de_largeur_te: 7.5 } },
  { name: 'Pont de la Halte', fields: { ...BRIDGE, restriction_de_tonnage_te: 94, vigilance: 'CONSULT' }, prescriptionIds: ['bridgeCrossing'] },
  { name: 'Pont de Pontaurel', fields: { ...BRIDGE, restriction_de_tonnage_te: 61 }, prescriptionIds: ['bridgeCrossing'] },
  { name: 'PN 41 de Courcelay', fields: { nature: 'PN', passage_a_niveau_difficile: true }, prescriptionIds: ['levelCrossing'] },
  { name: 'Portique de Valmorin Nord', point: [600, 4600], fields: { nature: 'PORTIQUE', restriction_de_hauteur_te: 5.6, numero_de_la_voie: 'N 162' } },
  { name: 'Ligne électrique des Bruyères', point: [13600, -4500], fields: { nature: 'AERIEN', restriction_de_hauteur_te: 6.2, numero_de_la_voie: 'D 948' } },
  { name: 'Îlots de Villedreux', point: [-12600, -500], fields: { nature: 'RETR', restriction_de_largeur_te: 4.2, numero_de_la_voie: 'D 775' } },
];

/** BD TOPO limits on the road of the named structure. OSM gives 3.90 m for the Pont de la Gare. */
export const BD_TOPO_LIMITS: { name: string; fields: Fields }[] = [
  { name: 'Pont de la Gare', fields: { restriction_de_hauteur: 3.8, position_par_rapport_au_sol: '0' } },
  { name: 'Pont des Landes', fields: { restriction_de_hauteur: 4.1, position_par_rapport_au_sol: '0' } },
  { name: 'Pont de la Vallée', fields: { restriction_de_poids_total: 19, position_par_rapport_au_sol: '1' } },
  { name: 'Pont du Tremblet', fields: { restriction_de_poids_total: 38, position_par_rapport_au_sol: '1' } },
  { name: 'Tunnel de la Roche', fields: { restriction_de_hauteur: 4.4, position_par_rapport_au_sol: '-1' } },
];
