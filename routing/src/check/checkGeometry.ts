import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { selectWarnings } from '@gabarit/core/conflicts/warnings';
import { getBoundingBox, padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { indexLine, type IndexedLine } from '@gabarit/core/geometry/indexedLine';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import type { RouteCheck, RouteStructure, RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import { getRecord } from '../graph/recordTable';
import { segmentTouchesBox } from '../matching/planarSegment';
import type { Snapshot } from '../snapshot/snapshot';
import type { CheckData } from './checkData';
import { matchRoute } from './matchRoute';
import { buildRoadContext, type RoadContext } from './roadContext';
import { createRouteStructure } from './routeStructure';
import { listRouteTeSections } from './routeTeSections';
import { listRouteWarnings } from './routeWarnings';
import { listChunks, type LineChunk } from './shapeTable';
import { findStructurePasses, type MatchedRoute } from './structurePasses';

/** Each chunk costs one query of a spatial index: in memory, and in PostgreSQL, where a query costs more. */
const CHUNK_LENGTH_M = 500;
const CHUNKS_PER_CORRIDOR_BOX = 8;

const COVERAGE_MARGIN_M = 10_000;

/** The part of a route check that needs the graph and no database. */
export interface GraphCheck extends Pick<RouteCheck, 'structures' | 'adjacentStructures' | 'warnings' | 'tollPlazas'> {
  lengthM: number;
  line: IndexedLine;
  roadContext: RoadContext;
  /** Together they contain everything within 25 m of the route. */
  corridorBoxes: BoundingBox[];
  /** Computed on each call, so that the caller can read the corridor from the database meanwhile. */
  listTeSections(): RouteTeSection[];
}

function readStructure(snapshot: Snapshot<CheckData>, structureIndex: number): Structure {
  const record = getRecord(snapshot.structures.records, structureIndex);
  return { source: 'public', measurements: [], updatedAt: snapshot.extension.builtAt, ...record };
}

function listStructures(
  snapshot: Snapshot<CheckData>,
  route: MatchedRoute,
  roadContext: RoadContext,
  convoy: Convoy | null,
): Pick<GraphCheck, 'structures' | 'adjacentStructures'> {
  const { passes, adjacentApproaches } = findStructurePasses(snapshot, route);
  const structures = [...passes].flatMap(([structureIndex, structurePasses]) => {
    const structure = readStructure(snapshot, structureIndex);
    return structurePasses.map((pass) => createRouteStructure(structure, pass, roadContext, convoy));
  });
  const adjacentStructures = [...adjacentApproaches].map(([structureIndex, approach]): RouteStructure => ({
    ...createRouteStructure(readStructure(snapshot, structureIndex), approach, roadContext, null),
    severity: 'none',
  }));
  return {
    structures: structures.sort(compareRouteOrder),
    adjacentStructures: adjacentStructures.sort(compareRouteOrder),
  };
}

function listCorridorBoxes(chunks: LineChunk[]): BoundingBox[] {
  const boxes: BoundingBox[] = [];
  for (let index = 0; index < chunks.length; index += CHUNKS_PER_CORRIDOR_BOX) {
    const corners: Position[] = [];
    for (const { box } of chunks.slice(index, index + CHUNKS_PER_CORRIDOR_BOX)) {
      corners.push([box[0], box[1]], [box[2], box[3]]);
    }
    boxes.push(getBoundingBox(corners));
  }
  return boxes;
}

/** Checks any geometry against a snapshot, independently of the search that may have produced it. */
export function checkGeometry(
  snapshot: Snapshot<CheckData>,
  coordinates: Position[],
  convoy: Convoy | null,
): GraphCheck {
  const { graph, extension } = snapshot;
  const line = indexLine(coordinates);
  const route = { ...matchRoute(graph, line), line, chunks: listChunks(line, CHUNK_LENGTH_M, STRUCTURE_BUFFER_M) };
  const roadContext = buildRoadContext(graph, route.ranges);
  const warnings = listRouteWarnings(graph, route);
  const tollPlazas = warnings.filter(({ code }) => code === 'TOLL_PLAZA');
  return {
    ...listStructures(snapshot, route, roadContext, convoy),
    warnings: selectWarnings({ warnings, tollPlazas }, convoy),
    tollPlazas,
    lengthM: line.lengthM,
    line,
    roadContext,
    corridorBoxes: listCorridorBoxes(route.chunks),
    listTeSections: () => listRouteTeSections(graph, extension.teSections, route),
  };
}

/** False when no part of the geometry is near the imported roads, so that an empty check would mean nothing. */
export function isGeometryCovered({ extension }: Snapshot<CheckData>, coordinates: Position[]): boolean {
  const coverageBox = padBoundingBox(extension.coverageBox, COVERAGE_MARGIN_M);
  return coordinates.some((end, index) => index > 0 && segmentTouchesBox(coordinates[index - 1], end, coverageBox));
}
