import {
  blockedUserSchema,
  FLAG_REASONS,
  MODERATION_FILTERS,
  moderationPageSchema,
} from '@gabarit/core/schemas/moderation';
import { createQueryNumberSchema, idSchema } from '@gabarit/core/schemas/primitives';
import { z } from 'zod';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { deleteBlock, listBlockedUsers, upsertBlock } from '../repositories/blockRepository';
import { listModeratedReports, reviewReport } from '../repositories/moderationRepository';
import { flagReport } from '../services/reportService';

const PAGE_SIZE = 50;
const idParamsSchema = z.object({ id: idSchema });

function defineReviewEndpoint(database: Database, action: 'hide' | 'restore', summary: string): Endpoint {
  return defineEndpoint({
    method: 'post',
    path: `/moderation/reports/:id/${action}`,
    summary,
    access: 'moderator',
    params: idParamsSchema,
    async handleRequest({ params, user }) {
      const isFound = await reviewReport(database, params.id, user.id, action === 'hide');
      if (!isFound) throw new ApiError('NOT_FOUND', `No report has the ID ${params.id}`);
    },
  });
}

function createBlockEndpoints(database: Database): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/blocks',
      summary: 'List the authors whom the user has blocked',
      access: 'user',
      response: z.object({ users: z.array(blockedUserSchema) }),
      handleRequest: async ({ user }) => ({ users: await listBlockedUsers(database, user.id) }),
    }),
    defineEndpoint({
      method: 'put',
      path: '/blocks/:id',
      summary: "Hide an author's texts and photos from the user",
      access: 'user',
      params: idParamsSchema,
      async handleRequest({ params, user }) {
        if (params.id === user.id) throw new ApiError('INVALID_INPUT', "id: Expected another user's ID");
        const isFound = await upsertBlock(database, user.id, params.id);
        if (!isFound) throw new ApiError('NOT_FOUND', `No user has the ID ${params.id}`);
      },
    }),
    defineEndpoint({
      method: 'delete',
      path: '/blocks/:id',
      summary: 'Unblock an author',
      access: 'user',
      params: idParamsSchema,
      handleRequest: ({ params, user }) => deleteBlock(database, user.id, params.id),
    }),
  ];
}

export function createModerationEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/reports/:id/flag',
      summary: 'Flag a report for the moderators',
      access: 'user',
      params: idParamsSchema,
      body: z.object({ reason: z.enum(FLAG_REASONS) }),
      handleRequest: ({ params, body, user }) => flagReport(database, user, params.id, body.reason),
    }),
    defineEndpoint({
      method: 'get',
      path: '/moderation/reports',
      summary: 'List the flagged, active or hidden reports',
      access: 'moderator',
      query: z.object({
        filter: z.enum(MODERATION_FILTERS).default('flagged'),
        offset: createQueryNumberSchema(z.int().min(0)).default(0),
      }),
      response: moderationPageSchema,
      async handleRequest({ query: { filter, offset } }) {
        const reports = await listModeratedReports(database, filter, offset, PAGE_SIZE + 1);
        return {
          reports: reports.slice(0, PAGE_SIZE),
          nextOffset: reports.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
        };
      },
    }),
    defineReviewEndpoint(database, 'hide', 'Hide a report and its measurements'),
    defineReviewEndpoint(database, 'restore', 'Show a hidden report again, or dismiss the flags of a visible one'),
    ...createBlockEndpoints(database),
  ];
}
