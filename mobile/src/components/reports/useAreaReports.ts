import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useServices';
import { overlayOperations, type DisplayedReport } from '../../services/reports/reportOperations';
import { listReportsInBox } from '../../services/reports/reportStore';

/** Keeps the reports of `box` current while the app is in the foreground. */
export function useAreaWatch(box: BoundingBox | null): void {
  const { reports, platform } = useAccount();
  const isForeground = useStore(platform.deviceStatus, (status) => status.isForeground);
  const watch = useMemo(() => reports.watchArea(), [reports]);

  useEffect(() => {
    if (box && isForeground) watch.updateArea(box);
    else watch.stopWatching();
  }, [watch, box, isForeground]);
  useEffect(() => watch.stopWatching, [watch]);
}

/** The live reports in `box`, with the user's queued ones. */
export function useAreaReports(box: BoundingBox | null): DisplayedReport[] {
  const { reports, pendingOps, session } = useAccount();
  const reportsById = useStore(reports.store, (state) => state.reportsById);
  const operations = useStore(pendingOps.store, (state) => state.operations);
  const user = useStore(session, (state) => state.user);
  useAreaWatch(box);

  return useMemo(
    () => (box ? listReportsInBox(overlayOperations([...reportsById.values()], operations, user), box) : []),
    [box, reportsById, operations, user],
  );
}
