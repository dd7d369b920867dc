import type { Report } from '@gabarit/core/schemas/report';
import { z } from 'zod';
import type { AccountContext } from '../accountContext';
import { logFailure } from '../logFailure';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedFormat';
import type { ReportStore } from './reportStore';

const CACHE_PATH = 'reports.json';
const MAX_CACHED_REPORT_COUNT = 1_000;
const MIN_WRITE_INTERVAL_MS = 10_000;

/** Validating each report would delay the launch. Raise `version` when `Report` changes: the file is then ignored. */
const FORMAT = {
  name: 'reports',
  version: 1,
  schema: z.object({ reports: z.custom<Report[]>(), lastUpdatedAtMs: z.number().nullable() }),
};

async function readCache({ storage }: AccountContext, store: ReportStore): Promise<void> {
  const text = await storage.cacheFiles.readText(CACHE_PATH);
  if (text === null) return;
  const { reports, lastUpdatedAtMs } = decodeStoredValue(FORMAT, text);
  store.putReports(reports.filter((report) => Date.parse(report.expiresAt) > Date.now()));
  store.setFreshness({ lastUpdatedAtMs });
}

/** Restores the last known reports and keeps their file current, for a launch without a network. */
export async function attachReportCache(context: AccountContext, store: ReportStore): Promise<void> {
  const { storage, platform, closeSignal } = context;
  await logFailure('Reading the report cache', readCache(context, store));
  let writtenReports = store.getState().reportsById;
  let writeTimeMs = 0;

  function writeCache(): void {
    const { reportsById, isFrozen, lastUpdatedAtMs } = store.getState();
    // While the feed is live, its next heartbeat calls this function again.
    const canDefer = !isFrozen && platform.deviceStatus.getState().isForeground;
    if (reportsById === writtenReports || (canDefer && Date.now() - writeTimeMs < MIN_WRITE_INTERVAL_MS)) return;
    writtenReports = reportsById;
    writeTimeMs = Date.now();
    const reports = [...reportsById.values()].slice(-MAX_CACHED_REPORT_COUNT);
    const text = encodeStoredValue(FORMAT, { reports, lastUpdatedAtMs });
    void logFailure('Writing the report cache', storage.cacheFiles.writeText(CACHE_PATH, text));
  }

  store.subscribe(writeCache);
  closeSignal.addEventListener('abort', platform.deviceStatus.subscribe(writeCache));
}
