import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordLoginSchema,
  passwordResetSchema,
  sessionSchema,
} from '@gabarit/core/schemas/auth';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { getBearerToken } from '../middlewares/authMiddleware';
import { deleteSession } from '../repositories/sessionRepository';
import { sendSignInCode, signInWithCode } from '../services/authService';
import { resetPassword, signInWithPassword } from '../services/passwordService';

/** An IPv6 client counts as its whole subnet. */
function getClientIpAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function createAuthEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'post',
      path: '/auth/code',
      summary: 'Send a one-time sign-in code',
      access: 'public',
      body: codeRequestSchema,
      response: z.looseObject({}),
      handleRequest: ({ body, request }) => sendSignInCode(dependencies, body, getClientIpAddress(request)),
    }),
    defineEndpoint({
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a one-time code for a session',
      access: 'public',
      body: codeVerificationSchema,
      response: sessionSchema,
      handleRequest: ({ body }) => signInWithCode(dependencies.database, body),
    }),
    defineEndpoint({
      method: 'post',
      path: '/auth/login',
      summary: 'Exchange an e-mail address and its password for a session',
      access: 'public',
      body: passwordLoginSchema,
      response: sessionSchema,
      handleRequest: ({ body, request }) =>
        signInWithPassword(dependencies.database, body, getClientIpAddress(request)),
    }),
    defineEndpoint({
      method: 'post',
      path: '/auth/reset-password',
      summary: 'Replace the password with a one-time code, end every session and open a new one',
      access: 'public',
      body: passwordResetSchema,
      response: sessionSchema,
      handleRequest: ({ body }) => resetPassword(dependencies.database, body),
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
