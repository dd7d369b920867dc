import { join } from 'node:path';
import { importIgnFromWfs } from '@gabarit/backend/importers/ign/importIgnData';
import { importRoads } from '@gabarit/backend/importers/roads/importRoads';
import { startTestApi } from '@gabarit/backend/testing/testApi';
import { toLineString, toPoint } from '@gabarit/core/geometry/position';
import { routeCheckSchema } from '@gabarit/core/schemas/routeCheck';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { expect, test } from 'vitest';
import { startWfsServer } from '../../wfs/wfsServer';
import {
  buildPrescriptionFeature,
  buildSectionFeature,
  buildStructureFeature,
  buildTestLayers,
} from '../support/ignFixtures';

const { database, storage, dependencies, createUser } = await startTestApi();
const { dataDirectory } = storage;
const { client } = await createUser();
const pbfPath = join(dataDirectory, 'map.osm.pbf');
const positions = await writeAsciiMapPbf(pbfPath, {
  map: `
           E
    A    B X  C 1  D
           F`,
  ways: { ABXCD: {}, EXF: {} },
});

const PRESCRIPTIONS = {
  night: { type_de_prescription: 'PG' },
  lowCables: { hauteur_prescription: '4,40' },
  expired: { largeur_prescription: 3, date_de_fin_de_validite: '2020-01-01' },
  future: { largeur_prescription: 3, date_de_debut_de_validite: '2999-01-01' },
  narrowDeck: { largeur_prescription: 3.2 },
};
const SECTION_PRESCRIPTIONS = { AB: ['night', 'expired', 'future'], BC: ['night', 'lowCables'] };

const wfs = await startWfsServer({
  layers: buildTestLayers({
    prescriptions: Object.entries(PRESCRIPTIONS).map(([id, fields]) =>
      buildPrescriptionFeature({ identifiant_prescription: id, ...fields }),
    ),
    teSections: Object.keys(SECTION_PRESCRIPTIONS).map((nodes) =>
      buildSectionFeature({ identifiant_te: nodes }, buildGeometry(nodes)),
    ),
    sectionLinks: Object.entries(SECTION_PRESCRIPTIONS).flatMap(([nodes, ids]) =>
      ids.map((id) => ({ properties: { identifiant_troncon_te: nodes, identifiant_prescription_te: id } })),
    ),
    teStructures: [buildStructureFeature({ type_de_franchissement: 'P' }, toPoint(positions[1]))],
    structureLinks: [
      { properties: { identifiant_franchissement_te: 'F1', identifiant_prescription_te: 'narrowDeck' } },
    ],
  }),
});
await importIgnFromWfs({ database, dataDirectory, wfsUrl: wfs.url, requestIntervalMs: 0 });
await wfs.stopServer();
await importRoads({ database, dataDirectory, pbfPath });
await dependencies.routingEngine.reloadSnapshot();

function buildGeometry(nodes) {
  return toLineString([...nodes].map((node) => positions[node]));
}

async function checkRoute(nodes, convoy = TEST_CONVOY) {
  const response = await client.post('/route/check').send({ geometry: buildGeometry(nodes), convoy });
  return routeCheckSchema.parse(response.body);
}

test('each prescription in force is listed once, in route order', async () => {
  expect((await checkRoute('ABXC')).prescriptions).toMatchObject([
    { id: 'night', kind: 'general' },
    { id: 'lowCables', kind: 'particular' },
  ]);
});

test('a section refers only to the prescriptions in force', async () => {
  expect((await checkRoute('ABXC')).teSections[0].prescriptionIds).toEqual(['night']);
});

test("a prescription's height limit is a conflict along its sections", async () => {
  expect((await checkRoute('ABXC')).structures).toMatchObject([
    { subtype: 'prescription', severity: 'red', maxHeightM: 4.4, distanceAlongM: 500, exitDistanceAlongM: 1_000 },
  ]);
});

test("a prescription's limit is no conflict for a route that only crosses its section", async () => {
  expect((await checkRoute('EXF')).structures).toEqual([]);
});

test("the limit of a structure's prescription is a conflict at that structure", async () => {
  expect((await checkRoute('CD')).structures).toMatchObject([
    { type: 'bridge', severity: 'none', distanceAlongM: 200 },
    { subtype: 'prescription', severity: 'red', maxWidthM: 3.2, distanceAlongM: 200 },
  ]);
});

test.each([
  [60, 500],
  [90, 1_500],
])('a route of 1,500 m with 1,000 m of TE72 leaves a %s t convoy %s m off its networks', async (weightT, expectedM) => {
  expect((await checkRoute('ABXCD', { ...TEST_CONVOY, weightT, axles: 10 })).offNetworkDistanceM).toBe(expectedM);
});
