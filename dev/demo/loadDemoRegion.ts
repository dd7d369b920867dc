import type { Database } from '@gabarit/backend/database/database';

/** Imports the demo region, unless `dataDirectory` already holds a graph. */
export async function loadDemoRegion(_database: Database, _dataDirectory: string): Promise<void> {}
