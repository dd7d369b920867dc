import { findLowerBound } from '../graph/grouping';
import {
  ArcFlag,
  getArcLengthM,
  getEdge,
  getNodeDegree,
  getRoadClass,
  hasArcFlag,
  listNextArcs,
  type RoadClass,
  type RoadNetwork,
} from '../graph/roadGraph';
import { intersectsAny, mergeIntervals, type Interval } from '../matching/interval';
import type { MatchedRange } from '../matching/matchLine';
import { isMotorwayArc } from '../matching/matchRoadSection';

const UNUSABLE_EXIT_CLASSES: RoadClass[] = ['residential', 'service'];
const UNUSABLE_EXIT_FLAGS = ArcFlag.ACCESS_BAN | ArcFlag.DESTINATION_ONLY;

/** What is known of the road along a route, so that a structure can be placed on it without the graph. */
export interface RoadContext {
  /** The junctions at which a convoy can leave the route, in route order. */
  junctionDistancesM: number[];
  motorwayStretches: Interval[];
}

function endsAtExit(graph: RoadNetwork, range: MatchedRange, nextArc: number | undefined): boolean {
  if (getNodeDegree(graph, graph.arcHeads[range.arc]) < 3) return false;
  if (getArcLengthM(graph, range.arc) - range.endM > 1) return false;
  return listNextArcs(graph, range.arc).some(
    (arc) =>
      arc !== nextArc &&
      !hasArcFlag(graph, arc, UNUSABLE_EXIT_FLAGS) &&
      !UNUSABLE_EXIT_CLASSES.includes(getRoadClass(graph, getEdge(arc))),
  );
}

export function buildRoadContext(graph: RoadNetwork, ranges: MatchedRange[]): RoadContext {
  const junctionDistancesM: number[] = [];
  const motorwayStretches: Interval[] = [];
  ranges.forEach((range, index) => {
    if (endsAtExit(graph, range, ranges.at(index + 1)?.arc)) junctionDistancesM.push(Math.round(range.lineEndM));
    if (isMotorwayArc(graph, range.arc)) {
      motorwayStretches.push({ startM: Math.round(range.lineStartM), endM: Math.round(range.lineEndM) - 1 });
    }
  });
  return {
    junctionDistancesM: junctionDistancesM.sort((left, right) => left - right),
    motorwayStretches: mergeIntervals(motorwayStretches, 2),
  };
}

/** A junction where the limit starts still lets the convoy turn off. `distanceAlongM` is in whole meters. */
export function findLastJunctionM({ junctionDistancesM }: RoadContext, distanceAlongM: number): number | null {
  return junctionDistancesM[findLowerBound(junctionDistancesM, distanceAlongM + 1) - 1] ?? null;
}

export function isOnMotorway({ motorwayStretches }: RoadContext, distanceAlongM: number): boolean {
  return intersectsAny(motorwayStretches, { startM: distanceAlongM, endM: distanceAlongM });
}
