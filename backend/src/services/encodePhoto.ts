import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@gabarit/core/schemas/report';
import sharp from 'sharp';
import { serializeError } from '../config/logger';
import { ApiError } from '../http/ApiError';

const MAX_PIXEL_COUNT = 52_000_000;

// No other decoder, such as SVG's or TIFF's, gets to read an upload, even for its metadata.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

interface EncodedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

function rejectImage(reason: string): never {
  throw new ApiError('INVALID_IMAGE', `photo: Expected a complete JPEG, PNG or WebP image (${reason})`);
}

function rejectDecodingError(error: unknown): never {
  rejectImage(serializeError(error).message);
}

/** Decodes an upload and encodes its pixels again, which drops EXIF, the GPS position included. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (upload.length === 0) rejectImage('the file is empty');
  // The explicit check below replaces sharp's own limit, whose error cannot be told from a decoding error.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectDecodingError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `photo: Expected at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }

  const { data, info } = await image
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectDecodingError);
  return { jpeg: data, width: info.width, height: info.height };
}
