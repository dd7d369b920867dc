import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { Report } from '@gabarit/core/schemas/report';
import { createStore } from 'zustand';
import type { ReadonlyStore } from '../../stores/persistedStore';

type ReportsById = ReadonlyMap<string, Report>;

interface Freshness {
  /** The phone is missing changes to the watched areas. */
  isFrozen: boolean;
  lastUpdatedAtMs: number | null;
}

interface ReportState extends Freshness {
  reportsById: ReportsById;
}

/** The active reports that the phone knows. Responses and events can arrive in any order: the higher revision wins. */
export interface ReportStore extends ReadonlyStore<ReportState> {
  /** Adds or replaces each active report, and removes each inactive one. */
  putReports(reports: Report[]): void;
  removeReports(reports: Pick<Report, 'id' | 'revision'>[]): void;
  setFreshness(freshness: Partial<Freshness>): void;
}

export function listReportsInBox(reports: Iterable<Report>, box: BoundingBox): Report[] {
  return [...reports].filter((report) => containsPosition(box, report.location.coordinates));
}

export function createReportStore(): ReportStore {
  const { setState, ...store } = createStore<ReportState>(() => ({
    reportsById: new Map(),
    isFrozen: false,
    lastUpdatedAtMs: null,
  }));
  const latestRevisions = new Map<string, number>();

  function applyChanges(changes: { id: string; revision: number; report: Report | null }[]): void {
    if (changes.length === 0) return;
    const reportsById = new Map(store.getState().reportsById);
    for (const { id, revision, report } of changes) {
      if (revision < (latestRevisions.get(id) ?? 0)) continue;
      latestRevisions.set(id, revision);
      if (report?.status === 'active') reportsById.set(id, report);
      else reportsById.delete(id);
    }
    setState({ reportsById });
  }

  return {
    ...store,
    putReports: (reports) =>
      applyChanges(reports.map((report) => ({ id: report.id, revision: report.revision, report }))),
    removeReports: (reports) => applyChanges(reports.map(({ id, revision }) => ({ id, revision, report: null }))),
    setFreshness: (freshness) => setState(freshness),
  };
}
