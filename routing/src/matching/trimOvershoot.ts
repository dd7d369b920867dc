import { getArcLengthM, getArcTail, getNodeDegree, type RoadNetwork } from '../graph/roadGraph';
import type { MatchedRange } from './matchLine';

/** IGN and OSM place one junction up to this far apart. */
const MAX_OVERSHOOT_M = 15;

function isOvershoot(graph: RoadNetwork, { arc, startM, endM }: MatchedRange, lineLengthM: number): boolean {
  const arcLengthM = getArcLengthM(graph, arc);
  if (endM - startM >= Math.min(MAX_OVERSHOOT_M, arcLengthM / 2, lineLengthM / 3)) return false;
  if (startM === 0) return getNodeDegree(graph, getArcTail(graph, arc)) > 2;
  return endM === arcLengthM && getNodeDegree(graph, graph.arcHeads[arc]) > 2;
}

/** Drops the few meters by which an IGN section runs past a junction, onto a road that it does not describe. */
export function trimOvershoot(graph: RoadNetwork, ranges: MatchedRange[], lineLengthM: number): MatchedRange[] {
  return ranges.filter((range) => !isOvershoot(graph, range, lineLengthM));
}
