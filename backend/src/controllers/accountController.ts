import { passwordChangeSchema } from '@gabarit/core/schemas/auth';
import { userSchema, userUpdateSchema } from '@gabarit/core/schemas/user';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { getBearerToken } from '../middlewares/authMiddleware';
import { deleteUser, updateUser } from '../repositories/userRepository';
import { changePassword } from '../services/passwordService';

export function createAccountEndpoints({ database }: Dependencies): Endpoint[] {
  return [
    defineEndpoint({
      method: 'get',
      path: '/me',
      summary: 'Read the current account',
      access: 'session',
      response: userSchema,
      handleRequest: async ({ user }) => user,
    }),
    defineEndpoint({
      method: 'patch',
      path: '/me',
      summary: 'Change the alias or language, or accept the disclaimer',
      access: 'session',
      body: userUpdateSchema,
      response: userSchema,
      handleRequest: ({ user, body }) => updateUser(database, user.id, body),
    }),
    defineEndpoint({
      method: 'put',
      path: '/me/password',
      summary: "Set or change the password, and end the account's other sessions",
      access: 'user',
      body: passwordChangeSchema,
      response: userSchema,
      handleRequest: ({ user, body, request }) =>
        changePassword(database, { user, token: getBearerToken(request) }, body),
    }),
    defineEndpoint({
      method: 'delete',
      path: '/me',
      summary: 'Delete the account, its routes, share codes and entitlements, and anonymize its contributions',
      access: 'session',
      handleRequest: ({ user }) => deleteUser(database, user),
    }),
  ];
}
