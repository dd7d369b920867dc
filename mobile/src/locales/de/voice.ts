import type { voice as englishMessages } from '../en/voice';

export const voice: typeof englishMessages = {};
