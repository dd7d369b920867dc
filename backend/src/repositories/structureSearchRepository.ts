import { SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { METERS_PER_LATITUDE_DEGREE } from '@gabarit/core/geometry/distance';
import { STRUCTURE_TYPES } from '@gabarit/core/schemas/structure';
import type { NearbyStructure, StructureSearchQuery } from '@gabarit/core/schemas/structureSearch';
import type { Queryable } from '../database/database';
import { STRUCTURE_COLUMNS, toStructure, type StructureRow } from './structureColumns';
import { VIEWPORT } from './viewport';

// A minimum is null when it is not filtered. PostgreSQL then removes its conditions while planning.
const MIN_HEIGHT = '$9::float8';
const MIN_WIDTH = '$10::float8';
const MIN_WEIGHT = '$11::float8';

/** Equirectangular: within 5 m of the great circle over 100 km in France, and far cheaper than ST_DistanceSphere. */
const DISTANCE_M = `${METERS_PER_LATITUDE_DEGREE} *
  sqrt(((ST_X(location) - $5) * cosd((ST_Y(location) + $6) / 2)) ^ 2 + (ST_Y(location) - $6) ^ 2)`;

/** True when every filtered limit is high enough, false when one is too low, and null when one is unknown. */
const MEETS_MINIMUMS = `(
  (${MIN_HEIGHT} IS NULL OR max_height_m >= ${MIN_HEIGHT})
  AND (${MIN_WIDTH} IS NULL OR max_width_m >= ${MIN_WIDTH})
  AND (${MIN_WEIGHT} IS NULL OR max_weight_t >= ${MIN_WEIGHT}))`;

/** What proves a structure too small, besides its public limits. */
const HAS_LOWER_CLEARANCE = `(
  (is_below_signing_height AND ${MIN_HEIGHT} >= ${SIGNING_HEIGHT_M})
  OR (SELECT bool_and(coalesce(lane::float8 < ${MIN_HEIGHT}, false)) FROM jsonb_array_elements_text(lane_heights_m) AS lane)
  OR (SELECT bool_or(value_m < CASE dimension WHEN 'height' THEN ${MIN_HEIGHT} ELSE ${MIN_WIDTH} END)
      FROM latest_measurements WHERE structure_id = structures.id))`;

export type SearchGroup = 'matching' | 'unknown';

/** The nearest structures of one group, at most `query.limit`. */
export async function listNearestStructures(
  database: Queryable,
  query: StructureSearchQuery,
  group: SearchGroup,
): Promise<NearbyStructure[]> {
  const { lng, lat, radiusM, type, minHeightM, minWidthM, minWeightT, limit } = query;
  // OFFSET 0 keeps the subqueries outside the sort, so that they run only until the limit is reached.
  const { rows } = await database.query<StructureRow & { distanceM: number }>(
    `SELECT ${STRUCTURE_COLUMNS}, round(distance_m) AS "distanceM"
     FROM (
       SELECT *, ${DISTANCE_M} AS distance_m FROM structures
       WHERE is_active AND location && ${VIEWPORT} AND type = ANY ($8) AND ${DISTANCE_M} <= $7
         AND ${MEETS_MINIMUMS} ${group === 'unknown' ? 'IS NULL' : ''}
       ORDER BY distance_m, id OFFSET 0
     ) AS structures
     WHERE ${HAS_LOWER_CLEARANCE} IS NOT TRUE
     ORDER BY distance_m, id LIMIT $12`,
    [
      ...getBoundingBoxAround([lng, lat], radiusM),
      ...[lng, lat, radiusM, type ? [type] : STRUCTURE_TYPES],
      ...[minHeightM, minWidthM, minWeightT, limit],
    ],
  );
  return rows.map(toStructure);
}
