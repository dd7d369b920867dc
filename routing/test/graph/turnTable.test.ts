import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BANNED_STATE, buildTurnTable, getNextState } from '../../src/graph/turnTable';

const EDGE_COUNT = 2;

const createPathArbitrary = (maxLength) => fc.array(fc.nat(2 * EDGE_COUNT - 1), { minLength: 2, maxLength });

test('a path is banned exactly when it contains a banned sequence, however the sequences overlap', () => {
  const property = fc.property(fc.array(createPathArbitrary(4)), createPathArbitrary(10), (bannedPaths, path) => {
    const rules = bannedPaths.map((arcs) => ({ arcs, effect: 'ban' }));
    const turns = buildTurnTable({ edgeCount: EDGE_COUNT }, rules);

    const finalState = path.reduce((state, arc) => (state === BANNED_STATE ? state : getNextState(turns, state, arc)));

    expect(finalState === BANNED_STATE).toBe(bannedPaths.some((arcs) => path.join().includes(arcs.join())));
  });
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});
