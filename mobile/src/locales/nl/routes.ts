import type { routes as englishMessages } from '../en/routes';

export const routes: typeof englishMessages = {};
