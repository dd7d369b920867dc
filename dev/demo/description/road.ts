import type { LocalPoint } from './localPoint';

export type OsmTags = Record<string, string>;

export interface Road {
  tags: OsmTags;
  /** The road curves through these points, towns and roundabouts. Roads that share one meet there. */
  points: (LocalPoint | { center: LocalPoint })[];
  /** No generated street or lane joins an isolated road. */
  isIsolated?: boolean;
}
