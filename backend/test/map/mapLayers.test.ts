import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { measureLine } from '@gabarit/core/geometry/measuredLine';
import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildStructure } from '@gabarit/core/testing/builders';
import { describe, expect, test } from 'vitest';
import { insertCommunityStructureRow } from '../support/communityRows';
import { storeStructures, storeTeData } from '../support/publicDataRows';
import { startTestApi } from '../support/testApi';

const { database, createUser } = await startTestApi();
const { client } = await createUser();

async function getLayer(path, { center = buildPosition(0), radiusM = 2_000, ...query } = {}) {
  const bbox = getBoundingBoxAround(center, radiusM).join(',');
  return (
    await client
      .get(path)
      .query({ bbox, ...query })
      .expect(200)
  ).body;
}

function buildSection(category, startEastM, endEastM) {
  return { category, coordinates: [buildPosition(startEastM), buildPosition(endEastM)] };
}

function buildStructureAt(eastM, overrides) {
  return buildStructure({ location: toPoint(buildPosition(eastM)), ...overrides });
}

describe('GET /te-sections', () => {
  test.each([
    ['TE72', ['TE72']],
    [' te72, TE120', ['TE72', 'TE120']],
    [
      ['1TE', 'TE72'],
      ['1TE', 'TE72'],
    ],
  ])('category=%s returns only those networks', async (category, expectedCategories) => {
    await storeTeData(database, { teSections: ['1TE', 'TE72', 'TE120'].map((name) => buildSection(name, 0, 500)) });

    const { teSections } = await getLayer('/te-sections', { category });

    expect(teSections.map((section) => section.category)).toEqual(expectedCategories);
  });

  test('a section carries the text of its prescriptions in force', async () => {
    await storeTeData(database, {
      teSections: [{ ...buildSection('TE72', 0, 500), prescriptionIds: ['current', 'ended'] }],
      prescriptions: [
        { id: 'current', text: 'Passage de nuit' },
        { id: 'ended', text: 'Déviation', validUntil: '2020-01-01' },
      ],
    });

    const { teSections } = await getLayer('/te-sections');

    expect(teSections).toMatchObject([{ prescription: 'Passage de nuit' }]);
  });

  test.each([5, 9, 12, 15])('consecutive sections become one straight line at zoom %i', async (zoom) => {
    await storeTeData(database, { teSections: [buildSection('TE72', -9_000, 0), buildSection('TE72', 9_000, 0)] });

    const { teSections } = await getLayer('/te-sections', { zoom });

    expect(teSections.map(({ geometry }) => geometry.coordinates.length)).toEqual([2]);
  });

  test('a wide view shows a new import at once', async () => {
    await storeTeData(database, { teSections: [buildSection('TE72', -9_000, 9_000)] });
    await getLayer('/te-sections', { zoom: 8 });

    await storeTeData(database, { teSections: [buildSection('TE94', -9_000, 9_000)] });

    expect(await getLayer('/te-sections', { zoom: 8 })).toMatchObject({ teSections: [{ category: 'TE94' }] });
  });

  test('a wide view is not compressed for a client that accepts no encoding', async () => {
    const response = await client.get('/te-sections?bbox=8,42,9,43&zoom=8').set('Accept-Encoding', 'identity');

    expect([response.headers['content-encoding'], response.body]).toEqual([undefined, { teSections: [] }]);
  });

  test('more than 300 sections are merged without a zoom', async () => {
    const sections = Array.from({ length: 301 }, (_, index) => buildSection('TE72', index * 5, index * 5 + 5));
    await storeTeData(database, { teSections: sections });

    const { teSections } = await getLayer('/te-sections');

    expect(teSections).toHaveLength(1);
  });

  test('a stretch that a heavier network shares is repeated with sharedWith', async () => {
    await storeTeData(database, {
      teSections: [buildSection('1TE', -900, 0), buildSection('1TE', 0, 500), buildSection('TE94', 500, 0)],
    });

    const { teSections } = await getLayer('/te-sections', { zoom: 15 });

    const sharedLines = teSections.filter(({ sharedWith }) => sharedWith);
    expect(sharedLines).toMatchObject([{ category: '1TE', sharedWith: ['TE94'] }]);
    expect(measureLine(sharedLines[0].geometry.coordinates).lengthM).toBeCloseTo(500, -1);
  });
});

describe('GET /structures', () => {
  test('returns a structure with every stored field', async () => {
    const structure = buildStructureAt(0, { maxWeightT: 19, laneHeightsM: [4.2, null], exemption: 'delivery' });
    await storeStructures(database, [structure]);

    const { structures } = await getLayer('/structures');

    expect(structures).toEqual([{ ...structure, updatedAt: expect.any(String) }]);
  });

  test('structures whose pins would overlap become a cluster', async () => {
    await storeStructures(database, [
      buildStructureAt(0),
      buildStructureAt(300),
      buildStructureAt(1_900, { name: 'Far' }),
    ]);

    const layer = await getLayer('/structures', { zoom: 13 });

    expect(layer).toMatchObject({ structures: [{ name: 'Far' }], clusters: [{ count: 2 }] });
  });

  test('a cluster splits at its expansion zoom', async () => {
    await storeStructures(database, [buildStructureAt(0), buildStructureAt(300)]);
    const { clusters } = await getLayer('/structures', { zoom: 8 });

    const { structures } = await getLayer('/structures', { zoom: clusters[0].expansionZoom });

    expect(structures).toHaveLength(2);
  });

  test('structures at one position are separate at zoom 17', async () => {
    await storeStructures(database, [buildStructureAt(0), buildStructureAt(0)]);

    const { structures } = await getLayer('/structures', { zoom: 17, radiusM: 200 });

    expect(structures).toHaveLength(2);
  });

  test('a community structure appears without an import', async () => {
    const position = buildPosition(50_000);
    await insertCommunityStructureRow(database, { position, heightM: 4.1 });

    const { structures } = await getLayer('/structures', { center: position, zoom: 13 });

    expect(structures).toMatchObject([{ source: 'community', measurements: [{ valueM: 4.1 }] }]);
  });
});

test.each([
  ['/structures', 'bbox'],
  ['/structures?bbox=3,47,2,48', 'bbox'],
  ['/structures?bbox=-180,-90,180,90', 'bbox'],
  ['/structures?bbox=2,47,3', 'bbox'],
  ['/structures?bbox=2,47,3,48&zoom=18', 'bbox'],
  ['/structures?bbox=2,47,3,48&zoom=-1', 'zoom'],
  ['/te-sections?bbox=a,b,c,d', 'bbox'],
  ['/te-sections?bbox=2,47,3,48&zoom=18', 'bbox'],
  ['/te-sections?bbox=2,47,3,48&category=TE73', 'category'],
])('GET %s is refused, naming %s', async (path, parameter) => {
  const { body } = await client.get(path).expect(400);

  expect(body.error.message).toMatch(new RegExp(`^${parameter}`));
});
