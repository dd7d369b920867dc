import type { z } from 'zod';
import { ApiError } from './ApiError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates one part of a request. The error names each invalid parameter. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  partName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ parameter: issue.path.join('.') || partName, message: issue.message }));
  const message = issues.map((issue) => `${issue.parameter}: ${issue.message}`).join('; ');
  throw new ApiError('INVALID_INPUT', message, { issues });
}
