import { toLatLng } from '@gabarit/core/geometry/position';
import { MAX_LINE_VERTEX_COUNT, type Position } from '@gabarit/core/schemas/geometry';
import type { RoutePlan, RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import type { GraphStructure } from './graph/placedStructure';
import { getRecord } from './graph/recordTable';
import { getEdge, getRoadName } from './graph/roadGraph';
import type { RoutingSnapshot } from './hierarchy/hierarchy';
import { buildManeuvers } from './maneuvers/buildManeuvers';
import { buildRouteTrack, roundProgress } from './maneuvers/routeTrack';
import {
  describeOffRoadPoint,
  describeOversizedRoute,
  describeUnreachableLeg,
  type RoutingFailure,
} from './routingFailure';
import type { ArcCosts } from './search/ArcCosts';
import { BASE_PROFILE } from './search/costProfile';
import { findPath } from './search/findPath';
import type { Leg, Terminal } from './search/leg';
import { createSearchMemory, LegSearch, type SearchMemory, type SearchRound } from './search/LegSearch';
import { createRequestCosts, RouteCosts } from './search/RouteCosts';
import { listSearchWarnings } from './search/searchWarnings';
import { snapPoints } from './search/snapPoint';

export interface RouterOptions {
  heuristicWeight: number;
  rounds: SearchRound[];
}

export const DEFAULT_ROUTER_OPTIONS: RouterOptions = {
  heuristicWeight: 1.1,
  rounds: [
    { perimeterArcCount: 32, maxStalledCount: 1_500 },
    { perimeterArcCount: 1_500, maxStalledCount: 4_000 },
    { perimeterArcCount: 8_000, maxStalledCount: 30_000 },
    { perimeterArcCount: 60_000, maxStalledCount: 200_000 },
    { perimeterArcCount: 400_000, maxStalledCount: 3_000_000 },
  ],
};

/** Without limits the base hierarchy is almost exact, so the last round needs no cap. */
const DIRECT_ROUNDS: SearchRound[] = [
  { perimeterArcCount: 16, maxStalledCount: 10_000 },
  { perimeterArcCount: 10_000, maxStalledCount: Infinity },
];

/** A route before its conflict check. */
export interface ComputedRoute extends Pick<
  RoutePlan,
  'distanceM' | 'durationS' | 'snappedPoints' | 'maneuvers' | 'warnings'
> {
  coordinates: Position[];
  /** Searches the direct route, so the caller runs it when it would otherwise be idle. */
  findAvoidedStructures(): GraphStructure[];
  /** What the search minimized. */
  costS: number;
}

/** Plans routes on one snapshot. It reuses its memory between requests, so each thread has its own. */
export class Router {
  private readonly memory: SearchMemory;
  /** Finds the direct route: that of a heavy vehicle without limits. */
  private readonly directSearch: LegSearch;

  constructor(
    private readonly snapshot: RoutingSnapshot,
    private readonly options = DEFAULT_ROUTER_OPTIONS,
  ) {
    this.memory = createSearchMemory(snapshot);
    this.directSearch = this.createSearch(new RouteCosts(snapshot, { profile: BASE_PROFILE }));
  }

  planRoute(request: RoutePlanRequest): ComputedRoute | RoutingFailure {
    const { graph } = this.snapshot;
    const terminals = snapPoints(graph, request.points);
    const offRoadIndex = terminals.findIndex((pointTerminals) => pointTerminals.length === 0);
    if (offRoadIndex >= 0) return describeOffRoadPoint(offRoadIndex);

    const costs = createRequestCosts(this.snapshot, request, terminals);
    const preferredPath = findPath(graph, this.createSearch(costs), terminals, this.options.rounds);
    const isFallback = preferredPath.status === 'limitReached';
    const path = isFallback ? findPath(graph, this.directSearch, terminals, DIRECT_ROUNDS) : preferredPath;
    if (path.status !== 'found') return describeUnreachableLeg(graph, terminals, path.legIndex);

    const route = this.describeRoute(path.legs, costs);
    if (route.coordinates.length > MAX_LINE_VERTEX_COUNT) return describeOversizedRoute(route.coordinates.length);
    if (isFallback) route.warnings.unshift({ code: 'SEARCH_LIMIT_REACHED', distanceAlongM: 0, roadName: null });
    return { ...route, findAvoidedStructures: () => this.findAvoidedStructures(terminals, path.legs, costs.arcCosts) };
  }

  private createSearch(costs: RouteCosts): LegSearch {
    return new LegSearch(this.snapshot.graph, this.memory, costs, this.options.heuristicWeight);
  }

  private describeRoute(legs: Leg[], costs: RouteCosts): Omit<ComputedRoute, 'findAvoidedStructures'> {
    const { graph } = this.snapshot;
    const track = buildRouteTrack(graph, legs, costs.arcCosts.profile.category);
    const end = roundProgress(track.points[legs.length]);
    return {
      coordinates: track.coordinates,
      distanceM: end.distanceAlongM,
      durationS: end.durationAlongS,
      snappedPoints: track.points.map((point) => ({
        ...toLatLng(point.position),
        roadName: getRoadName(graph, getEdge(point.arc)),
        distanceAlongM: roundProgress(point).distanceAlongM,
      })),
      maneuvers: buildManeuvers(graph, track),
      warnings: listSearchWarnings(graph, track.steps, costs.avoidedRanges),
      costS: legs[legs.length - 1].costS,
    };
  }

  private findAvoidedStructures(terminals: Terminal[][], legs: Leg[], arcCosts: ArcCosts): GraphStructure[] {
    if (!arcCosts.profile.convoy) return [];
    const directLegs = legs
      .map((_, index) => this.directSearch.findLeg(terminals[index], terminals[index + 1], DIRECT_ROUNDS))
      .filter((result) => typeof result !== 'string');
    const violatedIndexes = arcCosts.findViolatedStructures(legs);
    return [...arcCosts.findViolatedStructures(directLegs)]
      .filter((index) => !violatedIndexes.has(index))
      .map((index) => getRecord(this.snapshot.structures.records, index));
  }
}
