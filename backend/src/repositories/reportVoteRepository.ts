import type { PreviousVote, VoteOutcome } from '@gabarit/core/reports/expiry';
import type { Vote } from '@gabarit/core/schemas/report';
import type { Queryable } from '../database/database';

export async function findVote(database: Queryable, reportId: string, userId: string): Promise<PreviousVote | null> {
  const { rows } = await database.query<PreviousVote>(
    'SELECT vote, has_extended AS "hasExtended" FROM report_votes WHERE report_id = $1 AND user_id = $2',
    [reportId, userId],
  );
  return rows[0] ?? null;
}

export async function upsertVote(transaction: Queryable, reportId: string, userId: string, vote: Vote): Promise<void> {
  await transaction.query(
    `INSERT INTO report_votes (report_id, user_id, vote, has_extended) VALUES ($1, $2, $3, $3 = 'still')
     ON CONFLICT (report_id, user_id) DO UPDATE
     SET vote = excluded.vote, voted_at = now(), has_extended = report_votes.has_extended OR excluded.has_extended`,
    [reportId, userId, vote],
  );
}

export async function updateVoteOutcome(transaction: Queryable, reportId: string, outcome: VoteOutcome): Promise<void> {
  await transaction.query(
    'UPDATE reports SET confirmations = $2, disputes = $3, status = $4, expires_at = $5 WHERE id = $1',
    [reportId, outcome.confirmations, outcome.disputes, outcome.status, outcome.expiresAt],
  );
}
