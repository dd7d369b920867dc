import { describe, expect, test } from 'vitest';
import { buildGraphFromAsciiMap } from '../support/asciiMap';
import { planRouteOnMap } from '../support/testRouter';

describe('a restriction via a node', () => {
  const map = `
        N---E
        |   |
    A---B---C`;
  const ways = { AB: {}, BC: {}, BN: {}, CEN: {} };
  const createMap = (restriction) => ({ map, ways, relations: [{ from: 'AB', via: 'B', to: 'BN', ...restriction }] });

  test.each([
    { restriction: 'no_left_turn' },
    { 'restriction:hgv': 'no_left_turn' },
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'bicycle;psv' },
    { 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' },
    { restriction: 'only_straight_on', to: 'BC' },
  ])('with %j bans the turn', async (restriction) => {
    expect((await planRouteOnMap(createMap(restriction), 'AN')).path).toBe('ABCEN');
  });

  test.each([
    { restriction: 'no_left_turn', except: 'psv; hgv' },
    { 'restriction:bus': 'no_left_turn' },
    { restriction: 'only_left_turn' },
  ])('with %j allows the turn', async (restriction) => {
    expect((await planRouteOnMap(createMap(restriction), 'AN')).path).toBe('ABN');
  });

  test('holds when a via point lies on the junction', async () => {
    expect((await planRouteOnMap(createMap({ restriction: 'no_left_turn' }), 'ABN')).path).toBe('ABCEN');
  });

  test('holds when limits are ignored', async () => {
    const route = await planRouteOnMap(createMap({ restriction: 'no_left_turn' }), 'AN', { avoidConflicts: false });

    expect(route.path).toBe('ABCEN');
  });

  test('is skipped and counted when a member is missing', async () => {
    const { summary } = await buildGraphFromAsciiMap(createMap({ restriction: 'only_right_turn', to: 'BZ' }));

    expect(summary).toMatchObject({ turnRestrictionCount: 0, skippedTurnRestrictionCount: 1 });
  });
});

describe('a restriction via ways', () => {
  const definition = {
    map: `
          S       N---E
          |       |   |
      A---B-V-M---C---D`,
    ways: { AB: {}, SB: {}, BVM: {}, CM: {}, CN: {}, CDEN: {} },
    relations: [{ from: 'AB', via: 'BVM CM', to: 'CN', restriction: 'no_left_turn' }],
  };

  test('bans the whole sequence', async () => {
    expect((await planRouteOnMap(definition, 'AN')).path).toBe('ABVMCDEN');
  });

  test('holds through a via point on a via way', async () => {
    expect((await planRouteOnMap(definition, 'AVN')).path).toBe('ABVMCDEN');
  });

  test('allows the last turn to a convoy that comes from elsewhere', async () => {
    expect((await planRouteOnMap(definition, 'SN')).path).toBe('SBVMCN');
  });

  test('allows a route that ends on a via way', async () => {
    expect((await planRouteOnMap(definition, 'AV')).path).toBe('ABV');
  });

  test('of the kind "only" forces the whole sequence', async () => {
    const relations = [{ from: 'AB', via: 'BVM CM', to: 'CN', restriction: 'only_left_turn' }];

    expect((await planRouteOnMap({ ...definition, relations }, 'AD')).path).toBe('ABVMCNED');
  });
});

test('a ban on U-turns in the middle of a way allows going straight on', async () => {
  const relations = [{ from: 'ABC', via: 'B', to: 'ABC', restriction: 'no_u_turn' }];

  expect((await planRouteOnMap({ map: 'A--B--C', ways: { ABC: {} }, relations }, 'AC')).path).toBe('ABC');
});
