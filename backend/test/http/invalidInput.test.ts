import { once } from 'node:events';
import { request } from 'node:http';
import { LIVE_CLOSE_CODES } from '@gabarit/core/schemas/live';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildSample, formatPath, sendSample, startSampleApi } from '../support/endpointSamples';
import { FUZZ_PARAMETERS, malformedRequest, mutateSample, mutations } from '../support/inputArbitraries';
import { openLiveSocket } from '../support/liveSocket';
import { createImage, postPhoto, postReport } from '../support/reportRequests';

const OVERSIZE_CLOSE_CODE = 1009;
const api = await startSampleApi();

function assertProperty(arbitrary, checkValue) {
  // A throttled request would not reach the code under test.
  const resetThrottles = async () => void (await api.database.query('DELETE FROM throttles'));
  return fc.assert(fc.asyncProperty(arbitrary, checkValue).beforeEach(resetThrottles), FUZZ_PARAMETERS);
}

describe.each(api.endpoints)('$name', (endpoint) => {
  let fixture;
  let url;
  beforeAll(async () => {
    fixture = await api.createFixture();
    url = api.url + formatPath(endpoint, (await buildSample(endpoint, fixture)).params);
  });

  /** Sends the headers and `body` as they are, and resolves to the response's status. */
  async function sendRawRequest({ pathSuffix = '', headers, body }) {
    const rawRequest = request(url + pathSuffix, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${fixture.owner.token}`,
        'content-length': Buffer.byteLength(body),
        ...headers,
      },
    });
    onTestFinished(() => rawRequest.destroy());
    const [response] = await once(rawRequest.end(body), 'response');
    return response.resume().statusCode;
  }

  if (endpoint.params || endpoint.query || endpoint.body) {
    test('near-valid input causes no server error', async () => {
      await assertProperty(mutations, async (replacements) => {
        const sample = mutateSample(await buildSample(endpoint, fixture), replacements);

        expect((await sendSample(fixture.owner.client, endpoint, sample)).status).toBeLessThan(500);
      });
    });
  }

  test('an oversize body is refused before it has arrived', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 11_000_000 };

    expect(await sendRawRequest({ headers, body: '{' })).toBe(413);
  });

  test('a malformed request causes no server error', async () => {
    await assertProperty(malformedRequest, async (parts) => {
      expect(await sendRawRequest(parts)).toBeLessThan(500);
    });
  });
});

test('a corrupted photo is stored or refused as an image', async () => {
  const author = await api.createUser();
  const images = await Promise.all(['jpeg', 'png', 'webp'].map((format) => createImage().toFormat(format).toBuffer()));
  const corruption = fc.tuple(fc.constantFrom(...images), fc.noBias(fc.nat()), fc.nat(255));

  await assertProperty(corruption, async ([image, offset, byte]) => {
    const file = Buffer.from(image.with(offset % image.length, byte));

    expect((await postPhoto(author, await postReport(author), { file })).status).toBeOneOf([201, 413, 415]);
  });
});

test("a saved route's geometry is validated only up to its first invalid vertex", async () => {
  const { owner, routeId } = await api.createFixture();
  const geometry = { type: 'LineString', coordinates: [[2, 47], ...Array(3).fill([2, 99])] };

  const { body } = await owner.client.put(`/routes/${routeId}`).send({ name: 'Crane', geometry });

  expect(body.error.issues).toMatchObject([{ parameter: 'geometry.coordinates.1.1' }]);
});

describe("a saved route's structures", () => {
  async function listInvalidParameters(buildStructures) {
    const { owner, routeId, plan } = await api.createFixture();
    const avoidedStructures = buildStructures(plan.avoidedStructures[0]);
    const { body } = await owner.client.put(`/routes/${routeId}`).send({ name: 'Crane', avoidedStructures });
    return body.error.issues.map(({ parameter }) => parameter);
  }

  test('are validated only up to the first invalid one', async () => {
    const parameters = await listInvalidParameters((structure) => Array(3).fill({ ...structure, type: 'ferry' }));

    expect(parameters).toEqual(['avoidedStructures.0.type']);
  });

  test('have an oversize list refused without validating its items', async () => {
    const parameters = await listInvalidParameters((structure) => [{ ...structure, margins: Array(1_000).fill({}) }]);

    expect(parameters).toEqual(['avoidedStructures.0.margins']);
  });
});

describe('/live', async () => {
  const { token } = await api.createUser();
  const messages = [
    { type: 'authenticate', token },
    { type: 'subscribe', requestId: 1, boxes: [[2, 47, 3, 48]] },
  ];

  test('near-valid messages end in a subscription or a refusal', async () => {
    await assertProperty(mutations, async (replacements) => {
      const live = await openLiveSocket(api.url);

      for (const message of mutateSample({ body: messages }, replacements).body) live.sendMessage(message);

      const outcome = await live.readEvent().then(
        ({ type }) => type,
        () => live.closeCode,
      );
      expect(outcome).toBeOneOf([
        'subscribed',
        LIVE_CLOSE_CODES.INVALID_MESSAGE,
        LIVE_CLOSE_CODES.UNAUTHENTICATED,
        OVERSIZE_CLOSE_CODE,
      ]);
    });
  });

  test('arbitrary bytes close the socket as an invalid message', async () => {
    await assertProperty(fc.uint8Array(), async (bytes) => {
      const live = await openLiveSocket(api.url);

      live.socket.send(bytes);

      expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.INVALID_MESSAGE);
    });
  });

  test('an oversize message closes the socket before its last fragment', async () => {
    const live = await openLiveSocket(api.url);

    live.socket.send('x'.repeat(5_000), { fin: false });

    expect(await live.closeCode).toBe(OVERSIZE_CLOSE_CODE);
  });
});
