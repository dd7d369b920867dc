import type { MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import type { ArcRange } from '../graph/placedStructure';
import { getArcLengthM, getOppositeArc, type RoadNetwork } from '../graph/roadGraph';
import { mergeIntervals, type Interval } from './interval';
import { MAX_DETOUR_M, selectPlausibleCandidates, type ArcPosition, type MatchedSample } from './plausiblePaths';
import { sampleLine, type Candidate, type Sample, type SamplingOptions } from './sampleLine';

/** A part of an arc, and the stretch of a line that runs on it. */
export interface MatchedRange extends ArcRange {
  lineStartM: number;
  lineEndM: number;
}

export interface LineMatch {
  /** Where the line could be on either of two roads, it has a range on both. */
  ranges: MatchedRange[];
  /** The stretches of the line that follow no road of the graph. */
  gaps: Interval[];
}

export interface MatchOptions extends SamplingOptions {
  /** Other evidence against a candidate, as meters of further offset. Infinity rules it out. */
  getPenaltyM?: (candidate: Candidate) => number;
}

/** Converts a distance along the range's arc into a distance along the line, clamped to the range. */
export function getLineDistanceM(range: MatchedRange, distanceAlongArcM: number): number {
  const ratio = (distanceAlongArcM - range.startM) / (range.endM - range.startM || 1);
  return range.lineStartM + Math.max(0, Math.min(1, ratio)) * (range.lineEndM - range.lineStartM);
}

export function getOppositeRange(graph: RoadNetwork, { arc, startM, endM }: ArcRange): ArcRange {
  const lengthM = getArcLengthM(graph, arc);
  return { arc: getOppositeArc(arc), startM: lengthM - endM, endM: lengthM - startM };
}

function createCandidateRange(graph: RoadNetwork, sample: Interval, candidate: ArcPosition): MatchedRange {
  const lineShiftM = (sample.startM + sample.endM) / 2 - candidate.distanceAlongArcM;
  const startM = Math.max(0, sample.startM - lineShiftM);
  const endM = Math.min(getArcLengthM(graph, candidate.arc), sample.endM - lineShiftM);
  return { arc: candidate.arc, startM, endM, lineStartM: startM + lineShiftM, lineEndM: endM + lineShiftM };
}

function joinSamples(graph: RoadNetwork, samples: Iterable<MatchedSample>): LineMatch {
  const ranges: MatchedRange[] = [];
  const gaps: Interval[] = [];
  const lastRangesByArc = new Map<number, MatchedRange>();
  const addRange = (range: MatchedRange): void => {
    const lastRange = lastRangesByArc.get(range.arc);
    if (lastRange && range.lineStartM - lastRange.lineEndM <= MAX_DETOUR_M) {
      lastRange.startM = Math.min(lastRange.startM, range.startM);
      lastRange.endM = Math.max(lastRange.endM, range.endM);
      lastRange.lineEndM = Math.max(lastRange.lineEndM, range.lineEndM);
    } else {
      ranges.push(range);
      lastRangesByArc.set(range.arc, range);
    }
  };
  for (const sample of samples) {
    for (const arc of sample.connectingArcs ?? []) {
      addRange({ arc, startM: 0, endM: getArcLengthM(graph, arc), lineStartM: sample.startM, lineEndM: sample.startM });
    }
    for (const candidate of sample.candidates) addRange(createCandidateRange(graph, sample, candidate));
    if (sample.candidates.length === 0 || !sample.connectingArcs)
      gaps.push({ startM: sample.startM, endM: sample.endM });
  }
  return { ranges, gaps: mergeIntervals(gaps, 0) };
}

/** A line that cuts a corner skips the last meters of an arc, where a barrier may stand. */
function extendToArcEnds(graph: RoadNetwork, range: MatchedRange, stretch: Interval): void {
  const arcLengthM = getArcLengthM(graph, range.arc);
  if (range.lineStartM > stretch.startM + 1 && range.startM <= MAX_DETOUR_M) range.startM = 0;
  if (range.lineEndM < stretch.endM - 1 && arcLengthM - range.endM <= MAX_DETOUR_M) range.endM = arcLengthM;
}

function* applyPenalties(samples: Iterable<Sample>, getPenaltyM: (candidate: Candidate) => number): Generator<Sample> {
  for (const { startM, endM, candidates } of samples) {
    for (const candidate of candidates) candidate.offsetM += getPenaltyM(candidate);
    yield { startM, endM, candidates: candidates.filter(({ offsetM }) => offsetM < Infinity) };
  }
}

/** Finds the arcs under a line that comes from another map, or from an older edition of this one. */
export function matchLine(
  graph: RoadNetwork,
  line: MeasuredLine,
  options: MatchOptions,
  stretch: Interval = { startM: 0, endM: line.lengthM },
): LineMatch {
  const samples = sampleLine(graph, line, stretch, options);
  const penalizedSamples = options.getPenaltyM ? applyPenalties(samples, options.getPenaltyM) : samples;
  const match = joinSamples(graph, selectPlausibleCandidates(graph, penalizedSamples));
  for (const range of match.ranges) extendToArcEnds(graph, range, stretch);
  return match;
}
