import { LIMIT_FIELDS } from '@gabarit/core/conflicts/margin';
import { isOverheadStructure, SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import { DIMENSIONS, type AssessedStructure, type Margin } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { TFunction } from 'i18next';
import type { IconName } from '../ui/Icon';

export type DisplayedStructure = Structure & Partial<Pick<AssessedStructure, 'severity' | 'margins'>>;
export type DisplayedLimit = Pick<Margin, 'dimension' | 'limit' | 'isUpperBound'>;

/** The limit on a structure's sign or pin: the worst for the convoy, or else the first one known. */
export function getDisplayedLimit(structure: DisplayedStructure): DisplayedLimit | null {
  if (structure.severity === 'unknown') return null;
  if (structure.margins?.length) return structure.margins[0];
  if (structure.isBelowSigningHeight && structure.maxHeightM === null) {
    return { dimension: 'height', limit: SIGNING_HEIGHT_M, isUpperBound: true };
  }
  for (const dimension of DIMENSIONS) {
    const limit = structure[LIMIT_FIELDS[dimension]];
    if (limit !== null) return { dimension, limit };
  }
  const measurement = structure.measurements.at(0);
  return measurement ? { dimension: measurement.dimension, limit: measurement.valueM } : null;
}

/** Stands for a structure that has no limit to show. */
export function getStructureIcon(structure: Structure): IconName {
  if (structure.subtype === 'levelCrossing') return 'train';
  return isOverheadStructure(structure) ? 'help' : 'git-commit-outline';
}

export function getStructureTypeLabel({ type, subtype }: Pick<Structure, 'type' | 'subtype'>, t: TFunction): string {
  return t(`common.structureTypes.${subtype ?? type}`);
}

export function getStructureTitle(structure: Structure, t: TFunction): string {
  return structure.name ?? structure.roadName ?? getStructureTypeLabel(structure, t);
}
