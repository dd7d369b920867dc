import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Maneuver } from '@gabarit/core/schemas/routePlan';
import { ArcFlag, getEdge, getRoadClass, hasArcFlag, listNextArcs, type RoadNetwork } from '../graph/roadGraph';
import { endsAtJunction, getArcTurnAngleDeg, MAX_MEDIAN_WIDTH_M } from '../graph/turnGeometry';
import { classifyJunction, getTurnDirection, type JunctionManeuver } from './classifyJunction';
import { describeArc, describeRoad } from './describeRoad';
import { roundProgress, type RouteTrack, type TrackStep } from './routeTrack';

/** The maneuvers of a route, as data that the phone words in the user's language. */
export function buildManeuvers(graph: RoadNetwork, { steps, points }: RouteTrack): Maneuver[] {
  const [start, ...stops] = points.map((point) => ({ ...roundProgress(point), ...describeArc(graph, point.arc) }));
  const vias = stops.slice(0, -1).map((stop, index): Maneuver => ({ type: 'via', ...stop, viaNumber: index + 1 }));
  return [
    { type: 'depart', ...start },
    ...[...vias, ...listRoadManeuvers(graph, steps)].sort(compareRouteOrder),
    { type: 'arrive', ...stops[stops.length - 1] },
  ];
}

function listRoadManeuvers(graph: RoadNetwork, steps: TrackStep[]): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  for (let index = 0; index < steps.length; index++) {
    const maneuver = findManeuver(graph, steps, index);
    if (!maneuver) continue;
    const previous = maneuvers.at(-1);
    if (previous && isTurnIntoMedian(previous, maneuver)) {
      const { distanceAlongM, durationAlongS } = previous;
      maneuvers[maneuvers.length - 1] = { ...maneuver, distanceAlongM, durationAlongS };
    } else {
      maneuvers.push(maneuver);
    }
  }
  return maneuvers;
}

/** A U-turn through a median is one maneuver, which starts at the turn into the gap. */
function isTurnIntoMedian(turn: Maneuver, next: Maneuver): boolean {
  return (
    turn.type === 'turn' && next.type === 'uTurn' && next.distanceAlongM - turn.distanceAlongM <= MAX_MEDIAN_WIDTH_M
  );
}

/** The maneuver at the start of `steps[index]`. */
function findManeuver(graph: RoadNetwork, steps: TrackStep[], index: number): Maneuver | undefined {
  const step = steps[index];
  const previousStep = index > 0 ? steps[index - 1] : undefined;
  if (step.startsWithUTurn) return completeManeuver(graph, steps, index, { type: 'uTurn' });
  if (previousStep && isOnRoundabout(graph, previousStep.arc)) return undefined;
  if (isOnRoundabout(graph, step.arc)) return describeRoundabout(graph, steps, index);
  if (!previousStep || step.startM > 0 || !endsAtJunction(graph, previousStep.arc)) return undefined;
  const junctionManeuver = classifyJunction(graph, previousStep.arc, step.arc);
  return junctionManeuver && completeManeuver(graph, steps, index, junctionManeuver);
}

function completeManeuver(graph: RoadNetwork, steps: TrackStep[], index: number, maneuver: JunctionManeuver): Maneuver {
  return { ...maneuver, ...roundProgress(steps[index]), ...describeRoad(graph, steps, index) };
}

function describeRoundabout(graph: RoadNetwork, steps: TrackStep[], entryIndex: number): Maneuver | undefined {
  let exitIndex = entryIndex + 1;
  let exitNumber = 1;
  for (; exitIndex < steps.length && isOnRoundabout(graph, steps[exitIndex].arc); exitIndex++) {
    if (steps[exitIndex].startM === 0 && endsAtExit(graph, steps[exitIndex - 1].arc)) exitNumber++;
  }
  if (exitIndex === steps.length) return undefined;
  const approachArc = steps[Math.max(entryIndex - 1, 0)].arc;
  return {
    type: 'roundabout',
    ...roundProgress(steps[entryIndex]),
    ...describeRoad(graph, steps, exitIndex),
    direction: getTurnDirection(getArcTurnAngleDeg(graph, approachArc, steps[exitIndex].arc)),
    exitNumber,
    exitDistanceAlongM: roundProgress(steps[exitIndex]).distanceAlongM,
  };
}

/** A driver counts every arm that can be entered, even one that the convoy may not take, but no private driveway. */
function endsAtExit(graph: RoadNetwork, ringArc: number): boolean {
  return listNextArcs(graph, ringArc).some((arc) => {
    const isPrivateDriveway =
      getRoadClass(graph, getEdge(arc)) === 'service' && hasArcFlag(graph, arc, ArcFlag.ACCESS_BAN);
    return !isOnRoundabout(graph, arc) && !isPrivateDriveway;
  });
}

function isOnRoundabout(graph: RoadNetwork, arc: number): boolean {
  return hasArcFlag(graph, arc, ArcFlag.ROUNDABOUT);
}
