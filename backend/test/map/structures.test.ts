import { randomUUID } from 'node:crypto';
import { toLatLng, toPoint } from '@gabarit/core/geometry/position';
import { buildPosition, buildStructure, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertPassageRow, insertReportRow } from '../support/communityRows';
import { storeStructures, storeTeData } from '../support/publicDataRows';
import { startTestApi } from '../support/testApi';

const { database, createUser } = await startTestApi();
const { client } = await createUser();
const position = buildPosition(0);

beforeEach(() => database.query('DELETE FROM reports'));

describe('GET /structures/search', () => {
  async function searchStructures(query) {
    return (
      await client
        .get('/structures/search')
        .query({ ...toLatLng(position), ...query })
        .expect(200)
    ).body;
  }

  function storeAtOffsets(offsetsM) {
    return storeStructures(
      database,
      offsetsM.map((offsetM) => buildStructure({ location: toPoint(buildPosition(...offsetM)) })),
    );
  }

  function getGroupName({ structures, unknownStructures }) {
    if (structures.length > 0) return 'a match';
    return unknownStructures.length > 0 ? 'unknown' : 'excluded';
  }

  test.each([
    [{ maxHeightM: 4 }, { minHeightM: '4.0' }, 'a match'],
    [{ maxHeightM: 3.99 }, { minHeightM: '4.0' }, 'excluded'],
    [{ maxHeightM: 4.3 }, { minHeightM: '4,50' }, 'excluded'],
    [{}, { minHeightM: 4 }, 'unknown'],
    [{}, {}, 'a match'],
    [{ maxHeightM: 5 }, { minHeightM: 4, minWeightT: 60 }, 'unknown'],
    [{ maxWeightT: 19 }, { minHeightM: 4, minWeightT: 60 }, 'excluded'],
    [{ maxWidthM: 3 }, { minWidthM: 3.5 }, 'excluded'],
    [{ isBelowSigningHeight: true }, { minHeightM: 4.3 }, 'excluded'],
    [{ isBelowSigningHeight: true }, { minHeightM: 4 }, 'unknown'],
    [{ laneHeightsM: [2, 3.5] }, { minHeightM: 4 }, 'excluded'],
    [{ laneHeightsM: [2, null] }, { minHeightM: 4 }, 'unknown'],
    [{ type: 'tunnel' }, { type: 'Tunnel' }, 'a match'],
    [{ type: 'bridge' }, { type: 'tunnel' }, 'excluded'],
  ])('%j searched with %j is %s', async (fields, query, expectedGroupName) => {
    await storeStructures(database, [buildStructure(fields)]);

    expect(getGroupName(await searchStructures(query))).toBe(expectedGroupName);
  });

  test.each([
    [4.5, 3.9, 'excluded'],
    [null, 5, 'unknown'],
    [3.8, 4.2, 'excluded'],
  ])('a limit of %s m measured at %s m is %s for 4 m', async (maxHeightM, heightM, expectedGroupName) => {
    const structure = buildStructure({ maxHeightM });
    await storeStructures(database, [structure]);
    await insertReportRow(database, { position, structureId: structure.id, heightM });

    expect(getGroupName(await searchStructures({ minHeightM: 4 }))).toBe(expectedGroupName);
  });

  test('lists the structures inside the radius, nearest first', async () => {
    await storeAtOffsets([
      [0, 1_200],
      [19_000, 0],
      [1_000, 0],
      [15_000, 15_000],
    ]);

    const { structures } = await searchStructures({ radiusM: 20_000 });

    expect(structures.map(({ distanceM }) => distanceM)).toEqual([1_000, 1_200, 19_000]);
  });

  test('says when the limit cut the list', async () => {
    await storeAtOffsets([[300], [100], [200]]);

    const result = await searchStructures({ limit: 2 });

    expect(result).toMatchObject({ structures: [{ distanceM: 100 }, { distanceM: 200 }], hasMoreStructures: true });
  });

  test.each([
    ['radiusM', '-5'],
    ['radiusM', '100001'],
    ['radiusM', 'far'],
    ['lat', '91'],
    ['minHeightM', '450'],
    ['type', 'ferry'],
  ])('%s=%s is refused by name', async (parameter, value) => {
    const query = { ...toLatLng(position), [parameter]: value };

    const { body } = await client.get('/structures/search').query(query).expect(400);

    expect(body.error.issues).toMatchObject([{ parameter }]);
  });
});

describe('GET /structures/:id', () => {
  async function storeStructure(fields) {
    const structure = buildStructure(fields);
    await storeStructures(database, [structure]);
    return structure.id;
  }

  async function getDetail(structureId) {
    return (await client.get(`/structures/${structureId}`).expect(200)).body;
  }

  test('gives the latest measurement beside the public limit', async () => {
    const structureId = await storeStructure({ maxHeightM: 4.3 });
    await insertReportRow(database, { position, structureId, heightM: 4.1 });
    await insertReportRow(database, { position, structureId, heightM: 4.46 });

    expect(await getDetail(structureId)).toMatchObject({ maxHeightM: 4.3, measurements: [{ valueM: 4.46 }] });
  });

  test('lists only the active reports', async () => {
    const structureId = await storeStructure();
    const id = await insertReportRow(database, { position, structureId });
    await insertReportRow(database, { position, structureId, status: 'hidden' });

    expect((await getDetail(structureId)).reports).toMatchObject([{ id }]);
  });

  test('lists the convoy history', async () => {
    const structureId = await storeStructure();
    await insertPassageRow(database, structureId);

    expect((await getDetail(structureId)).passages).toMatchObject([{ convoy: TEST_CONVOY, direction: 'forward' }]);
  });

  test('lists only the prescriptions in force', async () => {
    const prescriptions = [
      { id: 'current', text: 'Au pas' },
      { id: 'future', text: 'Fermé', validFrom: '2999-01-01' },
    ];
    await storeTeData(database, { prescriptions });
    const structureId = await storeStructure({ prescriptionIds: ['current', 'future'] });

    expect((await getDetail(structureId)).prescriptions).toMatchObject([{ text: 'Au pas' }]);
  });

  test('an ID that an import merged leads to its successor', async () => {
    const absorbedId = await storeStructure();
    const successor = buildStructure();
    await storeStructures(database, [{ ...successor, absorbedIds: [absorbedId] }]);

    expect((await getDetail(absorbedId)).id).toBe(successor.id);
  });

  test('an unknown ID is not found', async () => {
    const { body } = await client.get(`/structures/${randomUUID()}`);

    expect(body.error.code).toBe('NOT_FOUND');
  });
});
