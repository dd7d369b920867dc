import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createEndpoints } from './endpoints';
import { requireAccess } from './middlewares/authMiddleware';
import { createCompression } from './middlewares/compressionMiddleware';
import { createErrorHandler, rejectUnknownPath } from './middlewares/errorMiddleware';
import { createRequestLogger } from './middlewares/loggingMiddleware';
import { createRateLimiter } from './middlewares/rateLimitMiddleware';

const DEFAULT_MAX_BODY_BYTES = 32_768;

export function createApp(dependencies: Dependencies): Express {
  const { database, logger } = dependencies;
  const rateLimiter = createRateLimiter(dependencies.rateLimitPerMinute);
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(createCompression());

  for (const endpoint of createEndpoints(dependencies)) {
    app[endpoint.method](
      endpoint.path,
      requireAccess(database, endpoint.access),
      rateLimiter,
      express.json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
      ...(endpoint.middlewares ?? []),
      endpoint.requestHandler,
    );
  }

  app.use(rejectUnknownPath);
  app.use(createErrorHandler(logger));
  return app;
}
