import { importOsm, type OsmSummary } from '@gabarit/routing/osm/importOsm';
import { upsertDataset } from '../../repositories/datasetRepository';
import { publishSnapshot, type ImportContext } from './publishSnapshot';

export interface RoadImportOptions extends ImportContext {
  pbfPath: string;
  /** Shown in the app beside the data's credit. */
  label?: string;
}

/** Replaces the road graph with that of an OSM PBF file. Running API instances switch to it by themselves. */
export async function importRoads({ pbfPath, label, ...context }: RoadImportOptions): Promise<OsmSummary> {
  const { base, summary } = await importOsm(pbfPath, context.reportProgress);
  await publishSnapshot(context, async (transaction) => {
    await upsertDataset(transaction, {
      provider: 'osm',
      label: label ?? null,
      sourceUpdatedAt: summary.sourceUpdatedAt,
    });
    return base;
  });
  return summary;
}
