import { createDiskPhotoStorage } from '@gabarit/backend/adapters/diskPhotoStorage';
import { createApp } from '@gabarit/backend/app';
import { createLogger } from '@gabarit/backend/config/logger';
import { createDatabase } from '@gabarit/backend/database/database';
import { applyMigrations } from '@gabarit/backend/database/migrations';
import type { Dependencies } from '@gabarit/backend/dependencies';
import { createRoutingEngine } from '@gabarit/backend/routing/routingEngine';
import { startServer, type RunningServer } from '@gabarit/backend/startServer';
import cors from 'cors';
import express from 'express';
import { loadDemoRegion } from '../demo/loadDemoRegion';
import { createBaseMapRouter } from './baseMapRouter';
import { createMissingDatabase } from './createMissingDatabase';
import type { DevSettings } from './devSettings';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';
import { seedTestLogins } from './seedTestLogins';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function startDevApi(settings: DevSettings): Promise<RunningServer> {
  const dataDirectory = settings.DATA_DIRECTORY;
  const logger = createLogger('info');
  await createMissingDatabase(settings.DATABASE_URL);
  await applyMigrations(settings.DATABASE_URL);
  const database = createDatabase(settings.DATABASE_URL, logger);
  await seedTestLogins(database);
  await loadDemoRegion(database, dataDirectory);

  const dependencies: Dependencies = {
    database,
    logger,
    routingEngine: await createRoutingEngine({ dataDirectory, logger }),
    codeDelivery: { deliverCode: async ({ code }) => ({ code }) },
    photoStorage: createDiskPhotoStorage(dataDirectory),
    receiptVerifier: createFakeReceiptVerifier(),
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
  const app = express().use(
    cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 3_600 }),
    createBaseMapRouter(dataDirectory),
    createApp(dependencies),
  );
  return startServer(app, dependencies, settings.PORT);
}
