/** The keys under `account.disclaimer`, in reading order. */
export const DISCLAIMER_CLAUSES = ['privateAid', 'judgment', 'data', 'independence'] as const;
export type DisclaimerClause = (typeof DISCLAIMER_CLAUSES)[number];
