import type { Maneuver } from '@gabarit/core/schemas/routePlan';
import { ArcFlag, getEdge, getRoadLabel, hasArcFlag, isForwardArc, type RoadNetwork } from '../graph/roadGraph';
import type { TrackStep } from './routeTrack';

/** The unnamed flare of a junction is at most this long. */
export const FLARE_LENGTH_M = 60;

export type RoadDescription = Pick<Maneuver, 'roadName' | 'roadNumber' | 'destination'>;

/** Describes the road that starts at `steps[startIndex]`. An unnamed ramp or flare takes the name of the next road. */
export function describeRoad(graph: RoadNetwork, steps: TrackStep[], startIndex: number): RoadDescription {
  let destination: string | undefined;
  for (let index = startIndex; index < steps.length; index++) {
    const { arc, startM, endM, distanceAlongM } = steps[index];
    const description = describeArc(graph, arc);
    destination ??= description.destination;
    if (description.roadName ?? description.roadNumber) return { ...description, destination };
    const coveredDistanceM = distanceAlongM + endM - startM - steps[startIndex].distanceAlongM;
    if (!hasArcFlag(graph, arc, ArcFlag.LINK) && coveredDistanceM > FLARE_LENGTH_M) break;
  }
  return { roadName: null, destination };
}

export function describeArc(graph: RoadNetwork, arc: number): RoadDescription {
  const label = getRoadLabel(graph, getEdge(arc));
  const destination = isForwardArc(arc) ? label.forwardDestination : label.backwardDestination;
  return { roadName: label.name ?? null, roadNumber: label.number, destination };
}
