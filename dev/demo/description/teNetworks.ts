import type { TeCategory } from '@gabarit/core/schemas/teSection';
import type { PrescriptionId } from './prescriptions';

export interface TeItinerary {
  /** The road's number, or its name if it has none. The motorway includes its ramps. */
  road: string;
  /** Restricts the itinerary to the part of a numbered road that has this name. */
  name?: string;
  networks: TeCategory[];
  prescriptionIds: PrescriptionId[];
}

/** The first itinerary that matches a way applies. */
// prettier-ignore
export const TE_ITINERARIES: TeItinerary[] = [
  { road: 'N 162', name: 'Rocade Est', networks: ['TE120'], prescriptionIds: ['nationalRoadNotice', 'ringRoadHours'] },
  { road: 'N 162', networks: ['TE120', '2TE48'], prescriptionIds: ['nationalRoadNotice'] },
  { road: 'D 23', name: 'Route de Louvancé', networks: ['TE120'], prescriptionIds: ['departmentNotice'] },
  { road: 'A 815', networks: ['TE94', '1TE'], prescriptionIds: ['motorwayNotice', 'tollPlaza'] },
  { road: 'D 900', networks: ['TE94'], prescriptionIds: ['departmentNotice', 'ringRoadHours'] },
  { road: 'D 323', name: 'Avenue du Levant', networks: ['TE94'], prescriptionIds: ['townEscort'] },
  { road: 'D 775', networks: ['TE72'], prescriptionIds: ['departmentNotice', 'marketDay'] },
  { road: 'D 948', networks: ['TE72'], prescriptionIds: ['departmentNotice'] },
  { road: 'Boulevard de l’Industrie', networks: ['TE72'], prescriptionIds: ['townEscort'] },
  { road: 'D 23', networks: ['2TE48'], prescriptionIds: ['departmentNotice'] },
  { road: 'D 28', networks: ['2TE48', '1TE'], prescriptionIds: ['departmentNotice'] },
  { road: 'Boulevard de la Gare', networks: ['2TE48'], prescriptionIds: ['townEscort'] },
  { road: 'D 323', networks: ['2TE48'], prescriptionIds: ['townEscort'] },
  { road: 'D 14', networks: ['1TE'], prescriptionIds: ['departmentNotice'] },
  { road: 'D 67', networks: ['1TE'], prescriptionIds: ['departmentNotice'] },
  { road: 'Boulevard des Remparts', networks: ['1TE'], prescriptionIds: ['townEscort'] },
  { road: 'D 162', name: 'Avenue de l’Europe', networks: ['1TE'], prescriptionIds: ['townEscort', 'trolleybusWires'] },
];
