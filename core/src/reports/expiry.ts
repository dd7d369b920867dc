import type { Report, ReportType, Vote } from '../schemas/report';

const HOUR_MS = 3_600_000;
const DEFAULT_LIFETIME_MS = 72 * HOUR_MS;
const ROADWORKS_LIFETIME_MS = 14 * 24 * HOUR_MS;
const VOTE_EXTENSION_MS = 24 * HOUR_MS;
const EXPIRING_DISPUTE_SURPLUS = 3;

type VoteCounts = Pick<Report, 'confirmations' | 'disputes'>;
export type VoteOutcome = VoteCounts & Pick<Report, 'status' | 'expiresAt'>;

export interface PreviousVote {
  vote: Vote;
  /** The user has voted `still` at least once. */
  hasExtended: boolean;
}

export function computeExpiry(type: ReportType, createdAt: string): string {
  const lifetimeMs = type === 'roadworks' ? ROADWORKS_LIFETIME_MS : DEFAULT_LIFETIME_MS;
  return new Date(Date.parse(createdAt) + lifetimeMs).toISOString();
}

/** The counts after one user's `vote` replaces their `previousVote`. */
export function recountVotes(counts: VoteCounts, previousVote: Vote | null, vote: Vote): VoteCounts {
  const getChange = (countedVote: Vote): number => Number(vote === countedVote) - Number(previousVote === countedVote);
  return { confirmations: counts.confirmations + getChange('still'), disputes: counts.disputes + getChange('gone') };
}

/** Applies one user's vote to an active report. Only that user's first `still` extends it. */
export function applyVote(report: VoteOutcome, previous: PreviousVote | null, vote: Vote, nowMs: number): VoteOutcome {
  const counts = recountVotes(report, previous?.vote ?? null, vote);
  if (counts.disputes - counts.confirmations >= EXPIRING_DISPUTE_SURPLUS) {
    return { ...counts, status: 'expired', expiresAt: new Date(nowMs).toISOString() };
  }
  const extensionMs = vote === 'still' && !previous?.hasExtended ? VOTE_EXTENSION_MS : 0;
  return { ...counts, status: 'active', expiresAt: new Date(Date.parse(report.expiresAt) + extensionMs).toISOString() };
}
