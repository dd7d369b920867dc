import type { User } from '@gabarit/core/schemas/user';

export const TEST_PASSWORD = 'convoi-demo';

export const TEST_LOGINS: Pick<User, 'email' | 'alias' | 'role'>[] = [
  { email: 'driver@gabarit.test', alias: 'Camille', role: 'user' },
  { email: 'escort@gabarit.test', alias: 'Pilote 44', role: 'user' },
  { email: 'moderator@gabarit.test', alias: 'Modération', role: 'moderator' },
];
