import { measureLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import { appendToGroup, groupItems } from '../graph/grouping';
import { getNetworkMask } from '../graph/networkMask';
import { getEdge, isForwardArc, type RoadNetwork } from '../graph/roadGraph';
import type { IgnTeSection } from './ignData';
import { getOppositeRange, matchLine } from './matchLine';
import { trimOvershoot } from './trimOvershoot';

const SAMPLING_OPTIONS = { stepM: 25, maxOffsetM: 20, maxAngleDeg: 40 };

/** An edge belongs to a network whose sections cover this share of its length. */
const MIN_COVERED_RATIO = 0.5;

/** IGN lists a road once for each of its networks, with the same geometry: those sections are one line. */
export interface TeLine {
  coordinates: Position[];
  sections: IgnTeSection[];
}

/** The TE lines on each edge, as columns sorted by edge. Distances run along the edge's forward arc. */
export interface TeSpanTable {
  /** The spans of `edge` are `firstSpans[edge]` to `firstSpans[edge + 1]`, exclusive. */
  firstSpans: Uint32Array;
  spanLines: Uint32Array;
  spanStartsM: Float32Array;
  spanEndsM: Float32Array;
}

export function listTeLines(teSections: IgnTeSection[]): TeLine[] {
  const sectionsByGeometry = new Map<string, IgnTeSection[]>();
  for (const section of teSections) appendToGroup(sectionsByGeometry, JSON.stringify(section.coordinates), section);
  return [...sectionsByGeometry.values()].map((sections) => ({ coordinates: sections[0].coordinates, sections }));
}

export function matchTeLines(graph: RoadNetwork, teLines: TeLine[]): TeSpanTable {
  const rows = teLines.flatMap(({ coordinates }, lineIndex) => {
    const line = measureLine(coordinates);
    return trimOvershoot(graph, matchLine(graph, line, SAMPLING_OPTIONS).ranges, line.lengthM).map((range) => {
      const { arc, startM, endM } = isForwardArc(range.arc) ? range : getOppositeRange(graph, range);
      return { edge: getEdge(arc), lineIndex, startM, endM };
    });
  });
  const { firstItems, items } = groupItems(rows.length, graph.edgeCount, (row) => rows[row].edge);
  return {
    firstSpans: firstItems,
    spanLines: items.map((row) => rows[row].lineIndex),
    spanStartsM: Float32Array.from(items, (row) => rows[row].startM),
    spanEndsM: Float32Array.from(items, (row) => rows[row].endM),
  };
}

export function buildEdgeNetworkMasks(graph: RoadNetwork, teLines: TeLine[], spans: TeSpanTable): Uint8Array {
  const masks = new Uint8Array(graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (spans.firstSpans[edge] === spans.firstSpans[edge + 1]) continue;
    const coveredLengthsM = TE_CATEGORIES.map(() => 0);
    for (let span = spans.firstSpans[edge]; span < spans.firstSpans[edge + 1]; span++) {
      for (const { category } of teLines[spans.spanLines[span]].sections) {
        coveredLengthsM[TE_CATEGORIES.indexOf(category)] += spans.spanEndsM[span] - spans.spanStartsM[span];
      }
    }
    const minLengthM = MIN_COVERED_RATIO * graph.edgeLengthsM[edge];
    masks[edge] = getNetworkMask(TE_CATEGORIES.filter((_, index) => coveredLengthsM[index] > minLengthM));
  }
  return masks;
}
