import { randomUUID } from 'node:crypto';
import { assessStructure } from '../../src/conflicts/severity';
import { offsetPosition } from '../../src/geometry/distance';
import { measureLine } from '../../src/geometry/measuredLine';
import { toLatLng, toLineString, toPoint } from '../../src/geometry/position';
import { reportSchema } from '../../src/schemas/report';
import { routeStructureSchema } from '../../src/schemas/routeCheck';
import { routePlanSchema } from '../../src/schemas/routePlan';
import { structureSchema } from '../../src/schemas/structure';

export const TEST_CONVOY = { lengthM: 22, widthM: 3.5, heightM: 4.5, weightT: 60, axles: 6 };

/** A position in meters east and north of a fixed origin in central France. */
export function buildPosition(eastM, northM = 0) {
  return offsetPosition([2, 47], eastM, northM);
}

export function buildStructure(overrides = {}) {
  return structureSchema.parse({
    id: randomUUID(),
    type: 'underpass',
    location: toPoint(buildPosition(0)),
    source: 'public',
    updatedAt: '2026-09-15T00:00:00.000Z',
    ...overrides,
  });
}

/** A structure on the default line of `buildRoutePlan`, assessed for `convoy`. */
export function buildRouteStructure({ distanceAlongM = 2_000, ...overrides } = {}, convoy = TEST_CONVOY) {
  const structure = buildStructure({ location: toPoint(buildPosition(distanceAlongM)), ...overrides });
  return routeStructureSchema.parse({
    ...structure,
    ...assessStructure(structure, convoy),
    distanceAlongM,
    exitDistanceAlongM: distanceAlongM,
    lastJunctionDistanceAlongM: null,
    ...overrides,
  });
}

export function buildMeasurement(overrides = {}) {
  return {
    id: randomUUID(),
    reportId: randomUUID(),
    dimension: 'height',
    valueM: 4.2,
    method: 'laser',
    measuredAt: '2026-12-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildReport(overrides = {}) {
  return reportSchema.parse({
    id: randomUUID(),
    authorId: randomUUID(),
    authorAlias: 'Escort 12',
    type: 'obstacle',
    structureId: null,
    location: toPoint(buildPosition(0)),
    text: null,
    status: 'active',
    confirmations: 0,
    disputes: 0,
    photos: [],
    measurements: [],
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 72 * 3_600_000).toISOString(),
    ...overrides,
  });
}

/** A `POST /route` response. The default line runs 5 km due east. */
export function buildRoutePlan({ coordinates = [buildPosition(0), buildPosition(5_000)], ...overrides } = {}) {
  const distanceM = Math.round(measureLine(coordinates).lengthM);
  return routePlanSchema.parse({
    geometry: toLineString(coordinates),
    distanceM,
    durationS: Math.round(distanceM / 14),
    convoy: TEST_CONVOY,
    snappedPoints: [
      { ...toLatLng(coordinates[0]), roadName: 'D 1', distanceAlongM: 0 },
      { ...toLatLng(coordinates.at(-1)), roadName: 'D 1', distanceAlongM: distanceM },
    ],
    maneuvers: [
      { type: 'depart', distanceAlongM: 0 },
      { type: 'arrive', distanceAlongM: distanceM },
    ],
    avoidedStructures: [],
    structures: [],
    adjacentStructures: [],
    teSections: [],
    reports: [],
    warnings: [],
    checkedAt: new Date().toISOString(),
    ...overrides,
  });
}
