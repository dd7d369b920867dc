// Stores a tree of JSON values and typed arrays as two files: PATH.json holds the tree, with a reference in place of
// each typed array, and PATH.bin holds the arrays' bytes. Reading puts each array in shared memory without parsing it.
import { open, readFile, writeFile, type FileHandle } from 'node:fs/promises';

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

type ArrayTypeName = keyof typeof ARRAY_TYPES;
type Column = InstanceType<(typeof ARRAY_TYPES)[ArrayTypeName]>;

interface ColumnReference {
  arrayType: ArrayTypeName;
  byteOffset: number;
  byteLength: number;
}

/** One read must stay below 2 GiB. */
const MAX_READ_BYTES = 2 ** 30;

export async function writeColumnFile(path: string, tree: unknown): Promise<void> {
  const chunks: Uint8Array[] = [];
  let fileLength = 0;
  const json = JSON.stringify(tree, (_key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const { buffer, byteOffset, byteLength } = value;
    const reference: ColumnReference = {
      arrayType: (value as Column)[Symbol.toStringTag],
      byteOffset: fileLength,
      byteLength,
    };
    chunks.push(new Uint8Array(buffer, byteOffset, byteLength));
    fileLength += byteLength;
    return reference;
  });
  await writeFile(`${path}.bin`, chunks, { flush: true });
  await writeFile(`${path}.json`, json, { flush: true });
}

export async function readColumnFile<Tree>(path: string): Promise<Tree> {
  const buffersByReference = new Map<ColumnReference, SharedArrayBuffer>();
  const tree = JSON.parse(await readFile(`${path}.json`, 'utf8'), (_key, value: unknown) => {
    if (!isColumnReference(value)) return value;
    const buffer = new SharedArrayBuffer(value.byteLength);
    const ArrayType: new (buffer: SharedArrayBuffer) => unknown = ARRAY_TYPES[value.arrayType];
    buffersByReference.set(value, buffer);
    return new ArrayType(buffer);
  });
  const file = await open(`${path}.bin`);
  try {
    for (const [{ byteOffset }, buffer] of buffersByReference) {
      if (!(await fillBuffer(file, new Uint8Array(buffer), byteOffset))) throw new Error(`"${path}.bin" is truncated`);
    }
  } finally {
    await file.close();
  }
  return tree;
}

function isColumnReference(value: unknown): value is ColumnReference {
  return typeof value === 'object' && value !== null && 'arrayType' in value;
}

/** Returns false if the file ends first. */
async function fillBuffer(file: FileHandle, bytes: Uint8Array, position: number): Promise<boolean> {
  for (let offset = 0; offset < bytes.length;) {
    const length = Math.min(bytes.length - offset, MAX_READ_BYTES);
    const { bytesRead } = await file.read(bytes, offset, length, position + offset);
    if (bytesRead === 0) return false;
    offset += bytesRead;
  }
  return true;
}
