import { getDistanceM } from '@gabarit/core/geometry/distance';
import { measureLine, sliceLine } from '@gabarit/core/geometry/measuredLine';
import type { ConvoyCategory } from '@gabarit/core/regulation/networks';
import type { Position } from '@gabarit/core/schemas/geometry';
import { getArcCoordinates, roundPosition } from '../graph/edgeGeometry';
import type { ArcRange } from '../graph/placedStructure';
import { getArcLengthM, type RoadGraph } from '../graph/roadGraph';
import { isUTurn } from '../graph/turnGeometry';
import { getNextState } from '../graph/turnTable';
import type { Leg } from '../search/leg';
import { getTravelTimeS, SPEED_LIMITS } from '../search/speeds';

export interface RouteProgress {
  distanceAlongM: number;
  durationAlongS: number;
}

/** A non-empty range of the route, with the progress at its start. */
export interface TrackStep extends ArcRange, RouteProgress {
  startsWithUTurn: boolean;
}

export interface TrackPoint extends RouteProgress {
  position: Position;
  arc: number;
}

/** A path laid out on the ground. */
export interface RouteTrack {
  /** Two or more. Consecutive vertices differ, except in a route of length zero. */
  coordinates: Position[];
  steps: TrackStep[];
  /** One for each point of the request. */
  points: TrackPoint[];
}

export function buildRouteTrack(graph: RoadGraph, legs: Leg[], category: ConvoyCategory): RouteTrack {
  const firstRange = legs[0].ranges.find(isNonEmpty) ?? legs[0].ranges[0];
  let position = getRangeCoordinates(graph, firstRange)[0];
  let distanceAlongM = 0;
  let durationAlongS = 0;
  let startsWithUTurn = false;
  const coordinates = [position];
  const steps: TrackStep[] = [];
  const points = [{ position, arc: firstRange.arc, distanceAlongM, durationAlongS }];

  for (const leg of legs) {
    const uTurnRanges = findUTurnRanges(graph, leg);
    for (const range of leg.ranges) {
      // A U-turn into an empty range belongs to the next step.
      startsWithUTurn ||= uTurnRanges.includes(range);
      if (!isNonEmpty(range)) continue;
      const { arc, startM, endM } = range;
      steps.push({ arc, startM, endM, distanceAlongM, durationAlongS, startsWithUTurn });
      startsWithUTurn = false;
      durationAlongS += getTravelTimeS(graph, arc, endM - startM, SPEED_LIMITS[category]);
      const rangeCoordinates = getRangeCoordinates(graph, range);
      for (let index = 1; index < rangeCoordinates.length; index++) {
        const segmentLengthM = getDistanceM(position, rangeCoordinates[index]);
        if (segmentLengthM === 0) continue;
        distanceAlongM += segmentLengthM;
        position = rangeCoordinates[index];
        coordinates.push(position);
      }
    }
    points.push({ position, arc: steps.at(-1)?.arc ?? leg.target.arc, distanceAlongM, durationAlongS });
  }
  return { coordinates: coordinates.length > 1 ? coordinates : [position, position], steps, points };
}

/** Distances are reported to the decimeter, and durations to the second. */
export function roundProgress({ distanceAlongM, durationAlongS }: RouteProgress): RouteProgress {
  return { distanceAlongM: Math.round(distanceAlongM * 10) / 10, durationAlongS: Math.round(durationAlongS) };
}

function isNonEmpty({ startM, endM }: ArcRange): boolean {
  return startM < endM;
}

function findUTurnRanges(graph: RoadGraph, { source, ranges }: Leg): ArcRange[] {
  const uTurnRanges = source.isReversal ? [ranges[0]] : [];
  let { state } = source;
  for (let index = 1; index < ranges.length; index++) {
    if (isUTurn(graph, state, ranges[index - 1].arc, ranges[index].arc)) uTurnRanges.push(ranges[index]);
    state = getNextState(graph.turns, state, ranges[index].arc);
  }
  return uTurnRanges;
}

function getRangeCoordinates(graph: RoadGraph, { arc, startM, endM }: ArcRange): Position[] {
  const coordinates = getArcCoordinates(graph, arc);
  const reachesHead = endM === getArcLengthM(graph, arc);
  if (startM === 0 && reachesHead) return coordinates;
  return sliceLine(measureLine(coordinates), startM, reachesHead ? Infinity : endM).map(roundPosition);
}
