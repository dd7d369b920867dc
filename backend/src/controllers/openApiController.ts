import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { buildOpenApiDocument } from '../http/openApi';

export function createOpenApiEndpoint(documentedEndpoints: Endpoint[]): Endpoint {
  let document: Record<string, unknown> | undefined;
  return defineEndpoint({
    method: 'get',
    path: '/openapi.json',
    summary: 'Read the OpenAPI document',
    access: 'public',
    response: z.looseObject({}),
    handleRequest: async () => (document ??= buildOpenApiDocument(documentedEndpoints)),
  });
}
