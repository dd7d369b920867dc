import type { Dataset } from '@gabarit/core/schemas/dataSource';
import type { Queryable } from '../database/database';

export const SELECT_DATASETS = `
  SELECT provider, label, source_updated_at AS "sourceUpdatedAt",
    (imported_at AT TIME ZONE 'Europe/Paris')::date AS "importedAt"
  FROM datasets ORDER BY provider`;

export async function listDatasets(database: Queryable): Promise<Dataset[]> {
  return (await database.query<Dataset>(SELECT_DATASETS)).rows;
}

export async function upsertDataset(database: Queryable, dataset: Omit<Dataset, 'importedAt'>): Promise<void> {
  await database.query(
    `INSERT INTO datasets (provider, label, source_updated_at) VALUES ($1, $2, $3)
     ON CONFLICT (provider) DO UPDATE SET label = $2, source_updated_at = $3, imported_at = now()`,
    [dataset.provider, dataset.label, dataset.sourceUpdatedAt],
  );
}
