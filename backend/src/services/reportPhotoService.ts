import { randomUUID } from 'node:crypto';
import { MAX_REPORT_PHOTO_COUNT, type ReportPhoto } from '@gabarit/core/schemas/report';
import type { User } from '@gabarit/core/schemas/user';
import { runTransaction, type Database, type Queryable } from '../database/database';
import type { Dependencies } from '../dependencies';
import { ApiError, createUnavailableError } from '../http/ApiError';
import { deletePhotoRow, findPhotoKey, insertPhoto, listPhotoKeys } from '../repositories/reportPhotoRepository';
import { lockReport } from '../repositories/reportRepository';
import { encodePhoto } from './encodePhoto';
import { getOwnReport, getVisibleReport } from './reportService';
import { queuePhotoTask } from './taskQueue';

interface PhotoRequest {
  user: User;
  reportId: string;
  photoId: string;
}

function rejectStorageError(error: unknown): never {
  throw createUnavailableError('The photo storage is unavailable', error);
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

/** Returns null once `photo` is inserted, or the photo that a concurrent request has stored under its ID. */
function insertUploadedPhoto(
  database: Database,
  request: PhotoRequest,
  photo: ReportPhoto,
  objectKey: string,
): Promise<ReportPhoto | null> {
  return runTransaction(database, async (transaction) => {
    await lockReport(transaction, request.reportId);
    const concurrentPhoto = await checkUpload(transaction, request);
    if (concurrentPhoto) return concurrentPhoto;
    if (await insertPhoto(transaction, request.reportId, photo, objectKey)) return null;
    throw new ApiError('ID_CONFLICT', `Photo ${photo.id} belongs to another report`);
  });
}

/** Idempotent. The object is written before its row, so that no report lists a photo that cannot be read. */
export async function addPhoto(
  { database, photoStorage }: Dependencies,
  request: PhotoRequest,
  upload: Buffer,
): Promise<ReportPhoto> {
  const storedPhoto = await checkUpload(database, request);
  if (storedPhoto) return storedPhoto;

  const { jpeg, width, height } = await queuePhotoTask(() => encodePhoto(upload));
  const photo = { id: request.photoId, width, height };
  const objectKey = `${request.reportId}/${randomUUID()}.jpg`;
  const deleteObject = (): Promise<void> => photoStorage.deletePhoto(objectKey).catch(rejectStorageError);
  await photoStorage.writePhoto(objectKey, jpeg).catch(rejectStorageError);
  const concurrentPhoto = await insertUploadedPhoto(database, request, photo, objectKey).catch(async (error) => {
    // After a database failure the row may still commit, so its object stays.
    if (error instanceof ApiError) await deleteObject();
    throw error;
  });
  if (concurrentPhoto) await deleteObject();
  return concurrentPhoto ?? photo;
}

export async function readPhoto(
  { database, photoStorage }: Dependencies,
  { user, reportId, photoId }: PhotoRequest,
): Promise<Buffer> {
  await getVisibleReport(database, reportId, user);
  const objectKey = await findPhotoKey(database, reportId, photoId);
  if (!objectKey) throw new ApiError('NOT_FOUND', `Report ${reportId} has no photo with the ID ${photoId}`);
  return photoStorage.readPhoto(objectKey).catch(rejectStorageError);
}

/** Each row outlives its object, so that a repeated call finishes a failed deletion. */
export async function deleteReportPhotos({ database, photoStorage }: Dependencies, reportId: string): Promise<void> {
  for (const objectKey of await listPhotoKeys(database, reportId)) {
    await photoStorage.deletePhoto(objectKey).catch(rejectStorageError);
    await deletePhotoRow(database, reportId, objectKey);
  }
}
