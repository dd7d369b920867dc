import type { map as englishMessages } from '../en/map';

export const map: typeof englishMessages = {};
