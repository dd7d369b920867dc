import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '@gabarit/core/schemas/auth';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { getBearerToken } from '../middlewares/authMiddleware';
import { deleteSession } from '../repositories/sessionRepository';
import { sendSignInCode, verifySignInCode } from '../services/authService';

export function createAuthEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/auth/code',
      summary: 'Send a one-time sign-in code',
      access: 'public',
      body: codeRequestSchema,
      response: z.looseObject({}),
      handleRequest: ({ body }) => sendSignInCode(dependencies, body),
    }),
    defineEndpoint({
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a one-time code for a session',
      access: 'public',
      body: codeVerificationSchema,
      response: sessionSchema,
      handleRequest: ({ body }) => verifySignInCode(dependencies, body),
    }),
    defineEndpoint({
      method: 'post',
      path: '/auth/logout',
      summary: 'End the current session',
      access: 'session',
      handleRequest: ({ request }) => deleteSession(dependencies.database, getBearerToken(request)),
    }),
  ];
}
