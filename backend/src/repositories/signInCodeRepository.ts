import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@gabarit/core/schemas/auth';
import type { Queryable } from '../database/database';

const MAX_ATTEMPT_COUNT = 5;

export async function replaceSignInCode(database: Queryable, email: string, codeHash: string): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
    [email, codeHash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Counts one attempt and returns the code's hash, or null when the code is missing, expired or exhausted. */
export async function consumeCodeAttempt(database: Queryable, email: string): Promise<string | null> {
  const { rows } = await database.query<{ codeHash: string }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $2
     RETURNING code_hash AS "codeHash"`,
    [email, MAX_ATTEMPT_COUNT],
  );
  return rows[0]?.codeHash ?? null;
}

/** Returns false when a concurrent request has already used or replaced the code. */
export async function deleteSignInCode(database: Queryable, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
    email,
    codeHash,
  ]);
  return rowCount === 1;
}
