import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import { getDistanceAlongArcM } from '../graph/edgeGeometry';
import { appendToGroup } from '../graph/grouping';
import { getRecord } from '../graph/recordTable';
import { getEdge, type RoadNetwork } from '../graph/roadGraph';
import { getOverlapM, intersectsAny, mergeIntervals, type Interval } from '../matching/interval';
import { getLineDistanceM } from '../matching/matchLine';
import type { TeSectionTable } from './checkData';
import { findApproaches, searchShapes, type LineChunk } from './shapeTable';
import type { MatchedRoute } from './structurePasses';

const TE_BUFFER_M = 20;

/** The networks have small gaps, as at roundabouts, which do not end a run. */
export const MAX_RUN_GAP_M = 100;

/** A road that the route touches several times in one interchange is crossed once. */
const MAX_CROSSING_GAP_M = 1_000;

/** Where the route is unmatched, a section that stays in the buffer this long is followed, not crossed. */
const MIN_UNMATCHED_FOLLOWED_LENGTH_M = 100;

/** A stretch of the route on or near consecutive sections of one itinerary. */
interface Run extends Interval {
  /** The first of them. */
  section: number;
}

type RunsByItinerary = Map<number, Run[]>;

/** Adds `stretch` to the runs of each of the line's itineraries. */
function addLineRuns(table: TeSectionTable, line: number, stretch: Interval, runs: RunsByItinerary): void {
  const { startM, endM } = stretch;
  for (let section = table.firstSections[line]; section < table.firstSections[line + 1]; section++) {
    const itinerary = table.sectionItineraries[section];
    const lastRun = runs.get(itinerary)?.at(-1);
    const extendsLastRun = lastRun && startM >= lastRun.startM && startM - lastRun.endM <= MAX_RUN_GAP_M;
    if (extendsLastRun) lastRun.endM = Math.max(lastRun.endM, endM);
    else appendToGroup(runs, itinerary, { startM, endM, section });
  }
}

function hasOnlyItineraries(table: TeSectionTable, line: number, predicate: (itinerary: number) => boolean): boolean {
  for (let section = table.firstSections[line]; section < table.firstSections[line + 1]; section++) {
    if (!predicate(table.sectionItineraries[section])) return false;
  }
  return true;
}

function findFollowedRuns(graph: RoadNetwork, table: TeSectionTable, route: MatchedRoute): RunsByItinerary {
  const runs: RunsByItinerary = new Map();
  for (const range of route.ranges) {
    const edge = getEdge(range.arc);
    for (let span = table.firstSpans[edge]; span < table.firstSpans[edge + 1]; span++) {
      const firstEndM = getLineDistanceM(range, getDistanceAlongArcM(graph, range.arc, table.spanStartsM[span]));
      const secondEndM = getLineDistanceM(range, getDistanceAlongArcM(graph, range.arc, table.spanEndsM[span]));
      const stretch = { startM: Math.min(firstEndM, secondEndM), endM: Math.max(firstEndM, secondEndM) };
      if (stretch.endM - stretch.startM >= 1) addLineRuns(table, table.spanLines[span], stretch, runs);
    }
  }
  return runs;
}

function hasRunInChunk(runs: RunsByItinerary, itinerary: number, chunk: LineChunk): boolean {
  const itineraryRuns = runs.get(itinerary);
  return itineraryRuns !== undefined && intersectsAny(itineraryRuns, chunk);
}

/** Adds the runs inside the buffer of `chunk`. Where the route is matched, one point of an itinerary is enough. */
function addNearbyRuns(
  table: TeSectionTable,
  route: MatchedRoute,
  chunk: LineChunk,
  followedRuns: RunsByItinerary,
  nearbyRuns: RunsByItinerary,
): void {
  const isMatched = !intersectsAny(route.gaps, chunk);
  const knownItineraries: number[] = [];
  const isKnown = (itinerary: number): boolean => {
    if (knownItineraries.includes(itinerary)) return true;
    const hasRun = hasRunInChunk(followedRuns, itinerary, chunk) || hasRunInChunk(nearbyRuns, itinerary, chunk);
    if (hasRun) knownItineraries.push(itinerary);
    return hasRun;
  };
  for (const line of searchShapes(table, chunk)) {
    if (isMatched && hasOnlyItineraries(table, line, isKnown)) continue;
    const approaches = findApproaches(table, line, route.line, chunk, TE_BUFFER_M, isMatched ? 1 : Infinity);
    for (const approach of approaches) addLineRuns(table, line, approach, nearbyRuns);
  }
}

function describeRuns(
  table: TeSectionTable,
  itinerary: number,
  runs: Run[],
  relation: RouteTeSection['relation'],
): RouteTeSection[] {
  if (runs.length === 0) return [];
  const { category, roadName, prescriptionIds, sourceUpdatedAt } = getRecord(table.itineraries, itinerary);
  return runs.map(({ section, startM, endM }) => ({
    id: getRecord(table.sectionIds, section),
    category,
    roadName,
    relation,
    distanceAlongM: Math.round(startM),
    exitDistanceAlongM: Math.round(endM),
    prescriptionIds,
    sourceUpdatedAt,
  }));
}

/** The TE sections within 20 m of the route, in route order, with consecutive ones merged. */
export function listRouteTeSections(graph: RoadNetwork, table: TeSectionTable, route: MatchedRoute): RouteTeSection[] {
  const matchedRuns = findFollowedRuns(graph, table, route);
  const allNearbyRuns: RunsByItinerary = new Map();
  for (const chunk of route.chunks) addNearbyRuns(table, route, chunk, matchedRuns, allNearbyRuns);
  const followsGap = (run: Run): boolean =>
    route.gaps.some((gap) => getOverlapM(gap, run) >= MIN_UNMATCHED_FOLLOWED_LENGTH_M);

  const sections: RouteTeSection[] = [];
  for (const itinerary of new Set([...matchedRuns.keys(), ...allNearbyRuns.keys()])) {
    const nearbyRuns = mergeIntervals(allNearbyRuns.get(itinerary) ?? [], MAX_RUN_GAP_M);
    const runs = [...(matchedRuns.get(itinerary) ?? []), ...nearbyRuns.filter(followsGap)];
    const followedRuns = mergeIntervals(runs, MAX_RUN_GAP_M);
    const crossedRuns = mergeIntervals(
      nearbyRuns.filter((run) => followedRuns.every((other) => getOverlapM(other, run) < -MAX_RUN_GAP_M)),
      MAX_CROSSING_GAP_M,
    );
    sections.push(...describeRuns(table, itinerary, followedRuns, 'followed'));
    sections.push(...describeRuns(table, itinerary, crossedRuns, 'crossed'));
  }
  return sections.sort((left, right) => compareRouteOrder(left, right) || (left.id < right.id ? -1 : 1));
}
