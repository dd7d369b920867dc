import { userSchema, userUpdateSchema } from '@gabarit/core/schemas/user';
import type { Dependencies } from '../dependencies';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import { updateUser } from '../repositories/userRepository';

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
  ];
}
