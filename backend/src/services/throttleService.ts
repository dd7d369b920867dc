import { createHash } from 'node:crypto';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { incrementThrottle } from '../repositories/throttleRepository';

export interface ThrottleRule {
  /** The counted action, in the plural, such as "code requests". */
  name: string;
  limit: number;
  windowS: number;
}

/** Counts one action of `subject` across all instances, and throws RATE_LIMITED past the rule's limit. */
export async function enforceThrottle(database: Queryable, rule: ThrottleRule, subject: string): Promise<void> {
  const key = createHash('sha256').update(`${rule.name}:${subject}`).digest('base64url');
  const { hitCount, remainingS } = await incrementThrottle(database, key, rule.windowS);
  if (hitCount > rule.limit) {
    throw new ApiError('RATE_LIMITED', `More than ${rule.limit} ${rule.name} in ${rule.windowS} s`, {
      retryAfterS: remainingS,
    });
  }
}
