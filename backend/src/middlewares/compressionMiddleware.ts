import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

/** Holds most compressed responses, which then need one trip to the thread pool. */
const CHUNK_SIZE_BYTES = 32_768;

export const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: CHUNK_SIZE_BYTES };

/** Uses the fastest levels: the default ones take longer on a route's geometry than the search does. */
export function createCompression(): RequestHandler {
  return compression({
    ...GZIP_OPTIONS,
    brotli: { chunkSize: CHUNK_SIZE_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
}
