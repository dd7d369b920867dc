import type { Database } from '@gabarit/backend/database/database';
import { hashPassword } from '@gabarit/backend/services/passwordService';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export async function seedTestLogins(database: Database): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const { email, alias, role } of TEST_LOGINS) {
    await database.query(
      `INSERT INTO users (email, alias, role, language, password_hash, disclaimer_accepted_at)
       VALUES ($1, $2, $3, 'en', $4, now()) ON CONFLICT (email) DO NOTHING`,
      [email, alias, role, passwordHash],
    );
  }
}
