import type { TravelDirection } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';

/** A public structure, without the fields that the database maintains. */
export type GraphStructure = Omit<Structure, 'source' | 'measurements' | 'updatedAt'>;

/** A part of an arc, measured from the arc's start. A point has `startM` equal to `endM`. */
export interface ArcRange {
  arc: number;
  startM: number;
  endM: number;
}

/** Where a structure governs one arc. It governs no arc on which it has no span. */
export interface StructureSpan extends ArcRange {
  /** Relative to the structure, so that passages in the same direction can be compared. */
  direction: TravelDirection;
  /** The start of each underpass and tunnel inside a height limit, from the arc's start. */
  overheadDistancesM?: number[];
}

/** A road whose limits differ by direction has one structure for each direction. */
export interface PlacedStructure {
  structure: GraphStructure;
  spans: StructureSpan[];
}
