// Decides which structures govern a route. Invariant: a structure within 25 m is a pass unless the route there is
// matched onto another road, or onto the direction that the structure does not govern.
import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import type { IndexedLine } from '@gabarit/core/geometry/indexedLine';
import type { TravelDirection } from '@gabarit/core/schemas/routeCheck';
import { getEdgeCoordinates } from '../graph/edgeGeometry';
import { appendToGroup } from '../graph/grouping';
import { getOppositeArc, isTraversable } from '../graph/roadGraph';
import { listArcSpans, type ArcSpan } from '../graph/structureTable';
import { getOverlapM, intersectsAny, type Interval } from '../matching/interval';
import { getLineDistanceM, getOppositeRange, type MatchedRange } from '../matching/matchLine';
import type { Snapshot } from '../snapshot/snapshot';
import { findBufferPassesM } from './bufferPasses';
import { FootprintKind, type CheckData, type FootprintTable } from './checkData';
import type { RouteMatch } from './matchRoute';
import { findApproaches, searchShapes, type Approach, type LineChunk } from './shapeTable';

/** A limit that pauses for a roundabout or a short bridge is still one pass. */
const MAX_PASS_GAP_M = 100;

/** Span ends are stored as 32-bit floats. */
const SPAN_TOLERANCE_M = 0.2;

/** A geometry from elsewhere may be on a road that the graph lacks, when it runs this close and this parallel to it. */
const MAX_SAME_ROAD_OFFSET_M = 8;
const MAX_SAME_ROAD_ANGLE_DEG = 20;

export interface MatchedRoute extends RouteMatch {
  line: IndexedLine;
  chunks: LineChunk[];
}

/** One stretch of the route inside a structure. */
export interface Pass extends Interval {
  direction?: TravelDirection;
  overheadDistancesM?: number[];
  /** The arc on which the pass ends, where the route is matched. */
  arc?: number;
}

/** Both maps are keyed by structure index. */
export interface StructurePasses {
  passes: Map<number, Pass[]>;
  /** The closest approach to each limit on another road. */
  adjacentApproaches: Map<number, Approach>;
}

/** A geometry that runs against a one-way road meets the structures of the permitted direction. */
function listGoverningSpans({ graph, structures }: Snapshot, arc: number): ArcSpan[] {
  if (isTraversable(graph, arc)) return listArcSpans(structures, arc);
  return listArcSpans(structures, getOppositeArc(arc)).map((span) => ({
    ...getOppositeRange(graph, span),
    structureIndex: span.structureIndex,
    direction: 'unknown',
    overheadDistancesM: [],
  }));
}

/** A route that starts or ends where a limited stretch ends or starts has not driven it. */
function drivesSpan(range: MatchedRange, span: ArcSpan): boolean {
  const isPoint = span.endM - span.startM <= SPAN_TOLERANCE_M;
  return getOverlapM(range, span) >= (isPoint ? -SPAN_TOLERANCE_M : SPAN_TOLERANCE_M);
}

function addSpanPasses(snapshot: Snapshot, range: MatchedRange, passes: Map<number, Pass[]>): void {
  for (const span of listGoverningSpans(snapshot, range.arc)) {
    if (!drivesSpan(range, span)) continue;
    appendToGroup(passes, span.structureIndex, {
      startM: getLineDistanceM(range, span.startM),
      endM: getLineDistanceM(range, span.endM),
      direction: span.direction,
      overheadDistancesM: span.overheadDistancesM
        .filter((distanceM) => getOverlapM(range, { startM: distanceM, endM: distanceM }) >= -SPAN_TOLERANCE_M)
        .map((distanceM) => getLineDistanceM(range, distanceM)),
      arc: range.arc,
    });
  }
}

function isDoubtfulApproach(route: MatchedRoute, footprintKind: number, approach: Approach): boolean {
  if (intersectsAny(route.gaps, approach)) return true;
  return (
    footprintKind === FootprintKind.OFF_GRAPH_ROAD &&
    approach.offsetM <= MAX_SAME_ROAD_OFFSET_M &&
    approach.angleDeg <= MAX_SAME_ROAD_ANGLE_DEG &&
    intersectsAny(route.inexactStretches, approach)
  );
}

