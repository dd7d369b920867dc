import type { store as englishMessages } from '../en/store';

export const store: typeof englishMessages = {};
