import { errorResponseSchema } from '@gabarit/core/schemas/error';
import { z } from 'zod';
import type { AccessLevel, Endpoint } from './endpoint';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Needs no token.',
  session: 'Needs a session.',
  user: 'Needs a session whose user has accepted the disclaimer.',
  moderator: 'Needs the moderator role.',
};

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeJsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({ body, upload }: Endpoint): object | undefined {
  if (!upload) return body && { required: true, content: describeJsonContent(body, 'input') };
  const { properties, required = [] } = body ? toJsonSchema(body, 'input') : {};
  const schema = {
    type: 'object',
    properties: { ...properties, [upload.fileField]: { type: 'string', format: 'binary' } },
    required: [...required, upload.fileField],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response, responseMediaType, successStatus = 200 }: Endpoint): object {
  if (response)
    return { [successStatus]: { description: 'Success', content: describeJsonContent(response, 'output') } };
  if (responseMediaType) return { 200: { description: 'Success', content: { [responseMediaType]: {} } } };
  return { 204: { description: 'Success' } };
}

function describeOperation(endpoint: Endpoint): object {
  const { summary, access, params, query } = endpoint;
  return {
    summary,
    description: ACCESS_DESCRIPTIONS[access],
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

export function buildOpenApiDocument(endpoints: Endpoint[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Gabarit API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Refusal or failure', content: describeJsonContent(errorResponseSchema, 'output') },
      },
    },
  };
}
