import type { RequestHandler } from 'express';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';

export const MAX_WAITING_QUERY_COUNT = 200;

/** Without a bound on the pool's queue, an overloaded instance spends its time on requests that then time out. */
export function rejectWhenOverloaded(database: Database): RequestHandler {
  return (_request, _response, next) => {
    if (database.waitingCount >= MAX_WAITING_QUERY_COUNT) {
      throw new ApiError('SERVICE_UNAVAILABLE', `${MAX_WAITING_QUERY_COUNT} queries are waiting. Retry later.`);
    }
    next();
  };
}
