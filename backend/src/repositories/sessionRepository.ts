import { createHash, randomBytes } from 'node:crypto';
import type { User } from '@gabarit/core/schemas/user';
import type { Queryable } from '../database/database';
import { USER_COLUMNS } from './userRepository';

const SESSION_LIFETIME_DAYS = 180;

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token of a new session. Only its hash is stored. */
export async function insertSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + make_interval(days => $3))',
    [hashToken(token), userId, SESSION_LIFETIME_DAYS],
  );
  return token;
}

export async function findUserByToken(database: Queryable, token: string): Promise<User | null> {
  const { rows } = await database.query<User>({
    name: 'findUserByToken',
    text: `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.token_hash = $1 AND sessions.expires_at > now()`,
    values: [hashToken(token)],
  });
  return rows[0] ?? null;
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteOtherSessions(database: Queryable, userId: string, keptToken: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [userId, hashToken(keptToken)]);
}
