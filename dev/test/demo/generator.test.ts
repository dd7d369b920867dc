import { expect, test } from 'vitest';
import { CROSSING_STRUCTURES, ROAD_SECTIONS } from '../../demo/description/structures';
import { generateRoadNetwork } from '../../demo/generator/generateRoadNetwork';
import { SegmentGrid } from '../../demo/generator/SegmentGrid';

const network = generateRoadNetwork();

test('generates the same network on every call', () => {
  const isIdentical = JSON.stringify(generateRoadNetwork().ways) === JSON.stringify(network.ways);

  expect(isIdentical).toBe(true);
});

test('places every described structure', () => {
  const expectedNames = [...CROSSING_STRUCTURES, ...ROAD_SECTIONS].map(({ name }) => name);

  expect([...network.structurePositions.keys()].sort()).toEqual(expectedNames.sort());
});

test('lets ways cross only at a shared vertex or a bridge', () => {
  const groundWays = network.ways.filter(({ tags }) => !tags.bridge);
  const grid = new SegmentGrid(groundWays);

  const crossingPositions = groundWays.flatMap(({ positions }) =>
    positions.slice(1).flatMap((end, index) => grid.findCrossing(positions[index], end)?.position ?? []),
  );

  expect(crossingPositions).toEqual([]);
});
