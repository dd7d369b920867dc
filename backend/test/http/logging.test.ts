import { expect, test } from 'vitest';
import { buildSample, SAMPLE_PASSWORD, sendSample, startSampleApi } from '../support/endpointSamples';
import { subscribeAround } from '../support/liveSocket';
import { buildNewReport } from '../support/reportRequests';

const api = await startSampleApi();
const fixtures = [];
for (const endpoint of api.endpoints) {
  const fixture = await api.createFixture();
  await sendSample(fixture.owner.client, endpoint, await buildSample(endpoint, fixture));
  fixtures.push(fixture);
}

const listLinesWith = (texts) => api.logLines.filter((line) => texts.some((text) => line.includes(text)));

test('a request is logged with its path pattern, status and duration', () => {
  expect(api.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', path: '/routes/:id', status: 200, durationMs: expect.any(Number) }),
  );
});

test.each([
  ['token', fixtures.map(({ owner }) => owner.token)],
  ['sign-in code', api.deliveredCodes.map(({ code }) => code)],
  ['share code', fixtures.map(({ shareCode }) => shareCode)],
  ['password', [SAMPLE_PASSWORD]],
  ['e-mail address', ['@example.com']],
  ['position', [...fixtures[0].position.map(String), ...fixtures[0].bbox.split(',')]],
])('after a request to every endpoint, the log holds no %s', (_description, texts) => {
  expect(listLinesWith(texts)).toEqual([]);
});

test("a socket's token is not logged", async () => {
  const account = await api.createUser();

  await subscribeAround(api.url, account, []);

  expect(listLinesWith([account.token])).toEqual([]);
});

test('a failed statement is logged without the values of its row', async () => {
  const { client } = await api.createUser();
  await api.database.query("ALTER TABLE reports ADD CONSTRAINT no_pavement CHECK (type <> 'pavement')");

  await client.post('/reports').send(buildNewReport({ type: 'pavement', text: 'Pothole at the depot' }));

  expect(listLinesWith(['no_pavement'])).toEqual([expect.not.stringContaining('Pothole')]);
});
