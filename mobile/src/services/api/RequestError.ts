import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from '@gabarit/core/schemas/error';

export type RequestErrorCode = ErrorCode | 'NETWORK_ERROR';

/** A failed API request. `status` is null when no response arrived. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly details: Record<string, unknown>;
  readonly status: number | null;

  constructor(status: number | null, responseBody?: unknown) {
    const apiError = errorResponseSchema.safeParse(responseBody).data?.error;
    super(apiError?.message ?? `Request failed with status ${status}`);
    this.status = status;
    this.details = apiError ?? {};
    this.code = status === null ? 'NETWORK_ERROR' : toErrorCode(apiError?.code);
  }
}

/** A proxy's error page has no code, and a newer API can send one that this release does not know. */
export function toErrorCode(code: string | null | undefined): RequestErrorCode {
  return code && (code === 'NETWORK_ERROR' || code in ERROR_STATUSES) ? (code as RequestErrorCode) : 'INTERNAL_ERROR';
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'INTERNAL_ERROR';
}

/** Whether the API answered 4xx, which a repeated request would get again. */
export function isClientError(error: unknown): boolean {
  return error instanceof RequestError && error.status !== null && error.status >= 400 && error.status < 500;
}
