import { getOffNetworkDistanceM } from '@gabarit/core/conflicts/reassessCheck';
import { assessStructure } from '@gabarit/core/conflicts/severity';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { RouteCheck, RouteReport, RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { findBufferPassesM } from '@gabarit/routing/check/bufferPasses';
import type { GraphCheck } from '@gabarit/routing/check/checkGeometry';
import { createPrescriptionStructure, listPrescriptionStretches } from '@gabarit/routing/check/prescriptionLimits';
import { createRouteStructure } from '@gabarit/routing/check/routeStructure';
import { appendToGroup } from '@gabarit/routing/graph/grouping';
import type { CorridorRecordReader, CorridorRecords } from '../repositories/routeCheckRepository';
import { toStructure } from '../repositories/structureColumns';

interface CheckContext {
  graphCheck: GraphCheck;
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
function listCommunityStructures({ graphCheck, convoy, records }: CheckContext): RouteStructure[] {
  return records.communityStructures
    .filter(({ measurements }) => measurements.length > 0)
    .flatMap((row) =>
      findBufferPassesM(graphCheck.line, row.location.coordinates).map((distanceM) => {
        const pass = { startM: distanceM, endM: distanceM };
        return createRouteStructure(toStructure(row), pass, graphCheck.roadContext, convoy);
      }),
    );
}

function listPrescriptionLimits({ graphCheck, convoy, records }: CheckContext): RouteStructure[] {
  const edition = records.datasets.find(({ provider }) => provider === 'ignTe')?.sourceUpdatedAt ?? null;
  return records.prescriptions
    .filter(({ maxHeightM, maxWidthM }) => maxHeightM !== null || maxWidthM !== null)
    .flatMap((prescription) =>
      listPrescriptionStretches(graphCheck, prescription.id).map((stretch) => {
        const structure = createPrescriptionStructure(prescription, stretch, graphCheck.line, edition);
        return createRouteStructure(structure, stretch, graphCheck.roadContext, convoy);
      }),
    );
}

/** A report counts on each pass within 25 m. One made farther away counts where the route meets its structure. */
function listRouteReports({ graphCheck, records }: CheckContext): RouteReport[] {
  const routeReports = records.reports.flatMap((report) => {
    const passesM = findBufferPassesM(graphCheck.line, report.location.coordinates);
    if (passesM.length === 0 && report.structureId) {
      const structures = graphCheck.structures.filter(({ id }) => id === report.structureId);
      passesM.push(...structures.map(({ distanceAlongM }) => distanceAlongM));
    }
    return passesM.map((distanceM) => ({ ...report, distanceAlongM: Math.round(distanceM) }));
  });
  return routeReports.sort(compareRouteOrder);
}

/** Adds to `graphCheck` what changes between imports: measurements, reports and the prescriptions in force. */
export async function completeRouteCheck(
  graphCheck: GraphCheck,
  convoy: Convoy | null,
  readRecords: CorridorRecordReader,
): Promise<RouteCheck> {
  const { teSections, warnings, tollPlazas } = graphCheck;
  const prescriptionIds = listPrescriptionIds(graphCheck);
  const structureIds = [...graphCheck.structures, ...graphCheck.adjacentStructures].map(({ id }) => id);
  const records = await readRecords({ boxes: graphCheck.corridorBoxes, structureIds, prescriptionIds });

  const measurementsByStructureId = groupMeasurements(records.measurements);
  const context: CheckContext = { graphCheck, convoy, records, measurementsByStructureId };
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
