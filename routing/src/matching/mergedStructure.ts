import { LIMIT_FIELDS } from '@gabarit/core/conflicts/margin';
import { toPoint } from '@gabarit/core/geometry/position';
import type { DataProvider } from '@gabarit/core/schemas/dataSource';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { Limits, StructureSource } from '@gabarit/core/schemas/structure';
import { v5 as createNameBasedUuid } from 'uuid';
import { roundPosition } from '../graph/edgeGeometry';
import { appendToGroup } from '../graph/grouping';
import type { GraphStructure, PlacedStructure, StructureSpan } from '../graph/placedStructure';
import { getOverlapM, mergeIntervals } from './interval';

/** A structure with the figures of every source that describes it. */
export interface MergedStructure extends PlacedStructure {
  /** The IDs that its other sources have on their own. Their reports and passages move to this structure. */
  absorbedIds: string[];
  /** Known only as a point: it governs whatever passes within 25 m. */
  isPoint: boolean;
  /** The parts of its road that the graph does not contain. */
  offGraphLines: Position[][];
}

export const LIMIT_FIELD_NAMES = Object.values(LIMIT_FIELDS);

/** Changing the namespace would change every ID. */
const IGN_ID_NAMESPACE = '6f1f4f0c-5a3e-4c0b-9d55-2b7c1e8a9f34';

/** Consecutive IGN sections leave small gaps between their spans on one arc. */
const MAX_SPAN_GAP_M = 15;

export function createMergedStructure(structure: GraphStructure, spans: StructureSpan[]): MergedStructure {
  return { structure, spans, absorbedIds: [], isPoint: false, offGraphLines: [] };
}

export function createIgnStructure(
  provider: DataProvider,
  { id, limits, sourceUpdatedAt }: { id: string; limits: Limits; sourceUpdatedAt: string | null },
  description: Pick<GraphStructure, 'type' | 'subtype' | 'name' | 'roadName' | 'prescriptionIds'>,
  position: Position,
): GraphStructure {
  return {
    id: createNameBasedUuid(`${provider}:${id}`, IGN_ID_NAMESPACE),
    ...description,
    ...limits,
    location: toPoint(roundPosition(position)),
    sources: [{ provider, sourceUpdatedAt, ...limits }],
  };
}

export function hasHeightLimit(structure: GraphStructure): boolean {
  return structure.maxHeightM !== null || Boolean(structure.isBelowSigningHeight || structure.laneHeightsM);
}

export function hasLimit(structure: GraphStructure): boolean {
  return hasHeightLimit(structure) || LIMIT_FIELD_NAMES.some((field) => structure[field] !== null);
}

/** Whether `source` is stricter than `target` in any dimension. */
export function lowersLimits(source: Limits, target: Limits): boolean {
  return LIMIT_FIELD_NAMES.some((field) => (source[field] ?? Infinity) < (target[field] ?? Infinity));
}

function applyLowestLimits<Target extends Limits>(target: Target, source: Limits): Target {
  const lowerFields = LIMIT_FIELD_NAMES.filter((field) => (source[field] ?? Infinity) < (target[field] ?? Infinity));
  return { ...target, ...Object.fromEntries(lowerFields.map((field) => [field, source[field]])) };
}

/** One entry for each provider, with its lowest figures. */
function combineSources(sources: StructureSource[]): StructureSource[] {
  const sourcesByProvider = new Map<DataProvider, StructureSource>();
  for (const source of sources) {
    sourcesByProvider.set(source.provider, applyLowestLimits(sourcesByProvider.get(source.provider) ?? source, source));
  }
  return [...sourcesByProvider.values()];
}

/** Adds the figures of `source` to `target`, which keeps its ID and is judged on the lowest limits. */
export function addSourceFigures(target: MergedStructure, source: GraphStructure): void {
  const { name, roadName, sources, prescriptionIds = [] } = target.structure;
  target.structure = {
    ...applyLowestLimits(target.structure, source),
    name: name ?? source.name,
    roadName: roadName ?? source.roadName,
    sources: combineSources([...sources, ...source.sources]),
    ...(source.prescriptionIds && { prescriptionIds: [...new Set([...prescriptionIds, ...source.prescriptionIds])] }),
  };
}

/** Joins the spans that overlap on one arc. */
export function uniteSpans(spans: StructureSpan[]): StructureSpan[] {
  const spansByArc = new Map<number, StructureSpan[]>();
  for (const span of spans) appendToGroup(spansByArc, span.arc, span);
  return [...spansByArc.values()].flatMap((arcSpans) => {
    const overheadDistancesM = arcSpans.flatMap((span) => span.overheadDistancesM ?? []);
    return mergeIntervals(arcSpans, MAX_SPAN_GAP_M).map((span) => ({
      ...span,
      direction: arcSpans[0].direction,
      overheadDistancesM: overheadDistancesM.filter((distanceM) => distanceM >= span.startM && distanceM <= span.endM),
    }));
  });
}

export function indexStructuresByArc(structures: MergedStructure[]): Map<number, MergedStructure[]> {
  const structuresByArc = new Map<number, MergedStructure[]>();
  for (const structure of structures) {
    for (const { arc } of structure.spans) appendToGroup(structuresByArc, arc, structure);
  }
  return structuresByArc;
}

/** The structures with a span at most `maxGapM` from one of `spans`, on the same arc. */
export function listOverlappingStructures(
  structuresByArc: Map<number, MergedStructure[]>,
  spans: StructureSpan[],
  maxGapM: number,
): MergedStructure[] {
  const structures = spans.flatMap((span) =>
    (structuresByArc.get(span.arc) ?? []).filter((structure) =>
      structure.spans.some((other) => other.arc === span.arc && getOverlapM(span, other) >= -maxGapM),
    ),
  );
  return [...new Set(structures)];
}
