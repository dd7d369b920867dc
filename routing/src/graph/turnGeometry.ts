import { getTurnAngleDeg } from '@gabarit/core/geometry/distance';
import {
  ArcFlag,
  getArcLengthM,
  getArrivalBearingDeg,
  getNodeDegree,
  getOppositeArc,
  hasArcFlag,
  isTraversable,
  listNextArcs,
  type RoadGraph,
  type RoadNetwork,
} from './roadGraph';
import { findTurnRule, NO_RULE, type TurnRule } from './turnTable';

const U_TURN_ANGLE_DEG = 155;
export const MAX_MEDIAN_WIDTH_M = 25;

/** The change of direction from `arc` into `nextArc`. Positive is to the right. */
export function getArcTurnAngleDeg(graph: RoadNetwork, arc: number, nextArc: number): number {
  return getTurnAngleDeg(getArrivalBearingDeg(graph, arc), graph.arcDepartureBearingsDeg[nextArc]);
}

export function endsAtJunction(graph: RoadNetwork, arc: number): boolean {
  return getNodeDegree(graph, graph.arcHeads[arc]) > 2;
}

export function isOneWay(graph: RoadNetwork, arc: number): boolean {
  return isTraversable(graph, arc) && !isTraversable(graph, getOppositeArc(arc));
}

/** A reversal on one edge, around the tip of a median, or through a gap in one. A hairpin bend is no U-turn. */
export function isUTurn(graph: RoadGraph, state: number, arc: number, nextArc: number): boolean {
  if (nextArc === getOppositeArc(arc)) return true;
  if (!endsAtJunction(graph, arc)) return false;
  if (Math.abs(getArcTurnAngleDeg(graph, arc, nextArc)) >= U_TURN_ANGLE_DEG) return true;
  const rule = findTurnRule(graph.turns, state, nextArc);
  return rule !== NO_RULE && graph.turns.ruleUTurns[rule] === 1;
}

/** The paths that leave a one-way road and enter another in the opposite direction within a median's width. */
export function findMedianUTurns(graph: RoadNetwork): TurnRule[] {
  const rules: TurnRule[] = [];
  const extendPath = (arcs: number[], gapWidthM: number): void => {
    const lastArc = arcs[arcs.length - 1];
    for (const nextArc of listNextArcs(graph, lastArc)) {
      if (hasArcFlag(graph, nextArc, ArcFlag.ROUNDABOUT) || arcs.includes(nextArc)) continue;
      const isReversed = Math.abs(getArcTurnAngleDeg(graph, arcs[0], nextArc)) >= U_TURN_ANGLE_DEG;
      const nextGapWidthM = gapWidthM + getArcLengthM(graph, nextArc);
      if (!isReversed && nextGapWidthM <= MAX_MEDIAN_WIDTH_M) extendPath([...arcs, nextArc], nextGapWidthM);
      if (isReversed && arcs.length > 1 && isOneWay(graph, nextArc)) {
        rules.push({ arcs: [...arcs, nextArc], effect: 'uTurn' });
      }
    }
  };
  for (let arc = 0; arc < 2 * graph.edgeCount; arc++) {
    const isCarriageway = isOneWay(graph, arc) && !hasArcFlag(graph, arc, ArcFlag.ROUNDABOUT);
    if (isCarriageway && endsAtJunction(graph, arc)) extendPath([arc], 0);
  }
  return rules;
}
