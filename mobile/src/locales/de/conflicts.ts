import type { conflicts as englishMessages } from '../en/conflicts';

export const conflicts: typeof englishMessages = {};
