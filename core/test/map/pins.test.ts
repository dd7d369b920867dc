import fc from 'fast-check';
import { expect, test } from 'vitest';
import { projectPosition } from '../../src/map/mercator';
import { countStructures, MAX_CLUSTER_ZOOM } from '../../src/map/pinGroups';
import { buildPinHierarchy } from '../../src/map/pinHierarchy';
import { separatePins } from '../../src/map/separatePins';
import { buildPosition } from '../support/builders';

const LABEL_SIZE_PX = { width: 80, height: 32 };

const positionSets = fc.array(
  fc.tuple(fc.nat(3_000), fc.nat(3_000)).map((offsetM) => buildPosition(...offsetM)),
  { maxLength: 30 },
);
const zooms = fc.integer({ min: 5, max: MAX_CLUSTER_ZOOM });

function listPinsAtZoom(positions, zoom) {
  const pins = buildPinHierarchy(positions.map((position, index) => ({ id: String(index), position })));
  return pins.filter(({ minZoom, maxZoom }) => minZoom <= zoom && zoom <= maxZoom);
}

function hasOverlap(pins, zoom) {
  const pixels = pins.map(({ position }) => projectPosition(position, zoom));
  return pixels.some(([x, y], index) =>
    pixels
      .slice(0, index)
      .some((other) => Math.abs(other[0] - x) < LABEL_SIZE_PX.width && Math.abs(other[1] - y) < LABEL_SIZE_PX.height),
  );
}

test('every zoom counts each structure once', () => {
  fc.assert(
    fc.property(positionSets, zooms, (positions, zoom) => {
      expect(countStructures(listPinsAtZoom(positions, zoom))).toBe(positions.length);
    }),
  );
});

test('no two clustered pins overlap', () => {
  fc.assert(
    fc.property(positionSets, zooms, (positions, zoom) => {
      expect(hasOverlap(listPinsAtZoom(positions, zoom), zoom)).toBe(false);
    }),
  );
});

test('no two separated pins overlap', () => {
  fc.assert(
    fc.property(positionSets, zooms, (positions, zoom) => {
      const pins = positions.map((position) => ({ position, widthPx: LABEL_SIZE_PX.width }));

      expect(hasOverlap(separatePins(pins, zoom), zoom)).toBe(false);
    }),
  );
});

test('a pin that covers no other stays on its position', () => {
  const pins = [buildPosition(0), buildPosition(500)].map((position) => ({ position, widthPx: LABEL_SIZE_PX.width }));

  expect(separatePins(pins, 17)).toEqual(pins);
});
