import { buildOverlay } from '@gabarit/routing/matching/buildOverlay';
import type { ProgressReporter } from '@gabarit/routing/progress';
import { buildSnapshot } from '@gabarit/routing/snapshot/buildSnapshot';
import type { BaseGraph } from '@gabarit/routing/snapshot/snapshot';
import {
  activateSnapshot,
  readActiveVersion,
  readBaseGraph,
  writeSnapshot,
} from '@gabarit/routing/snapshot/snapshotStore';
import { runTransaction, type Database, type Queryable } from '../../database/database';
import { readIgnData } from '../../repositories/ignRepository';
import { syncPublicStructures } from '../../repositories/publicStructureRepository';

export interface ImportContext {
  database: Database;
  dataDirectory: string;
  reportProgress?: ProgressReporter;
}

/**
 * Builds and activates a snapshot from the base graph that `prepareImport` returns; without one, returns false. The
 * database changes commit only once the snapshot is on disk, so an import that fails leaves both as they were.
 */
export function publishSnapshot(
  context: ImportContext,
  prepareImport: (transaction: Queryable) => Promise<BaseGraph | null>,
): Promise<boolean> {
  return runWithImportLock(context.database, async () => {
    const version = await runTransaction(context.database, async (transaction) => {
      const base = await prepareImport(transaction);
      return base && stageSnapshot(context, transaction, base);
    });
    if (version !== null) await activateSnapshot(context.dataDirectory, version);
    return version !== null;
  });
}

/** Stores new public data and rebuilds the active snapshot with it. Returns false if no roads have been imported. */
export function rebuildSnapshot(
  context: ImportContext,
  storeData: (transaction: Queryable) => Promise<void>,
): Promise<boolean> {
  return publishSnapshot(context, async (transaction) => {
    await storeData(transaction);
    const version = await readActiveVersion(context.dataDirectory);
    return version === null ? null : readBaseGraph(context.dataDirectory, version);
  });
}

/** Returns the version of the snapshot, which is not active yet. */
async function stageSnapshot(
  { dataDirectory, reportProgress }: ImportContext,
  transaction: Queryable,
  base: BaseGraph,
): Promise<string> {
  reportProgress?.('Matching public data');
  const overlay = buildOverlay(base, await readIgnData(transaction));
  const snapshot = buildSnapshot(base.graph, overlay, reportProgress);
  reportProgress?.('Writing the snapshot');
  const version = await writeSnapshot(dataDirectory, snapshot, base.osmStructures);
  // This step comes last because it locks rows that users write to.
  reportProgress?.('Storing structures');
  await syncPublicStructures(transaction, overlay.structures);
  return version;
}

/** The lock has a transaction of its own, so that it is still held between the commit and the activation. */
function runWithImportLock<Result>(database: Database, operation: () => Promise<Result>): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('import'))");
    return operation();
  });
}
