import { expect, test } from 'vitest';
import { createDetourMap, DETOUR_PATH, DIRECT_PATH, planRouteOnMap } from '../support/testRouter';

test.each([
  { access: 'private' },
  { vehicle: 'no' },
  { motor_vehicle: 'agricultural' },
  { hgv: 'no', motor_vehicle: 'yes' },
  { 'hgv:forward': 'no' },
  { motorcar: 'no' },
  { motor_vehicle: 'no', goods: 'yes' },
  { hgv: 'destination' },
  { highway: 'cycleway' },
  { highway: 'construction' },
  { oneway: '-1' },
  { oneway: 'reversible' },
])('through traffic avoids a way with %j', async (tags) => {
  expect((await planRouteOnMap(createDetourMap(tags), 'AD')).path).toBe(DETOUR_PATH);
});

test.each([
  { access: 'no', hgv: 'yes' },
  { motorcar: 'no', hgv: 'designated' },
  { 'hgv:backward': 'no' },
  { oneway: 'yes' },
  { oneway: '-1', 'oneway:hgv': 'no' },
])('through traffic uses a way with %j', async (tags) => {
  expect((await planRouteOnMap(createDetourMap(tags), 'AD')).path).toBe(DIRECT_PATH);
});

test.each([
  { oneway: 'yes' },
  { oneway: 'true' },
  { oneway: '1' },
  { oneway: 'yes', 'oneway:bus': 'no' },
  { 'oneway:motor_vehicle': 'yes' },
  { junction: 'roundabout' },
  { highway: 'motorway' },
])('no route runs against a way with %j', async (tags) => {
  expect(await planRouteOnMap({ map: 'A---B', ways: { AB: tags } }, 'BA')).toMatchObject({ code: 'NO_ROUTE' });
});

test.each([
  [{ hgv: 'no' }, 'ACCESS_BAN'],
  [{ access: 'destination' }, 'DESTINATION_ONLY'],
])('an end on a way with %j is reached with the warning %s', async (tags, code) => {
  expect(await planRouteOnMap(createDetourMap(tags), 'AM')).toMatchObject({ path: 'ABM', warnings: [{ code }] });
});

test.each([
  [{ barrier: 'bollard' }, DETOUR_PATH],
  [{ barrier: 'gate', access: 'private' }, DETOUR_PATH],
  [{ barrier: 'gate' }, DIRECT_PATH],
  [{ barrier: 'bollard', motor_vehicle: 'yes' }, DIRECT_PATH],
  [{ barrier: 'toll_booth' }, DIRECT_PATH],
])('a node with %j gives the path %s', async (tags, expectedPath) => {
  expect((await planRouteOnMap(createDetourMap({}, { nodes: { M: tags } }), 'AD')).path).toBe(expectedPath);
});

test.each([
  ['bollard', 'BARRIER'],
  ['toll_booth', 'TOLL_PLAZA'],
])('a %s on the only road gives the warning %s', async (barrier, code) => {
  const route = await planRouteOnMap({ map: 'A--B--C', ways: { ABC: {} }, nodes: { B: { barrier } } }, 'AC');

  expect(route.warnings).toMatchObject([{ code, distanceAlongM: 300 }]);
});
