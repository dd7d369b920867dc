import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { measureLine, sliceLine } from '@gabarit/core/geometry/measuredLine';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { getArcCoordinates, getVertexPosition } from '../graph/edgeGeometry';
import type { StructureSpan } from '../graph/placedStructure';
import { RecordInterner } from '../graph/RecordInterner';
import { buildRecordTable, type RecordTable } from '../graph/recordTable';
import { getEdge, isForwardArc, type RoadNetwork } from '../graph/roadGraph';
import type { IgnTeSection } from '../matching/ignData';
import { getOppositeRange } from '../matching/matchLine';
import { hasLimit, type MergedStructure } from '../matching/mergedStructure';
import type { TeLine, TeSpanTable } from '../matching/teLines';
import { buildShapeTable, type ShapeTable } from './shapeTable';

export const FootprintKind = {
  /** A structure known only as a point. */
  POINT: 0,
  /** A stretch of the graph with a limit. */
  LIMITED_ROAD: 1,
  /** A stretch of the graph with a structure whose limits are all unknown. */
  UNLIMITED_ROAD: 2,
  /** A stretch with a limit, on a road that the graph does not contain. */
  OFF_GRAPH_ROAD: 3,
} as const;

/** Where the structures lie on the ground. A structure has one footprint or more. */
export interface FootprintTable extends ShapeTable {
  /** Indexes into the snapshot's structure records. */
  structureIndexes: Uint32Array;
  kinds: Uint8Array;
}

/** What consecutive TE sections have in common when the check lists them as one. */
export type TeItinerary = Omit<IgnTeSection, 'id' | 'coordinates'>;

/** Shape `i` is TE line `i`. */
export interface TeSectionTable extends ShapeTable, TeSpanTable {
  /** The sections of `line` are `firstSections[line]` to `firstSections[line + 1]`, exclusive. */
  firstSections: Uint32Array;
  sectionIds: RecordTable<string>;
  sectionItineraries: Uint32Array;
  itineraries: RecordTable<TeItinerary>;
}

/** What the conflict check reads from a snapshot besides the graph and the structures. */
export interface CheckData {
  builtAt: string;
  /** The extent of the roads. */
  coverageBox: BoundingBox;
  footprints: FootprintTable;
  teSections: TeSectionTable;
}

interface Footprint {
  kind: number;
  coordinates: Position[];
}

/** The two directions of a road share one line. */
function listSpanLines(graph: RoadNetwork, spans: StructureSpan[]): Position[][] {
  const spansByRange = new Map<string, StructureSpan>();
  for (const span of spans) {
    const { startM, endM } = isForwardArc(span.arc) ? span : getOppositeRange(graph, span);
    spansByRange.set([getEdge(span.arc), Math.round(startM), Math.round(endM)].join(), span);
  }
  return [...spansByRange.values()].map(({ arc, startM, endM }) =>
    sliceLine(measureLine(getArcCoordinates(graph, arc)), startM, endM),
  );
}

function listFootprints(
  graph: RoadNetwork,
  { structure, spans, isPoint, offGraphLines }: MergedStructure,
): Footprint[] {
  if (isPoint) return [{ kind: FootprintKind.POINT, coordinates: [structure.location.coordinates] }];
  const kind = hasLimit(structure) ? FootprintKind.LIMITED_ROAD : FootprintKind.UNLIMITED_ROAD;
  return [
    ...listSpanLines(graph, spans).map((coordinates) => ({ kind, coordinates })),
    ...offGraphLines.map((coordinates) => ({ kind: FootprintKind.OFF_GRAPH_ROAD, coordinates })),
  ];
}

function buildFootprintTable(graph: RoadNetwork, structures: MergedStructure[]): FootprintTable {
  const rows = structures.flatMap((structure, structureIndex) =>
    listFootprints(graph, structure).map((footprint) => ({ footprint, structureIndex })),
  );
  return {
    ...buildShapeTable(rows.map(({ footprint }) => footprint.coordinates)),
    structureIndexes: Uint32Array.from(rows, ({ structureIndex }) => structureIndex),
    kinds: Uint8Array.from(rows, ({ footprint }) => footprint.kind),
  };
}

function buildTeSectionTable(teLines: TeLine[], spans: TeSpanTable): TeSectionTable {
  const sections = teLines.flatMap((line) => line.sections);
  const firstSections = new Uint32Array(teLines.length + 1);
  teLines.forEach((line, index) => (firstSections[index + 1] = firstSections[index] + line.sections.length));
  const itineraries = new RecordInterner<TeItinerary>();
  const sectionItineraries = Uint32Array.from(sections, ({ category, roadName, prescriptionIds, sourceUpdatedAt }) =>
    itineraries.internRecord({ category, roadName, prescriptionIds: prescriptionIds.toSorted(), sourceUpdatedAt }),
  );
  return {
    ...buildShapeTable(teLines.map(({ coordinates }) => coordinates)),
    ...spans,
    firstSections,
    sectionIds: buildRecordTable(sections.map(({ id }) => id)),
    sectionItineraries,
    itineraries: buildRecordTable(itineraries.records),
  };
}

function getCoverageBox({ vertexCoordinates }: RoadNetwork): BoundingBox {
  let box = getBoundingBox([getVertexPosition(vertexCoordinates, 0)]);
  for (let vertex = 1; vertex < vertexCoordinates.length / 2; vertex++) {
    const [lng, lat] = getVertexPosition(vertexCoordinates, vertex);
    box = [Math.min(box[0], lng), Math.min(box[1], lat), Math.max(box[2], lng), Math.max(box[3], lat)];
  }
  return box;
}

/** `structures` is in the order of the snapshot's structure records. */
export function buildCheckData(
  graph: RoadNetwork,
  structures: MergedStructure[],
  teLines: TeLine[],
  teSpans: TeSpanTable,
): CheckData {
  return {
    builtAt: new Date().toISOString(),
    coverageBox: getCoverageBox(graph),
    footprints: buildFootprintTable(graph, structures),
    teSections: buildTeSectionTable(teLines, teSpans),
  };
}
