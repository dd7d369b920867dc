import { getOffNetworkDistanceM } from '@gabarit/core/conflicts/reassessCheck';
import { assessStructure } from '@gabarit/core/conflicts/severity';
import { indexLine, type IndexedLine } from '@gabarit/core/geometry/indexedLine';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { RouteCheck, RouteReport, RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { findBufferPassesM } from '@gabarit/routing/check/bufferPasses';
import type { GraphCheck } from '@gabarit/routing/check/checkGeometry';
import { createPrescriptionStructure, listPrescriptionStretches } from '@gabarit/routing/check/prescriptionLimits';
import { createRouteStructure } from '@gabarit/routing/check/routeStructure';
import { appendToGroup } from '@gabarit/routing/graph/grouping';
import type { Queryable } from '../database/database';
import { readCorridorRecords, type CorridorRecords } from '../repositories/routeCheckRepository';
import { toStructure } from '../repositories/structureColumns';

interface CheckContext {
  graphCheck: GraphCheck;
  /** Indexes the geometry on first use: most routes have nothing to place on it. */
  getLine: () => IndexedLine;
  convoy: Convoy | null;
  records: CorridorRecords;
  measurementsByStructureId: Map<string, Measurement[]>;
}

/** Each ID once, in route order. */
function listPrescriptionIds({ teSections, structures }: GraphCheck): string[] {
  const entries = [...teSections, ...structures].sort(compareRouteOrder);
  return [...new Set(entries.flatMap(({ prescriptionIds }) => prescriptionIds ?? []))];
}

function groupMeasurements(measurements: CorridorRecords['measurements']): Map<string, Measurement[]> {
  const measurementsByStructureId = new Map<string, Measurement[]>();
  for (const { structureId, ...measurement } of measurements) {
    appendToGroup(measurementsByStructureId, structureId, measurement);
  }
  return measurementsByStructureId;
}

function listPublicStructures({ graphCheck, convoy, measurementsByStructureId }: CheckContext): RouteStructure[] {
  return graphCheck.structures.map((structure) => {
    const measurements = measurementsByStructureId.get(structure.id);
    if (!measurements) return structure;
    return { ...structure, measurements, ...assessStructure({ ...structure, measurements }, convoy) };
  });
}

function listAdjacentStructures({ graphCheck, measurementsByStructureId }: CheckContext): RouteStructure[] {
  return graphCheck.adjacentStructures.map((structure) => ({
    ...structure,
    measurements: measurementsByStructureId.get(structure.id) ?? [],
  }));
}

/** A community structure is a point, and lasts while it has a measurement. */
function listCommunityStructures({ graphCheck, getLine, convoy, records }: CheckContext): RouteStructure[] {
  return records.communityStructures
    .filter(({ measurements }) => measurements.length > 0)
    .flatMap((row) =>
      findBufferPassesM(getLine(), row.location.coordinates).map((distanceM) => {
        const pass = { startM: distanceM, endM: distanceM };
        return createRouteStructure(toStructure(row), pass, graphCheck.roadContext, convoy);
      }),
    );
}

function listPrescriptionLimits({ graphCheck, getLine, convoy, records }: CheckContext): RouteStructure[] {
  const edition = records.datasets.find(({ provider }) => provider === 'ignTe')?.sourceUpdatedAt ?? null;
  return records.prescriptions
    .filter(({ maxHeightM, maxWidthM }) => maxHeightM !== null || maxWidthM !== null)
    .flatMap((prescription) =>
      listPrescriptionStretches(graphCheck, prescription.id).map((stretch) => {
        const structure = createPrescriptionStructure(prescription, stretch, getLine(), edition);
        return createRouteStructure(structure, stretch, graphCheck.roadContext, convoy);
      }),
    );
}

/** A report counts on each pass within 25 m. One made farther away counts where the route meets its structure. */
function listRouteReports({ graphCheck, getLine, records }: CheckContext): RouteReport[] {
  const routeReports = records.reports.flatMap((report) => {
    const passesM = findBufferPassesM(getLine(), report.location.coordinates);
    if (passesM.length === 0 && report.structureId) {
      const structures = graphCheck.structures.filter(({ id }) => id === report.structureId);
      passesM.push(...structures.map(({ distanceAlongM }) => distanceAlongM));
    }
    return passesM.map((distanceM) => ({ ...report, distanceAlongM: Math.round(distanceM) }));
  });
  return routeReports.sort(compareRouteOrder);
}

/** Adds to a worker's check what changes between imports: measurements, reports and the prescriptions in force. */
export async function completeRouteCheck(
  database: Queryable,
  graphCheck: GraphCheck,
  coordinates: Position[],
  convoy: Convoy | null,
  viewerId: string,
): Promise<RouteCheck> {
  const { teSections, warnings, tollPlazas } = graphCheck;
  const prescriptionIds = listPrescriptionIds(graphCheck);
  const structureIds = [...graphCheck.structures, ...graphCheck.adjacentStructures].map(({ id }) => id);
  const boxes = graphCheck.corridorBoxes;
  const records = await readCorridorRecords(database, { boxes, structureIds, prescriptionIds, viewerId });

  let line: IndexedLine | undefined;
  const getLine = (): IndexedLine => (line ??= indexLine(coordinates));
  const measurementsByStructureId = groupMeasurements(records.measurements);
  const context: CheckContext = { graphCheck, getLine, convoy, records, measurementsByStructureId };
  const prescriptionsById = new Map(records.prescriptions.map((prescription) => [prescription.id, prescription]));
  return {
    convoy,
    structures: [
      ...listPublicStructures(context),
      ...listCommunityStructures(context),
      ...listPrescriptionLimits(context),
    ].sort(compareRouteOrder),
    adjacentStructures: listAdjacentStructures(context),
    teSections: teSections.map((section) => ({
      ...section,
      prescriptionIds: section.prescriptionIds.filter((id) => prescriptionsById.has(id)),
    })),
    prescriptions: prescriptionIds.flatMap((id) => prescriptionsById.get(id) ?? []),
    offNetworkDistanceM: convoy && getOffNetworkDistanceM(teSections, convoy, graphCheck.lengthM),
    reports: listRouteReports(context),
    warnings,
    tollPlazas,
    datasets: records.datasets,
    checkedAt: new Date().toISOString(),
  };
}
