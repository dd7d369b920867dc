// Each snapshot is an immutable directory, DATA_DIRECTORY/graph/VERSION. The file "active" names the one to serve, and
// is replaced by a rename only once that directory is complete, so a failed or interrupted import changes nothing.
import { randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PlacedStructure } from '../graph/placedStructure';
import { buildRecordTable, listRecords, type RecordTable } from '../graph/recordTable';
import type { RoadGraph } from '../graph/roadGraph';
import type { RoutingSnapshot } from '../hierarchy/hierarchy';
import { readColumnFile, writeColumnFile } from './columnFile';
import type { BaseGraph } from './snapshot';

/** Raise it when the layout of a snapshot changes, or the costs that its hierarchies were built from. */
const FORMAT_VERSION = 2;

const GRAPH_DIRECTORY = 'graph';
const ACTIVE_FILE = 'active';
const VERSION_PATTERN = /^\d{17}-[0-9a-f]{8}$/;

type PartName = 'roads' | 'osm-structures' | 'routing';

/** Null before the first import. */
export async function readActiveVersion(dataDirectory: string): Promise<string | null> {
  try {
    return (await readFile(join(dataDirectory, GRAPH_DIRECTORY, ACTIVE_FILE), 'utf8')).trim();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Stores a snapshot without activating it, and returns its version. */
export async function writeSnapshot(
  dataDirectory: string,
  { graph, ...routing }: RoutingSnapshot,
  osmStructures: PlacedStructure[],
): Promise<string> {
  const version = `${new Date().toISOString().replace(/\D/g, '')}-${randomBytes(4).toString('hex')}`;
  const directory = join(dataDirectory, GRAPH_DIRECTORY, version);
  const parts: Record<PartName, unknown> = { roads: graph, 'osm-structures': buildRecordTable(osmStructures), routing };
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(parts)) {
    await writeColumnFile(join(directory, name), { formatVersion: FORMAT_VERSION, content });
  }
  return version;
}

/** Also deletes every other snapshot but the previous one, which an instance may still be loading. */
export async function activateSnapshot(dataDirectory: string, version: string): Promise<void> {
  const directory = join(dataDirectory, GRAPH_DIRECTORY);
  const retainedVersions = [version, await readActiveVersion(dataDirectory)];
  const pendingPath = join(directory, version, ACTIVE_FILE);
  await writeFile(pendingPath, version, { flush: true });
  await rename(pendingPath, join(directory, ACTIVE_FILE));
  for (const name of await readdir(directory)) {
    if (VERSION_PATTERN.test(name) && !retainedVersions.includes(name))
      await rm(join(directory, name), { recursive: true });
  }
}

export function readRoadGraph(dataDirectory: string, version: string): Promise<RoadGraph> {
  return readPart(dataDirectory, version, 'roads');
}

export async function readBaseGraph(dataDirectory: string, version: string): Promise<BaseGraph> {
  const osmStructures = await readPart<RecordTable<PlacedStructure>>(dataDirectory, version, 'osm-structures');
  return { graph: await readRoadGraph(dataDirectory, version), osmStructures: listRecords(osmStructures) };
}

export async function readSnapshot<Extension>(
  dataDirectory: string,
  version: string,
): Promise<RoutingSnapshot<Extension>> {
  const [graph, routing] = await Promise.all([
    readRoadGraph(dataDirectory, version),
    readPart<Omit<RoutingSnapshot<Extension>, 'graph'>>(dataDirectory, version, 'routing'),
  ]);
  return { graph, ...routing };
}

async function readPart<Content>(dataDirectory: string, version: string, name: PartName): Promise<Content> {
  const path = join(dataDirectory, GRAPH_DIRECTORY, version, name);
  const { formatVersion, content } = await readColumnFile<{ formatVersion: number; content: Content }>(path);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Snapshot ${version} has format ${formatVersion}; expected ${FORMAT_VERSION}. Run "npm run import:roads".`,
    );
  }
  return content;
}
