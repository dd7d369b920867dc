import { getArcLengthM, getArcTail, getNodeDegree, type RoadNetwork } from '../graph/roadGraph';
import type { MatchedRange } from './matchLine';

/** IGN and OSM place one junction up to this far apart. */
const MAX_OVERSHOOT_M = 15;

function isOvershoot(graph: RoadNetwork, range: MatchedRange, lineLengthM: number): boolean {
  const { arc, startM, endM, lineStartM, lineEndM } = range;
  const maxOvershootM = Math.min(MAX_OVERSHOOT_M, lineLengthM / 3);
  const startsAtJunction = startM === 0 && getNodeDegree(graph, getArcTail(graph, arc)) > 2;
  const endsAtJunction = endM === getArcLengthM(graph, arc) && getNodeDegree(graph, graph.arcHeads[arc]) > 2;
  return (endsAtJunction && lineEndM < maxOvershootM) || (startsAtJunction && lineLengthM - lineStartM < maxOvershootM);
}

/** Drops the few meters by which an IGN section runs past a junction, onto a road that it does not describe. */
export function trimOvershoot(graph: RoadNetwork, ranges: MatchedRange[], lineLengthM: number): MatchedRange[] {
  return ranges.filter((range) => !isOvershoot(graph, range, lineLengthM));
}
