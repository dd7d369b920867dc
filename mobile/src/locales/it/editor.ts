import type { editor as englishMessages } from '../en/editor';

export const editor: typeof englishMessages = {};
