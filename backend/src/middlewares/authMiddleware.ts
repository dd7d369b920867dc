import type { Request, RequestHandler } from 'express';
import { ApiError } from '../http/ApiError';
import type { AccessLevel } from '../http/endpoint';
import type { RequestLimiter } from '../http/RequestLimiter';

export function getBearerToken(request: Pick<Request, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('UNAUTHENTICATED', 'Expected the header "Authorization: Bearer <token>"');
  return token;
}

/** Applies the rate limit, checks an endpoint's access level and stores the user in `response.locals.user`. */
export function requireAccess(requestLimiter: RequestLimiter, access: AccessLevel): RequestHandler {
  return async (request, response, next) => {
    if (access === 'public') {
      await requestLimiter.countAnonymousRequest(request);
      return next();
    }
    const user = await requestLimiter.authenticateRequest(request, getBearerToken(request));
    if (!user) throw new ApiError('UNAUTHENTICATED', 'The session token is unknown or expired');
    if (access !== 'session' && !user.disclaimerAcceptedAt) {
      throw new ApiError('DISCLAIMER_REQUIRED', 'Send PATCH /me with disclaimerAccepted: true first');
    }
    if (access === 'moderator' && user.role !== 'moderator') {
      throw new ApiError('FORBIDDEN', 'This endpoint requires the moderator role');
    }
    response.locals.user = user;
    next();
  };
}
