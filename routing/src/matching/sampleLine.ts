import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getMetersPerLongitudeDegree, RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import { getPositionAlong, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { getForwardArc, getOppositeArc, type RoadNetwork } from '../graph/roadGraph';
import { searchSpatialIndex } from '../graph/spatialIndex';
import { getEdgeLine, type EdgeLineCache } from './edgeLines';
import type { Interval } from './interval';
import { segmentTouchesBox, toAxisFrame, toPlanarSegment, type PlanarSegment } from './planarSegment';

export interface SamplingOptions {
  stepM: number;
  maxOffsetM: number;
  maxAngleDeg: number;
}

/** An arc that runs beside a sample, in the same direction. */
export interface Candidate {
  arc: number;
  /** Of the sample's middle. Up to half a step outside the arc, so that no arc is too short to be found. */
  distanceAlongArcM: number;
  /** Perpendicular to the arc. */
  offsetM: number;
}

/** One step along a line. */
export interface Sample extends Interval {
  candidates: Candidate[];
}

interface EdgeSegment {
  edge: number;
  distanceAlongEdgeM: number;
  segment: PlanarSegment;
}

/** Consecutive samples share one query of the spatial index. */
const SAMPLES_PER_WINDOW = 16;

function listEdgeSegments(
  graph: RoadNetwork,
  box: BoundingBox,
  metersPerLongitudeDegree: number,
  edgeLines: EdgeLineCache,
): EdgeSegment[] {
  const edgeSegments: EdgeSegment[] = [];
  for (const edge of searchSpatialIndex(graph.edgeIndex, box)) {
    const { coordinates, distancesAlongM } = getEdgeLine(graph, edge, edgeLines);
    for (let index = 0; index < coordinates.length - 1; index++) {
      if (!segmentTouchesBox(coordinates[index], coordinates[index + 1], box)) continue;
      const segment = toPlanarSegment(coordinates[index], coordinates[index + 1], metersPerLongitudeDegree);
      edgeSegments.push({ edge, distanceAlongEdgeM: distancesAlongM[index], segment });
    }
  }
  return edgeSegments;
}

/** Keeps `candidates` in order of offset, with only the nearest one of each arc. */
function insertCandidate(candidates: Candidate[], candidate: Candidate): void {
  let index = candidates.findIndex(({ arc }) => arc === candidate.arc);
  if (index < 0) index = candidates.length;
  else if (candidates[index].offsetM <= candidate.offsetM) return;
  for (; index > 0 && candidates[index - 1].offsetM > candidate.offsetM; index--) {
    candidates[index] = candidates[index - 1];
  }
  candidates[index] = candidate;
}

function findCandidates(
  graph: RoadNetwork,
  edgeSegments: EdgeSegment[],
  chord: PlanarSegment,
  options: SamplingOptions,
): Candidate[] {
  const minCosine = Math.cos(options.maxAngleDeg * RADIANS_PER_DEGREE);
  const halfLengthM = chord.lengthM / 2;
  const candidates: Candidate[] = [];
  for (const { edge, distanceAlongEdgeM, segment } of edgeSegments) {
    const { x, y, directionX: cosine, directionY: sine } = toAxisFrame(chord, segment);
    const alongM = x + cosine * halfLengthM;
    if (alongM <= -halfLengthM || alongM >= segment.lengthM + halfLengthM) continue;
    const offsetM = Math.abs(y + sine * halfLengthM);
    if (offsetM > options.maxOffsetM || Math.abs(cosine) < minCosine) continue;

    const forwardDistanceM = distanceAlongEdgeM + alongM;
    const arc = cosine > 0 ? getForwardArc(edge) : getOppositeArc(getForwardArc(edge));
    const distanceAlongArcM = cosine > 0 ? forwardDistanceM : graph.edgeLengthsM[edge] - forwardDistanceM;
    insertCandidate(candidates, { arc, distanceAlongArcM, offsetM });
  }
  return candidates;
}

/** Divides `stretch` of `line` into equal steps of at most `stepM`, and yields each with the arcs beside it. */
export function* sampleLine(
  graph: RoadNetwork,
  line: MeasuredLine,
  stretch: Interval,
  options: SamplingOptions,
): Generator<Sample> {
  const sampleCount = Math.ceil((stretch.endM - stretch.startM) / options.stepM);
  const getBoundaryM = (index: number): number =>
    stretch.startM + ((stretch.endM - stretch.startM) * index) / sampleCount;
  const edgeLines: EdgeLineCache = new Map();
  for (let firstSample = 0; firstSample < sampleCount; firstSample += SAMPLES_PER_WINDOW) {
    const boundaries: Position[] = [];
    for (let index = firstSample; index <= Math.min(sampleCount, firstSample + SAMPLES_PER_WINDOW); index++) {
      boundaries.push(getPositionAlong(line, getBoundaryM(index)));
    }
    const metersPerLongitudeDegree = getMetersPerLongitudeDegree(boundaries[0][1]);
    const box = padBoundingBox(getBoundingBox(boundaries), options.maxOffsetM);
    const edgeSegments = listEdgeSegments(graph, box, metersPerLongitudeDegree, edgeLines);
    for (let index = 1; index < boundaries.length; index++) {
      const chord = toPlanarSegment(boundaries[index - 1], boundaries[index], metersPerLongitudeDegree);
      const candidates = findCandidates(graph, edgeSegments, chord, options);
      yield { startM: getBoundaryM(firstSample + index - 1), endM: getBoundaryM(firstSample + index), candidates };
    }
  }
}
