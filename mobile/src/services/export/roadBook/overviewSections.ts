import { getConvoyCategory } from '@gabarit/core/regulation/networks';
import { formatCoordinates } from '@gabarit/core/routes/coordinates';
import { DATA_PROVIDERS } from '@gabarit/core/schemas/dataSource';
import { getCheckSummary, joinDetails } from '../../../components/conflicts/conflictWording';
import { listDatasetDates } from '../../../components/settings/datasetWording';
import { DISCLAIMER_CLAUSES } from '../../../constants/disclaimer';
import type { ExportContext } from '../exportContext';
import { listNamedPoints } from '../exportWording';
import { buildMarkup, type Markup } from '../markup';
import { formatKm, renderSection, renderTableSection, renderTitledText } from './layout';

export function renderHeader({ route, check, t, formatter }: ExportContext): Markup {
  const details = joinDetails([
    route.distanceM !== null && formatter.formatDistance(route.distanceM),
    route.durationS !== null && formatter.formatDuration(route.durationS),
    check.convoy && t('convoy.category', { category: getConvoyCategory(check.convoy) }),
    route.departureAt && t('roadBook.departure', { date: formatter.formatDateTime(route.departureAt) }),
  ]);
  return buildMarkup`<header><b>${t('account.appName')}</b> · ${t('roadBook.title')}<h1>${route.name}</h1>${details}</header>`;
}

export function renderConvoy({ check: { convoy }, t, formatter }: ExportContext): Markup | null {
  if (!convoy) return null;
  const figures = [
    ['lengthM', formatter.formatDimension('length', convoy.lengthM)],
    ['widthM', formatter.formatDimension('width', convoy.widthM)],
    ['heightM', formatter.formatDimension('height', convoy.heightM)],
    ['weightT', formatter.formatDimension('weight', convoy.weightT)],
    ['axles', convoy.axles],
  ] as const;
  const tiles = figures.map(([field, value]) => buildMarkup`<div>${t(`convoy.fields.${field}`)}<b>${value}</b></div>`);
  return buildMarkup`<div class="figures">${tiles}</div>`;
}

export function renderCheckSummary({ check, t, formatter }: ExportContext): Markup {
  const { message, tone } = getCheckSummary(check, t);
  const details = joinDetails([
    check.checkedAt && t('conflicts.checkedAt', { date: formatter.formatDateTime(check.checkedAt) }),
    t('editor.advisory'),
  ]);
  return buildMarkup`<div class="summary ${tone}"><b>${message}</b>${details}</div>`;
}

export function renderPoints(context: ExportContext): Markup {
  const rows = listNamedPoints(context).map((point) => ({
    km: point.distanceAlongM !== undefined && formatKm(point.distanceAlongM, context),
    point: point.name,
    coordinates: formatCoordinates(point),
  }));
  return renderTableSection(context.t('roadBook.sections.points'), rows, context);
}

export function renderDataSources({ check, t, formatter }: ExportContext): Markup {
  const paragraphs = DATA_PROVIDERS.map((provider) => {
    const dataset = check.datasets.find((candidate) => candidate.provider === provider);
    const details = dataset
      ? joinDetails([
          t(`settings.sources.${provider}.credit`),
          dataset.label,
          ...listDatasetDates(dataset, t, formatter),
        ])
      : t('settings.sources.notImported');
    return buildMarkup`<p>${renderTitledText(t(`settings.sources.${provider}.title`), details)}</p>`;
  });
  return renderSection(t('settings.sources.title'), buildMarkup`<div class="clauses">${paragraphs}</div>`);
}

export function renderDisclaimer({ t }: ExportContext): Markup {
  const paragraphs = DISCLAIMER_CLAUSES.map(
    (clause) =>
      buildMarkup`<p><b>${t(`account.disclaimer.${clause}.title`)}.</b> ${t(`account.disclaimer.${clause}.text`)}</p>`,
  );
  return renderSection(t('account.disclaimer.title'), buildMarkup`<div class="clauses">${paragraphs}</div>`);
}
