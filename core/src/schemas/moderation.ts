import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { reportSchema } from './report';

export const FLAG_REASONS = ['false_report', 'wrong_measurement', 'offensive', 'spam'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const MODERATION_FILTERS = ['flagged', 'active', 'hidden'] as const;
export type ModerationFilter = (typeof MODERATION_FILTERS)[number];

const moderatedReportSchema = reportSchema.extend({
  /** The flags that no moderator has reviewed, most frequent reason first. */
  flags: z.array(z.object({ reason: z.enum(FLAG_REASONS), count: z.int() })),
});
export type ModeratedReport = z.infer<typeof moderatedReportSchema>;

export const moderationPageSchema = z.object({
  reports: z.array(moderatedReportSchema),
  nextOffset: z.int().nullable(),
});
export type ModerationPage = z.infer<typeof moderationPageSchema>;

export const blockedUserSchema = z.object({ id: idSchema, alias: z.string(), blockedAt: timestampSchema });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
