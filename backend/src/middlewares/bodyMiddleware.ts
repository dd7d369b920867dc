import express, { type RequestHandler } from 'express';
import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

const DEFAULT_MAX_BODY_BYTES = 32_768;

export function createBodySizeError(maxBodyBytes: number): ApiError {
  return new ApiError('PAYLOAD_TOO_LARGE', `body: Expected at most ${maxBodyBytes} bytes`);
}

export function createBodyParser({ upload, maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Endpoint): RequestHandler {
  // A compressed body is refused, because a few kilobytes of it would cost as much to parse as the largest route.
  const parseBody = upload?.parseForm ?? express.json({ limit: maxBodyBytes, inflate: false });
  return (request, response, next) => {
    // Both parsers receive the whole of an oversize body before they refuse it.
    if (Number(request.headers['content-length']) > maxBodyBytes) throw createBodySizeError(maxBodyBytes);
    return parseBody(request, response, next);
  };
}
