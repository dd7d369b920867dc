import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createLogger } from '@gabarit/backend/config/logger';
import { createDatabase } from '@gabarit/backend/database/database';
import { importBdTopoFile, importIgnFromWfs } from '@gabarit/backend/importers/ign/importIgnData';
import { importRoads } from '@gabarit/backend/importers/roads/importRoads';
import { insertPassageRow, insertReportRow } from '@gabarit/backend/testing/communityRows';
import { createTestStorage } from '@gabarit/backend/testing/testApi';
import { buildPosition } from '@gabarit/core/testing/builders';
import { readActiveVersion, readSnapshot } from '@gabarit/routing/snapshot/snapshotStore';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildRoadFeature, buildSectionFeature, buildStructureFeature, startTestWfs } from '../support/ignFixtures';

const storage = await createTestStorage();
const database = createDatabase(storage.databaseUrl, createLogger('error'));
let dataDirectory;

/** The TE structure of the default layers stands on way BC. */
const LOW_BRIDGE_MAP = { map: 'A    BC    D', ways: { AB: {}, BC: { maxheight: '4.3' }, CD: {} } };
const DISTANT_POINT = { type: 'Point', coordinates: buildPosition(5_000) };

async function resetStorage() {
  await database.query(`
    DELETE FROM reports; DELETE FROM passage_logs; DELETE FROM structures; DELETE FROM datasets;
    DELETE FROM te_sections; DELETE FROM ign_te_structures; DELETE FROM ign_road_limits`);
  dataDirectory = await mkdtemp(join(storage.dataDirectory, 'data-'));
}

beforeEach(resetStorage);
afterAll(() => database.end());

async function importIgn(features) {
  const { wfsOptions } = await startTestWfs({ features });
  return importIgnFromWfs({ database, dataDirectory, ...wfsOptions });
}

async function importMap() {
  const pbfPath = join(dataDirectory, 'map.osm.pbf');
  await writeAsciiMapPbf(pbfPath, LOW_BRIDGE_MAP);
  await importRoads({ database, dataDirectory, pbfPath });
}

async function selectRows(sql) {
  return (await database.query(sql)).rows;
}

async function getTeStructureId() {
  const [{ id }] = await selectRows(
    `SELECT id FROM structures WHERE is_active AND sources @> '[{"provider": "ignTe"}]'`,
  );
  return id;
}

async function readImportResult() {
  const snapshot = await readSnapshot(dataDirectory, await readActiveVersion(dataDirectory));
  return {
    rows: await selectRows("SELECT to_jsonb(structures) - 'updated_at' FROM structures WHERE is_active ORDER BY id"),
    structures: snapshot.structures,
    edgeNetworkMasks: snapshot.edgeNetworkMasks,
  };
}

describe('from WFS', () => {
  test('either order of the two imports gives the same structures and graph', async () => {
    await importMap();
    await importIgn();
    const roadsFirstResult = await readImportResult();
    await resetStorage();

    await importIgn();
    await importMap();

    expect(await readImportResult()).toEqual(roadsFirstResult);
  });

  test('importing the same data again changes no structure', async () => {
    await importIgn();
    const expectedRows = await selectRows('SELECT * FROM structures ORDER BY id');

    await importIgn();

    expect(await selectRows('SELECT * FROM structures ORDER BY id')).toEqual(expectedRows);
  });

  test('a corrected limit keeps the ID of its structure', async () => {
    await importIgn({ teStructures: [buildStructureFeature({ restriction_de_hauteur_te: 4.9 })] });
    const id = await getTeStructureId();

    await importIgn({ teStructures: [buildStructureFeature({ restriction_de_hauteur_te: 4.4 })] });

    expect(await selectRows('SELECT id, max_height_m FROM structures')).toContainEqual({ id, max_height_m: 4.4 });
  });

  test('a download whose last layer is empty replaces nothing', async () => {
    await importIgn();
    const features = { teSections: [buildSectionFeature({ identifiant_te: 'T9' })], roadSections: [] };

    await expect(importIgn(features)).rejects.toThrow('contains no record');

    expect(await selectRows('SELECT id FROM te_sections')).toEqual([{ id: 'TE72:T1' }]);
  });

  test("is refused when DATA_DIRECTORY lacks the database's road graph", async () => {
    await importMap();
    dataDirectory = await mkdtemp(join(storage.dataDirectory, 'data-'));

    await expect(importIgn()).rejects.toThrow('has no road graph');
  });
});

