import type { ErrorRequestHandler, RequestHandler } from 'express';
import { serializeError, type Logger } from '../config/logger';
import { isTransientDatabaseError } from '../database/transientErrors';
import { ApiError, createUnavailableError } from '../http/ApiError';
import { createBodySizeError } from './bodyMiddleware';

export const rejectUnknownPath: RequestHandler = (request) => {
  throw new ApiError('NOT_FOUND', `No endpoint matches ${request.method} ${request.path}`);
};

/** Express and its body parser mark their refusals with a 4xx `status`. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, message, limit } = error as { status?: number; message: string; limit: number };
  if (status === 413) return createBodySizeError(limit);
  if (status >= 400 && status < 500) return new ApiError('INVALID_INPUT', `Malformed request: ${message}`);
  if (isTransientDatabaseError(error)) return createUnavailableError('The database is unavailable', error);
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    const { status, code, message, details, cause } = toApiError(error);
    if (status >= 500) logger.error(message, { path: request.route?.path, error: serializeError(cause ?? error) });
    if (response.headersSent) return next(error);
    if (details.retryAfterS) response.set('Retry-After', String(details.retryAfterS));
    response.status(status).json({ error: { code, message, ...details } });
  };
}
