import type { AssessableStructure } from '@gabarit/core/conflicts/severity';
import { TRAVEL_DIRECTIONS } from '@gabarit/core/schemas/routeCheck';
import { groupItems } from './grouping';
import type { GraphStructure, PlacedStructure, StructureSpan } from './placedStructure';
import { RecordInterner } from './RecordInterner';
import { buildRecordTable, type RecordTable } from './recordTable';
import { getArcTail, getOppositeArc, listOutgoingArcs, type RoadNetwork } from './roadGraph';

/** Every structure of a snapshot, with its spans as columns sorted by arc. */
export interface StructureTable {
  /** In the order given to `buildStructureTable`. */
  records: RecordTable<GraphStructure>;
  /** The distinct inputs of the severity rule. They are few, so a search assesses each at most once. */
  restrictions: AssessableStructure[];
  /** The spans of `arc` are `firstSpans[arc]` to `firstSpans[arc + 1]`, exclusive. */
  firstSpans: Uint32Array;
  spanStructures: Uint32Array;
  spanRestrictions: Uint32Array;
  spanStartsM: Float32Array;
  spanEndsM: Float32Array;
  spanDirections: Uint8Array;
  /** 1 unless the span continues its structure from a preceding arc. */
  spanEntries: Uint8Array;
  firstOverheads: Uint32Array;
  overheadDistancesM: Float32Array;
}

export interface ArcSpan extends Required<StructureSpan> {
  /** An index into `StructureTable.records`. */
  structureIndex: number;
}

interface SpanRow extends StructureSpan {
  structureIndex: number;
  restrictionIndex: number;
  isEntry: boolean;
}

export function buildStructureTable(graph: RoadNetwork, placedStructures: PlacedStructure[]): StructureTable {
  const restrictions = new RecordInterner<AssessableStructure>();
  const unsortedRows = placedStructures.flatMap(({ structure, spans }, structureIndex): SpanRow[] => {
    const restrictionIndex = restrictions.internRecord(getRestriction(structure));
    const arcs = new Set(spans.map((span) => span.arc));
    return spans.map((span) => ({ structureIndex, restrictionIndex, isEntry: isEntry(graph, span, arcs), ...span }));
  });
  const grouping = groupItems(unsortedRows.length, 2 * graph.edgeCount, (index) => unsortedRows[index].arc);
  const rows = Array.from(grouping.items, (index) => unsortedRows[index]);
  const firstOverheads = new Uint32Array(rows.length + 1);
  rows.forEach(
    (row, span) => (firstOverheads[span + 1] = firstOverheads[span] + (row.overheadDistancesM?.length ?? 0)),
  );
  return {
    records: buildRecordTable(placedStructures.map(({ structure }) => structure)),
    restrictions: restrictions.records,
    firstSpans: grouping.firstItems,
    spanStructures: Uint32Array.from(rows, (row) => row.structureIndex),
    spanRestrictions: Uint32Array.from(rows, (row) => row.restrictionIndex),
    spanStartsM: Float32Array.from(rows, (row) => row.startM),
    spanEndsM: Float32Array.from(rows, (row) => row.endM),
    spanDirections: Uint8Array.from(rows, (row) => TRAVEL_DIRECTIONS.indexOf(row.direction)),
    spanEntries: Uint8Array.from(rows, (row) => Number(row.isEntry)),
    firstOverheads,
    overheadDistancesM: Float32Array.from(rows.flatMap((row) => row.overheadDistancesM ?? [])),
  };
}

export function listArcSpans(table: StructureTable, arc: number): ArcSpan[] {
  const { firstSpans, firstOverheads } = table;
  const spans: ArcSpan[] = [];
  for (let span = firstSpans[arc]; span < firstSpans[arc + 1]; span++) {
    spans.push({
      arc,
      structureIndex: table.spanStructures[span],
      startM: table.spanStartsM[span],
      endM: table.spanEndsM[span],
      direction: TRAVEL_DIRECTIONS[table.spanDirections[span]],
      overheadDistancesM: Array.from(table.overheadDistancesM.subarray(firstOverheads[span], firstOverheads[span + 1])),
    });
  }
  return spans;
}

function getRestriction(structure: GraphStructure): AssessableStructure {
  const { type, subtype, isBelowSigningHeight, laneHeightsM } = structure;
  const { maxHeightM, maxWidthM, maxLengthM, maxWeightT, maxAxleLoadT } = structure;
  const limits = { maxHeightM, maxWidthM, maxLengthM, maxWeightT, maxAxleLoadT };
  return { type, subtype, isBelowSigningHeight, laneHeightsM, ...limits };
}

function isEntry(graph: RoadNetwork, { arc }: StructureSpan, structureArcs: Set<number>): boolean {
  return !listOutgoingArcs(graph, getArcTail(graph, arc)).some(
    (otherArc) => otherArc !== arc && structureArcs.has(getOppositeArc(otherArc)),
  );
}
