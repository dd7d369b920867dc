import { describe, expect, test } from 'vitest';
import { coverArea, isCovered } from '../../src/map/areaCoverage';
import { getMapArea } from '../../src/map/mapArea';
import { layerQuerySchema } from '../../src/schemas/mapLayers';

describe('getMapArea', () => {
  const viewport = { boundingBox: [1.96, 46.95, 2.04, 47.05], zoom: 13.2 };

  test('covers the viewport', () => {
    expect(isCovered(viewport.boundingBox, [getMapArea(viewport).boundingBox])).toBe(true);
  });

  test('is unchanged by a small pan and zoom', () => {
    expect(getMapArea({ boundingBox: [1.961, 46.95, 2.041, 47.05], zoom: 13.3 })).toEqual(getMapArea(viewport));
  });

  test('turns a view of the whole world into a request that the API accepts', () => {
    const { boundingBox, zoom } = getMapArea({ boundingBox: [-180, -89, 180, 89], zoom: 1 });

    expect(layerQuerySchema.safeParse({ bbox: boundingBox.join(','), zoom: String(zoom) }).error).toBeUndefined();
  });
});

describe('coverArea', () => {
  const requestedArea = { boundingBox: [0, 0, 4, 4], zoom: 12 };

  test('fills from a distant zoom only what the nearest zoom leaves', () => {
    const wideArea = { boundingBox: [-9, -9, 9, 9], zoom: 9 };
    const westArea = { boundingBox: [-1, 0, 1, 4], zoom: 13 };

    expect(coverArea(requestedArea, [wideArea, westArea])).toEqual([
      { area: westArea, boxes: [[0, 0, 1, 4]] },
      { area: wideArea, boxes: [[1, 0, 4, 4]] },
    ]);
  });

  test('does not enlarge a view of the whole country to a town', () => {
    expect(coverArea(requestedArea, [{ boundingBox: [-9, -9, 9, 9], zoom: 5 }])).toEqual([]);
  });

  test('ignores an area that lies elsewhere', () => {
    expect(coverArea(requestedArea, [{ boundingBox: [4, 0, 8, 4], zoom: 12 }])).toEqual([]);
  });
});
