import { ARCHIVE_DELAY_DAYS } from '@gabarit/core/routes/routeStatus';
import { archiveDepartedRoutes } from '../repositories/routeRepository';
import { deleteOldChangeSets } from '../repositories/routeSyncRepository';
import { deleteExpiredShareCodes } from '../repositories/shareCodeRepository';
import type { Job } from './scheduler';

/** A save repeated later than this can be taken for a conflict, which keeps both versions. */
const CHANGE_SET_RETENTION_DAYS = 30;

/** Archives departed routes, and deletes their expired share codes and sync records. */
export const archiveRoutesJob: Job = {
  name: 'archiveRoutes',
  intervalMs: 600_000,
  async executeJob(transaction) {
    await archiveDepartedRoutes(transaction, ARCHIVE_DELAY_DAYS);
    await deleteExpiredShareCodes(transaction);
    await deleteOldChangeSets(transaction, CHANGE_SET_RETENTION_DAYS);
  },
};
