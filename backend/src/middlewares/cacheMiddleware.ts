import type { RequestHandler } from 'express';

/** A phone's HTTP cache would keep an account's responses on disk after it signs out. */
export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
