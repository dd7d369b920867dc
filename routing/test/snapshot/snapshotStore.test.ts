import { mkdtemp, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  activateSnapshot,
  readActiveVersion,
  readBaseGraph,
  readSnapshot,
  writeSnapshot,
} from '../../src/snapshot/snapshotStore';
import { buildGraphFromAsciiMap } from '../support/asciiMap';
import { buildSnapshotFromAsciiMap, createDetourMap } from '../support/testRouter';

const definition = createDetourMap({ maxheight: '4.3', name: 'Route de Saône' });
const { base } = await buildGraphFromAsciiMap(definition);
const { snapshot } = await buildSnapshotFromAsciiMap(definition);

let dataDirectory;
beforeEach(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'gabarit-snapshot-'));
});
afterEach(() => rm(dataDirectory, { recursive: true }));

const stageSnapshot = () => writeSnapshot(dataDirectory, snapshot, base.osmStructures);

async function publishSnapshot() {
  const version = await stageSnapshot();
  await activateSnapshot(dataDirectory, version);
  return version;
}

test('a snapshot reads back as it was written', async () => {
  expect(await readSnapshot(dataDirectory, await stageSnapshot())).toEqual(snapshot);
});

test('the base graph reads back as it was imported', async () => {
  expect(await readBaseGraph(dataDirectory, await stageSnapshot())).toEqual(base);
});

test('a snapshot is read into shared memory', async () => {
  const { graph } = await readSnapshot(dataDirectory, await stageSnapshot());

  expect(graph.arcHeads.buffer).toBeInstanceOf(SharedArrayBuffer);
});

test('a snapshot that was never activated leaves the previous one active', async () => {
  const version = await publishSnapshot();

  await stageSnapshot();

  expect(await readActiveVersion(dataDirectory)).toBe(version);
});

test('activation deletes every snapshot but the new one and the previous one', async () => {
  await publishSnapshot();
  const previousVersion = await publishSnapshot();
  await stageSnapshot();

  const version = await publishSnapshot();

  expect((await readdir(join(dataDirectory, 'graph'))).sort()).toEqual([previousVersion, version, 'active'].sort());
});

test('a truncated snapshot is refused', async () => {
  const version = await stageSnapshot();
  await truncate(join(dataDirectory, 'graph', version, 'routing.bin'), 100);

  await expect(readSnapshot(dataDirectory, version)).rejects.toThrow('is truncated');
});

test('a snapshot in an unknown format is refused with the remedy', async () => {
  const version = await stageSnapshot();
  await writeFile(join(dataDirectory, 'graph', version, 'roads.json'), '{"formatVersion":999}');

  await expect(readSnapshot(dataDirectory, version)).rejects.toThrow(/has format 999.*import:roads/);
});
