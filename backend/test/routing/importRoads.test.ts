import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toLatLng } from '@gabarit/core/geometry/position';
import { buildPosition, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { readActiveVersion } from '@gabarit/routing/snapshot/snapshotStore';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { expect, test } from 'vitest';
import { importRoads } from '../../src/importers/roads/importRoads';
import { listDatasets } from '../../src/repositories/datasetRepository';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const { database } = api;
const { dataDirectory } = api.storage;
const { routingEngine } = api.dependencies;
const { client } = await api.createUser();

async function importLimitedRoad(maxheight, options = {}) {
  const pbfPath = join(dataDirectory, `${maxheight}.osm.pbf`);
  await writeAsciiMapPbf(pbfPath, { map: 'A--B', ways: { AB: { maxheight } } });
  await importRoads({ database, dataDirectory, pbfPath, label: maxheight, ...options });
}

function postRoute() {
  return client
    .post('/route')
    .send({ points: [buildPosition(0), buildPosition(300)].map(toLatLng), convoy: TEST_CONVOY });
}

async function getServedHeightM() {
  return (await postRoute()).body.structures?.[0].maxHeightM;
}

// The tests follow one instance through its life, so they depend on their order.

test('before the first import, a route gets a 503 that names the command', async () => {
  expect((await postRoute().expect(503)).body.error.message).toContain('import:roads');
});

test('a running instance picks up the first import by itself', async () => {
  await importLimitedRoad('4.1');

  await expect.poll(getServedHeightM, { timeout: 25_000, interval: 200 }).toBe(4.1);
});

test('a later import replaces the graph', async () => {
  await importLimitedRoad('4.2');
  await routingEngine.reloadSnapshot();

  expect(await getServedHeightM()).toBe(4.2);
});

test('an import without roads leaves the active snapshot', async () => {
  const version = await readActiveVersion(dataDirectory);
  const pbfPath = join(dataDirectory, 'empty.osm.pbf');
  await writeAsciiMapPbf(pbfPath, { map: 'A', ways: {} });

  await expect(importRoads({ database, dataDirectory, pbfPath })).rejects.toThrow('no drivable road');

  expect(await readActiveVersion(dataDirectory)).toBe(version);
});

test('an import that cannot write its snapshot leaves the database unchanged', async () => {
  const filePath = join(dataDirectory, 'not-a-directory');
  await writeFile(filePath, '');

  await expect(importLimitedRoad('3.9', { dataDirectory: filePath })).rejects.toThrow('ENOTDIR');

  expect(await listDatasets(database)).toMatchObject([{ label: '4.2' }]);
});

test('a snapshot that cannot be loaded leaves the previous graph serving', async () => {
  await writeFile(join(dataDirectory, 'graph', 'active'), 'missing-version');

  await routingEngine.reloadSnapshot();

  expect(await getServedHeightM()).toBe(4.2);
});
