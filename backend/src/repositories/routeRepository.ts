import { toLineString } from '@gabarit/core/geometry/position';
import type { LineString } from '@gabarit/core/schemas/geometry';
import type { Route, RouteContent, RoutePoint } from '@gabarit/core/schemas/route';
import type { RouteHeader } from '@gabarit/core/schemas/routeSync';
import type { Queryable } from '../database/database';
import { packCoordinates, unpackCoordinates } from '../routing/packedCoordinates';

export type RouteKey = Pick<Route, 'id' | 'ownerId'>;

interface RouteRow extends RouteHeader {
  points: RoutePoint[];
  coordinates: Buffer | null;
  plan: Omit<Route, keyof RouteHeader | 'points' | 'geometry'>;
}

const HEADER_COLUMNS = `id, owner_id AS "ownerId", name, status, departure_at AS "departureAt", convoy,
  distance_m AS "distanceM", revision, updated_at AS "updatedAt"`;

function encodeGeometry({ coordinates }: LineString): Buffer {
  return Buffer.from(packCoordinates(coordinates).buffer);
}

function decodeGeometry(bytes: Buffer): LineString {
  // The copy starts at offset 0, as a Float64Array needs an aligned one.
  return toLineString(unpackCoordinates(new Float64Array(new Uint8Array(bytes).buffer)));
}

/** Serializes the writes to one route until the transaction ends. A row lock would not cover a first save. */
export async function lockRoute(transaction: Queryable, routeId: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [routeId]);
}

export async function findRouteHeader(database: Queryable, routeId: string): Promise<RouteHeader | undefined> {
  const { rows } = await database.query<RouteHeader>(`SELECT ${HEADER_COLUMNS} FROM routes WHERE id = $1`, [routeId]);
  return rows[0];
}

export async function listRouteHeaders(database: Queryable, ownerId: string): Promise<RouteHeader[]> {
  const { rows } = await database.query<RouteHeader>(
    `SELECT ${HEADER_COLUMNS} FROM routes WHERE owner_id = $1 ORDER BY updated_at DESC`,
    [ownerId],
  );
  return rows;
}

export async function findRoute(database: Queryable, { id, ownerId }: RouteKey): Promise<Route | undefined> {
  const { rows } = await database.query<RouteRow>(
    `SELECT ${HEADER_COLUMNS}, coordinates, plan, (
       SELECT coalesce(json_agg(point ORDER BY "order"), '[]')
       FROM (SELECT id, "order", kind, lat, lng, label FROM route_points WHERE route_id = $1) point
     ) AS points
     FROM routes WHERE id = $1 AND owner_id = $2`,
    [id, ownerId],
  );
  return rows.map(({ coordinates, plan, ...columns }) => ({
    ...columns,
    geometry: coordinates && decodeGeometry(coordinates),
    ...plan,
  }))[0];
}

async function replacePoints(transaction: Queryable, routeId: string, points: RoutePoint[]): Promise<void> {
  await transaction.query('DELETE FROM route_points WHERE route_id = $1', [routeId]);
  await transaction.query(
    `INSERT INTO route_points (route_id, id, "order", kind, lat, lng, label)
     SELECT $1, id, "order", kind, lat, lng, label FROM json_populate_recordset(NULL::route_points, $2)`,
    [routeId, JSON.stringify(points)],
  );
}

/** Inserts a route at revision 1, or replaces its content and increments its revision. */
export async function upsertRoute(
  transaction: Queryable,
  { id, ownerId }: RouteKey,
  { name, status, departureAt, convoy, distanceM, points, geometry, ...plan }: RouteContent,
): Promise<RouteHeader> {
  const { rows } = await transaction.query<RouteHeader>(
    `INSERT INTO routes (id, owner_id, name, status, departure_at, convoy, distance_m, plan, coordinates, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 1)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, status = excluded.status, departure_at = excluded.departure_at, convoy = excluded.convoy,
       distance_m = excluded.distance_m, plan = excluded.plan, coordinates = excluded.coordinates,
       revision = routes.revision + 1, updated_at = now()
     RETURNING ${HEADER_COLUMNS}`,
    [id, ownerId, name, status, departureAt, convoy, distanceM, plan, geometry && encodeGeometry(geometry)],
  );
  await replacePoints(transaction, id, points);
  return rows[0];
}

export async function deleteRouteRow(transaction: Queryable, { id, ownerId }: RouteKey): Promise<void> {
  await transaction.query('DELETE FROM routes WHERE id = $1 AND owner_id = $2', [id, ownerId]);
}

/** The revision stays, because phones derive the same status and must not see a conflict. */
export async function archiveDepartedRoutes(database: Queryable, delayDays: number): Promise<void> {
  await database.query(
    `UPDATE routes SET status = 'archived'
     WHERE status <> 'archived' AND departure_at <= now() - $1 * interval '24 hours'`,
    [delayDays],
  );
}
