import type { Dataset } from '@gabarit/core/schemas/dataSource';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../services/i18n/formatter';

/** The edition, when the source states one, and the import date. */
export function listDatasetDates(
  { sourceUpdatedAt, importedAt }: Dataset,
  t: TFunction,
  formatter: Formatter,
): string[] {
  const importText = t('settings.sources.imported', { date: formatter.formatDate(importedAt) });
  if (!sourceUpdatedAt) return [importText];
  return [t('settings.sources.edition', { date: formatter.formatDate(sourceUpdatedAt) }), importText];
}
