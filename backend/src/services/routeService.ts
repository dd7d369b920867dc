import { isDeepStrictEqual } from 'node:util';
import { getRouteStatus } from '@gabarit/core/routes/routeStatus';
import type { Route, RouteContent } from '@gabarit/core/schemas/route';
import type { RouteHeader, RouteList, RouteSave } from '@gabarit/core/schemas/routeSync';
import { runTransaction, type Database, type Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import {
  deleteRouteRow,
  findRoute,
  findRouteHeader,
  listRouteHeaders,
  lockRoute,
  upsertRoute,
  type RouteKey,
} from '../repositories/routeRepository';
import {
  findChangeSet,
  hasTombstone,
  insertTombstone,
  listDeletedRouteIds,
  upsertChangeSet,
} from '../repositories/routeSyncRepository';
import { enforceThrottle, type ThrottleRule } from './throttleService';

/** Bounds the rows that one account can add, and so the length of its list. */
export const NEW_ROUTE_THROTTLE: ThrottleRule = { name: 'new routes', limit: 1_000, windowS: 86_400 };

export function createRouteNotFoundError(routeId: string): ApiError {
  return new ApiError('NOT_FOUND', `This account has no route with id ${routeId}`);
}

async function assertNotDeleted(database: Queryable, key: RouteKey): Promise<void> {
  if (await hasTombstone(database, key)) throw new ApiError('ROUTE_DELETED', `Route ${key.id} was deleted`);
}

/** Locks a route ID that the account may write to. Resolves to the stored route's header, if there is one. */
export async function lockWritableRoute(transaction: Queryable, key: RouteKey): Promise<RouteHeader | undefined> {
  await lockRoute(transaction, key.id);
  await assertNotDeleted(transaction, key);
  const header = await findRouteHeader(transaction, key.id);
  if (header && header.ownerId !== key.ownerId) {
    throw new ApiError('ID_CONFLICT', `The route id ${key.id} belongs to another account`);
  }
  if (!header) await enforceThrottle(transaction, NEW_ROUTE_THROTTLE, key.ownerId);
  return header;
}

/** Applies the status rules, and rewrites the points' `order` as 0..n. */
function normalizeContent(content: RouteContent): RouteContent {
  return {
    ...content,
    status: getRouteStatus(content, Date.now()),
    departureAt: content.departureAt && new Date(content.departureAt).toISOString(),
    points: [...content.points]
      .sort((left, right) => left.order - right.order)
      .map((point, order) => ({ ...point, order })),
  };
}

async function hasSameContent(database: Queryable, key: RouteKey, content: RouteContent): Promise<boolean> {
  const storedRoute = await findRoute(database, key);
  return isDeepStrictEqual(storedRoute, { ...storedRoute, ...content });
}

/** The returned `revision` is the one that holds the request's content, even if a later save has replaced it. */
export function saveRoute(
  database: Database,
  key: RouteKey,
  { baseRevision, changeSet, ...requestContent }: RouteSave,
): Promise<RouteHeader> {
  const content = normalizeContent(requestContent);
  return runTransaction(database, async (transaction) => {
    const storedHeader = await lockWritableRoute(transaction, key);
    const applied = changeSet && (await findChangeSet(transaction, key.id, changeSet.id));
    const isRepeated = applied && applied.sequenceNumber >= changeSet.sequenceNumber;
    if (storedHeader && isRepeated) return { ...storedHeader, revision: applied.revision };

    // After a lost response, the device does not know the revision that its own previous save produced.
    const isStale = storedHeader && storedHeader.revision !== (applied?.revision ?? baseRevision);
    if (isStale && !(await hasSameContent(transaction, key, content))) {
      const { revision } = storedHeader;
      throw new ApiError('STALE_REVISION', `baseRevision is ${baseRevision}; expected ${revision}`, { revision });
    }

    const header = isStale ? storedHeader : await upsertRoute(transaction, key, content);
    if (changeSet) await upsertChangeSet(transaction, key.id, { ...changeSet, revision: header.revision });
    return header;
  });
}

export async function getRoute(database: Queryable, key: RouteKey): Promise<Route> {
  const route = await findRoute(database, key);
  if (route) return route;
  await assertNotDeleted(database, key);
  throw createRouteNotFoundError(key.id);
}

export async function listRoutes(database: Database, ownerId: string): Promise<RouteList> {
  const [routes, deletedRouteIds] = await Promise.all([
    listRouteHeaders(database, ownerId),
    listDeletedRouteIds(database, ownerId),
  ]);
  return { routes, deletedRouteIds };
}

/** An unknown ID gets a tombstone too, because the route's first save can still be in flight. */
export function deleteRoute(database: Database, key: RouteKey): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockRoute(transaction, key.id);
    const header = await findRouteHeader(transaction, key.id);
    if (header && header.ownerId !== key.ownerId) throw createRouteNotFoundError(key.id);
    if (!header) await enforceThrottle(transaction, NEW_ROUTE_THROTTLE, key.ownerId);
    await deleteRouteRow(transaction, key);
    await insertTombstone(transaction, key);
  });
}
