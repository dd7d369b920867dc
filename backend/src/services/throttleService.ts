import { createHash } from 'node:crypto';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { decrementThrottle, deleteThrottle, incrementThrottle } from '../repositories/throttleRepository';

export interface ThrottleRule {
  /** The counted action, in the plural, such as "code requests". */
  name: string;
  limit: number;
  windowS: number;
}

/** Hashed, because a subject is an e-mail or IP address. */
function getThrottleKey(rule: ThrottleRule, subject: string): string {
  return createHash('sha256').update(`${rule.name}:${subject}`).digest('base64url');
}

/** Counts one action of `subject` across all instances, and throws RATE_LIMITED past the rule's limit. */
export async function enforceThrottle(database: Queryable, rule: ThrottleRule, subject: string): Promise<void> {
  const { hitCount, remainingS } = await incrementThrottle(database, getThrottleKey(rule, subject), rule.windowS);
  if (hitCount > rule.limit) {
    throw new ApiError('RATE_LIMITED', `More than ${rule.limit} ${rule.name} in ${rule.windowS} s`, {
      retryAfterS: remainingS,
    });
  }
}

/** Takes back one counted action. Counting first keeps concurrent requests from passing the limit together. */
export async function refundThrottle(database: Queryable, rule: ThrottleRule, subject: string): Promise<void> {
  await decrementThrottle(database, getThrottleKey(rule, subject));
}

export async function resetThrottle(database: Queryable, rule: ThrottleRule, subject: string): Promise<void> {
  await deleteThrottle(database, getThrottleKey(rule, subject));
}
