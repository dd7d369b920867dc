import type { RequestHandler } from 'express';
import type { Logger } from '../config/logger';

/** Logs the path's pattern, never the URL: query strings hold positions, and paths hold share codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger.http('Request completed', {
        method: request.method,
        path: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      });
    });
    next();
  };
}
