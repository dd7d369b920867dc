import { randomUUID } from 'node:crypto';
import { toPoint } from '@gabarit/core/geometry/position';
import { buildPosition } from '@gabarit/core/testing/builders';
import sharp from 'sharp';

let positionCount = 0;

/** A position at least 1 km from every earlier one, so that tests which share a database do not meet. */
export function createIsolatedPosition() {
  return buildPosition(1_000 * ++positionCount);
}

export function buildNewReport({ position = createIsolatedPosition(), ...overrides } = {}) {
  return { id: randomUUID(), type: 'obstacle', location: toPoint(position), ...overrides };
}

export async function postReport({ client }, overrides) {
  return (await client.post('/reports').send(buildNewReport(overrides)).expect(201)).body;
}

export function postVote({ client }, report, vote) {
  return client.post(`/reports/${report.id}/vote`).send({ vote });
}

export async function fetchReport({ client }, report) {
  return (await client.get(`/reports/${report.id}`).expect(200)).body;
}

/** The active reports within about 100 m of `report`. */
export async function listReportsAround({ client }, report) {
  const [lng, lat] = report.location.coordinates;
  const bbox = [lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001].join(',');
  return (await client.get('/reports').query({ bbox }).expect(200)).body.reports;
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function postPhoto({ client }, report, { id = randomUUID(), file } = {}) {
  file ??= await createImage().jpeg().toBuffer();
  return client.post(`/reports/${report.id}/photos`).field('id', id).attach('photo', file, 'photo.jpg');
}
