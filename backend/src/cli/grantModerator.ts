import { parseArgs } from 'node:util';
import { emailSchema } from '@gabarit/core/schemas/user';
import { parseSettings, storageSettingsSchema } from '../config/settings';
import { runWithConnection } from '../database/connection';
import { updateRole } from '../repositories/moderationRepository';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run grant:moderator -- EMAIL [--revoke]';

function parseCommandLine(): { email: string; role: 'user' | 'moderator' } {
  try {
    const { values, positionals } = parseArgs({ options: { revoke: { type: 'boolean' } }, allowPositionals: true });
    return { email: emailSchema.parse(positionals.join(' ')), role: values.revoke ? 'user' : 'moderator' };
  } catch (error) {
    throw new Error(USAGE, { cause: error });
  }
}

runCommand(async () => {
  const { email, role } = parseCommandLine();
  const { DATABASE_URL } = parseSettings(storageSettingsSchema.pick({ DATABASE_URL: true }), process.env);
  const isFound = await runWithConnection(DATABASE_URL, (client) => updateRole(client, email, role));
  if (!isFound) throw new Error(`No account has the address ${email}. Its owner must sign in once first.`);
  console.log(`${email} now has the role "${role}".`);
});
