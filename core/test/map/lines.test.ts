import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chainLines } from '../../src/map/chainLines';
import { clipLine } from '../../src/map/clipLine';
import { buildTeLayer, combineTeLayers } from '../../src/map/teLayer';

/** Reads "0,0 1,0" as a line. */
function parseLine(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

function listSegments(lines) {
  return lines.flatMap((line) => line.slice(1).map((end, index) => [line[index], end].sort().join(' ')));
}

describe('chainLines', () => {
  const position = fc.tuple(fc.nat(4), fc.nat(4));
  const lineSets = fc.array(fc.array(position, { minLength: 2, maxLength: 4 }), { maxLength: 30 });

  test('draws exactly the segments that it is given', () => {
    fc.assert(
      fc.property(lineSets, (lines) => {
        expect(new Set(listSegments(chainLines(lines)))).toEqual(new Set(listSegments(lines)));
      }),
    );
  });

  test('makes one walk of each connected network', () => {
    const lines = ['0,0 1,0', '1,0 2,0', '1,1 1,0', '5,5 6,6'].map(parseLine);

    expect(chainLines(lines)).toHaveLength(2);
  });

  test('retraces nothing on an unbranched road', () => {
    const lines = ['1,0 2,0', '3,0 2,0', '0,0 1,0'].map(parseLine);

    expect(chainLines(lines)).toEqual([parseLine('3,0 2,0 1,0 0,0')]);
  });
});

test.each([
  ['inside', '1,1 2,2 3,1', ['1,1 2,2 3,1']],
  ['across', '-2,2 6,2', ['0,2 4,2']],
  ['past a corner of', '3,6 6,3', []],
  ['out of and back into', '1,2 1,6 3,6 3,2', ['1,2 1,4', '3,4 3,2']],
])('clipLine keeps the inner stretches of a line that runs %s the box', (_name, line, expectedLines) => {
  expect(clipLine(parseLine(line), [0, 0, 4, 4])).toEqual(expectedLines.map(parseLine));
});

test('a layer lists the largest networks first and their shared parts last', () => {
  const { teSections } = buildTeLayer([
    { category: '1TE', sharedWith: ['TE72'], lines: [parseLine('0,0 9,0')] },
    { category: '1TE', lines: [parseLine('0,0 1,0')] },
    { category: 'TE72', lines: [parseLine('0,0 5,0')] },
  ]);

  expect(teSections.map(({ id }) => id)).toEqual(['TE72:0', '1TE:0', '1TE+TE72:0']);
});

test('a road stored in two neighboring areas is drawn as one line', () => {
  const layer = buildTeLayer([{ category: 'TE72', lines: [parseLine('0,1 4,1')] }]);

  const { teSections } = combineTeLayers([
    { layer, boxes: [[0, 0, 2, 2]] },
    { layer, boxes: [[2, 0, 4, 2]] },
  ]);

  expect(teSections.map(({ geometry }) => geometry.coordinates.sort())).toEqual([parseLine('0,1 2,1 4,1')]);
});
