import type { RoutePlanRequest } from '@gabarit/core/schemas/routePlan';
import { ArcFlag, getArcLengthM, hasArcFlag, NodeFlag, type RoadGraph } from '../graph/roadGraph';
import { listArcSpans, type StructureTable } from '../graph/structureTable';
import { endsAtJunction, getArcTurnAngleDeg, isUTurn } from '../graph/turnGeometry';
import type { Hierarchy, RoutingSnapshot } from '../hierarchy/hierarchy';
import { ArcCosts } from './ArcCosts';
import { findAvoidedRanges, listEnteredRanges, type AvoidedRangesByArc } from './avoidedRanges';
import { getRequestProfile, isLowerBound, type CostProfile } from './costProfile';
import type { Terminal } from './leg';
import {
  ACCESS_BAN_PENALTY_S,
  AVOIDED_LOCATION_PENALTY_S,
  BARRIER_PENALTY_S,
  OBSTACLE_PENALTY_S,
  PHYSICAL_LIMIT_PENALTY_S,
  RESTRICTED_ROAD_PENALTY_S,
  TRAFFIC_ORDER_PENALTY_S,
  U_TURN_PENALTY_S,
} from './penalties';

const NO_ARC = -1;

const FREE_TURN_ANGLE_DEG = 45;
/** A right angle costs this much for a standard semi-trailer. The cost is quadratic in the angle and in the length. */
const RIGHT_ANGLE_COST_S = 8;
const STANDARD_LENGTH_M = 16.5;

interface RouteCostOptions {
  profile: CostProfile;
  vehicleLengthM?: number;
  avoidedRanges?: AvoidedRangesByArc;
  /** The indexes of the structures that contain a point of the request. */
  enclosingStructures?: Set<number>;
}

export function createRequestCosts(
  snapshot: RoutingSnapshot,
  request: RoutePlanRequest,
  terminals: Terminal[][],
): RouteCosts {
  const enclosingSpans = terminals
    .flat()
    .flatMap(({ arc, distanceAlongM }) =>
      listArcSpans(snapshot.structures, arc).filter(
        ({ startM, endM }) => startM <= distanceAlongM && distanceAlongM <= endM,
      ),
    );
  return new RouteCosts(snapshot, {
    profile: getRequestProfile(request, snapshot.networkMask),
    vehicleLengthM: request.convoy?.lengthM,
    avoidedRanges: findAvoidedRanges(snapshot.graph, request.avoidLocations),
    enclosingStructures: new Set(enclosingSpans.map(({ structureIndex }) => structureIndex)),
  });
}

/** The whole cost of a route for one request: the costs of its arcs, plus those of each step from an arc to the next. */
export class RouteCosts {
  readonly arcCosts: ArcCosts;
  /** The tightest hierarchy in which no arc costs more than it does here, and the costs that it was built from. */
  readonly hierarchy: Hierarchy;
  readonly hierarchyCosts: ArcCosts;
  readonly avoidedRanges: AvoidedRangesByArc;
  private readonly graph: RoadGraph;
  private readonly structures: StructureTable;
  private readonly enclosingStructures: Set<number>;
  private readonly rightAngleCostS: number;

  constructor(snapshot: RoutingSnapshot, options: RouteCostOptions) {
    const { profile, vehicleLengthM = STANDARD_LENGTH_M, avoidedRanges = new Map() } = options;
    const { hierarchies } = snapshot;
    this.arcCosts = new ArcCosts(snapshot, profile);
    this.hierarchy = hierarchies.findLast((hierarchy) => isLowerBound(hierarchy.profile, profile)) ?? hierarchies[0];
    this.hierarchyCosts = new ArcCosts(snapshot, this.hierarchy.profile);
    this.graph = snapshot.graph;
    this.structures = snapshot.structures;
    this.avoidedRanges = avoidedRanges;
    this.enclosingStructures = options.enclosingStructures ?? new Set();
    this.rightAngleCostS = RIGHT_ANGLE_COST_S * (vehicleLengthM / STANDARD_LENGTH_M) ** 2;
  }

