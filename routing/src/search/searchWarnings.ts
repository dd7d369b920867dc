import type { RouteWarning } from '@gabarit/core/schemas/routeCheck';
import { getEdge, getRoadName, type RoadNetwork } from '../graph/roadGraph';
import type { TrackStep } from '../maneuvers/routeTrack';
import { listEnteredRanges, type AvoidedRangesByArc } from './avoidedRanges';

/** The U-turns and the avoided locations that a route could not do without. */
export function listSearchWarnings(
  graph: RoadNetwork,
  steps: TrackStep[],
  avoidedRanges: AvoidedRangesByArc,
): RouteWarning[] {
  const warnings: RouteWarning[] = [];
  const usedLocationIndexes = new Set<number>();
  const addWarning = (code: RouteWarning['code'], arc: number, distanceAlongM: number): void => {
    warnings.push({ code, distanceAlongM: Math.round(distanceAlongM), roadName: getRoadName(graph, getEdge(arc)) });
  };
  for (const { arc, startM, endM, distanceAlongM, startsWithUTurn } of steps) {
    if (startsWithUTurn) addWarning('FORCED_U_TURN', arc, distanceAlongM);
    for (const range of listEnteredRanges(avoidedRanges, arc, startM, endM)) {
      if (usedLocationIndexes.has(range.locationIndex)) continue;
      usedLocationIndexes.add(range.locationIndex);
      addWarning('AVOIDED_LOCATION_USED', arc, distanceAlongM + Math.max(range.startM - startM, 0));
    }
  }
  return warnings;
}
