export const convoy = {};
