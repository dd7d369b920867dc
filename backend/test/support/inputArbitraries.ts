import fc from 'fast-check';

/** `FUZZ_RUN_COUNT=2000 FUZZ_SEED=5 npx vitest run invalidInput --testTimeout=0` searches further. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
};

const BOUNDARY_NUMBERS = [0, -1, 0.5, 1e-300, 5e-324, 90, -90, 180, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];
const BOUNDARY_TEXTS = ['', ' ', '\0', 'abc\0def', 'abc\uD800', "'; --", '%', '\\u0000', '__proto__', 'NaN', '1e999'];
const BOUNDARY_TIMESTAMPS = ['1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59', '0000-01-01T00:00:00Z'];
const BOUNDARY_BOXES = ['-180,-90,-179,-89', '135,45,180,90', '0,89.9999999,1,90', '0,0,0.000000001,0.000000001'];
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const replacementValue = fc.oneof(
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.constantFrom(...BOUNDARY_TEXTS),
  fc.constantFrom(...BOUNDARY_TIMESTAMPS, ...BOUNDARY_BOXES, UNKNOWN_ID),
  fc.constantFrom(undefined, null, true, [], {}, 'x'.repeat(5_000), Array(1_000).fill(1)),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Every property and item of `container`, at any depth. */
function listFields(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { container, key },
    ...(value && typeof value === 'object' ? listFields(value) : []),
  ]);
}

function formatText(value) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
}

/** One or two replacements, for `mutateSample`. */
export const mutations = fc.array(fc.record({ fieldIndex: fc.noBias(fc.nat()), value: replacementValue }), {
  minLength: 1,
  maxLength: 2,
});

/** Replaces fields of a valid request. In the path, the query and a form, a value becomes text. */
export function mutateSample({ file, ...sample }, replacements) {
  const { params = {}, query = {}, form = {}, body } = structuredClone(sample);
  const textFields = [params, query, form].flatMap(listFields).map((field) => ({ ...field, isText: true }));
  const fields = [...textFields, ...listFields(body ?? {})];
  for (const { fieldIndex, value } of replacements) {
    const { container, key, isText } = fields[fieldIndex % fields.length];
    container[key] = isText ? formatText(value) : value;
  }
  return { params, query, form, body, file };
}

/** The parts of an HTTP request that no parser should accept. */
export const malformedRequest = fc.record({
  pathSuffix: fc.constantFrom(
    '',
    '',
    '%',
    '%FF',
    '%00',
    '?bbox=%',
    '?bbox[a]=1&bbox[]=2',
    '?lat=1&lat=2',
    '?__proto__=1',
  ),
  headers: fc.record({
    'content-type': fc.constantFrom(
      'application/json',
      'application/json; charset=utf-16',
      'application/json; charset=unknown',
      'application/x-www-form-urlencoded',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      ';',
    ),
    'content-encoding': fc.constantFrom('identity', 'identity', 'gzip', 'unknown'),
  }),
  body: fc.oneof(
    fc.uint8Array({ minLength: 1 }),
    fc.json().map((text) => `${text}}`),
    fc.constantFrom('null', '"text"', '['.repeat(10_000), '--x\r\nContent-Disposition: form-data\r\n\r\n'),
  ),
});
