import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '@gabarit/backend/database/database';
import { importIgnFromWfs } from '@gabarit/backend/importers/ign/importIgnData';
import { importRoads } from '@gabarit/backend/importers/roads/importRoads';
import { listDatasets } from '@gabarit/backend/repositories/datasetRepository';
import { writePbf } from '@gabarit/routing/osm/writePbf';
import { readActiveVersion } from '@gabarit/routing/snapshot/snapshotStore';
import { buildIgnLayers } from '../wfs/ignLayers';
import { startWfsServer } from '../wfs/wfsServer';
import { generateRoadNetwork } from './generator/generateRoadNetwork';
import { buildIgnFeatures } from './generator/ignFeatures';
import { buildOsmElements } from './generator/osmElements';
import type { RoadNetwork } from './generator/way';
import { DEMO_DATASET_LABEL, installDemoCleanup } from './installDemoCleanup';
import { seedCommunityData } from './seedCommunityData';

const DATASET_EDITION = '2026-09-15';

interface ImportOptions {
  database: Database;
  dataDirectory: string;
  label: string;
}

/** Imports the demo region, unless `dataDirectory` already holds a graph. */
export async function loadDemoRegion(database: Database, dataDirectory: string): Promise<void> {
  if (await readActiveVersion(dataDirectory)) return;
  // The database outlives a deleted directory or clone, and still lists the region that was loaded there.
  await database.query('DELETE FROM datasets WHERE label = $1', [DEMO_DATASET_LABEL]);
  const realDatasets = await listDatasets(database);
  if (realDatasets.some(({ provider }) => provider === 'osm')) {
    throw new Error(
      `The database holds real roads, but DATA_DIRECTORY (${dataDirectory}) has no road graph. ` +
        'Run "npm run import:roads" again, or set DATABASE_URL to a new database for the demo region.',
    );
  }

  const network = generateRoadNetwork();
  const options = { database, dataDirectory, label: DEMO_DATASET_LABEL };
  await installDemoCleanup(database);
  // In this order the snapshot is built once. A download from IGN can precede the first road import, and is kept.
  if (realDatasets.length === 0) await importDemoIgnData(network, options);
  await importDemoRoads(network, options);
  await seedCommunityData(database, network);
}

async function importDemoIgnData(network: RoadNetwork, options: ImportOptions): Promise<void> {
  const wfsServer = await startWfsServer({ layers: buildIgnLayers(buildIgnFeatures(network), DATASET_EDITION) });
  try {
    await importIgnFromWfs({ ...options, wfsUrl: wfsServer.url, requestIntervalMs: 0 });
  } finally {
    await wfsServer.stopServer();
  }
}

async function importDemoRoads(network: RoadNetwork, options: ImportOptions): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'gabarit-demo-'));
  try {
    const pbfPath = join(temporaryDirectory, 'demo-region.osm.pbf');
    await writePbf(pbfPath, buildOsmElements(network), new Date(DATASET_EDITION));
    await importRoads({ ...options, pbfPath });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
