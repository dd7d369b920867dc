import { ERROR_STATUSES, type ErrorCode } from '@gabarit/core/schemas/error';

/** A refusal that the error middleware sends as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

/** A 503 for a failure outside the API's control. The client gets `message`, and the log gets `cause`. */
export function createUnavailableError(message: string, cause: unknown): ApiError {
  return Object.assign(new ApiError('SERVICE_UNAVAILABLE', message), { cause });
}
