import { toLatLng } from '@gabarit/core/geometry/position';
import { formatCoordinates } from '@gabarit/core/routes/coordinates';
import { compareRouteOrder } from '@gabarit/core/routes/routeOrder';
import type { RouteReport, RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { getConflictNote, getWarningText, joinDetails } from '../../../components/conflicts/conflictWording';
import { SEVERITY_STYLES } from '../../../components/structures/severityStyle';
import { getStructureTitle, getStructureTypeLabel } from '../../../components/structures/structureDisplay';
import type { ExportContext } from '../exportContext';
import { describeLimit, describeLimits } from '../exportWording';
import { buildMarkup, type Markup, type MarkupValue } from '../markup';
import {
  formatKm,
  formatPrescriptionNumbers,
  renderSection,
  renderTableSection,
  renderTitledText,
  type TableRow,
} from './layout';

/** A shorter limit reads as a point. */
const MIN_PRINTED_LENGTH_M = 200;

export function isConflict({ severity }: RouteStructure): boolean {
  return severity === 'red' || severity === 'amber';
}

/** The position, name and coordinates of a structure, around the section's own columns. */
function buildStructureRow(structure: RouteStructure, context: ExportContext, columns: TableRow = {}): TableRow {
  const { t, formatter } = context;
  const title = getStructureTitle(structure, t);
  const lengthM = structure.exitDistanceAlongM - structure.distanceAlongM;
  const details = [
    getStructureTypeLabel(structure, t),
    structure.roadName,
    lengthM >= MIN_PRINTED_LENGTH_M &&
      t('roadBook.endPosition', { position: formatter.formatDistanceAlong(structure.exitDistanceAlongM) }),
    structure.prescriptionIds && formatPrescriptionNumbers(structure.prescriptionIds, context),
  ];
  return {
    km: formatKm(structure.distanceAlongM, context),
    structure: renderTitledText(title, joinDetails(details.filter((detail) => detail !== title))),
    ...columns,
    coordinates: formatCoordinates(toLatLng(structure.location.coordinates)),
  };
}

/** One line per limit, the worst first. */
export function renderLimits(structure: RouteStructure, context: ExportContext): Markup[] {
  return describeLimits(structure, context).map(({ limitText, margin }) => {
    const pill =
      margin && buildMarkup`<span class="pill ${SEVERITY_STYLES[margin.severity].tone}">${margin.text}</span>`;
    return buildMarkup`<div><b>${limitText}</b> ${pill}</div>`;
  });
}

function buildLimitRow(structure: RouteStructure, context: ExportContext): TableRow {
  const { t, formatter } = context;
  const junctionDistanceM = isConflict(structure) ? structure.lastJunctionDistanceAlongM : null;
  const notes = joinDetails([
    getConflictNote(structure, t),
    junctionDistanceM !== null &&
      t('roadBook.lastJunction', { position: formatter.formatDistanceAlong(junctionDistanceM) }),
  ]);
  return buildStructureRow(structure, context, {
    limits: [renderLimits(structure, context), notes && buildMarkup`<div class="muted">${notes}</div>`],
  });
}

/** Red conflicts come first, so that they are on the first page. */
export function renderConflicts(context: ExportContext): Markup {
  const { check, t } = context;
  const title = t('roadBook.sections.conflicts');
  if (!check.convoy) return renderSection(title, t('roadBook.noConvoy'));
  const rows = ['red', 'amber']
    .flatMap((severity) => check.structures.filter((structure) => structure.severity === severity))
    .map((structure) => buildLimitRow(structure, context));
  return renderTableSection(title, rows, context);
}

/** Each row has an empty box, to fill in during the route survey. */
export function renderUnknownClearances(context: ExportContext): Markup {
  const { check, t } = context;
  const rows = check.structures
    .filter(({ severity }) => severity === 'unknown')
    .map((structure) => ({ ...buildStructureRow(structure, context), measuredHeight: null }));
  return renderTableSection(t('roadBook.sections.unknownClearances'), rows, context);
}

export function renderLevelCrossings(context: ExportContext): Markup {
  const { check, t } = context;
  const rows = check.structures
    .filter(({ subtype }) => subtype === 'levelCrossing')
    .map((structure) => buildStructureRow(structure, context));
  const advice = rows.length > 0 ? t('conflicts.groupHints.levelCrossings') : undefined;
  return renderTableSection(t('roadBook.sections.levelCrossings'), rows, context, advice);
}

export function renderOtherStructures(context: ExportContext): MarkupValue {
  const rows = context.check.structures
    .filter(({ severity, subtype }) => severity === 'none' && subtype !== 'levelCrossing')
    .map((structure) => buildLimitRow(structure, context));
  return rows.length > 0 && renderTableSection(context.t('roadBook.sections.otherStructures'), rows, context);
}

function renderReport(report: RouteReport, context: ExportContext): Markup {
  const { t, formatter } = context;
  const measurementTexts = report.measurements.map(
    ({ dimension, valueM, method }) =>
      `${describeLimit(dimension, valueM, context)} (${t(`conflicts.measurements.${method}`)})`,
  );
  const details = joinDetails([formatter.formatDate(report.createdAt), ...measurementTexts, report.text]);
  return renderTitledText(t(`common.reportTypes.${report.type}`), details);
}

export function renderWarnings(context: ExportContext): MarkupValue {
  const { route, check, t } = context;
  const rows = [...route.searchWarnings, ...check.warnings, ...check.reports].sort(compareRouteOrder).map((item) => ({
    km: formatKm(item.distanceAlongM, context),
    description:
      'code' in item ? renderTitledText(getWarningText(item, t), item.roadName) : renderReport(item, context),
  }));
  return rows.length > 0 && renderTableSection(t('roadBook.sections.warnings'), rows, context);
}
