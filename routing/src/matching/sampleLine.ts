import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getDistanceM, getMetersPerLongitudeDegree, RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import { getPositionAlong, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { getEdgeCoordinates } from '../graph/edgeGeometry';
import { getForwardArc, getOppositeArc, type RoadNetwork } from '../graph/roadGraph';
import { searchSpatialIndex } from '../graph/spatialIndex';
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

function listEdgeSegments(graph: RoadNetwork, box: BoundingBox, metersPerLongitudeDegree: number): EdgeSegment[] {
  const edgeSegments: EdgeSegment[] = [];
  for (const edge of searchSpatialIndex(graph.edgeIndex, box)) {
    const coordinates = getEdgeCoordinates(graph, edge);
    let distanceAlongEdgeM = 0;
    for (let index = 1; index < coordinates.length; index++) {
      const start = coordinates[index - 1];
      const end = coordinates[index];
      if (segmentTouchesBox(start, end, box)) {
        edgeSegments.push({ edge, distanceAlongEdgeM, segment: toPlanarSegment(start, end, metersPerLongitudeDegree) });
      }
      distanceAlongEdgeM += getDistanceM(start, end);
    }
  }
  return edgeSegments;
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
    candidates.push({ arc, distanceAlongArcM, offsetM });
  }
  candidates.sort((left, right) => left.offsetM - right.offsetM);
  return candidates.filter(({ arc }, index) => candidates.findIndex((other) => other.arc === arc) === index);
}

/** Divides `stretch` of `line` into equal steps of at most `stepM`, and finds the arcs beside each. */
export function sampleLine(
  graph: RoadNetwork,
  line: MeasuredLine,
  stretch: Interval,
  options: SamplingOptions,
): Sample[] {
  const sampleCount = Math.ceil((stretch.endM - stretch.startM) / options.stepM);
  const getBoundaryM = (index: number): number =>
    stretch.startM + ((stretch.endM - stretch.startM) * index) / sampleCount;
  const samples: Sample[] = [];
  while (samples.length < sampleCount) {
    const boundaries: Position[] = [];
    for (let index = samples.length; index <= Math.min(sampleCount, samples.length + SAMPLES_PER_WINDOW); index++) {
      boundaries.push(getPositionAlong(line, getBoundaryM(index)));
    }
    const metersPerLongitudeDegree = getMetersPerLongitudeDegree(boundaries[0][1]);
    const box = padBoundingBox(getBoundingBox(boundaries), options.maxOffsetM);
    const edgeSegments = listEdgeSegments(graph, box, metersPerLongitudeDegree);
    for (let index = 1; index < boundaries.length; index++) {
      const chord = toPlanarSegment(boundaries[index - 1], boundaries[index], metersPerLongitudeDegree);
      const candidates = findCandidates(graph, edgeSegments, chord, options);
      samples.push({ startM: getBoundaryM(samples.length), endM: getBoundaryM(samples.length + 1), candidates });
    }
  }
  return samples;
}
