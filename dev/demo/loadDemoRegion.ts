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
  const network = generateRoadNetwork();
  const options = { database, dataDirectory, label: DEMO_DATASET_LABEL };
  await installDemoCleanup(database);
  // In this order the snapshot is built once.
  if (!(await hasRealIgnData(database))) await importDemoIgnData(network, options);
  await importDemoRoads(network, options);
  await seedCommunityData(database, network);
}

/** A download from IGN can precede the first road import, and the demo's layers would replace it. */
async function hasRealIgnData(database: Database): Promise<boolean> {
  const datasets = await listDatasets(database);
  return datasets.some(({ provider, label }) => provider !== 'osm' && label !== DEMO_DATASET_LABEL);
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
