import { STRUCTURE_BUFFER_M } from '@gabarit/core/conflicts/severity';
import { selectWarnings } from '@gabarit/core/conflicts/warnings';
import { padBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { indexLine, type IndexedLine } from '@gabarit/core/geometry/indexedLine';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import type { RouteCheck, RouteStructure } from '@gabarit/core/schemas/routeCheck';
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
import { listChunks } from './shapeTable';
import { findStructurePasses, type MatchedRoute } from './structurePasses';

/** Each chunk costs one query of a spatial index: in memory, and in PostgreSQL, where a query costs more. */
const CHUNK_LENGTH_M = 500;
const CORRIDOR_CHUNK_LENGTH_M = 5_000;

const COVERAGE_MARGIN_M = 10_000;

/** The part of a route check that needs the graph and no database. */
export interface GraphCheck extends Pick<
  RouteCheck,
  'structures' | 'adjacentStructures' | 'teSections' | 'warnings' | 'tollPlazas'
> {
  lengthM: number;
  line: IndexedLine;
  roadContext: RoadContext;
  /** Together they contain everything within 25 m of the route. */
  corridorBoxes: BoundingBox[];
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
    teSections: listRouteTeSections(graph, extension.teSections, route),
    warnings: selectWarnings({ warnings, tollPlazas }, convoy),
    tollPlazas,
    lengthM: line.lengthM,
    line,
    roadContext,
    corridorBoxes: listChunks(line, CORRIDOR_CHUNK_LENGTH_M, STRUCTURE_BUFFER_M).map(({ box }) => box),
  };
}

/** False when no part of the geometry is near the imported roads, so that an empty check would mean nothing. */
export function isGeometryCovered({ extension }: Snapshot<CheckData>, coordinates: Position[]): boolean {
  const coverageBox = padBoundingBox(extension.coverageBox, COVERAGE_MARGIN_M);
  return coordinates.some((end, index) => index > 0 && segmentTouchesBox(coordinates[index - 1], end, coverageBox));
}
