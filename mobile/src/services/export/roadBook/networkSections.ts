import type { RouteTeSection } from '@gabarit/core/schemas/routeCheck';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { joinDetails } from '../../../components/conflicts/conflictWording';
import { LIGHT_THEME } from '../../../constants/theme';
import type { ExportContext } from '../exportContext';
import { describeLimit } from '../exportWording';
import { markup, type Markup, type MarkupValue } from '../markup';
import {
  formatKm,
  formatPrescriptionNumbers,
  renderSection,
  renderTableSection,
  renderTitledText,
  type TableRow,
} from './layout';

function buildSectionRow(section: RouteTeSection, context: ExportContext): TableRow {
  const { t, formatter } = context;
  const distance = formatter.formatDistance(section.exitDistanceAlongM - section.distanceAlongM);
  return {
    km: formatKm(section.distanceAlongM, context),
    network: markup`<b style="color: ${LIGHT_THEME.teColors[section.category]}">${section.category}</b>`,
    road: renderTitledText(
      section.roadName ?? t('conflicts.network.unnamedRoad'),
      t(`conflicts.network.${section.relation}`, { distance }),
    ),
    prescriptions: formatPrescriptionNumbers(section.prescriptionIds, context),
  };
}

export function renderTeSections(context: ExportContext): Markup {
  const { check, t, formatter } = context;
  const rows = check.teSections.map((section) => buildSectionRow(section, context));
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
  return markup`<div class="prescription"><div>${renderTitledText(title, details)}</div><p lang="fr">${text}</p></div>`;
}

export function renderPrescriptions(context: ExportContext): MarkupValue {
  const blocks = context.check.prescriptions.map((prescription) => renderPrescription(prescription, context));
  return blocks.length > 0 && renderSection(context.t('roadBook.columns.prescriptions'), blocks, blocks.length);
}
