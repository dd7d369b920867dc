import type { RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { joinDetails } from '../../../components/conflicts/conflictWording';
import { LIGHT_THEME } from '../../../constants/theme';
import type { ExportContext } from '../exportContext';
import { describeLimit } from '../exportWording';
import { buildMarkup, type Markup, type MarkupValue } from '../markup';
import {
  formatKm,
  formatPrescriptionNumbers,
  renderSection,
  renderTableSection,
  renderTitledText,
  type TableRow,
} from './layout';

/** Distances that differ by less than this print alike. */
const SAME_POSITION_TOLERANCE_M = 50;

function isSameStretch(left: RouteTeSection, right: RouteTeSection): boolean {
  return (
    left.roadName === right.roadName &&
    left.relation === right.relation &&
    Math.abs(left.distanceAlongM - right.distanceAlongM) < SAME_POSITION_TOLERANCE_M &&
    Math.abs(left.exitDistanceAlongM - right.exitDistanceAlongM) < SAME_POSITION_TOLERANCE_M
  );
}

/** A road that belongs to several networks has one section for each, and gets one row. */
function groupSections(sections: RouteTeSection[]): RouteTeSection[][] {
  const groups: RouteTeSection[][] = [];
  for (const section of sections) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameStretch(lastGroup[0], section)) lastGroup.push(section);
    else groups.push([section]);
  }
  return groups;
}

function buildStretchRow(sections: RouteTeSection[], context: ExportContext): TableRow {
  const { t, formatter } = context;
  const { roadName, relation, distanceAlongM, exitDistanceAlongM } = sections[0];
  const distance = formatter.formatDistance(exitDistanceAlongM - distanceAlongM);
  const prescriptionIds = sections.flatMap((section) => section.prescriptionIds);
  return {
    km: formatKm(distanceAlongM, context),
    road: renderTitledText(
      roadName ?? t('conflicts.network.unnamedRoad'),
      t(`conflicts.network.${relation}`, { distance }),
    ),
    network: sections.map(
      ({ category }) => buildMarkup`<b style="color: ${LIGHT_THEME.teColors[category]}">${category}</b> `,
    ),
    prescriptions: formatPrescriptionNumbers(prescriptionIds, context),
  };
}

export function renderTeSections(context: ExportContext): Markup {
  const { check, t, formatter } = context;
  const rows = groupSections(check.teSections).map((sections) => buildStretchRow(sections, context));
  const offNetworkText = check.offNetworkDistanceM
    ? t('conflicts.network.offNetwork', { distance: formatter.formatDistance(check.offNetworkDistanceM) })
    : undefined;
  return renderTableSection(t('roadBook.sections.teSections'), rows, context, offNetworkText);
}

function renderPrescription(prescription: Prescription, context: ExportContext): Markup {
  const { t, formatter } = context;
  const { id, kind, authority, text, maxHeightM, maxWidthM, validFrom, validUntil } = prescription;
  const title = joinDetails([formatPrescriptionNumbers([id], context), t(`conflicts.prescriptions.${kind}`)]);
  const details = joinDetails([
    authority,
    maxHeightM !== null && describeLimit('height', maxHeightM, context),
    maxWidthM !== null && describeLimit('width', maxWidthM, context),
    validFrom && t('conflicts.prescriptions.validFrom', { date: formatter.formatDate(validFrom) }),
    validUntil && t('conflicts.prescriptions.validUntil', { date: formatter.formatDate(validUntil) }),
  ]);
  return buildMarkup`<div class="prescription"><div>${renderTitledText(title, details)}</div><p lang="fr">${text}</p></div>`;
}

export function renderPrescriptions(context: ExportContext): MarkupValue {
  const blocks = context.check.prescriptions.map((prescription) => renderPrescription(prescription, context));
  return blocks.length > 0 && renderSection(context.t('roadBook.columns.prescriptions'), blocks);
}
