import multer from 'multer';
import { serializeError } from '../config/logger';
import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

export const MAX_UPLOAD_BYTES = 10_000_000;
/** Leaves room for the form's boundaries and fields. */
export const MAX_FORM_BYTES = MAX_UPLOAD_BYTES + 10_000;
const FILE_FIELD = 'photo';

const parseSingleFile = multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 100 } }).single(
  FILE_FIELD,
);

/** The parser works in memory, so each of its errors is the request's fault. */
function toUploadError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('PAYLOAD_TOO_LARGE', `photo: Expected at most ${MAX_UPLOAD_BYTES} bytes`);
  }
  const { message } = serializeError(error);
  return new ApiError('INVALID_INPUT', `Expected a multipart form with one file in the field "photo" (${message})`);
}

/** Parses a multipart form into `request.file` and `request.body`. */
export const photoUpload: Endpoint['upload'] = {
  fileField: FILE_FIELD,
  parseForm(request, response, next) {
    parseSingleFile(request, response, (error: unknown) => next(error ? toUploadError(error) : undefined));
  },
};
