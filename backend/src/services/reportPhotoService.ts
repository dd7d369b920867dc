import { randomUUID } from 'node:crypto';
import { MAX_REPORT_PHOTO_COUNT, type ReportPhoto } from '@gabarit/core/schemas/report';
import type { User } from '@gabarit/core/schemas/user';
import { runTransaction, type Queryable } from '../database/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { findPhotoKey, insertPhoto } from '../repositories/reportPhotoRepository';
import { lockReport } from '../repositories/reportRepository';
import { encodePhoto } from './encodePhoto';
import { getOwnReport, getVisibleReport } from './reportService';

interface PhotoRequest {
  user: User;
  reportId: string;
  photoId: string;
}

/** Returns the photo if it is already stored, and null if the report can take it. */
async function checkUpload(
  database: Queryable,
  { user, reportId, photoId }: PhotoRequest,
): Promise<ReportPhoto | null> {
  const { photos, isWithdrawn } = await getOwnReport(database, reportId, user);
  const storedPhoto = photos.find(({ id }) => id === photoId);
  if (storedPhoto) return storedPhoto;
  if (isWithdrawn) throw new ApiError('REPORT_INACTIVE', `Report ${reportId} is withdrawn`);
  if (photos.length >= MAX_REPORT_PHOTO_COUNT) {
    throw new ApiError('PHOTO_LIMIT_REACHED', `Report ${reportId} already has ${MAX_REPORT_PHOTO_COUNT} photos`);
  }
  return null;
}

/** Idempotent. The object is written before its row, so that no report lists a photo that cannot be read. */
export async function addPhoto(
  { database, photoStorage }: Dependencies,
  request: PhotoRequest,
  upload: Buffer,
): Promise<ReportPhoto> {
  const { reportId, photoId } = request;
  const storedPhoto = await checkUpload(database, request);
  if (storedPhoto) return storedPhoto;

  const { jpeg, width, height } = await encodePhoto(upload);
  const photo = { id: photoId, width, height };
  const objectKey = `${reportId}/${randomUUID()}.jpg`;
  await photoStorage.writePhoto(objectKey, jpeg);
  try {
    return await runTransaction(database, async (transaction) => {
      await lockReport(transaction, reportId);
      const concurrentPhoto = await checkUpload(transaction, request);
      if (concurrentPhoto) return concurrentPhoto;
      if (await insertPhoto(transaction, reportId, photo, objectKey)) return photo;
      throw new ApiError('ID_CONFLICT', `Photo ${photoId} belongs to another report`);
    });
  } finally {
    if ((await findPhotoKey(database, reportId, photoId)) !== objectKey) await photoStorage.deletePhoto(objectKey);
  }
}

export async function readPhoto(
  { database, photoStorage }: Dependencies,
  { user, reportId, photoId }: PhotoRequest,
): Promise<Buffer> {
  await getVisibleReport(database, reportId, user);
  const objectKey = await findPhotoKey(database, reportId, photoId);
  if (!objectKey) throw new ApiError('NOT_FOUND', `Report ${reportId} has no photo with the ID ${photoId}`);
  return photoStorage.readPhoto(objectKey);
}
