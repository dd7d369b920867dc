import type { guidance as englishMessages } from '../en/guidance';

export const guidance: typeof englishMessages = {};
