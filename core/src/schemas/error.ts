import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The phone translates the code. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  FORBIDDEN: 403,
  DISCLAIMER_REQUIRED: 403,
  NOT_FOUND: 404,
  SHARE_CODE_INVALID: 404,
  ID_CONFLICT: 409,
  STALE_REVISION: 409,
  REPORT_INACTIVE: 409,
  PHOTO_LIMIT_REACHED: 409,
  RECEIPT_ALREADY_USED: 409,
  ROUTE_DELETED: 410,
  PAYLOAD_TOO_LARGE: 413,
  INVALID_IMAGE: 415,
  POINT_OFF_ROAD: 422,
  NO_ROUTE: 422,
  INVALID_RECEIPT: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Details sit beside `code` and `message`, such as the `pointIndex` of `POINT_OFF_ROAD` and `NO_ROUTE`. */
export const errorResponseSchema = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });
