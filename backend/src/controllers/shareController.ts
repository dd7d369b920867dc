import { routeSchema } from '@gabarit/core/schemas/route';
import {
  importPreviewRequestSchema,
  importPreviewSchema,
  importRequestSchema,
  shareCodeSchema,
  shareRequestSchema,
} from '@gabarit/core/schemas/share';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { importRoute, previewImport, shareRoute } from '../services/shareService';

export function createShareEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/share',
      summary: 'Get a share code for a route',
      access: 'user',
      body: shareRequestSchema,
      response: shareCodeSchema,
      handleRequest: ({ body, user }) => shareRoute(database, { id: body.routeId, ownerId: user.id }),
    }),
    defineEndpoint({
      method: 'post',
      path: '/import/preview',
      summary: 'Read the route behind a share code, without copying it',
      access: 'user',
      body: importPreviewRequestSchema,
      response: importPreviewSchema,
      handleRequest: ({ body, user }) => previewImport(database, user.id, body.code),
    }),
    defineEndpoint({
      method: 'post',
      path: '/import',
      summary: 'Copy the route behind a share code into the account',
      access: 'user',
      body: importRequestSchema,
      response: routeSchema,
      handleRequest: ({ body, user }) => importRoute(database, user.id, body),
    }),
  ];
}
