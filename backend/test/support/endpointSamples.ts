// One valid request for each endpoint, which the access, OpenAPI, log and invalid-input tests all start from.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { toLatLng, toPoint } from '@gabarit/core/geometry/position';
import { splitRoutePlan } from '@gabarit/core/routes/routeGeometry';
import { TEST_CONVOY } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { writeAsciiMapPbf } from '@gabarit/routing/testing/asciiMap';
import { createDetourMap } from '@gabarit/routing/testing/testRouter';
import bcrypt from 'bcrypt';
import { createStoreReceiptVerifier } from '../../src/adapters/receiptVerifier';
import { createEndpoints } from '../../src/endpoints';
import { importRoads } from '../../src/importers/roads/importRoads';
import { updatePasswordHash } from '../../src/repositories/userRepository';
import { createImage, postPhoto, postReport } from './reportRequests';
import { createEmail, requestCode } from './signInSteps';
import { createGooglePlay } from './storeReceipts';
import { startTestApi } from './testApi';

export const SAMPLE_PASSWORD = 'correct horse';
const PASSWORD_HASH = bcrypt.hashSync(SAMPLE_PASSWORD, 4);
const JPEG = await createImage().jpeg().toBuffer();
const googlePlay = createGooglePlay();

const getTimestamp = () => new Date().toISOString();
const selectRoute = ({ routeId }) => ({ params: { id: routeId } });
const selectReport = ({ report }) => ({ params: { id: report.id } });
const selectNewUser = async ({ api }) => ({ params: { id: (await api.createUser()).user.id } });

async function requestSignInCode(api) {
  const email = createEmail();
  return { email, code: await requestCode(api, email), language: 'fr' };
}

const SAMPLE_BUILDERS = {
  'POST /auth/code': () => ({ body: { email: createEmail(), language: 'fr' } }),
  'POST /auth/verify': async ({ api }) => ({ body: await requestSignInCode(api) }),
  'POST /auth/login': ({ owner }) => ({ body: { email: owner.user.email, password: SAMPLE_PASSWORD } }),
  'POST /auth/reset-password': async ({ api }) => ({
    body: { ...(await requestSignInCode(api)), newPassword: SAMPLE_PASSWORD },
  }),
  'PATCH /me': () => ({ body: { alias: 'Escort 12', language: 'de', disclaimerAccepted: true } }),
  'PUT /me/password': () => ({ body: { currentPassword: SAMPLE_PASSWORD, newPassword: SAMPLE_PASSWORD } }),
  'POST /route': ({ planRequest }) => ({ body: planRequest }),
  'POST /route/check': ({ plan }) => ({ body: { geometry: plan.geometry, convoy: TEST_CONVOY } }),
  'GET /structures': ({ bbox }) => ({ query: { bbox, zoom: '12' } }),
  'GET /structures/search': ({ position }) => ({
    query: { ...toLatLng(position), radiusM: '5000', minHeightM: '4', type: 'underpass', limit: '10' },
  }),
  'GET /structures/:id': ({ structureId }) => ({ params: { id: structureId } }),
  'GET /te-sections': ({ bbox }) => ({ query: { bbox, zoom: '12', category: 'TE72' } }),
  'GET /routes/:id': selectRoute,
  'PUT /routes/:id': (fixture) => ({ ...selectRoute(fixture), body: fixture.buildRouteSave() }),
  'DELETE /routes/:id': selectRoute,
  'POST /share': ({ routeId }) => ({ body: { routeId } }),
  'POST /import/preview': ({ shareCode }) => ({ body: { code: shareCode } }),
  'POST /import': ({ shareCode }) => ({ body: { code: shareCode, id: randomUUID(), language: 'fr' } }),
  'POST /passages': ({ structureId }) => ({
    body: {
      passages: [
        { id: randomUUID(), structureId, passedAt: getTimestamp(), convoy: TEST_CONVOY, direction: 'forward' },
      ],
    },
  }),
  'GET /reports': ({ bbox }) => ({ query: { bbox } }),
  'POST /reports': ({ position, structureId }) => ({
    body: {
      id: randomUUID(),
      type: 'obstacle',
      location: toPoint(position),
      text: 'Fallen tree',
      structureId,
      measurements: [{ dimension: 'height', valueM: 4.2, method: 'laser' }],
      createdAt: getTimestamp(),
    },
  }),
  'GET /reports/:id': selectReport,
  'DELETE /reports/:id': selectReport,
  'POST /reports/:id/vote': (fixture) => ({ ...selectReport(fixture), body: { vote: 'still' } }),
  'POST /reports/:id/flag': (fixture) => ({ ...selectReport(fixture), body: { reason: 'spam' } }),
  'POST /reports/:id/photos': (fixture) => ({ ...selectReport(fixture), form: { id: randomUUID() }, file: JPEG }),
  'GET /reports/:id/photos/:photoId': ({ report, photoId }) => ({ params: { id: report.id, photoId } }),
  'GET /moderation/reports': () => ({ query: { filter: 'active', offset: '0' } }),
  'POST /moderation/reports/:id/hide': selectReport,
  'POST /moderation/reports/:id/restore': selectReport,
  'PUT /blocks/:id': selectNewUser,
  'DELETE /blocks/:id': selectNewUser,
  'POST /entitlements/verify': () => ({ body: googlePlay.signReceipt() }),
};

