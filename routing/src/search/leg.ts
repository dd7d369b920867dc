import type { ArcRange } from '../graph/placedStructure';

/** A position and direction at which a leg can start or end. */
export interface Terminal {
  state: number;
  arc: number;
  distanceAlongM: number;
  /** Added to the cost of a leg that uses this terminal. */
  costS: number;
  /** The convoy turns round on the spot to start here. */
  isReversal?: boolean;
}

/** The path between two consecutive points of a request. */
export interface Leg {
  source: Terminal;
  target: Terminal;
  /** Includes the costs of both terminals. */
  costS: number;
  /** The first and the last can be empty. */
  ranges: ArcRange[];
}
