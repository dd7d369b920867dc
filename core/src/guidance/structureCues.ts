import { MOTORWAY_CLEARANCE_M } from '../conflicts/severity';
import type { Convoy } from '../schemas/convoy';
import { isConflict, listDistinctRedTargets, resumesLimit, type AlertTarget } from './alertTargets';
import type { AlertStage, Cue } from './guidanceEvent';
import type { Stretch } from './stretch';
import { advanceBeforeTunnel, findTunnel } from './tunnels';

export interface AlertDistances {
  farAlertDistanceM: number;
  nearAlertDistanceM: number;
}

export const DEFAULT_ALERT_DISTANCES: AlertDistances = { farAlertDistanceM: 1_000, nearAlertDistanceM: 300 };

/** Structures within this distance of the first share its sentence. */
const MAX_GROUP_LENGTH_M = 250;

/** A series ends at these lengths, so that its announcement is still remembered at its last bridge. */
const MAX_SERIES_LENGTH_M = 80_000;
const MAX_SERIES_GAP_M = 20_000;

/** A far alert this close to the near one would be the same sentence twice. */
const MIN_STAGE_SPACING_M = 100;

const LAST_JUNCTION_LEAD_M = 600;

function createAlertCue(stage: AlertStage, targets: AlertTarget[], triggerM: number, expiryM: number): Cue {
  const contents = targets.map(({ key, structure }) =>
    isConflict(structure) ? `${key}=${structure.margins.at(0)?.limit}` : key,
  );
  return {
    key: `${stage}:${stage === 'series' ? contents[0] : contents.join()}`,
    triggerDistanceAlongM: triggerM,
    announcement: {
      type: 'structureAlert',
      stage,
      targets,
      distanceAlongM: targets[0].distanceAlongM,
      expiryDistanceAlongM: expiryM,
    },
  };
}

function getExitDistanceAlongM(targets: AlertTarget[]): number {
  return Math.max(...targets.map((target) => target.exitDistanceAlongM));
}

function extendsSeries(series: AlertTarget[], { distanceAlongM }: AlertTarget): boolean {
  return (
    series.length === 0 ||
    (distanceAlongM - series[0].distanceAlongM <= MAX_SERIES_LENGTH_M &&
      distanceAlongM - series[series.length - 1].distanceAlongM <= MAX_SERIES_GAP_M)
  );
}

/** The runs of two or more unknown clearances on motorways and trunk roads. */
function listSeries(targets: AlertTarget[], convoy: Convoy | null): AlertTarget[][] {
  if (convoy && convoy.heightM > MOTORWAY_CLEARANCE_M) return [];
  const allSeries: AlertTarget[][] = [[]];
  for (const target of targets) {
    const series = allSeries[allSeries.length - 1];
    if (!target.structure.isOnMotorway) allSeries.push([]);
    else if (target.structure.severity !== 'unknown') continue;
    else if (extendsSeries(series, target)) series.push(target);
    else allSeries.push([target]);
  }
  return allSeries.filter((series) => series.length > 1);
}

function extendsGroup(group: AlertTarget[], target: AlertTarget): boolean {
  const isNearby = target.distanceAlongM - group[0].distanceAlongM <= MAX_GROUP_LENGTH_M;
  return isNearby || resumesLimit(group[group.length - 1], target);
}

function groupNearbyTargets(targets: AlertTarget[]): AlertTarget[][] {
  const groups: AlertTarget[][] = [];
  for (const target of targets) {
    const group = groups.at(-1);
    if (!group || !extendsGroup(group, target)) groups.push([target]);
    else if (!group.some(({ structure }) => structure === target.structure)) group.push(target);
  }
  return groups;
}

/**
 * Replaces the alerts that fall due in a tunnel, where no fix arrives, with one before its entrance. A conflict gets it
 * when either alert is lost, another structure when both are.
 */
function listTunnelCues(group: AlertTarget[], triggersM: number[], tunnels: Stretch[]): Cue[] {
  const [farTunnel, nearTunnel] = triggersM.map((triggerM) => findTunnel(tunnels, triggerM));
  const tunnel = farTunnel ?? nearTunnel;
  const hasConflict = group.some(({ structure }) => isConflict(structure));
  if (!tunnel || (!hasConflict && farTunnel !== nearTunnel)) return [];
  const [farTriggerM, nearTriggerM] = triggersM;
  if (farTunnel) return [createAlertCue('beforeTunnel', group, tunnel.startM, farTriggerM - 1)];
  const followsFarAlert = tunnel.startM - farTriggerM < MIN_STAGE_SPACING_M;
  return followsFarAlert ? [] : [createAlertCue('beforeTunnel', group, tunnel.startM, nearTriggerM - 1)];
}

function listGroupCues(group: AlertTarget[], distances: AlertDistances, tunnels: Stretch[]): Cue[] {
  const farTriggerM = group[0].distanceAlongM - distances.farAlertDistanceM;
  const nearTriggerM = group[0].distanceAlongM - distances.nearAlertDistanceM;
  return [
    createAlertCue('far', group, farTriggerM, nearTriggerM - MIN_STAGE_SPACING_M),
    createAlertCue('near', group, nearTriggerM, getExitDistanceAlongM(group)),
    ...listTunnelCues(group, [farTriggerM, nearTriggerM], tunnels),
  ];
}

/** A red conflict never shares a sentence with a milder structure, so that nothing delays or dilutes it. */
export function listStructureCues(
  targets: AlertTarget[],
  convoy: Convoy | null,
  distances: AlertDistances,
  tunnels: Stretch[],
): Cue[] {
  const allSeries = listSeries(targets, convoy);
  const seriesTargets = new Set(allSeries.flat());
  const groups = [
    ...groupNearbyTargets(targets.filter((target) => target.structure.severity === 'red')),
    ...groupNearbyTargets(
      targets.filter((target) => target.structure.severity !== 'red' && !seriesTargets.has(target)),
    ),
  ];
  const seriesCues = allSeries.map((series) => {
    const triggerM = advanceBeforeTunnel(tunnels, series[0].distanceAlongM - distances.farAlertDistanceM);
    return createAlertCue('series', series, triggerM, getExitDistanceAlongM(series));
  });
  return [...groups.flatMap((group) => listGroupCues(group, distances, tunnels)), ...seriesCues];
}

/** One warning per junction, about the first red conflict beyond it. */
export function listLastJunctionCues(targets: AlertTarget[], tunnels: Stretch[]): Cue[] {
  const cuesByJunction = new Map<number, Cue>();
  for (const { key, structure } of listDistinctRedTargets(targets)) {
    const junctionM = structure.lastJunctionDistanceAlongM;
    if (junctionM === null || cuesByJunction.has(junctionM)) continue;
    cuesByJunction.set(junctionM, {
      key: `junction:${key}`,
      triggerDistanceAlongM: advanceBeforeTunnel(tunnels, junctionM - LAST_JUNCTION_LEAD_M),
      announcement: {
        type: 'lastJunctionWarning',
        structure,
        distanceAlongM: junctionM,
        expiryDistanceAlongM: junctionM,
      },
    });
  }
  return [...cuesByJunction.values()];
}
