import { measureLine } from '@gabarit/core/geometry/measuredLine';
import {
  ArcFlag,
  getEdge,
  getRoadClass,
  getRoadLabel,
  hasArcFlag,
  isTraversable,
  type RoadNetwork,
} from '../graph/roadGraph';
import type { IgnRoadLimit } from './ignData';
import { getTotalLengthM } from './interval';
import { matchLine, type LineMatch, type MatchOptions } from './matchLine';
import { shareRoadNumber } from './roadNumber';
import type { Candidate } from './sampleLine';
import { trimOvershoot } from './trimOvershoot';

const SAMPLING_OPTIONS = { stepM: 10, maxOffsetM: 25, maxAngleDeg: 35 };

/** Beyond this offset, only an equal road number shows that an arc is the section's road. */
const MAX_UNCONFIRMED_OFFSET_M = 12;

/** A local road is taken for a motorway or trunk road only where the two coincide. */
const MAX_CLASS_MISMATCH_OFFSET_M = 3;

/** Neither map can trace a long tunnel from aerial images, so they draw it far apart. */
const MAX_LONG_TUNNEL_OFFSET_M = 60;

const LEVEL_MISMATCH_PENALTY_M = 8;
const WRONG_WAY_PENALTY_M = 6;

export function isMotorwayArc(graph: RoadNetwork, arc: number): boolean {
  const roadClass = getRoadClass(graph, getEdge(arc));
  return roadClass === 'motorway' || roadClass === 'trunk';
}

function getArcLevel(graph: RoadNetwork, arc: number): number {
  return Number(hasArcFlag(graph, arc, ArcFlag.BRIDGE)) - Number(hasArcFlag(graph, arc, ArcFlag.TUNNEL));
}

function getDirectionPenaltyM(graph: RoadNetwork, arc: number): number {
  return isTraversable(graph, arc) ? 0 : WRONG_WAY_PENALTY_M;
}

function getPenaltyM(graph: RoadNetwork, section: IgnRoadLimit, { arc, offsetM }: Candidate): number {
  const isClassMismatch = section.isLocalRoad && isMotorwayArc(graph, arc);
  const isFar = offsetM > (isClassMismatch ? MAX_CLASS_MISMATCH_OFFSET_M : MAX_UNCONFIRMED_OFFSET_M);
  if (isFar && !shareRoadNumber(section.roadNumber, getRoadLabel(graph, getEdge(arc)).number)) return Infinity;
  const levelPenaltyM = getArcLevel(graph, arc) === Math.sign(section.level) ? 0 : LEVEL_MISMATCH_PENALTY_M;
  return levelPenaltyM + getDirectionPenaltyM(graph, arc);
}

/** Finds the arcs that a BD TOPO section describes, in the direction of its coordinates. */
export function matchRoadSection(graph: RoadNetwork, section: IgnRoadLimit, isInLongTunnel: boolean): LineMatch {
  const line = measureLine(section.coordinates);
  const matchWith = (options: Partial<MatchOptions>): LineMatch => {
    const { ranges, gaps } = matchLine(graph, line, { ...SAMPLING_OPTIONS, ...options });
    return { ranges: trimOvershoot(graph, ranges, line.lengthM), gaps };
  };
  if (isInLongTunnel) {
    const tunnelMatch = matchWith({
      maxOffsetM: MAX_LONG_TUNNEL_OFFSET_M,
      getPenaltyM: ({ arc }) => (getArcLevel(graph, arc) < 0 ? getDirectionPenaltyM(graph, arc) : Infinity),
    });
    if (getTotalLengthM(tunnelMatch.gaps) < line.lengthM / 4) return tunnelMatch;
  }
  return matchWith({ getPenaltyM: (candidate) => getPenaltyM(graph, section, candidate) });
}
