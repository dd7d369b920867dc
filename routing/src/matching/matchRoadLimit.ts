import { measureLine, sliceLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { ArcRange, StructureSpan } from '../graph/placedStructure';
import { getEdge, getRoadName, isTraversable, type RoadNetwork } from '../graph/roadGraph';
import type { OrientedSection, RoadLimitGroup } from './groupRoadLimits';
import { getOppositeRange } from './matchLine';
import { matchRoadSection } from './matchRoadSection';
import { createMergedStructure, uniteSpans, type MergedStructure } from './mergedStructure';

const MIN_LONG_TUNNEL_LENGTH_M = 200;

/** A BD TOPO limit holds in both directions of its carriageway, wherever OSM allows both. */
function listSpans(graph: RoadNetwork, ranges: ArcRange[], isReversed: boolean): StructureSpan[] {
  return ranges
    .flatMap((range): StructureSpan[] => [
      { arc: range.arc, startM: range.startM, endM: range.endM, direction: isReversed ? 'reverse' : 'forward' },
      { ...getOppositeRange(graph, range), direction: isReversed ? 'forward' : 'reverse' },
    ])
    .filter(({ arc }) => isTraversable(graph, arc));
}

function getUndergroundLengthM(members: OrientedSection[]): number {
  return members
    .filter(({ section }) => section.level < 0)
    .reduce((totalM, { section }) => totalM + measureLine(section.coordinates).lengthM, 0);
}

/** BD TOPO abbreviates names in capitals, which speech mispronounces: OSM's name of the longest span is preferred. */
function findOsmRoadName(graph: RoadNetwork, spans: StructureSpan[]): string | null {
  const longestSpan = spans.toSorted((left, right) => left.endM - left.startM - (right.endM - right.startM)).at(-1);
  return longestSpan ? getRoadName(graph, getEdge(longestSpan.arc)) : null;
}

export function matchRoadLimit(graph: RoadNetwork, { structure, members }: RoadLimitGroup): MergedStructure {
  const hasLongTunnel = getUndergroundLengthM(members) >= MIN_LONG_TUNNEL_LENGTH_M;
  const spans: StructureSpan[] = [];
  const offGraphLines: Position[][] = [];
  for (const { section, isReversed } of members) {
    const isInLongTunnel = hasLongTunnel && section.level < 0;
    const { ranges, gaps } = matchRoadSection(graph, section, isInLongTunnel);
    spans.push(...listSpans(graph, ranges, isReversed));
    offGraphLines.push(...gaps.map((gap) => sliceLine(measureLine(section.coordinates), gap.startM, gap.endM)));
    if (section.isOneWay) continue;
    // OSM may draw the other direction of a two-way section as a carriageway of its own.
    const oppositeSection = { ...section, coordinates: section.coordinates.toReversed() };
    spans.push(...listSpans(graph, matchRoadSection(graph, oppositeSection, isInLongTunnel).ranges, !isReversed));
  }
  const roadName = findOsmRoadName(graph, spans) ?? structure.roadName;
  return { ...createMergedStructure({ ...structure, roadName }, uniteSpans(spans)), offGraphLines };
}
