import type { RouteWarning } from '@gabarit/core/schemas/routeCheck';
import {
  ArcFlag,
  getArcLengthM,
  getEdge,
  getRoadLabel,
  getRoadName,
  hasArcFlag,
  isTraversable,
  NodeFlag,
  type RoadNetwork,
} from '../graph/roadGraph';
import type { Interval } from '../matching/interval';
import type { LineMatch, MatchedRange } from '../matching/matchLine';

/** A shorter gap is a corner that the geometry cuts. */
const MIN_UNMATCHED_LENGTH_M = 40;

/** Occurrences of one warning this close together are reported once. */
const MAX_WARNING_GAP_M = 200;

interface Occurrence extends Interval {
  code: RouteWarning['code'];
  edge?: number;
  condition?: string;
}

function listRangeOccurrences(graph: RoadNetwork, { arc, endM, lineStartM, lineEndM }: MatchedRange): Occurrence[] {
  const edge = getEdge(arc);
  const occurrences: Occurrence[] = [];
  const addOccurrence = (code: Occurrence['code'], startM: number, condition?: string): void => {
    occurrences.push({ code, edge, condition, startM, endM: lineEndM });
  };
  if (hasArcFlag(graph, arc, ArcFlag.ACCESS_BAN) || !isTraversable(graph, arc)) addOccurrence('ACCESS_BAN', lineStartM);
  if (hasArcFlag(graph, arc, ArcFlag.DESTINATION_ONLY)) addOccurrence('DESTINATION_ONLY', lineStartM);
  if (hasArcFlag(graph, arc, ArcFlag.CONDITIONAL)) {
    addOccurrence('CONDITIONAL_RESTRICTION', lineStartM, getRoadLabel(graph, edge).condition);
  }
  const nodeFlags = getArcLengthM(graph, arc) - endM < 1 ? graph.nodeFlags[graph.arcHeads[arc]] : 0;
  if (nodeFlags & NodeFlag.BARRIER) addOccurrence('BARRIER', lineEndM);
  if (nodeFlags & NodeFlag.TOLL_PLAZA) addOccurrence('TOLL_PLAZA', lineEndM);
  return occurrences;
}

/** The warnings along a route, in route order. Every toll plaza is included, whatever the convoy. */
export function listRouteWarnings(graph: RoadNetwork, { ranges, gaps }: LineMatch): RouteWarning[] {
  const occurrences = gaps
    .filter(({ startM, endM }) => endM - startM >= MIN_UNMATCHED_LENGTH_M)
    .map((gap): Occurrence => ({ ...gap, code: 'UNMATCHED_GEOMETRY' }));
  for (const range of ranges) occurrences.push(...listRangeOccurrences(graph, range));

  const warnings: RouteWarning[] = [];
  const lastEndsM = new Map<string, number>();
  for (const { code, edge, condition, startM, endM } of occurrences.sort((left, right) => left.startM - right.startM)) {
    const key = `${code} ${condition}`;
    const lastEndM = lastEndsM.get(key) ?? -Infinity;
    lastEndsM.set(key, Math.max(lastEndM, endM));
    if (startM - lastEndM <= MAX_WARNING_GAP_M) continue;
    const roadName = edge === undefined ? null : getRoadName(graph, edge);
    warnings.push({ code, distanceAlongM: Math.round(startM), roadName, ...(condition && { condition }) });
  }
  return warnings;
}
