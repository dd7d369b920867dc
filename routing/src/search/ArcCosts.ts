import { assessStructure, MOTORWAY_CLEARANCE_M, SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import type { Severity } from '@gabarit/core/schemas/routeCheck';
import { ArcFlag, getEdge, getRoadClass, hasArcFlag, type RoadGraph } from '../graph/roadGraph';
import type { StructureTable } from '../graph/structureTable';
import type { Snapshot } from '../snapshot/snapshot';
import type { CostProfile } from './costProfile';
import type { Leg } from './leg';
import {
  AMBER_PENALTY_S,
  LEVEL_CROSSING_PENALTY_S,
  NARROW_ROAD_FACTOR,
  OFF_NETWORK_FACTOR,
  RESTRICTED_ROAD_FACTOR,
  ROAD_CLASS_FACTORS,
  ROUNDABOUT_FACTOR,
  UNKNOWN_CLEARANCE_PENALTY_S,
  VIOLATION_PENALTY_S_PER_M,
} from './penalties';
import { getTravelTimeS, SPEED_LIMITS, type SpeedLimits } from './speeds';

const RESTRICTED_ROAD_FLAGS = ArcFlag.ACCESS_BAN | ArcFlag.DESTINATION_ONLY | ArcFlag.CONDITIONAL;

/** The costs that depend on one arc alone. The search and the hierarchies both use them. */
export class ArcCosts {
  private readonly graph: RoadGraph;
  private readonly structures: StructureTable;
  private readonly speedLimits: SpeedLimits;
  /** Makes an open road cost the same in every category, so that one category's hierarchy bounds the next closely. */
  private readonly timeFactor: number;
  private readonly severitiesByRestriction: (Severity | undefined)[];

  constructor(
    private readonly snapshot: Snapshot,
    readonly profile: CostProfile,
  ) {
    this.graph = snapshot.graph;
    this.structures = snapshot.structures;
    this.speedLimits = SPEED_LIMITS[profile.category];
    this.timeFactor = this.speedLimits.roadKmh / SPEED_LIMITS[1].roadKmh;
    this.severitiesByRestriction = new Array(this.structures.restrictions.length);
  }

  /** The cost of driving `arc` from `startM` to `endM`, without the penalties that are charged on leaving it. */
  getTravelCostS(arc: number, startM: number, endM: number): number {
    const { firstSpans } = this.structures;
    let costS = getTravelTimeS(this.graph, arc, endM - startM, this.speedLimits) * this.getRoadFactor(arc);
    for (let span = firstSpans[arc]; span < firstSpans[arc + 1]; span++) {
      if (this.overlapsSpan(span, startM, endM)) costS += this.getSpanCostS(span, getEdge(arc), startM, endM);
    }
    return costS;
  }

  /** Whether driving `arc` up to `endM` breaks a limit or an access ban. */
  hasViolation(arc: number, endM: number): boolean {
    const { firstSpans } = this.structures;
    for (let span = firstSpans[arc]; span < firstSpans[arc + 1]; span++) {
      if (this.violatesSpan(span, 0, endM)) return true;
    }
    return hasArcFlag(this.graph, arc, ArcFlag.ACCESS_BAN);
  }

  violatesSpan(span: number, startM: number, endM: number): boolean {
    return this.getSeverity(span) === 'red' && this.overlapsSpan(span, startM, endM);
  }

  /** The indexes of the structures that are red on `legs`, in route order. */
  findViolatedStructures(legs: Leg[]): Set<number> {
    const { firstSpans, spanStructures } = this.structures;
    const structureIndexes = new Set<number>();
    for (const leg of legs) {
      for (const { arc, startM, endM } of leg.ranges) {
        for (let span = firstSpans[arc]; span < firstSpans[arc + 1]; span++) {
          if (this.violatesSpan(span, startM, endM)) structureIndexes.add(spanStructures[span]);
        }
      }
    }
    return structureIndexes;
  }

  private getRoadFactor(arc: number): number {
    const edge = getEdge(arc);
    const flags = this.graph.arcFlags[arc];
    let factor = this.timeFactor * ROAD_CLASS_FACTORS[this.graph.edgeRoadClasses[edge]];
    if (flags & ArcFlag.NARROW) factor *= NARROW_ROAD_FACTOR;
    if (flags & ArcFlag.ROUNDABOUT) factor *= ROUNDABOUT_FACTOR;
    if (flags & RESTRICTED_ROAD_FLAGS) factor *= RESTRICTED_ROAD_FACTOR;
    if (this.profile.networkMask !== 0 && !this.isOnNetwork(edge)) factor *= OFF_NETWORK_FACTOR;
    return factor;
  }

  private getSpanCostS(span: number, edge: number, startM: number, endM: number): number {
    const { spanEntries, spanStartsM, spanEndsM } = this.structures;
    const entryCostS = spanEntries[span] ? this.getEntryCostS(span, edge) : 0;
    if (this.getSeverity(span) !== 'red') return entryCostS;
    const violatedLengthM = Math.min(endM, spanEndsM[span]) - Math.max(startM, spanStartsM[span]);
    return entryCostS + violatedLengthM * VIOLATION_PENALTY_S_PER_M;
  }

  /** Never falls as the convoy grows, which the hierarchies rely on: red costs at least as much as amber. */
  private getEntryCostS(span: number, edge: number): number {
    const { restrictions, spanRestrictions } = this.structures;
    const severity = this.getSeverity(span);
    if (severity === 'red' || severity === 'amber') return AMBER_PENALTY_S;
    if (restrictions[spanRestrictions[span]].subtype === 'levelCrossing') return LEVEL_CROSSING_PENALTY_S;
    return severity === 'unknown' && this.isClearanceDoubtful(edge) ? UNKNOWN_CLEARANCE_PENALTY_S : 0;
  }

  private isClearanceDoubtful(edge: number): boolean {
    const presumedClearanceM = getRoadClass(this.graph, edge) === 'motorway' ? MOTORWAY_CLEARANCE_M : SIGNING_HEIGHT_M;
    return (this.profile.convoy?.heightM ?? 0) > presumedClearanceM && !this.isOnNetwork(edge);
  }

  private isOnNetwork(edge: number): boolean {
    return (this.snapshot.edgeNetworkMasks[edge] & this.profile.networkMask) !== 0;
  }

  private getSeverity(span: number): Severity {
    const { restrictions, spanRestrictions } = this.structures;
    const index = spanRestrictions[span];
    return (this.severitiesByRestriction[index] ??= assessStructure(restrictions[index], this.profile.convoy).severity);
  }

  /** A range that only touches the end of a span is outside it, unless the span is a point. */
  private overlapsSpan(span: number, startM: number, endM: number): boolean {
    const spanStartM = this.structures.spanStartsM[span];
    const spanEndM = this.structures.spanEndsM[span];
    if (spanStartM < spanEndM) return spanStartM < endM && startM < spanEndM;
    return startM < endM && startM <= spanStartM && spanStartM <= endM;
  }
}
