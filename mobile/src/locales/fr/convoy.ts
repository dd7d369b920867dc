import type { convoy as englishMessages } from '../en/convoy';

export const convoy: typeof englishMessages = {};
