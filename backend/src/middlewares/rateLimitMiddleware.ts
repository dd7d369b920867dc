import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../http/ApiError';

/** Limits requests on this instance by account, because a mobile carrier puts many phones behind one address. */
export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request, response) => response.locals.user?.id ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) => {
      next(new ApiError('RATE_LIMITED', `More than ${limitPerMinute} requests in one minute`));
    },
  });
}
