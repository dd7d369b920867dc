import { LIMIT_FIELDS } from '@gabarit/core/conflicts/margin';
import { isOverheadStructure, SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import { DIMENSIONS, type AssessedStructure, type Dimension, type Margin } from '@gabarit/core/schemas/routeCheck';
import type { Limits, Structure } from '@gabarit/core/schemas/structure';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../services/i18n/formatter';
import type { IconName } from '../ui/Icon';

export type DisplayedStructure = Structure & Partial<Pick<AssessedStructure, 'severity' | 'margins'>>;
export type DisplayedLimit = Pick<Margin, 'dimension' | 'limit' | 'isUpperBound'>;
type PublicLimits = Limits & Pick<Structure, 'isBelowSigningHeight' | 'laneHeightsM'>;

/** The lowest signed lane stands for a structure whose only heights are by lane. */
export function getPublicLimit(structure: PublicLimits, dimension: Dimension): DisplayedLimit | null {
  const limit = structure[LIMIT_FIELDS[dimension]];
  if (limit !== null) return { dimension, limit };
  if (dimension !== 'height') return null;
  if (structure.isBelowSigningHeight) return { dimension, limit: SIGNING_HEIGHT_M, isUpperBound: true };
  const laneHeightsM = structure.laneHeightsM?.filter((heightM) => heightM !== null) ?? [];
  return laneHeightsM.length > 0 ? { dimension, limit: Math.min(...laneHeightsM) } : null;
}

/** The limit on a structure's sign or pin: the worst for the convoy, or else the first one known. */
export function getDisplayedLimit(structure: DisplayedStructure): DisplayedLimit | null {
  if (structure.severity === 'unknown') return null;
  if (structure.margins?.length) return structure.margins[0];
  for (const dimension of DIMENSIONS) {
    const limit = getPublicLimit(structure, dimension);
    if (limit) return limit;
  }
  const measurement = structure.measurements.at(0);
  return measurement ? { dimension: measurement.dimension, limit: measurement.valueM } : null;
}

/** Stands for a structure that has no limit to show. */
export function getStructureIcon(structure: Structure): IconName {
  if (structure.subtype === 'levelCrossing') return 'train';
  return isOverheadStructure(structure) ? 'help' : 'bridge';
}

export function getStructureTypeLabel({ type, subtype }: Pick<Structure, 'type' | 'subtype'>, t: TFunction): string {
  return t(`common.structureTypes.${subtype ?? type}`);
}

export function getStructureTitle(structure: Structure, t: TFunction): string {
  return structure.name ?? structure.roadName ?? getStructureTypeLabel(structure, t);
}

/** What the title leaves out of a structure's type and road. */
export function listStructureQualifiers(structure: Structure, t: TFunction): (string | null)[] {
  const title = getStructureTitle(structure, t);
  const qualifiers = [getStructureTypeLabel(structure, t), structure.roadName].filter((text) => text !== title);
  // A road number such as "D 162" stays on one line.
  return qualifiers.map((text) => text && text.replace(/ (?=\d)/g, '\u00A0'));
}

export function formatLimit({ dimension, limit, isUpperBound }: DisplayedLimit, formatter: Formatter): string {
  return `${isUpperBound ? '<' : ''}${formatter.formatDimension(dimension, limit)}`;
}

/** Such as ["Height 4.30 m", "Weight 72 t"]. */
export function listLimitTexts(limits: PublicLimits, t: TFunction, formatter: Formatter): string[] {
  return DIMENSIONS.flatMap((dimension) => getPublicLimit(limits, dimension) ?? []).map(
    (limit) => `${t(`common.dimensions.${limit.dimension}`)}\u00A0${formatLimit(limit, formatter)}`,
  );
}
