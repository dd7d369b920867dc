import type { MapArea } from '@gabarit/core/map/mapArea';
import { getDegreesPerPixel } from '@gabarit/core/map/mercator';
import { MIN_SHARED_LINE_ZOOM, type TeLineGroup } from '@gabarit/core/map/teLayer';
import type { Position } from '@gabarit/core/schemas/geometry';
import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { VIEWPORT } from './viewport';

/** From the finest to the coarsest. A zoom without its own overview uses the next finer one. */
const OVERVIEW_ZOOMS = [16, 13, 11, 9, 8, 7, 6, 5];
const TOLERANCE_PX = 0.5;
const TILE_SIZE_PX = 256;

/** Tiles any smaller would hold one line each. */
const MAX_TILE_ZOOM = 11;

/** IGN lists a road once for each of its networks, with the same geometry. */
const SELECT_SECTION_LINES = `
  WITH sections AS (
    SELECT category, geometry, source_updated_at,
      array_agg(category) OVER (
        PARTITION BY least(ST_AsBinary(geometry), ST_AsBinary(ST_Reverse(geometry)))
        ORDER BY array_position('{${TE_CATEGORIES}}', category)
        GROUPS BETWEEN 1 FOLLOWING AND UNBOUNDED FOLLOWING) AS shared_with
    FROM te_sections)
  SELECT category, NULL AS shared_with, geometry, source_updated_at FROM sections
  UNION ALL
  SELECT category, shared_with, geometry, source_updated_at FROM sections WHERE shared_with IS NOT NULL`;

/** Snapping closes the gaps, and collapses the roundabouts and slip roads, that are too small to see. */
function buildSnappedLinesQuery(finerZoom: number): string {
  return `
    SELECT DISTINCT category, shared_with, ST_Normalize(line.geom) AS geometry, source_updated_at
    FROM te_overview_lines, ST_Dump(ST_SnapToGrid(ST_Simplify(geometry, $2), $2)) AS line
    WHERE zoom = ${finerZoom} AND (shared_with IS NULL OR $1 >= ${MIN_SHARED_LINE_ZOOM})`;
}

/** Merges and simplifies `te_sections` for every zoom. An import calls it before it commits. */
export async function refreshTeOverview(transaction: Queryable): Promise<void> {
  await transaction.query('DELETE FROM te_overview_lines');
  for (const [index, zoom] of OVERVIEW_ZOOMS.entries()) {
    await transaction.query(
      `INSERT INTO te_overview_lines (zoom, category, shared_with, geometry, source_updated_at)
       SELECT $1::integer, category, shared_with, ST_Collect(line.geom), max(source_updated_at)
       FROM (
         SELECT category, shared_with, max(source_updated_at) AS source_updated_at,
           (ST_Dump(ST_Simplify(ST_LineMerge(ST_Collect(geometry)), $2))).geom
         FROM (${index === 0 ? SELECT_SECTION_LINES : buildSnappedLinesQuery(OVERVIEW_ZOOMS[index - 1])}) AS source
         GROUP BY category, shared_with
       ) AS line
       GROUP BY category, shared_with, ST_SnapToGrid(ST_StartPoint(line.geom), $3)`,
      [zoom, TOLERANCE_PX * getDegreesPerPixel(zoom), TILE_SIZE_PX * getDegreesPerPixel(Math.min(zoom, MAX_TILE_ZOOM))],
    );
  }
  await transaction.query('UPDATE te_overview_revision SET revision = revision + 1');
  await transaction.query('ANALYZE te_sections, te_overview_lines');
}

export async function getTeOverviewRevision(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ revision: number }>('SELECT revision FROM te_overview_revision');
  return rows[0].revision;
}

interface OverviewRow extends Pick<TeLineGroup, 'category' | 'sourceUpdatedAt'> {
  sharedWith: TeCategory[] | null;
  geometry: { coordinates: Position[][] };
}

export async function listTeOverviewLines(
  database: Queryable,
  { boundingBox, zoom }: MapArea,
  categories: readonly TeCategory[],
): Promise<TeLineGroup[]> {
  const overviewZoom = OVERVIEW_ZOOMS.findLast((candidate) => candidate >= zoom) ?? OVERVIEW_ZOOMS[0];
  const decimalCount = Math.ceil(-Math.log10(TOLERANCE_PX * getDegreesPerPixel(overviewZoom)));
  const { rows } = await database.query<OverviewRow>({
    name: 'listTeOverviewLines',
    text: `SELECT category, shared_with AS "sharedWith", source_updated_at AS "sourceUpdatedAt",
       ST_AsGeoJSON(ST_Multi(clipped_geometry), $7)::json AS geometry
     FROM te_overview_lines, ST_CollectionExtract(ST_ClipByBox2D(geometry, ${VIEWPORT}), 2) AS clipped_geometry
     WHERE int4range(zoom, zoom, '[]') @> $5::integer AND geometry && ${VIEWPORT} AND category = ANY ($6)
       AND (shared_with IS NULL OR shared_with && $6) AND NOT ST_IsEmpty(clipped_geometry)`,
    values: [...boundingBox, overviewZoom, categories, decimalCount],
  });
  return rows.map(({ sharedWith, geometry, ...row }) => ({
    ...row,
    sharedWith: sharedWith ?? undefined,
    lines: geometry.coordinates,
  }));
}
