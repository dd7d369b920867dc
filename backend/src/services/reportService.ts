import { applyVote, computeExpiry } from '@gabarit/core/reports/expiry';
import { getCommunitySubtype, selectMeasuredStructure } from '@gabarit/core/reports/measuredStructure';
import type { FlagReason } from '@gabarit/core/schemas/moderation';
import type { NewReport, ReportDetail, Vote } from '@gabarit/core/schemas/report';
import type { User } from '@gabarit/core/schemas/user';
import { runTransaction, type Database, type Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { upsertFlag } from '../repositories/moderationRepository';
import {
  findReport,
  insertReport,
  lockReport,
  lockReportId,
  markReportWithdrawn,
} from '../repositories/reportRepository';
import {
  findReportedStructure,
  insertCommunityStructure,
  listStructureCandidates,
} from '../repositories/reportStructureRepository';
import { findVote, updateVoteOutcome, upsertVote } from '../repositories/reportVoteRepository';
import { enforceThrottle, type ThrottleRule } from './throttleService';

/** An escort who leaves a dead zone sends hours of reports at once. */
export const REPORT_THROTTLE: ThrottleRule = { name: 'reports', limit: 60, windowS: 3_600 };
export const VOTE_THROTTLE: ThrottleRule = { name: 'votes', limit: 60, windowS: 3_600 };
const FLAG_THROTTLE: ThrottleRule = { name: 'flags', limit: 30, windowS: 3_600 };

/** A hidden or withdrawn report exists only for its author and for moderators. */
export async function getVisibleReport(database: Queryable, id: string, viewer: User): Promise<ReportDetail> {
  const report = await findReport(database, id, viewer.id);
  const isPublic = report?.status !== 'hidden' && !report?.isWithdrawn;
  if (report && (isPublic || report.authorId === viewer.id || viewer.role === 'moderator')) return report;
  throw new ApiError('NOT_FOUND', `No report has the ID ${id}`);
}

export async function getOwnReport(database: Queryable, id: string, user: User): Promise<ReportDetail> {
  const report = await getVisibleReport(database, id, user);
  if (report.authorId !== user.id) throw new ApiError('FORBIDDEN', `Only its author can change report ${id}`);
  return report;
}

async function resolveStructureId(transaction: Queryable, report: NewReport): Promise<string | null> {
  const { structureId, location, measurements } = report;
  if (structureId) {
    const structure = await findReportedStructure(transaction, structureId);
    if (!structure) throw new ApiError('INVALID_INPUT', `structureId: No structure has the ID ${structureId}`);
    if (!structure.isRetired) return structure.id;
  }
  if (measurements.length === 0) return null;

  const candidates = structureId === null ? [] : await listStructureCandidates(transaction, location.coordinates);
  return (
    selectMeasuredStructure(candidates, measurements)?.id ??
    insertCommunityStructure(transaction, location.coordinates, getCommunitySubtype(measurements))
  );
}

/** Idempotent: a repeated ID returns the stored report unchanged, and does not count against the rate limit. */
export function createReport(database: Database, author: User, report: NewReport): Promise<ReportDetail> {
  return runTransaction(database, async (transaction) => {
    await lockReportId(transaction, report.id);
    const storedReport = await findReport(transaction, report.id, author.id);
    if (storedReport?.authorId === author.id) return storedReport;
    if (storedReport) throw new ApiError('ID_CONFLICT', `Report ${report.id} belongs to another account`);

    await enforceThrottle(transaction, REPORT_THROTTLE, author.id);
    // A phone's clock can be ahead, which must not lengthen the report's life.
    const createdAt = new Date(
      Math.min(Date.now(), report.createdAt ? Date.parse(report.createdAt) : Infinity),
    ).toISOString();
    await insertReport(transaction, {
      ...report,
      authorId: author.id,
      structureId: await resolveStructureId(transaction, report),
      createdAt,
      expiresAt: computeExpiry(report.type, createdAt),
    });
    return getVisibleReport(transaction, report.id, author);
  });
}

export function voteOnReport(database: Database, voter: User, id: string, vote: Vote): Promise<ReportDetail> {
  return runTransaction(database, async (transaction) => {
    await lockReport(transaction, id);
    const report = await getVisibleReport(transaction, id, voter);
    if (report.viewerVote === vote) return report;
    if (report.status !== 'active') throw new ApiError('REPORT_INACTIVE', `Report ${id} is ${report.status}`);

    await enforceThrottle(transaction, VOTE_THROTTLE, voter.id);
    const previousVote = await findVote(transaction, id, voter.id);
    await upsertVote(transaction, id, voter.id, vote);
    await updateVoteOutcome(transaction, id, applyVote(report, previousVote, vote, Date.now()));
    return getVisibleReport(transaction, id, voter);
  });
}

/** Ends the report and its measurements, and deletes its text. */
export async function withdrawReport(database: Database, user: User, id: string): Promise<void> {
  await getOwnReport(database, id, user);
  await markReportWithdrawn(database, id);
}

export async function flagReport(database: Database, user: User, id: string, reason: FlagReason): Promise<void> {
  await getVisibleReport(database, id, user);
  await enforceThrottle(database, FLAG_THROTTLE, user.id);
  await upsertFlag(database, id, user.id, reason);
}
