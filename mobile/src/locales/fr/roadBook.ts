import type { roadBook as englishMessages } from '../en/roadBook';

export const roadBook: typeof englishMessages = {};
