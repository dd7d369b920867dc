import { measureLine, sliceLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { ArcRange, StructureSpan } from '../graph/placedStructure';
import {
  ArcFlag,
  getArcLengthM,
  getEdge,
  getOppositeArc,
  getRoadLabel,
  hasArcFlag,
  isTraversable,
  type RoadNetwork,
} from '../graph/roadGraph';
import type { OrientedSection, RoadLimitGroup } from './groupRoadLimits';
import type { IgnRoadLimit } from './ignData';
import { matchLine, type LineMatch } from './matchLine';
import { createMergedStructure, uniteSpans, type MergedStructure } from './mergedStructure';
import { shareRoadNumber } from './roadNumber';
import type { Candidate } from './sampleLine';
import { trimOvershoot } from './trimOvershoot';

const SAMPLING_OPTIONS = { stepM: 10, maxOffsetM: 25, maxAngleDeg: 35 };

/** Beyond this offset, only an equal road number shows that an arc is the section's road. */
const MAX_UNCONFIRMED_OFFSET_M = 12;
const LEVEL_MISMATCH_PENALTY_M = 8;
const WRONG_WAY_PENALTY_M = 6;

function getArcLevel(graph: RoadNetwork, arc: number): number {
  return Number(hasArcFlag(graph, arc, ArcFlag.BRIDGE)) - Number(hasArcFlag(graph, arc, ArcFlag.TUNNEL));
}

function getPenaltyM(graph: RoadNetwork, section: IgnRoadLimit, { arc, offsetM }: Candidate): number {
  if (offsetM > MAX_UNCONFIRMED_OFFSET_M) {
    if (!shareRoadNumber(section.roadNumber, getRoadLabel(graph, getEdge(arc)).number)) return Infinity;
  }
  const levelPenaltyM = getArcLevel(graph, arc) === Math.sign(section.level) ? 0 : LEVEL_MISMATCH_PENALTY_M;
  return levelPenaltyM + (isTraversable(graph, arc) ? 0 : WRONG_WAY_PENALTY_M);
}

export function getOppositeRange(graph: RoadNetwork, { arc, startM, endM }: ArcRange): ArcRange {
  const lengthM = getArcLengthM(graph, arc);
  return { arc: getOppositeArc(arc), startM: lengthM - endM, endM: lengthM - startM };
}

function matchSection(graph: RoadNetwork, section: IgnRoadLimit, coordinates: Position[]): LineMatch {
  const line = measureLine(coordinates);
  const { ranges, gaps } = matchLine(graph, line, {
    ...SAMPLING_OPTIONS,
    getPenaltyM: (candidate) => getPenaltyM(graph, section, candidate),
  });
  return { ranges: trimOvershoot(graph, ranges, line.lengthM), gaps };
}

/** A BD TOPO limit holds in both directions of its carriageway, wherever OSM allows both. */
function listSpans(graph: RoadNetwork, ranges: ArcRange[], isReversed: boolean): StructureSpan[] {
  return ranges
    .flatMap((range): StructureSpan[] => [
      { arc: range.arc, startM: range.startM, endM: range.endM, direction: isReversed ? 'reverse' : 'forward' },
      { ...getOppositeRange(graph, range), direction: isReversed ? 'forward' : 'reverse' },
    ])
    .filter(({ arc }) => isTraversable(graph, arc));
}

function placeSection(graph: RoadNetwork, { section, isReversed }: OrientedSection, target: MergedStructure): void {
  const { ranges, gaps } = matchSection(graph, section, section.coordinates);
  target.spans.push(...listSpans(graph, ranges, isReversed));
  target.offGraphLines.push(...gaps.map((gap) => sliceLine(measureLine(section.coordinates), gap.startM, gap.endM)));
  if (section.isOneWay) return;
  // OSM may draw the other direction of a two-way section as a carriageway of its own.
  const oppositeMatch = matchSection(graph, section, section.coordinates.toReversed());
  target.spans.push(...listSpans(graph, oppositeMatch.ranges, !isReversed));
}

export function placeRoadLimit(graph: RoadNetwork, { structure, members }: RoadLimitGroup): MergedStructure {
  const roadLimit = createMergedStructure(structure, []);
  for (const member of members) placeSection(graph, member, roadLimit);
  return { ...roadLimit, spans: uniteSpans(roadLimit.spans) };
}