describe('history', () => {
  async function importStructureWithHistory(heightM) {
    await importIgn();
    const structureId = await getTeStructureId();
    await insertReportRow(database, { position: buildPosition(500), structureId, heightM });
    await insertPassageRow(database, structureId);
    return structureId;
  }

  async function listHistoryStructureIds() {
    const rows = await selectRows('SELECT structure_id FROM reports UNION ALL SELECT structure_id FROM passage_logs');
    return rows.map((row) => row.structure_id);
  }

  test('follows a structure that merges into an OSM structure', async () => {
    await importStructureWithHistory();

    await importMap();

    const [{ id }] = await selectRows(`SELECT id FROM structures WHERE sources @> '[{"provider": "osm"}]'`);
    expect(await listHistoryStructureIds()).toEqual([id, id]);
  });

  test('follows a structure that its source renumbers', async () => {
    await importStructureWithHistory();

    await importIgn({ teStructures: [buildStructureFeature({ identifiant_te: 'F2' })] });

    expect(await listHistoryStructureIds()).toEqual(Array(2).fill(await getTeStructureId()));
  });

  test('stays on a structure that leaves its source, which becomes inactive', async () => {
    const id = await importStructureWithHistory();

    await importIgn({ teStructures: [buildStructureFeature({ identifiant_te: 'F2' }, DISTANT_POINT)] });

    expect(await listHistoryStructureIds()).toEqual([id, id]);
    expect(await selectRows('SELECT id FROM structures WHERE NOT is_active')).toEqual([{ id }]);
  });

  test('keeps a measured structure active as a community structure when it leaves its source', async () => {
    const id = await importStructureWithHistory(4.1);

    await importIgn({ teStructures: [buildStructureFeature({ identifiant_te: 'F2' }, DISTANT_POINT)] });

    expect(await selectRows("SELECT id FROM structures WHERE is_active AND source = 'community'")).toEqual([{ id }]);
  });
});

describe('from a BD TOPO file', () => {
  const NO_LIMITS = {
    restriction_de_largeur: null,
    restriction_de_longueur: null,
    restriction_de_poids_total: null,
    restriction_de_poids_par_essieu: null,
  };

  function buildFileText(...sections) {
    const features = sections.map(({ geometry, ...fields }) => buildRoadFeature({ ...NO_LIMITS, ...fields }, geometry));
    return JSON.stringify({ type: 'FeatureCollection', features });
  }

  async function importFileText(text) {
    const filePath = join(dataDirectory, 'roads.geojson');
    await writeFile(filePath, text);
    return importBdTopoFile({ database, dataDirectory, filePath });
  }

  test('keeps the limits of sections that the file does not contain', async () => {
    await importIgn();

    await importFileText(buildFileText({ cleabs: 'TRONROUT2' }));

    expect(await selectRows('SELECT id FROM ign_road_limits')).toHaveLength(2);
  });

  test('removes the limit of a section that the file lists without one', async () => {
    await importIgn();

    await importFileText(buildFileText({ restriction_de_hauteur: null }, { cleabs: 'TRONROUT2' }));

    expect(await selectRows('SELECT id FROM ign_road_limits')).toEqual([{ id: 'TRONROUT2' }]);
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['upper-case field names', (text) => text.replace(/cleabs|restriction_\w+/g, (field) => field.toUpperCase())],
    ['a decimal comma', (text) => text.replace(':4.8', ':"4,8"')],
  ])('reads a file with %s', async (_, transformText) => {
    await importFileText(transformText(buildFileText({})));

    expect(await selectRows('SELECT max_height_m FROM structures')).toEqual([{ max_height_m: 4.8 }]);
  });

  test("dates the limits with the file's last modification", async () => {
    await importFileText(buildFileText({ date_modification: '2022/05/20 20:06:13' }));

    expect(await selectRows('SELECT source_updated_at FROM datasets')).toEqual([{ source_updated_at: '2022-05-20' }]);
  });

  const LAMBERT_LINE = { type: 'LineString', coordinates: Array(2).fill([318_000, 6_740_000]) };

  test.each([
    ['is truncated', buildFileText({}).slice(0, 60), 'as GeoJSON'],
    ['has no features', '{"type":"FeatureCollection","features":[]}', 'FeatureCollection with features'],
    ['is in Lambert 93', buildFileText({ geometry: LAMBERT_LINE }), 'EPSG:4326'],
    ["has a shapefile's field names", buildFileText({}).replace('restriction_de_hauteur', 'RESTR_H'), 'has no field'],
  ])('refuses a file that %s', async (_, text, expectedMessage) => {
    await expect(importFileText(text)).rejects.toThrow(expectedMessage);
  });
});
