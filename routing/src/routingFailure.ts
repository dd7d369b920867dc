import { MAX_LINE_VERTEX_COUNT } from '@gabarit/core/schemas/geometry';
import { ArcFlag, hasArcFlag, type RoadNetwork } from './graph/roadGraph';
import type { Terminal } from './search/leg';
import { MAX_SNAP_DISTANCE_M } from './search/snapPoint';

/** Why a request has no route. It is a value, not an Error, so that it crosses a thread boundary whole. */
export interface RoutingFailure {
  code: 'POINT_OFF_ROAD' | 'NO_ROUTE' | 'INVALID_INPUT';
  message: string;
  pointIndex?: number;
}

export function describeOversizedRoute(vertexCount: number): RoutingFailure {
  const message = `The route through points has ${vertexCount} vertices; expected at most ${MAX_LINE_VERTEX_COUNT}`;
  return { code: 'INVALID_INPUT', message };
}

export function describeOffRoadPoint(pointIndex: number): RoutingFailure {
  const message = `points[${pointIndex}] is more than ${MAX_SNAP_DISTANCE_M} m from any imported road`;
  return { code: 'POINT_OFF_ROAD', message, pointIndex };
}

/** Names the start of the leg if only that is cut off from the main network, and otherwise its end. */
export function describeUnreachableLeg(graph: RoadNetwork, terminals: Terminal[][], legIndex: number): RoutingFailure {
  const isCutOff = (index: number): boolean =>
    terminals[index].every(({ arc }) => hasArcFlag(graph, arc, ArcFlag.ISOLATED));
  const pointIndex = isCutOff(legIndex) && !isCutOff(legIndex + 1) ? legIndex : legIndex + 1;
  return { code: 'NO_ROUTE', message: `No road leads from points[${legIndex}] to points[${legIndex + 1}]`, pointIndex };
}
