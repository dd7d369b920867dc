import type { Position } from '@gabarit/core/schemas/geometry';
import type { Limits, Structure } from '@gabarit/core/schemas/structure';
import type { TeCategory } from '@gabarit/core/schemas/teSection';

interface IgnRecord {
  /** Unique within the layer, and stable across editions. */
  id: string;
  sourceUpdatedAt: string | null;
}

export interface IgnTeSection extends IgnRecord {
  category: TeCategory;
  roadName: string | null;
  coordinates: Position[];
  prescriptionIds: string[];
}

/** A structure of the TE database, which gives a point and no road. */
export interface IgnTeStructure extends IgnRecord, Pick<Structure, 'type' | 'subtype' | 'name' | 'roadName'> {
  position: Position;
  limits: Limits;
  prescriptionIds: string[];
}

/** A BD TOPO road section that carries a limit. */
export interface IgnRoadLimit extends IgnRecord {
  roadNumber: string | null;
  roadName: string | null;
  /** Negative in a tunnel, positive on a bridge. */
  level: number;
  /** A street or lane that links no two villages. */
  isLocalRoad: boolean;
  /** Traffic flows only in the order of `coordinates`. */
  isOneWay: boolean;
  coordinates: Position[];
  limits: Limits;
}

/** Each list is sorted by `id`. */
export interface IgnData {
  teSections: IgnTeSection[];
  teStructures: IgnTeStructure[];
  roadLimits: IgnRoadLimit[];
}

export const EMPTY_IGN_DATA: IgnData = { teSections: [], teStructures: [], roadLimits: [] };
