import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import type { MeasuredLine } from '@gabarit/core/geometry/measuredLine';
import { getRouteAheadBox } from '@gabarit/core/reports/watchedArea';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { Report } from '@gabarit/core/schemas/report';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReportFeed } from './ReportFeed';
import type { ReportStore } from './reportStore';

export interface RouteWatch {
  /** Call it on every location fix: in the background, it is what reconnects the socket. */
  updateProgress(line: MeasuredLine, distanceAlongM: number): void;
  stopWatching(): void;
}

/**
 * Calls `listener` whenever the active reports around the route ahead change. A report of `plannedReports` stays in the
 * list until the API has answered for its position without it.
 */
export function watchRouteAhead(
  feed: ReportFeed,
  store: ReportStore,
  plannedReports: Report[],
  listener: (reports: Report[]) => void,
): RouteWatch {
  const plannedIds = new Set(plannedReports.map(({ id }) => id));
  // A route that passes a report twice lists it twice.
  let unverifiedReports = [...new Map(plannedReports.map((report) => [report.id, report])).values()];
  let publishedReports = unverifiedReports;
  let box: BoundingBox | null = null;

  function publishReports(): void {
    const currentBox = box;
    if (!currentBox) return;
    const { reportsById } = store.getState();
    const reports = [
      ...unverifiedReports.filter(({ id }) => !reportsById.has(id)),
      ...[...reportsById.values()].filter(
        ({ id, location }) => plannedIds.has(id) || containsPosition(currentBox, location.coordinates),
      ),
    ];
    if (shallow(reports, publishedReports)) return;
    publishedReports = reports;
    listener(reports);
  }

  const unsubscribe = store.subscribe(({ reportsById }, previousState) => {
    if (reportsById !== previousState.reportsById) publishReports();
  });
  const areaWatch = feed.watchArea((fetchedBox) => {
    unverifiedReports = unverifiedReports.filter(({ location }) => !containsPosition(fetchedBox, location.coordinates));
    publishReports();
  });

  return {
    updateProgress(line, distanceAlongM) {
      const previousBox = box;
      box = getRouteAheadBox(line, distanceAlongM);
      areaWatch.updateArea(box);
      if (!shallow(box, previousBox)) publishReports();
    },
    stopWatching() {
      box = null;
      unsubscribe();
      areaWatch.stopWatching();
    },
  };
}
