import { measureLine, type MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { getEdgeCoordinates } from '../graph/edgeGeometry';
import type { RoadNetwork } from '../graph/roadGraph';

/** The edges that one match has decoded. A line meets the same edge at many of its segments and samples. */
export type EdgeLineCache = Map<number, MeasuredLine>;

export function getEdgeLine(graph: RoadNetwork, edge: number, edgeLines: EdgeLineCache): MeasuredLine {
  const edgeLine = edgeLines.get(edge) ?? measureLine(getEdgeCoordinates(graph, edge));
  edgeLines.set(edge, edgeLine);
  return edgeLine;
}
