import type { ErrorRequestHandler, RequestHandler } from 'express';
import { serializeError, type Logger } from '../config/logger';
import { ApiError } from '../http/ApiError';

export const rejectUnknownPath: RequestHandler = (request) => {
  throw new ApiError('NOT_FOUND', `No endpoint matches ${request.method} ${request.path}`);
};

/** Express and its body parser mark their refusals with a 4xx `status`. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, message, limit } = error as { status?: number; message: string; limit?: number };
  if (status === 413) return new ApiError('PAYLOAD_TOO_LARGE', `body: Expected at most ${limit} bytes`);
  if (status >= 400 && status < 500) return new ApiError('INVALID_INPUT', `Malformed request: ${message}`);
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    const { status, code, message, details } = toApiError(error);
    if (code === 'INTERNAL_ERROR')
      logger.error('Request failed', { path: request.route?.path, error: serializeError(error) });
    if (response.headersSent) return next(error);
    if (details.retryAfterS) response.set('Retry-After', String(details.retryAfterS));
    response.status(status).json({ error: { code, message, ...details } });
  };
}
