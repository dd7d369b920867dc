import { toLatLng } from '@gabarit/core/geometry/position';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import { buildPosition } from '@gabarit/core/testing/builders';
import fc from 'fast-check';

const ROWS = ['ABCDEF', 'GHIJKL', 'MNOPQR', 'STUVWX', 'abcdef'];
const GRID_SIZE_M = 400;

const WAY_NAMES = ROWS.flatMap((row, rowIndex) =>
  [...row].flatMap((name, column) =>
    [row[column + 1], ROWS[rowIndex + 1]?.[column]].filter(Boolean).map((neighbor) => name + neighbor),
  ),
);

/** Absent five times in six. */
function createRareValueArbitrary(...values) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, fc.constantFrom(...values));
}

function createTableArbitrary(keys, valueArbitrary) {
  return fc.record(Object.fromEntries([...keys].map((key) => [key, valueArbitrary])));
}

/** Walks from a random way onto one or two more, which gives a restriction via a node or via a way. */
const restrictionArbitrary = fc
  .tuple(
    fc.constantFrom(...WAY_NAMES),
    fc.nat(),
    fc.option(fc.nat(), { freq: 2 }),
    fc.constantFrom('no_entry', 'only_straight_on'),
  )
  .map(([from, firstChoice, secondChoice, restriction]) => {
    const pickNextWay = (way, node, choice) => {
      const nextWays = WAY_NAMES.filter((name) => name !== way && name.includes(node));
      return nextWays[choice % nextWays.length];
    };
    const second = pickNextWay(from, from[1], firstChoice);
    if (secondChoice === null) return { from, via: from[1], to: second, restriction };
    return { from, via: second, to: pickNextWay(second, second.replace(from[1], ''), secondChoice), restriction };
  });

/** A grid of 30 nodes with random classes, one-ways, limits, barriers, turn restrictions and TE networks. */
export const mapArbitrary = fc.record({
  map: fc.constant(ROWS.join('\n')),
  gridSizeM: fc.constant(GRID_SIZE_M),
  ways: createTableArbitrary(
    WAY_NAMES,
    fc.record({
      highway: fc.constantFrom('motorway', 'primary', 'primary', 'secondary', 'secondary', 'residential', 'footway'),
      oneway: createRareValueArbitrary('yes', '-1', 'no'),
      maxspeed: createRareValueArbitrary('30', '50', '70'),
      maxheight: createRareValueArbitrary('2.5', '4.1', '4.4', '4.6', 'default', 'below_default'),
      maxweight: createRareValueArbitrary('19', '19', '44', '72'),
      hgv: createRareValueArbitrary('no', 'destination', 'yes'),
    }),
  ),
  nodes: createTableArbitrary(
    ROWS.join(''),
    createRareValueArbitrary({ barrier: 'bollard' }, { railway: 'level_crossing' }, { maxheight: '3.5' }),
  ),
  relations: fc.array(restrictionArbitrary, { maxLength: 8 }),
  networks: fc.oneof(
    fc.constant({}),
    createTableArbitrary(WAY_NAMES, fc.subarray([...TE_CATEGORIES], { maxLength: 1 })),
  ),
});

const locationArbitrary = fc
  .tuple(fc.nat(5 * GRID_SIZE_M), fc.nat(4 * GRID_SIZE_M))
  .map(([eastM, southM]) => toLatLng(buildPosition(eastM, -southM)));

const convoyArbitrary = fc.record({
  lengthM: fc.constantFrom(12, 18, 24, 45),
  widthM: fc.constant(2.8),
  heightM: fc.constantFrom(2.4, 3.5, 4, 4.3, 4.4, 4.5, 4.6, 5.3),
  weightT: fc.constantFrom(12, 26, 44, 60, 90, 110, 250),
  axles: fc.constantFrom(5, 12),
});

export const requestArbitrary = fc.record({
  points: fc.array(locationArbitrary, { minLength: 2, maxLength: 4 }),
  convoy: fc.option(convoyArbitrary, { freq: 10 }),
  avoidConflicts: fc.constantFrom(true, true, true, false),
  avoidLocations: fc.array(locationArbitrary, { maxLength: 3 }),
});
