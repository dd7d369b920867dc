import { randomUUID } from 'node:crypto';
import { toPoint } from '@gabarit/core/geometry/position';
import { callApi, createSession } from './apiSession';
import { moveMap, openMap } from './mapSteps';

/** Publishes an obstacle from a new account. */
export async function publishReport(position, overrides = {}) {
  const { token } = await createSession({ alias: 'Escort 12' });
  const body = { id: randomUUID(), type: 'obstacle', location: toPoint(position), ...overrides };
  return callApi('POST', '/reports', { token, body });
}

export async function viewPosition(device, position) {
  await openMap(device);
  await moveMap(device, position, 16);
  return device;
}

export function getReportMarker(device, { id }) {
  return device.getMap().locator(`[data-marker-id="report:${id}"]`);
}

export async function takePhoto(device) {
  await device.getButton('Camera').click();
  await device.getButton('Take the photo').click();
}
