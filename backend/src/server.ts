import { createSmtpCodeDelivery, smtpSettingsSchema } from './adapters/codeDelivery';
import { createPhotoStorage } from './adapters/createPhotoStorage';
import { createStoreReceiptVerifier } from './adapters/receiptVerifier';
import { createApp } from './app';
import { runCommand } from './cli/runCommand';
import { createLogger } from './config/logger';
import { parseSettings, serverSettingsSchema } from './config/settings';
import { createDatabase, REQUEST_TIMEOUTS } from './database/database';
import { applyMigrations } from './database/migrations';
import type { Dependencies } from './dependencies';
import { createRoutingEngine } from './routing/routingEngine';
import { startServer, stopServerOnSignal } from './startServer';

runCommand(async () => {
  // Together, so that one message lists every required setting.
  const settings = parseSettings(serverSettingsSchema.and(smtpSettingsSchema), process.env);
  const adapters = {
    codeDelivery: createSmtpCodeDelivery(process.env),
    photoStorage: createPhotoStorage(process.env, settings.DATA_DIRECTORY),
    receiptVerifier: createStoreReceiptVerifier(process.env),
  };
  await applyMigrations(settings.DATABASE_URL);

  const logger = createLogger('http');
  const dependencies: Dependencies = {
    ...adapters,
    logger,
    database: createDatabase(settings.DATABASE_URL, logger, REQUEST_TIMEOUTS),
    routingEngine: await createRoutingEngine({ dataDirectory: settings.DATA_DIRECTORY, logger }),
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
  const server = await startServer(createApp(dependencies), dependencies, settings.PORT, settings.LISTEN_ADDRESS);
  stopServerOnSignal(server);
  logger.info('API listening', { port: server.port });
});
