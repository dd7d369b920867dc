import type { RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import { getDistanceAlongArcM } from '../graph/edgeGeometry';
import { appendToGroup } from '../graph/grouping';
import { getRecord } from '../graph/recordTable';
import { getEdge, type RoadNetwork } from '../graph/roadGraph';
import { getOverlapM, intersectsAny, mergeIntervals, type Interval } from '../matching/interval';
import { getLineDistanceM } from '../matching/matchLine';
import type { TeSectionTable } from './checkData';
import { findApproaches, searchShapes } from './shapeTable';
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

function addRun(runsByItinerary: RunsByItinerary, itinerary: number, run: Run): void {
  const lastRun = runsByItinerary.get(itinerary)?.at(-1);
  const extendsLastRun = lastRun && run.startM >= lastRun.startM && run.startM - lastRun.endM <= MAX_RUN_GAP_M;
  if (extendsLastRun) lastRun.endM = Math.max(lastRun.endM, run.endM);
  else appendToGroup(runsByItinerary, itinerary, run);
}

function findFollowedRuns(graph: RoadNetwork, table: TeSectionTable, route: MatchedRoute): RunsByItinerary {
  const runs: RunsByItinerary = new Map();
  for (const range of route.ranges) {
    const edge = getEdge(range.arc);
    for (let span = table.firstSpans[edge]; span < table.firstSpans[edge + 1]; span++) {
      const firstEndM = getLineDistanceM(range, getDistanceAlongArcM(graph, range.arc, table.spanStartsM[span]));
      const secondEndM = getLineDistanceM(range, getDistanceAlongArcM(graph, range.arc, table.spanEndsM[span]));
      if (Math.abs(firstEndM - secondEndM) < 1) continue;
      const line = table.spanLines[span];
      for (let section = table.firstSections[line]; section < table.firstSections[line + 1]; section++) {
        const run = { startM: Math.min(firstEndM, secondEndM), endM: Math.max(firstEndM, secondEndM), section };
        addRun(runs, table.sectionItineraries[section], run);
      }
    }
  }
  return runs;
}

/** The sections of `line` whose itinerary has no run beside `chunk` yet. */
function listNewSections(table: TeSectionTable, line: number, chunk: Interval, runs: RunsByItinerary[]): number[] {
  const sections: number[] = [];
  for (let section = table.firstSections[line]; section < table.firstSections[line + 1]; section++) {
    const itinerary = table.sectionItineraries[section];
    if (!runs.some((knownRuns) => intersectsAny(knownRuns.get(itinerary) ?? [], chunk))) sections.push(section);
  }
  return sections;
}

/** The runs inside the buffer. Their full extent matters only where the route is unmatched: elsewhere a point will do. */
function findNearbyRuns(table: TeSectionTable, route: MatchedRoute, followedRuns: RunsByItinerary): RunsByItinerary {
  const runs: RunsByItinerary = new Map();
  for (const chunk of route.chunks) {
    const hasGap = intersectsAny(route.gaps, chunk);
    const knownRuns = hasGap ? [] : [followedRuns, runs];
    for (const line of searchShapes(table, chunk)) {
      const sections = listNewSections(table, line, chunk, knownRuns);
      if (sections.length === 0) continue;
      for (const { startM, endM } of findApproaches(table, line, route.line, chunk, TE_BUFFER_M)) {
        for (const section of sections) addRun(runs, table.sectionItineraries[section], { startM, endM, section });
        if (!hasGap) break;
      }
    }
  }
  return runs;
}

function describeRun(table: TeSectionTable, run: Run, relation: RouteTeSection['relation']): RouteTeSection {
  return {
    id: getRecord(table.sectionIds, run.section),
    relation,
    distanceAlongM: Math.round(run.startM),
    exitDistanceAlongM: Math.round(run.endM),
    ...getRecord(table.itineraries, table.sectionItineraries[run.section]),
  };
}

/** The TE sections within 20 m of the route, in route order, with consecutive ones merged. */
export function listRouteTeSections(graph: RoadNetwork, table: TeSectionTable, route: MatchedRoute): RouteTeSection[] {
  const matchedRuns = findFollowedRuns(graph, table, route);
  const allNearbyRuns = findNearbyRuns(table, route, matchedRuns);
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
    for (const run of followedRuns) sections.push(describeRun(table, run, 'followed'));
    for (const run of crossedRuns) sections.push(describeRun(table, run, 'crossed'));
  }
  return sections.sort((left, right) => left.distanceAlongM - right.distanceAlongM || (left.id < right.id ? -1 : 1));
}
