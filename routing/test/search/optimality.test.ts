import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getArcLengthM } from '../../src/graph/roadGraph';
import { listClassProfiles } from '../../src/hierarchy/classProfiles';
import { Router } from '../../src/Router';
import { MIN_VIOLATION_PENALTY_S } from '../../src/search/penalties';
import { createRequestCosts } from '../../src/search/RouteCosts';
import { findOptimalCostS } from '../support/dijkstra';
import { mapArbitrary, requestArbitrary } from '../support/randomMaps';
import { buildSnapshotFromAsciiMap } from '../support/testRouter';

const MAP_COUNT = 40;
const REQUEST_COUNT_PER_MAP = 10;

const samples = [];
for (const [seed, definition] of fc.sample(mapArbitrary, { numRuns: MAP_COUNT, seed: 1, unbiased: true }).entries()) {
  const { snapshot } = await buildSnapshotFromAsciiMap(definition);
  for (const request of fc.sample(requestArbitrary, { numRuns: REQUEST_COUNT_PER_MAP, seed, unbiased: true })) {
    samples.push({ snapshot, request, optimalCostS: findOptimalCostS(snapshot, request) });
  }
}

function findCostS({ snapshot, request }, heuristicWeight, perimeterArcCount) {
  const router = new Router(snapshot, { heuristicWeight, rounds: [{ perimeterArcCount, maxStalledCount: Infinity }] });
  return router.planRoute(request).costS ?? Infinity;
}

test.each([0, 4, 32])(
  "at weight 1 with a perimeter of %i arcs, every route costs the same as Dijkstra's",
  (arcCount) => {
    for (const sample of samples) expect(findCostS(sample, 1, arcCount)).toBeCloseTo(sample.optimalCostS, 2);
  },
);

test("at weight 1.1, every route has the violations of Dijkstra's and at most 10% more other cost", () => {
  for (const sample of samples.filter(({ optimalCostS }) => optimalCostS < Infinity)) {
    const toleranceS = 0.1 * (sample.optimalCostS % MIN_VIOLATION_PENALTY_S);

    expect(findCostS(sample, 1.1, 4)).toBeLessThanOrEqual(sample.optimalCostS + toleranceS);
  }
});

test('no arc costs more in the hierarchy that a request uses than it does for the request', () => {
  for (const { snapshot, request } of samples) {
    const { arcCosts, hierarchyCosts } = createRequestCosts(snapshot, request, []);
    const getCostS = (costs, arc) => costs.getTravelCostS(arc, 0, getArcLengthM(snapshot.graph, arc));
    const arcs = [...snapshot.graph.arcHeads.keys()];

    expect(arcs.filter((arc) => getCostS(hierarchyCosts, arc) > getCostS(arcCosts, arc) + 1e-9)).toEqual([]);
  }
});

test('a graph with all five TE networks has at most 12 hierarchies', () => {
  expect(listClassProfiles(0b11111).length).toBeLessThanOrEqual(12);
});
