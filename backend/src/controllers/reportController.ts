import { randomUUID } from 'node:crypto';
import { viewportQuerySchema } from '@gabarit/core/schemas/geometry';
import { idSchema } from '@gabarit/core/schemas/primitives';
import {
  newReportSchema,
  reportDetailSchema,
  reportListSchema,
  reportPhotoSchema,
  voteSchema,
} from '@gabarit/core/schemas/report';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { MAX_FORM_BYTES, photoUpload } from '../middlewares/photoUploadMiddleware';
import { listActiveReportsAsJson } from '../repositories/reportRepository';
import { addPhoto, deleteReportPhotos, readPhoto } from '../services/reportPhotoService';
import { createReport, getVisibleReport, voteOnReport, withdrawReport } from '../services/reportService';

const MAX_LISTED_REPORT_COUNT = 500;
const reportParamsSchema = z.object({ id: idSchema });

export function createReportEndpoints(dependencies: Dependencies): Endpoint[] {
  const { database } = dependencies;
  return [
    defineEndpoint({
      method: 'get',
      path: '/reports',
      summary: `List the ${MAX_LISTED_REPORT_COUNT} newest active reports in a box`,
      access: 'user',
      query: z.object({ bbox: viewportQuerySchema }),
      serializedResponse: reportListSchema,
      async handleRequest({ query, user, response }) {
        const reports = await listActiveReportsAsJson(database, query.bbox, user.id, MAX_LISTED_REPORT_COUNT + 1);
        const isTruncated = reports.length > MAX_LISTED_REPORT_COUNT;
        const reportsJson = reports.slice(0, MAX_LISTED_REPORT_COUNT).join(',');
        response.type('json').send(`{"reports":[${reportsJson}],"isTruncated":${isTruncated}}`);
      },
    }),
    defineEndpoint({
      method: 'post',
      path: '/reports',
      summary: 'Create a report, or return the stored one when its ID is repeated',
      access: 'user',
      body: newReportSchema,
      response: reportDetailSchema,
      successStatus: 201,
      handleRequest: ({ body, user }) => createReport(database, user, body),
    }),
    defineEndpoint({
      method: 'get',
      path: '/reports/:id',
      summary: "Read a report, with the viewer's vote",
      access: 'user',
      params: reportParamsSchema,
      response: reportDetailSchema,
      handleRequest: ({ params, user }) => getVisibleReport(database, params.id, user),
    }),
    defineEndpoint({
      method: 'delete',
      path: '/reports/:id',
      summary: "Withdraw the user's own report",
      access: 'user',
      params: reportParamsSchema,
      async handleRequest({ params, user }) {
        await withdrawReport(database, user, params.id);
        await deleteReportPhotos(dependencies, params.id);
      },
    }),
    defineEndpoint({
      method: 'post',
      path: '/reports/:id/vote',
      summary: "Set or change the user's vote",
      access: 'user',
      params: reportParamsSchema,
      body: z.object({ vote: voteSchema }),
      response: reportDetailSchema,
      handleRequest: ({ params, body, user }) => voteOnReport(database, user, params.id, body.vote),
    }),
    defineEndpoint({
      method: 'post',
      path: '/reports/:id/photos',
      summary: 'Add a photo to a report, or return the stored one when its ID is repeated',
      access: 'user',
      params: reportParamsSchema,
      upload: photoUpload,
      maxBodyBytes: MAX_FORM_BYTES,
      body: z.object({ id: idSchema.optional() }).default({}),
      response: reportPhotoSchema,
      successStatus: 201,
      async handleRequest({ params, body, user, request }) {
        if (!request.file) throw new ApiError('INVALID_INPUT', 'photo: Expected a file in a multipart form');
        const photoId = body.id ?? randomUUID();
        return addPhoto(dependencies, { user, reportId: params.id, photoId }, request.file.buffer);
      },
    }),
    defineEndpoint({
      method: 'get',
      path: '/reports/:id/photos/:photoId',
      summary: 'Read a photo as JPEG',
      access: 'user',
      params: reportParamsSchema.extend({ photoId: idSchema }),
      responseMediaType: 'image/jpeg',
      async handleRequest({ params, user, response }) {
        const jpeg = await readPhoto(dependencies, { user, reportId: params.id, photoId: params.photoId });
        response.type('image/jpeg').set('Cache-Control', 'private, max-age=86400, immutable').send(jpeg);
      },
    }),
  ];
}
