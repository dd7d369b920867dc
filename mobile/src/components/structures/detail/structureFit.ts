import { isOverheadStructure } from '@gabarit/core/conflicts/severity';
import { DIMENSIONS, type AssessedStructure, type Dimension, type Margin } from '@gabarit/core/schemas/routeCheck';
import { getPublicLimit, type DisplayedLimit } from '../structureDisplay';

/** One dimension of a structure, against the convoy. */
export interface Fit {
  /** The figure on which the convoy is judged. Null when none is known. */
  limit: DisplayedLimit | null;
  isMeasured: boolean;
  /** Absent without a convoy or a limit. */
  margin?: Margin;
}

export function getFit(structure: AssessedStructure, dimension: Dimension): Fit {
  const margin = structure.margins.find((candidate) => candidate.dimension === dimension);
  if (margin) return { limit: margin, isMeasured: margin.measurementMethod !== undefined, margin };
  const publicLimit = getPublicLimit(structure, dimension);
  const measurement = structure.measurements.find((candidate) => candidate.dimension === dimension);
  if (publicLimit || !measurement) return { limit: publicLimit, isMeasured: false };
  return { limit: { dimension, limit: measurement.valueM }, isMeasured: true };
}

/** The dimensions that have something to draw, starting with the one that decides the severity. */
export function listDrawableDimensions(structure: AssessedStructure): Dimension[] {
  const decisiveDimension = structure.severity === 'unknown' ? 'height' : structure.margins.at(0)?.dimension;
  const knownDimensions = DIMENSIONS.filter(
    (dimension) => getFit(structure, dimension).limit || (dimension === 'height' && isOverheadStructure(structure)),
  );
  return [...new Set(decisiveDimension ? [decisiveDimension, ...knownDimensions] : knownDimensions)];
}
