import type { account as englishMessages } from '../en/account';

export const account: typeof englishMessages = {};
