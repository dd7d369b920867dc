import type { structures as englishMessages } from '../en/structures';

export const structures: typeof englishMessages = {};
