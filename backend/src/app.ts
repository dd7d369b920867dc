import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createEndpoints } from './endpoints';
import { RequestLimiter } from './http/RequestLimiter';
import { requireAccess } from './middlewares/authMiddleware';
import { createBodyParser } from './middlewares/bodyMiddleware';
import { forbidCaching } from './middlewares/cacheMiddleware';
import { createCompression } from './middlewares/compressionMiddleware';
import { createErrorHandler, rejectUnknownPath } from './middlewares/errorMiddleware';
import { createRequestLogger } from './middlewares/loggingMiddleware';
import { rejectWhenOverloaded } from './middlewares/overloadMiddleware';

export function createApp(dependencies: Dependencies): Express {
  const { logger } = dependencies;
  const requestLimiter = new RequestLimiter(dependencies);
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(forbidCaching);
  app.use(rejectWhenOverloaded(dependencies.database));
  app.use(createCompression());

  for (const endpoint of createEndpoints(dependencies)) {
    app[endpoint.method](
      endpoint.path,
      requireAccess(requestLimiter, endpoint.access),
      createBodyParser(endpoint),
      endpoint.requestHandler,
    );
  }

  app.use(rejectUnknownPath);
  app.use(createErrorHandler(logger));
  return app;
}