  /** The cost of leaving `arc`, which was entered at `startM`, for `nextArc`, which will be driven up to `nextEndM`. */
  getStepCostS(state: number, arc: number, startM: number, nextArc: number, nextEndM: number): number {
    const { graph } = this;
    const exitCostS = this.getExitCostS(arc, startM, getArcLengthM(graph, arc), nextArc, nextEndM);
    const barrierCostS = graph.nodeFlags[graph.arcHeads[arc]] & NodeFlag.BARRIER ? BARRIER_PENALTY_S : 0;
    return exitCostS + barrierCostS + this.getTurnCostS(state, arc, nextArc);
  }

  /** The cost of the range that ends a leg, including the violations that are still open there. */
  getFinalCostS(arc: number, startM: number, endM: number): number {
    return this.arcCosts.getTravelCostS(arc, startM, endM) + this.getExitCostS(arc, startM, endM, NO_ARC, 0);
  }

  private getTurnCostS(state: number, arc: number, nextArc: number): number {
    const { graph } = this;
    if (isUTurn(graph, state, arc, nextArc)) return U_TURN_PENALTY_S;
    if (!endsAtJunction(graph, arc)) return 0;
    if (hasArcFlag(graph, arc, ArcFlag.ROUNDABOUT) || hasArcFlag(graph, nextArc, ArcFlag.ROUNDABOUT)) return 0;
    const sharpness = Math.max(0, Math.abs(getArcTurnAngleDeg(graph, arc, nextArc)) / FREE_TURN_ANGLE_DEG - 1);
    return this.rightAngleCostS * sharpness * sharpness;
  }

  /** A violation is charged where the route leaves it, so that it counts once however many arcs it spans. */
  private getExitCostS(arc: number, startM: number, endM: number, nextArc: number, nextEndM: number): number {
    const { firstSpans, restrictions, spanRestrictions } = this.structures;
    const endingFlags = this.graph.arcFlags[arc] & ~(nextArc === NO_ARC ? 0 : this.graph.arcFlags[nextArc]);
    let costS = 0;
    if (endingFlags & ArcFlag.ACCESS_BAN) costS += ACCESS_BAN_PENALTY_S;
    if (endingFlags & (ArcFlag.DESTINATION_ONLY | ArcFlag.CONDITIONAL)) costS += RESTRICTED_ROAD_PENALTY_S;
    for (let span = firstSpans[arc]; span < firstSpans[arc + 1]; span++) {
      if (!this.arcCosts.violatesSpan(span, startM, endM)) continue;
      costS += OBSTACLE_PENALTY_S * this.countObstacles(span, startM, endM, endingFlags);
      if (this.continuesViolation(span, nextArc, nextEndM)) continue;
      const isTrafficOrder = restrictions[spanRestrictions[span]].subtype === 'trafficOrder';
      costS += isTrafficOrder ? TRAFFIC_ORDER_PENALTY_S : PHYSICAL_LIMIT_PENALTY_S;
    }
    if (this.avoidedRanges.size > 0 && this.avoidedRanges.has(arc)) {
      costS += AVOIDED_LOCATION_PENALTY_S * listEnteredRanges(this.avoidedRanges, arc, startM, endM).length;
    }
    return costS;
  }

  /** A limit around a point is broken in either direction, but its bridge or tunnel may lie in only one of them. */
  private countObstacles(span: number, startM: number, endM: number, endingFlags: number): number {
    const { spanStructures, restrictions, spanRestrictions, firstOverheads, overheadDistancesM } = this.structures;
    if (!this.enclosingStructures.has(spanStructures[span])) return 0;
    if (restrictions[spanRestrictions[span]].type === 'bridge') return endingFlags & ArcFlag.BRIDGE ? 1 : 0;
    return overheadDistancesM
      .subarray(firstOverheads[span], firstOverheads[span + 1])
      .filter((distanceM) => startM <= distanceM && distanceM < endM).length;
  }

  private continuesViolation(span: number, nextArc: number, nextEndM: number): boolean {
    if (nextArc === NO_ARC) return false;
    const { firstSpans, spanStructures } = this.structures;
    for (let nextSpan = firstSpans[nextArc]; nextSpan < firstSpans[nextArc + 1]; nextSpan++) {
      const isSameStructure = spanStructures[nextSpan] === spanStructures[span];
      if (isSameStructure && this.arcCosts.violatesSpan(nextSpan, 0, nextEndM)) return true;
    }
    return false;
  }
}