function addRoadApproaches(
  footprints: FootprintTable,
  footprint: number,
  route: MatchedRoute,
  chunk: LineChunk,
  { passes, adjacentApproaches }: StructurePasses,
): void {
  const structureIndex = footprints.structureIndexes[footprint];
  const kind = footprints.kinds[footprint];
  const canBeAdjacent = kind !== FootprintKind.UNLIMITED_ROAD && !passes.has(structureIndex);
  if (!canBeAdjacent && !intersectsAny(route.inexactStretches, chunk)) return;

  for (const approach of findApproaches(footprints, footprint, route.line, chunk, STRUCTURE_BUFFER_M)) {
    if (isDoubtfulApproach(route, kind, approach)) {
      appendToGroup(passes, structureIndex, approach);
    } else if (canBeAdjacent && approach.offsetM < (adjacentApproaches.get(structureIndex)?.offsetM ?? Infinity)) {
      adjacentApproaches.set(structureIndex, approach);
    }
  }
}

/** The geometry alone decides on a point. Its spans, which serve the search, only give each pass a direction. */
function setPointPasses(
  footprints: FootprintTable,
  footprint: number,
  line: IndexedLine,
  passes: Map<number, Pass[]>,
): void {
  const structureIndex = footprints.structureIndexes[footprint];
  const pointPasses = findBufferPassesM(line, getEdgeCoordinates(footprints, footprint)[0]).map((distanceM) => {
    const pass = { startM: distanceM, endM: distanceM };
    const spanPass = passes.get(structureIndex)?.find((other) => getOverlapM(other, pass) >= -SPAN_TOLERANCE_M);
    return { direction: spanPass?.direction, ...pass };
  });
  if (pointPasses.length > 0) passes.set(structureIndex, pointPasses);
  else passes.delete(structureIndex);
}

function addNearbyStructures(footprints: FootprintTable, route: MatchedRoute, result: StructurePasses): void {
  const pointFootprints = new Set<number>();
  for (const chunk of route.chunks) {
    for (const footprint of searchShapes(footprints, chunk)) {
      if (footprints.kinds[footprint] === FootprintKind.POINT) pointFootprints.add(footprint);
      else addRoadApproaches(footprints, footprint, route, chunk, result);
    }
  }
  for (const footprint of pointFootprints) setPointPasses(footprints, footprint, route.line, result.passes);
}

function mergePasses(passes: Pass[]): Pass[] {
  const mergedPasses: Pass[] = [];
  for (const pass of passes.sort((left, right) => left.startM - right.startM)) {
    const previous = mergedPasses.at(-1);
    const hasTurnedBack = pass.arc !== undefined && previous?.arc === getOppositeArc(pass.arc);
    if (!previous || hasTurnedBack || pass.startM - previous.endM > MAX_PASS_GAP_M) {
      mergedPasses.push(pass);
      continue;
    }
    previous.endM = Math.max(previous.endM, pass.endM);
    previous.direction ??= pass.direction;
    previous.overheadDistancesM = [...(previous.overheadDistancesM ?? []), ...(pass.overheadDistancesM ?? [])];
    previous.arc = pass.arc;
  }
  return mergedPasses;
}

export function findStructurePasses(snapshot: Snapshot<CheckData>, route: MatchedRoute): StructurePasses {
  const result: StructurePasses = { passes: new Map(), adjacentApproaches: new Map() };
  for (const range of route.ranges) addSpanPasses(snapshot, range, result.passes);
  addNearbyStructures(snapshot.extension.footprints, route, result);
  for (const [structureIndex, passes] of result.passes) {
    result.passes.set(structureIndex, mergePasses(passes));
    result.adjacentApproaches.delete(structureIndex);
  }
  return result;
}
