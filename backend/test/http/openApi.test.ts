import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { buildSample, sendSample, startSampleApi } from '../support/endpointSamples';

const api = await startSampleApi();
const { body: document } = await api.anonymousClient.get('/openapi.json');

const getOperation = ({ path, method }) => document.paths[path.replace(/:(\w+)/g, '{$1}')][method];

/** The status, media type and body that the document promises for a success. */
function buildSuccessSchema({ responses }) {
  const [[status, { content = { '': {} } }]] = Object.entries(responses);
  const [[type, { schema = {} }]] = Object.entries(content);
  return z.object({ status: z.literal(Number(status)), type: z.literal(type), body: z.fromJSONSchema(schema) });
}

test('the document is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test.each(api.endpoints.filter(({ path }) => path !== '/openapi.json'))(
  'the response of $name is the documented one',
  async (endpoint) => {
    const fixture = await api.createFixture();

    const { status, type, body } = await sendSample(
      fixture.owner.client,
      endpoint,
      await buildSample(endpoint, fixture),
    );

    expect(buildSuccessSchema(getOperation(endpoint)).safeParse({ status, type, body }).error).toBeUndefined();
  },
);

test("a request body's limits come from its zod schema", () => {
  const { schema } = document.paths['/me'].patch.requestBody.content['application/json'];
  expect(schema.properties.alias).toMatchObject({ minLength: 3, maxLength: 24 });
});

test('a photo upload is a multipart form that requires its file', () => {
  const { content } = document.paths['/reports/{id}/photos'].post.requestBody;
  expect(content).toEqual({ 'multipart/form-data': { schema: expect.objectContaining({ required: ['photo'] }) } });
});

test('a protected endpoint names its security scheme', () => {
  expect(document.paths['/me'].get.security).toEqual([{ sessionToken: [] }]);
});
