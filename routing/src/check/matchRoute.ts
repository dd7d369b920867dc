// Finds the arcs under a route's geometry, with no help from the search. A geometry from this graph repeats the arcs'
// vertices, so it is followed from node to node. Any other stretch goes to the tolerant matcher.
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { findSegmentIndex, projectOntoLineSegment, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { interpolatePosition, projectOntoSegment } from '@gabarit/core/geometry/segment';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { COORDINATE_UNITS_PER_DEGREE, getDistanceAlongArcM } from '../graph/edgeGeometry';
import {
  getArcLengthM,
  getEdge,
  getForwardArc,
  getOppositeArc,
  isForwardArc,
  isTraversable,
  listOutgoingArcs,
  type RoadNetwork,
} from '../graph/roadGraph';
import { searchSpatialIndex } from '../graph/spatialIndex';
import { getEdgeLine, type EdgeLineCache } from '../matching/edgeLines';
import { getOverlapM, mergeIntervals, type Interval } from '../matching/interval';
import { matchLine, type LineMatch, type MatchedRange } from '../matching/matchLine';
import { segmentTouchesBox } from '../matching/planarSegment';

/** Both admit a geometry whose coordinates were rounded to six decimals. */
const MAX_EXACT_OFFSET_M = 0.15;
const MAX_EXACT_OFFSET_UNITS = 6;

const SAMPLING_OPTIONS = { stepM: 15, maxOffsetM: 20, maxAngleDeg: 50 };
const WRONG_WAY_PENALTY_M = 10;

/** The tolerant matcher also reads this much on each side of its stretch, to know which road leads there. */
const CONTEXT_LENGTH_M = 50;

/** After a segment that is not the graph's, the exact match is tried again this much farther on. */
const RETRY_DISTANCE_M = 200;

/** A shorter segment has no reliable direction. */
const MIN_SEGMENT_LENGTH_M = 0.3;

export interface RouteMatch extends LineMatch {
  /** The stretches whose vertices are not the graph's. */
  inexactStretches: Interval[];
}

function getSegmentCount({ firstVertices }: RoadNetwork, arc: number): number {
  return firstVertices[getEdge(arc) + 1] - firstVertices[getEdge(arc)] - 1;
}

/** Whether the vertices after `startIndex` are those of `arc`. */
function repeatsArc(graph: RoadNetwork, arc: number, coordinates: readonly Position[], startIndex: number): boolean {
  const segmentCount = getSegmentCount(graph, arc);
  if (startIndex + segmentCount >= coordinates.length) return false;
  for (let step = 1; step <= segmentCount; step++) {
    const vertex = graph.firstVertices[getEdge(arc)] + (isForwardArc(arc) ? step : segmentCount - step);
    const position = coordinates[startIndex + step];
    const lngOffset = position[0] * COORDINATE_UNITS_PER_DEGREE - graph.vertexCoordinates[2 * vertex];
    const latOffset = position[1] * COORDINATE_UNITS_PER_DEGREE - graph.vertexCoordinates[2 * vertex + 1];
    if (Math.max(Math.abs(lngOffset), Math.abs(latOffset)) > MAX_EXACT_OFFSET_UNITS) return false;
  }
  return true;
}

/** The index of the first segment of `vertices` that contains both `ends`, or -1. `box` lies between them. */
function findContainingSegment(vertices: readonly Position[], ends: Position[], box: BoundingBox): number {
  for (let index = 0; index < vertices.length - 1; index++) {
    if (!segmentTouchesBox(vertices[index], vertices[index + 1], box)) continue;
    const [start, end] = vertices.slice(index, index + 2);
    if (ends.every((position) => projectOntoSegment(position, start, end).offsetM <= MAX_EXACT_OFFSET_M)) return index;
  }
  return -1;
}

/** Finds one segment of the line inside a segment of an edge, as at the route's start, its vias and its end. */
function locateSegment(
  graph: RoadNetwork,
  line: MeasuredLine,
  index: number,
  edgeLines: EdgeLineCache,
): MatchedRange[] {
  const ends = line.coordinates.slice(index, index + 2);
  const box = getBoundingBoxAround(interpolatePosition(ends[0], ends[1], 0.5), MAX_EXACT_OFFSET_M);
  const ranges: MatchedRange[] = [];
  for (const edge of searchSpatialIndex(graph.edgeIndex, box)) {
    const edgeLine = getEdgeLine(graph, edge, edgeLines);
    const segmentIndex = findContainingSegment(edgeLine.coordinates, ends, box);
    if (segmentIndex < 0) continue;
    const distancesM = ends.map((end) => projectOntoLineSegment(edgeLine, segmentIndex, end).distanceAlongM);
    const arc = distancesM[0] < distancesM[1] ? getForwardArc(edge) : getOppositeArc(getForwardArc(edge));
    const [startM, endM] = distancesM.map((distanceM) => getDistanceAlongArcM(graph, arc, distanceM));
    ranges.push({
      arc,
      startM,
      endM,
      lineStartM: line.distancesAlongM[index],
      lineEndM: line.distancesAlongM[index + 1],
    });
  }
  return ranges;
}

/** The arcs after `range` that the line follows whole. There are two only where OSM has duplicate ways. */
function listRepeatedArcs(graph: RoadNetwork, line: MeasuredLine, index: number, range?: MatchedRange): number[] {
  if (!range || getArcLengthM(graph, range.arc) - range.endM > MIN_SEGMENT_LENGTH_M) return [];
  return listOutgoingArcs(graph, graph.arcHeads[range.arc]).filter((arc) =>
    repeatsArc(graph, arc, line.coordinates, index),
  );
}

function matchExactly(graph: RoadNetwork, line: MeasuredLine): LineMatch {
  const { distancesAlongM } = line;
  const ranges: MatchedRange[] = [];
  const gaps: Interval[] = [];
  const edgeLines: EdgeLineCache = new Map();
  let previousRange: MatchedRange | undefined;
  for (let index = 0; index < line.coordinates.length - 1;) {
    const lineStartM = distancesAlongM[index];
    const arcs = listRepeatedArcs(graph, line, index, previousRange);
    for (const arc of arcs) {
      const lineEndM = distancesAlongM[index + getSegmentCount(graph, arc)];
      previousRange = { arc, startM: 0, endM: getArcLengthM(graph, arc), lineStartM, lineEndM };
      ranges.push(previousRange);
    }
    if (arcs.length === 0 && distancesAlongM[index + 1] - lineStartM >= MIN_SEGMENT_LENGTH_M) {
      const segmentRanges = locateSegment(graph, line, index, edgeLines);
      ranges.push(...segmentRanges);
      previousRange = segmentRanges.at(-1);
      if (!previousRange) {
        index = findSegmentIndex(line, lineStartM + RETRY_DISTANCE_M);
        gaps.push({ startM: lineStartM, endM: distancesAlongM[index + 1] });
      }
    }
    index += arcs.length > 0 ? getSegmentCount(graph, arcs[arcs.length - 1]) : 1;
  }
  return { ranges, gaps };
}

function matchTolerantly(graph: RoadNetwork, line: MeasuredLine, stretch: Interval): LineMatch {
  const context = {
    startM: Math.max(0, stretch.startM - CONTEXT_LENGTH_M),
    endM: Math.min(line.lengthM, stretch.endM + CONTEXT_LENGTH_M),
  };
  const { ranges, gaps } = matchLine(
    graph,
    line,
    { ...SAMPLING_OPTIONS, getPenaltyM: ({ arc }) => (isTraversable(graph, arc) ? 0 : WRONG_WAY_PENALTY_M) },
    context,
  );
  return {
    ranges: ranges.filter(({ lineStartM, lineEndM }) => lineStartM <= stretch.endM && lineEndM >= stretch.startM),
    gaps: gaps.filter((gap) => getOverlapM(gap, stretch) > 0),
  };
}

/** The ranges are in route order. */
export function matchRoute(graph: RoadNetwork, line: MeasuredLine): RouteMatch {
  const exactMatch = matchExactly(graph, line);
  const inexactStretches = mergeIntervals(exactMatch.gaps, 2 * CONTEXT_LENGTH_M);
  const tolerantMatches = inexactStretches.map((stretch) => matchTolerantly(graph, line, stretch));
  return {
    ranges: exactMatch.ranges
      .concat(tolerantMatches.flatMap(({ ranges }) => ranges))
      .sort((left, right) => left.lineStartM - right.lineStartM),
    gaps: tolerantMatches.flatMap(({ gaps }) => gaps),
    inexactStretches,
  };
}
