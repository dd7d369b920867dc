import { setImmediate } from 'node:timers/promises';
import { getOffNetworkDistanceM } from '@gabarit/core/conflicts/reassessCheck';
import { assessStructure } from '@gabarit/core/conflicts/severity';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { RouteCheck, RouteReport, RouteStructure, RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import type { Prescription } from '@gabarit/core/schemas/teSection';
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
  teSections: RouteTeSection[];
  prescriptions: Prescription[];
  measurementsByStructureId: Map<string, Measurement[]>;
}

/** Each ID once, in route order. */
function listPrescriptionIds(entries: (RouteTeSection | RouteStructure)[]): string[] {
  const ids = new Set<string>();
  for (const { prescriptionIds = [] } of entries.toSorted(compareRouteOrder)) {
    for (const id of prescriptionIds) ids.add(id);
  }
  return [...ids];
}

/** The route's TE sections, and the prescriptions in force on them and on its structures, in route order. */
async function readTeData(
  graphCheck: GraphCheck,
  readRecords: CorridorRecordReader,
): Promise<Pick<CheckContext, 'teSections' | 'prescriptions'>> {
  const teSections = graphCheck.listTeSections();
  const prescriptionIds = listPrescriptionIds([...teSections, ...graphCheck.structures]);
  if (prescriptionIds.length === 0) return { teSections, prescriptions: [] };
  const { prescriptions } = await readRecords({ prescriptionIds });
  const prescriptionsById = new Map(prescriptions.map((prescription) => [prescription.id, prescription]));
  return { teSections, prescriptions: prescriptionIds.flatMap((id) => prescriptionsById.get(id) ?? []) };
}

function selectPrescriptionsInForce(section: RouteTeSection, idsInForce: Set<string>): RouteTeSection {
  const prescriptionIds = section.prescriptionIds.filter((id) => idsInForce.has(id));
  return prescriptionIds.length === section.prescriptionIds.length ? section : { ...section, prescriptionIds };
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
  return graphCheck.adjacentStructures.map((structure) => {
    const measurements = measurementsByStructureId.get(structure.id);
    return measurements ? { ...structure, measurements } : structure;
  });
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

function listPrescriptionLimits({
  graphCheck,
  convoy,
  records,
  teSections,
  prescriptions,
}: CheckContext): RouteStructure[] {
  const edition = records.datasets.find(({ provider }) => provider === 'ignTe')?.sourceUpdatedAt ?? null;
  return prescriptions
    .filter(({ maxHeightM, maxWidthM }) => maxHeightM !== null || maxWidthM !== null)
    .flatMap((prescription) =>
      listPrescriptionStretches({ teSections, structures: graphCheck.structures }, prescription.id).map((stretch) => {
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
  const { warnings, tollPlazas } = graphCheck;
  const structureIds = [...graphCheck.structures, ...graphCheck.adjacentStructures].map(({ id }) => id);
  // The query leaves first, and PostgreSQL runs it while this thread lists the TE sections.
  const [records, { teSections, prescriptions }] = await Promise.all([
    readRecords({ boxes: graphCheck.corridorBoxes, structureIds }),
    setImmediate().then(() => readTeData(graphCheck, readRecords)),
  ]);

  const measurementsByStructureId = groupMeasurements(records.measurements);
  const context: CheckContext = { graphCheck, convoy, records, teSections, prescriptions, measurementsByStructureId };
  const idsInForce = new Set(prescriptions.map(({ id }) => id));
  return {
    convoy,
    structures: [
      ...listPublicStructures(context),
      ...listCommunityStructures(context),
      ...listPrescriptionLimits(context),
    ].sort(compareRouteOrder),
    adjacentStructures: listAdjacentStructures(context),
    teSections: teSections.map((section) => selectPrescriptionsInForce(section, idsInForce)),
    prescriptions,
    offNetworkDistanceM: convoy && getOffNetworkDistanceM(teSections, convoy, graphCheck.lengthM),
    reports: listRouteReports(context),
    warnings,
    tollPlazas,
    datasets: records.datasets,
    checkedAt: new Date().toISOString(),
  };
}
