import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { GZIP_OPTIONS } from '../middlewares/compressionMiddleware';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

const ENTRY_OVERHEAD_BYTES = 1_024;

type BodyBuilder = () => Promise<unknown>;

/** Keeps JSON responses compressed. Concurrent requests for one key build its body once. */
export class JsonResponseCache {
  private readonly bodies: LRUCache<string, Uint8Array, BodyBuilder>;

  constructor(maxBytes: number) {
    this.bodies = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: (body, key) => body.length + key.length + ENTRY_OVERHEAD_BYTES,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _staleBody, { context: buildBody }) {
        // A copy, because zlib's result holds on to a whole chunk.
        return new Uint8Array(await compress(JSON.stringify(await buildBody()), GZIP_OPTIONS));
      },
    });
  }

  async sendResponse(response: Response, key: string, buildBody: BodyBuilder): Promise<void> {
    const body = await this.bodies.forceFetch(key, { context: buildBody });
    response.type('json').vary('Accept-Encoding');
    if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
    else response.send(await decompress(body));
  }
}
