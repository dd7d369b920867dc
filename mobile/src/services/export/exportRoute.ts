import { applyBlockList } from '@gabarit/core/reports/blockedAuthor';
import type { AccountServices } from '../createAccountServices';
import { getFormatter } from '../i18n/formatter';
import { buildGpx } from './buildGpx';
import type { ExportableRoute, ExportContext } from './exportContext';
import { buildRoadBook } from './roadBook/buildRoadBook';

export type ExportFormat = 'pdf' | 'gpx';

/** ASCII letters and digits only, which every file system and GPS accepts. */
function getFileName(routeName: string, format: ExportFormat): string {
  const unaccentedName = routeName.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  const words = unaccentedName.match(/[A-Za-z0-9]+/g) ?? [];
  return `${['Gabarit', ...words].join('-')}.${format}`;
}

/** The file goes in the account's directory, which signing out deletes. */
export function exportRoute(
  { i18n, platform, settings, storage, reports }: AccountServices,
  exportableRoute: ExportableRoute,
  format: ExportFormat,
): Promise<void> {
  const { check } = exportableRoute;
  const { userIds: blockedUserIds } = reports.blockList.getState();
  const context: ExportContext = {
    ...exportableRoute,
    check: { ...check, reports: check.reports.map((report) => applyBlockList(report, blockedUserIds)) },
    t: i18n.t,
    formatter: getFormatter(settings.getState().language),
  };
  const path = `${storage.directory}/exports/${getFileName(context.route.name, format)}`;
  return format === 'pdf'
    ? platform.documents.sharePdf(path, buildRoadBook(context))
    : platform.documents.shareGpx(path, buildGpx(context));
}
