import type { User } from '@gabarit/core/schemas/user';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { parseInput } from './parseInput';

/** `session` needs a valid token, `user` also the accepted disclaimer, and `moderator` also that role. */
export type AccessLevel = 'public' | 'session' | 'user' | 'moderator';

/** What mounts a path, and what documents it in OpenAPI. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
  /** The status of a JSON response; 200 by default. */
  successStatus?: number;
  maxBodyBytes?: number;
  /** Makes the request a multipart form, with the fields of `body` and one file, instead of JSON. */
  upload?: { fileField: string; parseForm: RequestHandler };
  /** The type of a response that is not JSON, which the handler sends itself. */
  responseMediaType?: string;
  requestHandler: RequestHandler;
}

interface EndpointDefinition<Access, Params, Query, Body, Result> extends Omit<Endpoint, 'requestHandler'> {
  access: Access & AccessLevel;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Result>;
  /** Replaces `response` for a handler that sends JSON which is already serialized. */
  serializedResponse?: z.ZodType;
  /** Returns the JSON body. Without one the status is 204, unless the handler sent the response itself. */
  handleRequest(context: {
    params: Params;
    query: Query;
    body: Body;
    user: Access extends 'public' ? undefined : User;
    request: Request;
    response: Response;
  }): Promise<NoInfer<Result>>;
}

/** Without compilation, validating a route's geometry takes longer than parsing and storing it. */
function createInputParser<Output>(schema: z.ZodType<Output>, partName: string): (input: unknown) => Output {
  const compiledSchema = z.compile(schema);
  return (input) => parseInput(compiledSchema, input, partName);
}

export function defineEndpoint<Access extends AccessLevel, Params, Query, Body, Result = void>(
  definition: EndpointDefinition<Access, Params, Query, Body, Result>,
): Endpoint {
  const { params, query, body, successStatus = 200 } = definition;
  const parseParams = params && createInputParser(params, 'path');
  const parseQuery = query && createInputParser(query, 'query');
  const parseBody = body && createInputParser(body, 'body');
  return {
    ...definition,
    response: definition.response ?? definition.serializedResponse,
    requestHandler: async (request, response) => {
      const result = await definition.handleRequest({
        params: parseParams?.(request.params) as Params,
        query: parseQuery?.(request.query) as Query,
        body: parseBody?.(request.body) as Body,
        user: response.locals.user,
        request,
        response,
      });
      if (result !== undefined) response.status(successStatus).json(result);
      else if (!response.headersSent) response.status(204).end();
    },
  };
}
