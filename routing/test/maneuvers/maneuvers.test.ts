import { measureLine } from '@gabarit/core/geometry/measuredLine';
import { describe, expect, test } from 'vitest';
import { planRouteOnMap } from '../support/testRouter';

/** The maneuvers between the departure and the arrival. */
async function listInstructions(definition, pointNames) {
  return (await planRouteOnMap(definition, pointNames)).maneuvers.slice(1, -1);
}

test('a route departs, reaches each via and arrives, at distances along its geometry', async () => {
  const route = await planRouteOnMap({ map: 'A-V--W---B', ways: { AB: { name: 'Rue Haute', ref: 'D 1' } } }, 'AVWB');

  expect(route.maneuvers).toMatchObject([
    { type: 'depart', distanceAlongM: 0, roadName: 'Rue Haute', roadNumber: 'D 1' },
    { type: 'via', viaNumber: 1, distanceAlongM: 200, durationAlongS: 12 },
    { type: 'via', viaNumber: 2, distanceAlongM: 500, durationAlongS: 30 },
    { type: 'arrive', distanceAlongM: expect.closeTo(measureLine(route.coordinates).lengthM, 1) },
  ]);
});

test.each([
  ['C', 'sharpLeft'],
  ['D', 'left'],
  ['F', 'sharpRight'],
  ['G', 'right'],
])('the turn towards %s is %s', async (end, direction) => {
  const map = `
      C  D

    A----B----E

      F  G`;
  const ways = { ABE: {}, [`B${end}`]: { ref: 'D 2' } };

  expect(await listInstructions({ map, ways }, `A${end}`)).toMatchObject([
    { type: 'turn', direction, roadNumber: 'D 2', distanceAlongM: 500 },
  ]);
});

describe('a bend', () => {
  const map = `
         C D

    A----B----E`;
  const mainRoad = { ref: 'D 1' };

  test('without a junction has no maneuver, even where the name changes', async () => {
    expect(await listInstructions({ map, ways: { AB: mainRoad, BC: { ref: 'D 2' } } }, 'AC')).toEqual([]);
  });

  test('past a minor road has no maneuver', async () => {
    const ways = { AB: mainRoad, BD: mainRoad, BE: { highway: 'residential' } };

    expect(await listInstructions({ map, ways }, 'AD')).toEqual([]);
  });

  test('onto a more important road is a fork when the own road goes straight on', async () => {
    const ways = { ABE: { highway: 'tertiary' }, BD: mainRoad };

    expect(await listInstructions({ map, ways }, 'AD')).toMatchObject([{ type: 'fork', direction: 'slightLeft' }]);
  });

  test('is a fork when a link of the same class goes straight on', async () => {
    const ways = { AB: mainRoad, BD: mainRoad, BE: { highway: 'primary_link' } };

    expect(await listInstructions({ map, ways }, 'AD')).toMatchObject([{ type: 'fork', direction: 'slightLeft' }]);
  });

  test('at a right angle is a turn when another road goes straight on', async () => {
    const ways = { AB: mainRoad, BC: mainRoad, BE: { highway: 'secondary' } };

    expect(await listInstructions({ map, ways }, 'AC')).toMatchObject([{ type: 'turn', direction: 'left' }]);
  });
});

test('going straight past a side road has no maneuver', async () => {
  const map = `
    A--B--C
       D`;

  expect(await listInstructions({ map, ways: { AB: {}, BC: {}, BD: {} } }, 'AC')).toEqual([]);
});

test.each([
  ['C', 'slightLeft'],
  ['D', 'slightRight'],
])('the branch of a fork towards %s is %s', async (end, direction) => {
  const map = `
              C
    A----B
              D`;

  expect(await listInstructions({ map, ways: { AB: {}, BC: {}, BD: {} } }, `A${end}`)).toMatchObject([
    { type: 'fork', direction },
  ]);
});

test.each(['trunk_link', 'primary_link', 'secondary'])('a ramp that splits from a %s is a fork', async (highway) => {
  const map = `
    A----B----C
              D`;
  const ways = { ABC: { highway: 'motorway_link' }, BD: { highway } };

  expect(await listInstructions({ map, ways }, 'AC')).toMatchObject([{ type: 'fork', direction: 'slightLeft' }]);
});

test('the end of a dual carriageway has no maneuver, even where the name changes', async () => {
  const map = `
    D
    A----B----C`;
  const carriageway = { oneway: 'yes', name: 'Avenue du Port' };

  expect(await listInstructions({ map, ways: { AB: carriageway, BD: carriageway, BC: {} } }, 'AC')).toEqual([]);
});

test('the two sides of an island before a roundabout are no fork', async () => {
  const map = `
             E
    A----B      D---F
             C`;
  const ways = { AB: {}, BC: {}, BE: {}, CDEC: { junction: 'roundabout' }, DF: {} };

  expect(await listInstructions({ map, ways, gridSizeM: 7 }, 'AF')).toMatchObject([{ type: 'roundabout' }]);
});

describe('on a motorway', () => {
  const map = `
    A-------B-------C-------D
    S---E---T           F---G`;
  const ways = {
    ABCD: { highway: 'motorway', ref: 'A 7' },
    SET: {},
    EB: { highway: 'motorway_link', destination: 'Lyon;Vienne' },
    CF: { highway: 'motorway_link', destination: 'Givors' },
    FG: { ref: 'D 386' },
  };

  test('staying on it has no maneuver', async () => {
    expect(await listInstructions({ map, ways }, 'AD')).toEqual([]);
  });

  test.each(['primary', 'trunk'])('joining it from a two-way %s road is a ramp and a merge', async (highway) => {
    expect(await listInstructions({ map, ways: { ...ways, SET: { highway } } }, 'SD')).toMatchObject([
      { type: 'onRamp', direction: 'slightLeft', roadNumber: 'A 7', destination: 'Lyon, Vienne' },
      { type: 'merge', roadNumber: 'A 7' },
    ]);
  });

  test('leaving it is an exit with its signposted destination', async () => {
    expect(await listInstructions({ map, ways }, 'AG')).toMatchObject([
      { type: 'offRamp', direction: 'slightRight', roadNumber: 'D 386', destination: 'Givors' },
    ]);
  });
});

describe('a roundabout whose first arm is limited to 3.5 t and whose second is entry only', () => {
  const definition = {
    map: `
            3

            D
      S   A   C   2
           VB

            1`,
    ways: {
      AVBCDA: { junction: 'roundabout' },
      SA: {},
      B1: { maxweight: '3.5' },
      '2C': { oneway: 'yes' },
      D3: { ref: 'D 3' },
    },
    gridSizeM: 30,
  };

  test('is left by its third arm as the second exit', async () => {
    expect(await listInstructions(definition, 'S3')).toMatchObject([
      { type: 'roundabout', exitNumber: 2, direction: 'left', roadNumber: 'D 3', distanceAlongM: 120 },
    ]);
  });

  test('keeps its exit number with a via on the ring', async () => {
    expect(await listInstructions(definition, 'SV3')).toMatchObject([
      { type: 'roundabout', exitNumber: 2 },
      { type: 'via' },
    ]);
  });
});
