// A map is text in which each letter or digit is a node, `gridSizeM` apart. A way is named after its nodes, in order.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPosition } from '@gabarit/core/testing/builders';
import { roundPosition } from '../../src/graph/edgeGeometry';
import { importOsm } from '../../src/osm/importOsm';
import { writePbf } from '../../src/osm/writePbf';

const NON_ROAD_KEY_PATTERN = /railway|waterway|building|man_made/;

const getNodeId = (name) => name.codePointAt(0);

function locateNodes(map, gridSizeM) {
  const cells = map
    .split('\n')
    .flatMap((line, row) => [...line.matchAll(/\w/g)].map((match) => ({ name: match[0], row, column: match.index })));
  const topRow = Math.min(...cells.map((cell) => cell.row));
  const leftColumn = Math.min(...cells.map((cell) => cell.column));
  return Object.fromEntries(
    cells.map(({ name, row, column }) => [
      name,
      roundPosition(buildPosition((column - leftColumn) * gridSizeM, (topRow - row) * gridSizeM)),
    ]),
  );
}

/** `from`, `via` and `to` name ways, or a node for `via`; several are separated by spaces. The rest are tags. */
function buildRestriction({ from, via, to, ...tags }, index, wayNames) {
  const members = Object.entries({ from, via, to }).flatMap(([role, names]) =>
    names
      .split(' ')
      .map((name) =>
        name.length === 1
          ? { type: 'node', ref: getNodeId(name), role }
          : { type: 'way', ref: wayNames.indexOf(name) + 1, role },
      ),
  );
  return { type: 'relation', id: index + 1, members, tags: { type: 'restriction', ...tags } };
}

/** Writes the map as an OSM file and returns its nodes' positions. Ways are primary roads unless tagged otherwise. */
export async function writeAsciiMapPbf(path, { map, ways, nodes = {}, relations = [], gridSizeM = 100 }) {
  const positions = locateNodes(map, gridSizeM);
  await writePbf(path, [
    ...Object.entries(positions).map(([name, [lon, lat]]) => ({
      type: 'node',
      id: getNodeId(name),
      lon,
      lat,
      tags: nodes[name],
    })),
    ...Object.entries(ways).map(([name, tags], index) => ({
      type: 'way',
      id: index + 1,
      refs: [...name].map(getNodeId),
      tags: Object.keys(tags).some((key) => NON_ROAD_KEY_PATTERN.test(key)) ? tags : { highway: 'primary', ...tags },
    })),
    ...relations.map((relation, index) => buildRestriction(relation, index, Object.keys(ways))),
  ]);
  return positions;
}

/** Runs the map through the real importer. */
export async function buildGraphFromAsciiMap(definition) {
  const directory = await mkdtemp(join(tmpdir(), 'gabarit-map-'));
  try {
    const path = join(directory, 'map.osm.pbf');
    const positions = await writeAsciiMapPbf(path, definition);
    return { ...(await importOsm(path)), positions };
  } finally {
    await rm(directory, { recursive: true });
  }
}
