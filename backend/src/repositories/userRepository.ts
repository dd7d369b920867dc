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
