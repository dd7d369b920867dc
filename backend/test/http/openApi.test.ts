import { expect, test } from 'vitest';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const { body: document } = await api.anonymousClient.get('/openapi.json');

test("a request body's limits come from its zod schema", () => {
  const { schema } = document.paths['/me'].patch.requestBody.content['application/json'];
  expect(schema.properties.alias).toMatchObject({ minLength: 3, maxLength: 24 });
});

test('a protected endpoint names its security scheme', () => {
  expect(document.paths['/me'].get.security).toEqual([{ sessionToken: [] }]);
});
