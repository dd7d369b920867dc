import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../../src/middlewares/photoUploadMiddleware';
import { createImage, fetchReport, postPhoto, postReport } from '../support/reportRequests';
import { startTestApi } from '../support/testApi';

const api = await startTestApi();
const author = await api.createUser();
const viewer = await api.createUser();

let report;
beforeEach(async () => {
  report = await postReport(author);
});

const listStoredFiles = () => readdir(join(api.storage.dataDirectory, 'photos', report.id));
const getPhotoPath = (photo) => `/reports/${report.id}/photos/${photo.id}`;

async function uploadAndReadMetadata(image) {
  const { body: photo } = await postPhoto(author, report, { file: await image.toBuffer() });
  const { body } = await viewer.client.get(getPhotoPath(photo)).expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

test('a large PNG is stored as a JPEG of 1600 px', async () => {
  const metadata = await uploadAndReadMetadata(createImage(2_000, 100).png());

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1_600, height: 80 });
});

test('a stored photo has no EXIF data', async () => {
  const image = createImage()
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 30/1 0/1' } });

  expect((await uploadAndReadMetadata(image)).exif).toBeUndefined();
});

test('a photo is turned upright before its orientation tag is dropped', async () => {
  const image = createImage(40, 30).jpeg().withMetadata({ orientation: 6 });

  expect(await uploadAndReadMetadata(image)).toMatchObject({ width: 30, height: 40 });
});

/** A small JPEG whose frame header states 20,000 x 20,000 pixels. */
async function createHugeJpeg() {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  for (const fieldOffset of [5, 7]) jpeg.writeUInt16BE(20_000, frameOffset + fieldOffset);
  return jpeg;
}

test.each([
  ['text', 'INVALID_IMAGE', Buffer.from('not an image')],
  ['an empty file', 'INVALID_IMAGE', Buffer.alloc(0)],
  ['SVG', 'INVALID_IMAGE', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 'INVALID_IMAGE', (await createImage(400, 300).jpeg().toBuffer()).subarray(0, 600)],
  ['a file over 10 MB', 'PAYLOAD_TOO_LARGE', Buffer.alloc(MAX_UPLOAD_BYTES + 1)],
  ['an image of 400 megapixels', 'PAYLOAD_TOO_LARGE', await createHugeJpeg()],
])('%s is refused with %s', async (_description, code, file) => {
  expect((await postPhoto(author, report, { file })).body.error.code).toBe(code);
});

test('a request without a file names the missing field', async () => {
  const response = await author.client.post(`/reports/${report.id}/photos`).expect(400);

  expect(response.body.error.message).toContain('photo:');
});

test('a malformed form is invalid input', async () => {
  const request = author.client.post(`/reports/${report.id}/photos`).type('multipart/form-data; boundary=x');

  expect((await request.send('--x\r\nunfinished')).body.error.code).toBe('INVALID_INPUT');
});

test('concurrent repeats of an upload store one photo and one file', async () => {
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => postPhoto(author, report, { id })));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect((await fetchReport(viewer, report)).photos).toEqual([{ id, width: 40, height: 30 }]);
  expect(await listStoredFiles()).toHaveLength(1);
});

test('concurrent uploads stop at five photos', async () => {
  const responses = await Promise.all(Array.from({ length: 7 }, () => postPhoto(author, report)));

  expect(responses.filter(({ body }) => body.error?.code === 'PHOTO_LIMIT_REACHED')).toHaveLength(2);
  expect(await listStoredFiles()).toHaveLength(5);
});

test("the ID of another report's photo is refused", async () => {
  const { body: photo } = await postPhoto(author, await postReport(author));

  expect((await postPhoto(author, report, { id: photo.id })).body.error.code).toBe('ID_CONFLICT');
});

test('a storage failure lists no photo', async () => {
  vi.spyOn(api.dependencies.photoStorage, 'writePhoto').mockRejectedValueOnce(new Error('No space left on device'));

  const response = await postPhoto(author, report);

  expect([response.status, (await fetchReport(viewer, report)).photos]).toEqual([503, []]);
});

test('only the author can add a photo', async () => {
  expect((await postPhoto(viewer, report)).status).toBe(403);
});

test('a photo needs a session', async () => {
  const { body: photo } = await postPhoto(author, report);

  expect((await api.anonymousClient.get(getPhotoPath(photo))).status).toBe(401);
});

test("a hidden report's photo is not served", async () => {
  const { body: photo } = await postPhoto(author, report);
  const moderator = await api.createUser({ role: 'moderator' });

  await moderator.client.post(`/moderation/reports/${report.id}/hide`);

  expect((await viewer.client.get(getPhotoPath(photo))).status).toBe(404);
});

test('withdrawing a report deletes its files', async () => {
  await postPhoto(author, report);

  await author.client.delete(`/reports/${report.id}`);

  expect(await listStoredFiles()).toEqual([]);
});

test('a withdrawal takes effect although the storage fails', async () => {
  await postPhoto(author, report);
  vi.spyOn(api.dependencies.photoStorage, 'deletePhoto').mockRejectedValueOnce(new Error('Socket timed out'));

  await author.client.delete(`/reports/${report.id}`).expect(503);

  expect((await viewer.client.get(`/reports/${report.id}`)).status).toBe(404);
});

test('a repeated withdrawal deletes the files that a storage failure left', async () => {
  await postPhoto(author, report);
  vi.spyOn(api.dependencies.photoStorage, 'deletePhoto').mockRejectedValueOnce(new Error('Socket timed out'));
  await author.client.delete(`/reports/${report.id}`).expect(503);

  await author.client.delete(`/reports/${report.id}`).expect(204);

  expect(await listStoredFiles()).toEqual([]);
});
