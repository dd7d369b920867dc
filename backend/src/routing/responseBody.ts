// A worker compresses its own response. zlib then works on the geometry during the check, and the main thread, where
// large buffers cause frequent full garbage collections, receives a fraction of the bytes.
import { PassThrough, type Transform } from 'node:stream';
import { constants, createGzip } from 'node:zlib';
import type { Response } from 'express';

/** Holds a compressed geometry, which zlib can then finish while the worker's event loop is busy. */
const CHUNK_SIZE_BYTES = 262_144;

export type ContentEncoding = 'gzip' | 'identity';

export function createBodyStream(encoding: ContentEncoding): Transform {
  if (encoding === 'identity') return new PassThrough();
  return createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_SIZE_BYTES });
}

/** Writes `lastText`, and returns the whole encoded body. */
export async function finishBody(bodyStream: Transform, lastText: string): Promise<Uint8Array> {
  return Buffer.concat(await bodyStream.end(lastText).toArray());
}

/** Sends the JSON that `runTask` returns, in an encoding that the client accepts. */
export async function sendEncodedJson(
  response: Response,
  runTask: (encoding: ContentEncoding) => Promise<Uint8Array>,
): Promise<void> {
  const encoding = response.req.acceptsEncodings('gzip') ? 'gzip' : 'identity';
  const body = await runTask(encoding);
  if (encoding === 'gzip') response.set('Content-Encoding', encoding);
  response.vary('Accept-Encoding').type('json').send(body);
}
