import { runTransaction, type Database } from '../../database/database';
import { upsertDataset } from '../../repositories/datasetRepository';
import { replaceAllRoadLimits, replaceSectionRoadLimits, replaceTeData } from '../../repositories/ignRepository';
import { downloadIgnData } from './downloadIgnData';
import { readBdTopoFile } from './readBdTopoFile';
import type { WfsOptions } from './wfsClient';

export interface IgnImportOptions {
  database: Database;
  dataDirectory: string;
  /** Shown beside the credit of the imported data. */
  label?: string;
  reportProgress?: (message: string) => void;
}

export interface IgnImportSummary {
  /** The number of imported records, by kind. */
  recordCounts: Record<string, number>;
  warnings: string[];
}

/** Replaces the TE data and BD TOPO's limits with a complete download. A failure changes nothing. */
export async function importIgnFromWfs(options: IgnImportOptions & WfsOptions): Promise<IgnImportSummary> {
  const download = await downloadIgnData(options);
  const label = options.label ?? null;
  await runTransaction(options.database, async (transaction) => {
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
  await runTransaction(options.database, async (transaction) => {
    await replaceSectionRoadLimits(transaction, sectionIds, roadLimits);
    await upsertDataset(transaction, { provider: 'ignBdTopo', label: options.label ?? null, sourceUpdatedAt });
  });
  return { recordCounts: { 'BD TOPO road limits': roadLimits.length }, warnings };
}
