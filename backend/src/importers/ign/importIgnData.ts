import { listUnplacedStructures } from '@gabarit/routing/matching/buildOverlay';
import { readActiveVersion } from '@gabarit/routing/snapshot/snapshotStore';
import type { Queryable } from '../../database/database';
import { listDatasets, upsertDataset } from '../../repositories/datasetRepository';
import {
  readIgnData,
  replaceAllRoadLimits,
  replaceSectionRoadLimits,
  replaceTeData,
} from '../../repositories/ignRepository';
import { syncPublicStructures } from '../../repositories/publicStructureRepository';
import { rebuildSnapshot, type ImportContext } from '../roads/publishSnapshot';
import { downloadIgnData } from './downloadIgnData';
import { readBdTopoFile } from './readBdTopoFile';
import type { WfsOptions } from './wfsClient';

export interface IgnImportOptions extends ImportContext {
  /** Shown beside the credit of the imported data. */
  label?: string;
}

export interface IgnImportSummary {
  /** The number of imported records, by kind. */
  recordCounts: Record<string, number>;
  warnings: string[];
}

/** Before the first road import, IGN's structures are already on the map and in the search. */
async function syncWithoutRoads(transaction: Queryable, dataDirectory: string): Promise<void> {
  const datasets = await listDatasets(transaction);
  if (datasets.some(({ provider }) => provider === 'osm')) {
    throw new Error(
      `The database holds imported roads, but DATA_DIRECTORY (${dataDirectory}) has no road graph. ` +
        'Set it to the directory that the API uses, or run "npm run import:roads" again.',
    );
  }
  await syncPublicStructures(transaction, listUnplacedStructures(await readIgnData(transaction)));
}

async function publishIgnData(
  context: ImportContext,
  storeRecords: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  context.reportProgress?.('Storing the records');
  await rebuildSnapshot(context, async (transaction) => {
    await storeRecords(transaction);
    const hasRoads = (await readActiveVersion(context.dataDirectory)) !== null;
    if (!hasRoads) await syncWithoutRoads(transaction, context.dataDirectory);
  });
}

/** Replaces the TE data and BD TOPO's limits with a complete download. A failure changes nothing. */
export async function importIgnFromWfs(options: IgnImportOptions & WfsOptions): Promise<IgnImportSummary> {
  const download = await downloadIgnData(options);
  const label = options.label ?? null;
  await publishIgnData(options, async (transaction) => {
    await replaceTeData(transaction, download);
    await replaceAllRoadLimits(transaction, download.roadLimits);
    await upsertDataset(transaction, { provider: 'ignTe', label, sourceUpdatedAt: download.teEdition });
    await upsertDataset(transaction, { provider: 'ignBdTopo', label, sourceUpdatedAt: download.bdTopoEdition });
  });
  const recordCounts = {
    'TE sections': download.teSections.length,
    'TE structures': download.teStructures.length,
    Prescriptions: download.prescriptions.length,
    'BD TOPO road limits': download.roadLimits.length,
  };
  return { recordCounts, warnings: download.warnings };
}

/** Replaces the limits of the sections in a BD TOPO extract. Limits elsewhere in France stay. */
export async function importBdTopoFile(options: IgnImportOptions & { filePath: string }): Promise<IgnImportSummary> {
  const { roadLimits, sectionIds, sourceUpdatedAt, warnings } = await readBdTopoFile(options.filePath);
  await publishIgnData(options, async (transaction) => {
    await replaceSectionRoadLimits(transaction, sectionIds, roadLimits);
    await upsertDataset(transaction, { provider: 'ignBdTopo', label: options.label ?? null, sourceUpdatedAt });
  });
  return { recordCounts: { 'BD TOPO road limits': roadLimits.length }, warnings };
}
