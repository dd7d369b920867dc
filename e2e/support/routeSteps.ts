import { randomUUID } from 'node:crypto';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { DEMO_CONVOY } from '../../dev/demo/demoLocations';
import { callApi } from './apiSession';

/** Routes through `positions` and saves the result to the account, as another device would. Resolves to its ID. */
export async function saveRouteThroughApi({ token }, positions, fields = {}) {
  const { convoy = DEMO_CONVOY } = fields;
  const points = positions.map(([lng, lat]) => ({ lat, lng }));
  const plan = await callApi('POST', '/route', { token, body: { points, convoy } });
  const routeId = randomUUID();
  await callApi('PUT', `/routes/${routeId}`, { token, body: buildRouteContent(fields, plan) });
  return routeId;
}

export function getRouteCard(device, name) {
  return device.page.getByRole('button').filter({ has: device.page.getByText(name, { exact: true }) });
}

/** On My routes, picks an action from a route's menu. */
export async function selectRouteAction(device, routeName, actionLabel) {
  await device.getButton(`Actions for ${routeName}`).tap();
  await device.getButton(actionLabel).tap();
}
