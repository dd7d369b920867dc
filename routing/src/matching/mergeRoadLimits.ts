// Merges BD TOPO's limits with the OSM structures on the same arcs. Invariant: every stretch of road keeps a limit at
// least as strict as each source gives it, and a stricter limit spreads over at most MAX_SPREAD_M of further road.
import { isOverheadStructure } from '@gabarit/core/conflicts/severity';
import type { GraphStructure, StructureSpan } from '../graph/placedStructure';
import { getArcTail, getOppositeArc, isForwardArc, type RoadNetwork } from '../graph/roadGraph';
import { getTotalLengthM } from './interval';
import {
  addSourceFigures,
  hasHeightLimit,
  hasLimit,
  indexStructuresByArc,
  LIMIT_FIELD_NAMES,
  listOverlappingStructures,
  lowersLimits,
  uniteSpans,
  type MergedStructure,
} from './mergedStructure';

/** OSM tags the way under a bridge, and BD TOPO the road between two junctions, which can be this much longer. */
export const MAX_SPREAD_M = 300;
const POSITION_TOLERANCE_M = 15;

/** The length of road under `spans`, with a two-way road counted once. */
export function getRoadLengthM(spans: StructureSpan[]): number {
  const arcs = new Set(spans.map(({ arc }) => arc));
  return getTotalLengthM(spans.filter(({ arc }) => isForwardArc(arc) || !arcs.has(getOppositeArc(arc))));
}

/** The length by which `addedSpans` extend `spans`. */
function getExtensionM(spans: StructureSpan[], addedSpans: StructureSpan[]): number {
  return getRoadLengthM(uniteSpans([...spans, ...addedSpans])) - getRoadLengthM(spans);
}

/** A height joins only another height: inside a traffic order, it would no longer count as a physical limit. */
function shareDimension(roadLimit: GraphStructure, target: GraphStructure): boolean {
  if (hasHeightLimit(roadLimit)) return hasHeightLimit(target);
  return LIMIT_FIELD_NAMES.some((field) => roadLimit[field] !== null && target[field] !== null);
}

/** A permit lifts a traffic order, but not the capacity of a bridge inside it. An equal weight is the order's own. */
function isWeakBridgeInOrder(roadLimit: GraphStructure, target: GraphStructure): boolean {
  return roadLimit.type === 'bridge' && target.subtype === 'trafficOrder' && roadLimit.maxWeightT !== target.maxWeightT;
}

/** Two limits that merely meet end to end are two structures. */
function isSameStructure(roadLimit: MergedStructure, target: MergedStructure): boolean {
  if (!shareDimension(roadLimit.structure, target.structure)) return false;
  if (isWeakBridgeInOrder(roadLimit.structure, target.structure)) return false;
  const targetLengthM = getRoadLengthM(target.spans);
  const spreadM = getExtensionM(roadLimit.spans, target.spans);
  const shorterLengthM = Math.min(targetLengthM, getRoadLengthM(roadLimit.spans));
  if (targetLengthM - spreadM < shorterLengthM / 2) return false;
  return spreadM <= MAX_SPREAD_M || !lowersLimits(roadLimit.structure, target.structure);
}

/** The members of `spans` that overlap `target` or lead to or from it, in the directions that it governs. */
function listContinuingSpans(graph: RoadNetwork, spans: StructureSpan[], target: MergedStructure): StructureSpan[] {
  const arcs = new Set(target.spans.map(({ arc }) => arc));
  for (const arc of arcs) {
    for (const span of spans) {
      const isConsecutive =
        getArcTail(graph, span.arc) === graph.arcHeads[arc] || graph.arcHeads[span.arc] === getArcTail(graph, arc);
      const oppositeArc = getOppositeArc(span.arc);
      if (isConsecutive && oppositeArc !== arc && !target.spans.some((other) => other.arc === oppositeArc)) {
        arcs.add(span.arc);
      }
    }
  }
  return spans.filter(({ arc }) => arcs.has(arc));
}

/** Gives `target` the figures of `roadLimit`, and the road around it unless a stricter limit would spread too far. */
function mergeIntoTarget(graph: RoadNetwork, roadLimit: MergedStructure, target: MergedStructure): void {
  addSourceFigures(target, roadLimit.structure);
  const spans = listContinuingSpans(graph, roadLimit.spans, target);
  if (lowersLimits(target.structure, roadLimit.structure) && getExtensionM(target.spans, spans) > MAX_SPREAD_M) return;
  target.spans = uniteSpans([...target.spans, ...spans]);
  roadLimit.spans = roadLimit.spans.filter((span) => !spans.includes(span));
}

function findEnclosingSpan(spans: StructureSpan[], { arc, startM, endM }: StructureSpan): StructureSpan | undefined {
  return spans.find(
    (span) =>
      span.arc === arc && span.startM <= startM + POSITION_TOLERANCE_M && span.endM >= endM - POSITION_TOLERANCE_M,
  );
}

function isEnclosedUnknownClearance({ structure, spans }: MergedStructure, heightLimit: MergedStructure): boolean {
  const isUnknownClearance = isOverheadStructure(structure) && !hasLimit(structure);
  // A barrier can be far lower than the road's limit.
  if (!isUnknownClearance || structure.subtype === 'heightBarrier') return false;
  return spans.every((span) => findEnclosingSpan(heightLimit.spans, span));
}

/** An underpass or tunnel inside a height limit is what the limit protects: it stays as a position to alert at. */
function absorbOverhead(heightLimit: MergedStructure, overhead: MergedStructure): void {
  const overheadSpans = overhead.spans.map((span) => ({ ...span, overheadDistancesM: [span.startM] }));
  const isOnlyBdTopo = heightLimit.structure.sources.length === 1;
  // The first OSM structure gives its ID, type and location, which say more than a road section does.
  const [keptStructure, absorbedStructure] = isOnlyBdTopo
    ? [overhead.structure, heightLimit.structure]
    : [heightLimit.structure, overhead.structure];
  heightLimit.structure = keptStructure;
  addSourceFigures(heightLimit, absorbedStructure);
  heightLimit.absorbedIds.push(absorbedStructure.id);
  heightLimit.spans = uniteSpans([...overheadSpans, ...heightLimit.spans]);
}

export function mergeRoadLimits(
  graph: RoadNetwork,
  osmStructures: MergedStructure[],
  roadLimits: MergedStructure[],
): MergedStructure[] {
  const osmStructuresByArc = indexStructuresByArc(osmStructures);
  const structures = new Set(osmStructures);
  for (const roadLimit of roadLimits) {
    const neighbors = listOverlappingStructures(osmStructuresByArc, roadLimit.spans, POSITION_TOLERANCE_M);
    const targets = neighbors.filter((neighbor) => isSameStructure(roadLimit, neighbor));
    for (const target of targets) mergeIntoTarget(graph, roadLimit, target);
    if (targets.length > 0 && roadLimit.spans.length === 0) {
      targets[0].absorbedIds.push(roadLimit.structure.id);
      targets[0].offGraphLines.push(...roadLimit.offGraphLines);
    } else {
      structures.add(roadLimit);
    }
    if (roadLimit.structure.maxHeightM === null) continue;
    for (const neighbor of neighbors) {
      const owner = [...targets, roadLimit].find((candidate) => isEnclosedUnknownClearance(neighbor, candidate));
      if (owner && structures.delete(neighbor)) absorbOverhead(owner, neighbor);
    }
  }
  return [...structures];
}
