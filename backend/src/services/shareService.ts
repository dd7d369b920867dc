import { randomInt, randomUUID } from 'node:crypto';
import { appendNameSuffix } from '@gabarit/core/routes/routeName';
import { createSchedule } from '@gabarit/core/routes/routeStatus';
import { parseShareCode, SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '@gabarit/core/routes/shareCode';
import { routeContentSchema, type Route } from '@gabarit/core/schemas/route';
import {
  importPreviewSchema,
  type ImportPreview,
  type ImportRequest,
  type ShareCode,
} from '@gabarit/core/schemas/share';
import { z } from 'zod';
import { runTransaction, type Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { findRoute, findRouteHeader, lockRoute, upsertRoute, type RouteKey } from '../repositories/routeRepository';
import { findRecentShareCode, findSharedRouteKey, insertShareCode } from '../repositories/shareCodeRepository';
import { createRouteNotFoundError, getRoute, lockWritableRoute } from './routeService';
import { enforceThrottle, type ThrottleRule } from './throttleService';

/** Previews and imports count together, because either one tests a guessed code. */
const IMPORT_THROTTLE: ThrottleRule = { name: 'import attempts', limit: 40, windowS: 600 };

// Parsing drops the fields that a share code does not give. Compilation keeps that fast on a long geometry.
const compiledPreviewSchema = z.compile(importPreviewSchema);
const compiledContentSchema = z.compile(routeContentSchema);

function generateShareCode(): string {
  return Array.from(
    { length: SHARE_CODE_LENGTH },
    () => SHARE_CODE_ALPHABET[randomInt(SHARE_CODE_ALPHABET.length)],
  ).join('');
}

/** Sharing a route again on the same day returns the same code. */
export function shareRoute(database: Database, key: RouteKey): Promise<ShareCode> {
  return runTransaction(database, async (transaction) => {
    await lockRoute(transaction, key.id);
    const header = await findRouteHeader(transaction, key.id);
    if (header?.ownerId !== key.ownerId) throw createRouteNotFoundError(key.id);
    let shareCode = await findRecentShareCode(transaction, key.id);
    while (!shareCode) shareCode = await insertShareCode(transaction, generateShareCode(), key);
    return { ...shareCode, revision: header.revision };
  });
}

async function getSharedRoute(
  database: Database,
  userId: string,
  codeText: string,
): Promise<Route & { ownerAlias: string }> {
  await enforceThrottle(database, IMPORT_THROTTLE, userId);
  const code = parseShareCode(codeText);
  const key = code ? await findSharedRouteKey(database, code) : undefined;
  const route = key && (await findRoute(database, key));
  if (!key || !route) throw new ApiError('SHARE_CODE_INVALID', 'code is malformed, unknown or expired');
  return { ...route, ownerAlias: key.ownerAlias };
}

export async function previewImport(database: Database, userId: string, code: string): Promise<ImportPreview> {
  return compiledPreviewSchema.parse(await getSharedRoute(database, userId, code));
}

/** The copy keeps the geometry and the maneuvers: routing its points again could give another road. */
export async function importRoute(
  database: Database,
  userId: string,
  { code, id = randomUUID(), language }: ImportRequest,
): Promise<Route> {
  const sharedContent = compiledContentSchema.parse(await getSharedRoute(database, userId, code));
  const key = { id, ownerId: userId };
  return runTransaction(database, async (transaction) => {
    const isRepeated = await lockWritableRoute(transaction, key);
    if (!isRepeated) {
      await upsertRoute(transaction, key, {
        ...sharedContent,
        ...createSchedule(null),
        name: appendNameSuffix(sharedContent.name, 'imported', language),
        points: sharedContent.points.map((point) => ({ ...point, id: randomUUID() })),
      });
    }
    return getRoute(transaction, key);
  });
}
