import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { importOsm } from '../../src/osm/importOsm';
import { writePbf } from '../../src/osm/writePbf';
import { buildGraphFromAsciiMap, writeAsciiMapPbf } from '../support/asciiMap';

const directory = await mkdtemp(join(tmpdir(), 'gabarit-osm-'));
const path = join(directory, 'input.osm.pbf');
afterAll(() => rm(directory, { recursive: true }));

test('a way with a missing node keeps its two sides and does not bridge the gap', async () => {
  const { summary } = await buildGraphFromAsciiMap({ map: 'A-B   C-D', ways: { ABZCD: {} } });

  expect(summary).toMatchObject({ missingNodeCount: 1, edgeCount: 2, nodeCount: 4 });
});

test('the date of the data comes from the file header', async () => {
  const nodes = [1, 2].map((id) => ({ type: 'node', id, lon: id / 100, lat: 47 }));
  await writePbf(
    path,
    [...nodes, { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'primary' } }],
    new Date('2026-09-15'),
  );

  expect((await importOsm(path)).summary.sourceUpdatedAt).toBe('2026-09-15');
});

test('a file without a drivable road is refused', async () => {
  await writeAsciiMapPbf(path, { map: 'A-B', ways: { AB: { highway: 'footway' } } });

  await expect(importOsm(path)).rejects.toThrow('contains no drivable road');
});

test.each(['', '<?xml version="1.0"?><osm version="0.6"></osm>'])(
  'a file containing %j is refused',
  async (content) => {
    await writeFile(path, content);

    await expect(importOsm(path)).rejects.toThrow('is not an OSM PBF file');
  },
);

test.each([
  ['truncated', (bytes) => bytes.subarray(0, -10)],
  ['corrupt', (bytes) => bytes.fill(0, bytes.length - 20)],
])('a %s file is refused', async (_name, damageFile) => {
  await writeAsciiMapPbf(path, { map: 'A-B', ways: { AB: {} } });
  await writeFile(path, damageFile(await readFile(path)));

  await expect(importOsm(path)).rejects.toThrow('is truncated or corrupt');
});

test('a missing file is refused by name', async () => {
  await expect(importOsm(join(directory, 'absent.osm.pbf'))).rejects.toThrow(/Cannot open ".*absent.osm.pbf"/);
});