/** A small road graph with one low bridge, and a route that avoids it. */
async function importRegion(api) {
  const { dataDirectory } = api.storage;
  const pbfPath = join(dataDirectory, 'roads.osm.pbf');
  const positions = await writeAsciiMapPbf(pbfPath, createDetourMap({ maxheight: '4.3' }));
  await importRoads({ database: api.database, dataDirectory, pbfPath });
  await api.dependencies.routingEngine.reloadSnapshot();

  const points = [{ ...toLatLng(positions.A), headingDeg: 90 }, toLatLng(positions.D)];
  const planRequest = { points, convoy: TEST_CONVOY, avoidConflicts: true, avoidLocations: [{ lat: 45, lng: 5 }] };
  const { body: plan } = await (await api.createUser()).client.post('/route').send(planRequest).expect(200);
  const [{ id: structureId, location }] = plan.avoidedStructures;
  const bbox = getBoundingBoxAround(location.coordinates, 1_000).join(',');
  return { planRequest, plan, structureId, position: location.coordinates, bbox };
}

/** A new account that owns a password, a shared route, and a report with a photo. */
async function createFixture(api, region, role) {
  const owner = await api.createUser({ role });
  await updatePasswordHash(api.database, owner.user.id, PASSWORD_HASH);
  const routeId = randomUUID();
  const content = { ...buildRouteContent(), ...splitRoutePlan(region.plan).result, departureAt: getTimestamp() };
  let sequenceNumber = 0;
  const buildRouteSave = () => ({ ...content, changeSet: { id: routeId, sequenceNumber: ++sequenceNumber } });
  await owner.client.put(`/routes/${routeId}`).send(buildRouteSave()).expect(200);
  const shareCode = (await owner.client.post('/share').send({ routeId })).body.code;
  const report = await postReport(owner, { position: region.position, structureId: region.structureId });
  const photoId = (await postPhoto(owner, report, { file: JPEG })).body.id;
  return { ...region, api, owner, routeId, buildRouteSave, shareCode, report, photoId };
}

/** An API that can serve every sample. Each endpoint has a `name`, such as "GET /me". */
export async function startSampleApi() {
  const api = await startTestApi({ receiptVerifier: createStoreReceiptVerifier(googlePlay.settings) });
  const region = await importRegion(api);
  const endpoints = createEndpoints(api.dependencies).map((endpoint) => ({
    ...endpoint,
    name: `${endpoint.method.toUpperCase()} ${endpoint.path}`,
  }));
  return { ...api, endpoints, createFixture: (role = 'moderator') => createFixture(api, region, role) };
}

/** An endpoint without a builder takes no input. */
export async function buildSample(endpoint, fixture) {
  return SAMPLE_BUILDERS[endpoint.name]?.(fixture) ?? {};
}

export function formatPath({ path }, params) {
  return path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
}

export function sendSample(client, endpoint, { params, query = {}, body, form = {}, file }) {
  const request = client[endpoint.method](formatPath(endpoint, params)).query(query);
  return file ? request.field(form).attach('photo', file, 'photo.jpg') : request.send(body);
}
