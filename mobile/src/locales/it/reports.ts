import type { reports as englishMessages } from '../en/reports';

export const reports: typeof englishMessages = {};
