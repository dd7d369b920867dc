import type { IgnTeStructure } from './ignData';
import { addSourceFigures, createIgnStructure, createMergedStructure, type MergedStructure } from './mergedStructure';

/** The TE layer repeats a structure for each network: rows of one kind at one position become one structure. */
export function listTePoints(teStructures: IgnTeStructure[]): MergedStructure[] {
  const pointsByKey = new Map<string, MergedStructure>();
  for (const record of teStructures) {
    const { type, subtype, name, roadName, prescriptionIds, position } = record;
    const structure = createIgnStructure('ignTe', record, { type, subtype, name, roadName, prescriptionIds }, position);
    const key = [type, subtype, position[0].toFixed(5), position[1].toFixed(5)].join();
    const point = pointsByKey.get(key);
    if (point) {
      addSourceFigures(point, structure);
      point.absorbedIds.push(structure.id);
    } else {
      pointsByKey.set(key, { ...createMergedStructure(structure, []), isPoint: true });
    }
  }
  return [...pointsByKey.values()];
}
