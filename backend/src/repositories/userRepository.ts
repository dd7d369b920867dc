import type { User, UserUpdate } from '@gabarit/core/schemas/user';
import type { Queryable } from '../database/database';

export const USER_COLUMNS = `users.id, users.email, users.alias, users.language, users.role,
  users.password_hash IS NOT NULL AS "hasPassword",
  users.disclaimer_accepted_at AS "disclaimerAcceptedAt", users.created_at AS "createdAt"`;

export async function findOrInsertUser(
  database: Queryable,
  { email, alias, language }: Pick<User, 'email' | 'alias' | 'language'>,
): Promise<User> {
  const { rows } = await database.query<User>(
    `INSERT INTO users (email, alias, language) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email, alias, language],
  );
  return rows[0];
}

export async function updateUser(database: Queryable, userId: string, update: UserUpdate): Promise<User> {
  const { rows } = await database.query<User>(
    `UPDATE users SET
       alias = coalesce($2, alias),
       language = coalesce($3, language),
       disclaimer_accepted_at = coalesce(disclaimer_accepted_at, CASE WHEN $4 THEN now() END)
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, update.alias, update.language, update.disclaimerAccepted],
  );
  return rows[0];
}

export async function findPasswordHash(database: Queryable, email: string): Promise<string | null> {
  const { rows } = await database.query<{ passwordHash: string | null }>(
    'SELECT password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  return rows[0]?.passwordHash ?? null;
}

/** Returns null when the password has changed. Otherwise no change commits before `transaction` does. */
export async function lockUserWithPasswordHash(
  transaction: Queryable,
  email: string,
  passwordHash: string,
): Promise<User | null> {
  const { rows } = await transaction.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`,
    [email, passwordHash],
  );
  return rows[0] ?? null;
}

export async function updatePasswordHash(database: Queryable, userId: string, passwordHash: string): Promise<void> {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/**
 * One statement, and so one transaction. Foreign keys delete what the user owns, sessions included, and unlink the
 * reports, votes and passages that the community keeps.
 */
export async function deleteUser(database: Queryable, { id, email }: Pick<User, 'id' | 'email'>): Promise<void> {
  await database.query(
    'WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE email = $2) DELETE FROM users WHERE id = $1',
    [id, email],
  );
}
