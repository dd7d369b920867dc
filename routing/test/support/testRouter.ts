import { toLatLng } from '@gabarit/core/geometry/position';
import { routePlanRequestSchema } from '@gabarit/core/schemas/routePlan';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { checkGeometry } from '../../src/check/checkGeometry';
import { getNetworkMask } from '../../src/graph/networkMask';
import { buildOverlay } from '../../src/matching/buildOverlay';
import { EMPTY_IGN_DATA } from '../../src/matching/ignData';
import { Router } from '../../src/Router';
import { buildSnapshot } from '../../src/snapshot/buildSnapshot';
import { buildGraphFromAsciiMap } from './asciiMap';

export const DIRECT_PATH = 'ABMCD';
export const DETOUR_PATH = 'ABEFCD';

/** A direct road whose middle way has `tags`, and a detour of 400 m around that way. X and Y lie across it. */
export function createDetourMap(tags, { ways, ...overrides } = {}) {
  const map = `
         X
    A--B--M--C--D
       | Y   |
       E-----F`;
  return { map, ways: { AB: {}, BMC: tags, CD: {}, BEFC: {}, ...ways }, ...overrides };
}

/** `networks` lists the TE networks of some of the map's ways. */
export async function buildSnapshotFromAsciiMap({ networks = {}, ...definition }) {
  const { base, positions } = await buildGraphFromAsciiMap(definition);
  const wayNames = Object.keys(definition.ways);
  const edgeNetworkMasks = Uint8Array.from(base.graph.edgeWayIds, (id) =>
    getNetworkMask(networks[wayNames[id - 1]] ?? []),
  );
  const snapshot = buildSnapshot(base.graph, { ...buildOverlay(base, EMPTY_IGN_DATA), edgeNetworkMasks });
  return { snapshot, positions };
}

/**
 * Plans and checks a route through the nodes in `pointNames`. `avoid` names the nodes to avoid, and `headingDeg`
 * applies to the start. In the result, `path` names the nodes on the geometry.
 */
export async function planRouteOnMap(
  definition,
  pointNames,
  { avoid = '', headingDeg, routerOptions, ...options } = {},
) {
  const { snapshot, positions } = await buildSnapshotFromAsciiMap(definition);
  const locateNodes = (names) => [...names].map((name) => toLatLng(positions[name]));
  const [start, ...stops] = locateNodes(pointNames);
  const request = routePlanRequestSchema.parse({
    points: [{ ...start, headingDeg }, ...stops],
    convoy: TEST_CONVOY,
    avoidLocations: locateNodes(avoid),
    ...options,
  });
  const route = new Router(snapshot, routerOptions).planRoute(request);
  if ('code' in route) return route;

  const check = checkGeometry(snapshot, route.coordinates, request.convoy);
  const namesByPosition = new Map(Object.entries(positions).map(([name, position]) => [position.join(), name]));
  return {
    ...route,
    avoidedStructures: route.findAvoidedStructures(),
    path: route.coordinates.map((position) => namesByPosition.get(position.join())).join(''),
    structures: check.structures,
    warnings: [...route.warnings, ...check.warnings],
  };
}
