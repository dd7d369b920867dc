import { measureLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import { appendToGroup, groupItems } from '../graph/grouping';
import { getNetworkMask } from '../graph/networkMask';
import { getEdge, isForwardArc, type RoadNetwork } from '../graph/roadGraph';
import type { IgnTeSection } from './ignData';
import type { Interval } from './interval';
import { getOppositeRange, matchLine } from './matchLine';
import { trimOvershoot } from './trimOvershoot';

const SAMPLING_OPTIONS = { stepM: 25, maxOffsetM: 20, maxAngleDeg: 40 };

/** An edge belongs to a network whose sections cover this share of its length. */
const MIN_COVERED_RATIO = 0.5;

/** The TE sections on each edge, as columns sorted by edge. Distances run along the edge's forward arc. */
export interface TeSpanTable {
  /** The spans of `edge` are `firstSpans[edge]` to `firstSpans[edge + 1]`, exclusive. */
  firstSpans: Uint32Array;
  spanSections: Uint32Array;
  spanStartsM: Float32Array;
  spanEndsM: Float32Array;
}

interface EdgeRange extends Interval {
  edge: number;
}

function matchSectionGeometry(graph: RoadNetwork, coordinates: Position[]): EdgeRange[] {
  const line = measureLine(coordinates);
  return trimOvershoot(graph, matchLine(graph, line, SAMPLING_OPTIONS).ranges, line.lengthM).map((range) => {
    const { arc, startM, endM } = isForwardArc(range.arc) ? range : getOppositeRange(graph, range);
    return { edge: getEdge(arc), startM, endM };
  });
}

export function matchTeSections(graph: RoadNetwork, sections: IgnTeSection[]): TeSpanTable {
  // A road in several networks has the same geometry in each, which is matched once.
  const sectionIndexesByGeometry = new Map<string, number[]>();
  sections.forEach(({ coordinates }, index) => appendToGroup(sectionIndexesByGeometry, coordinates.join(), index));

  const unsortedRows: { range: EdgeRange; sectionIndex: number }[] = [];
  for (const sectionIndexes of sectionIndexesByGeometry.values()) {
    for (const range of matchSectionGeometry(graph, sections[sectionIndexes[0]].coordinates)) {
      for (const sectionIndex of sectionIndexes) unsortedRows.push({ range, sectionIndex });
    }
  }
  const { firstItems, items } = groupItems(unsortedRows.length, graph.edgeCount, (row) => unsortedRows[row].range.edge);
  return {
    firstSpans: firstItems,
    spanSections: items.map((row) => unsortedRows[row].sectionIndex),
    spanStartsM: Float32Array.from(items, (row) => unsortedRows[row].range.startM),
    spanEndsM: Float32Array.from(items, (row) => unsortedRows[row].range.endM),
  };
}

export function buildEdgeNetworkMasks(graph: RoadNetwork, sections: IgnTeSection[], spans: TeSpanTable): Uint8Array {
  const masks = new Uint8Array(graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (spans.firstSpans[edge] === spans.firstSpans[edge + 1]) continue;
    const coveredLengthsM = TE_CATEGORIES.map(() => 0);
    for (let span = spans.firstSpans[edge]; span < spans.firstSpans[edge + 1]; span++) {
      const categoryIndex = TE_CATEGORIES.indexOf(sections[spans.spanSections[span]].category);
      coveredLengthsM[categoryIndex] += spans.spanEndsM[span] - spans.spanStartsM[span];
    }
    const minLengthM = MIN_COVERED_RATIO * graph.edgeLengthsM[edge];
    masks[edge] = getNetworkMask(TE_CATEGORIES.filter((_, index) => coveredLengthsM[index] > minLengthM));
  }
  return masks;
}
