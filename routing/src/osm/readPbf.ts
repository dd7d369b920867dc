import { open, type FileHandle } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './osmElement';

/** A PBF file names its first block after a 4-byte length and a 2-byte field header. */
const SIGNATURE = { text: 'OSMHeader', offset: 6 };
const CHUNK_SIZE_BYTES = 256 * 1_024;

export interface PbfHeader {
  type?: undefined;
  /** In seconds since 1970; 0 when the file states none. */
  osmosis_replication_timestamp: number;
}

/** Streams the header and the elements of a file. Throws a message for the operator if the file is unusable. */
export async function readPbf(
  path: string,
  handleItem: (item: OsmElement | PbfHeader) => void,
  reportFraction?: (fraction: number) => void,
): Promise<void> {
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot open "${path}" (${error.code}).`, { cause: error });
  });
  try {
    if (!(await hasSignature(file))) throw new Error(`"${path}" is not an OSM PBF file. Expected a .osm.pbf extract.`);
    for await (const block of decodeBlocks(file, path, reportFraction)) block.forEach((item) => handleItem(item));
  } finally {
    await file.close();
  }
}

async function hasSignature(file: FileHandle): Promise<boolean> {
  if (!(await file.stat()).isFile()) return false;
  const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE.text.length), position: SIGNATURE.offset });
  return buffer.toString() === SIGNATURE.text;
}

// The parser throws from `write`, which `pipe` would turn into an uncaught exception.
async function* decodeBlocks(
  file: FileHandle,
  path: string,
  reportFraction?: (fraction: number) => void,
): AsyncGenerator<(OsmElement | PbfHeader)[]> {
  const { size } = await file.stat();
  const chunks = file.createReadStream({ start: 0, highWaterMark: CHUNK_SIZE_BYTES });
  const parser = new OSMTransform();
  try {
    for await (const chunk of chunks) {
      parser.write(chunk);
      for (let block = parser.read(); block !== null; block = parser.read()) yield block;
      reportFraction?.(chunks.bytesRead / size);
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new Error(`"${path}" is truncated or corrupt. Download it again.`, { cause: error });
  }
}
