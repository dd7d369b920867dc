import type { RouteReport, RouteStructure } from '../schemas/routeCheck';
import type { Maneuver } from '../schemas/routePlan';
import type { AlertTarget } from './alertTargets';
import type { GuidanceState } from './guidanceState';

/** `series` covers a motorway's consecutive unknown clearances; `update`, a conflict that appeared while driving. */
export type AlertStage = 'far' | 'near' | 'repeat' | 'beforeTunnel' | 'series' | 'update';

export const ANNOUNCED_WARNING_CODES = ['TOLL_PLAZA', 'BARRIER', 'ACCESS_BAN'] as const;

interface Placement {
  /** Where the announced thing is. */
  distanceAlongM: number;
  /** Past this point, the announcement is stale. */
  expiryDistanceAlongM: number;
}

export interface StructureAlert extends Placement {
  type: 'structureAlert';
  stage: AlertStage;
  /** In route order. Either all are red or none is. */
  targets: AlertTarget[];
}

export interface ManeuverPrompt extends Placement {
  type: 'maneuverPrompt';
  stage: 'continue' | 'prepare' | 'execute';
  maneuver: Maneuver;
  /** The next maneuver, when it follows too closely for a timely prompt of its own. */
  chainedManeuver: Maneuver | null;
}

/** One sentence about something ahead. */
export type Announcement =
  | StructureAlert
  | ManeuverPrompt
  | (Placement & { type: 'lastJunctionWarning'; structure: RouteStructure })
  | (Placement & { type: 'reportAlert'; report: RouteReport; isNew: boolean })
  | (Placement & { type: 'roadWarning'; code: (typeof ANNOUNCED_WARNING_CODES)[number] })
  | (Placement & { type: 'prescriptionNotice' });

export type StatusEvent =
  { type: 'offRoute' | 'weakSignal' | 'arrival' } | { type: 'backOnRoute'; skippedDistanceM: number };

export interface StructurePassed {
  type: 'structurePassed';
  structure: RouteStructure;
  timestampMs: number;
}

export type GuidanceEvent = Announcement | StatusEvent | StructurePassed;

export interface GuidanceUpdate {
  state: GuidanceState;
  events: GuidanceEvent[];
}

/** An announcement that is due once, from `triggerDistanceAlongM` until it expires. */
export interface Cue {
  /** Stable when the same geometry is checked again, unless what the cue says has changed. */
  key: string;
  triggerDistanceAlongM: number;
  announcement: Announcement;
}

export function isAnnouncement(event: GuidanceEvent): event is Announcement {
  return 'expiryDistanceAlongM' in event;
}

export function isRedAlert(event: GuidanceEvent): boolean {
  return event.type === 'structureAlert' && event.targets[0].structure.severity === 'red';
}
