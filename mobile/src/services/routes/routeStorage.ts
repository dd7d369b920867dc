import { createStore } from 'zustand';
import type { ReadonlyStore } from '../../stores/persistedStore';
import { logFailure } from '../logFailure';
import type { AccountStorage } from '../storage/accountStorage';
import { encodeStoredValue } from '../storage/storedFormat';
import { readStoredCollection, readStoredFile } from '../storage/storedValues';
import {
  localRouteSchema,
  ROUTE_FORMAT,
  summarizeRoute,
  SUMMARY_FORMAT,
  type RouteSummary,
  type StoredRoute,
} from './storedRoute';

const SUMMARY_KEY_PREFIX = 'routeSummaries/';

/** The map is updated in place, so that a save never copies it. Subscribe to the whole state, which is replaced. */
export type RouteSummaryStore = ReadonlyStore<{ summariesById: ReadonlyMap<string, RouteSummary> }>;

/** One file and one small summary key per route: the cost of a save is independent of the number of routes. */
export interface RouteStorage {
  summaries: RouteSummaryStore;
  /** Also corrects the route's summary. A route whose file is missing or damaged is unlisted, and so pulled again. */
  readRoute(routeId: string): Promise<StoredRoute | null>;
  writeRoute(storedRoute: StoredRoute): Promise<void>;
}

function getFilePath(routeId: string): string {
  return `routes/${routeId}.json`;
}

/** `unsentRouteIds` are the routes with a queued save. No pull can list one that a crash left without a summary. */
export async function loadRouteStorage(
  { keyValues, documentFiles }: Pick<AccountStorage, 'keyValues' | 'documentFiles'>,
  unsentRouteIds: string[] = [],
): Promise<RouteStorage> {
  const { values, damagedIds } = await readStoredCollection(keyValues, SUMMARY_KEY_PREFIX, SUMMARY_FORMAT);
  const summariesById = new Map(values.map((summary) => [summary.id, summary]));
  const { setState, ...summaries } = createStore(() => ({ summariesById }));

  async function writeFile({ route, check, changeSet, isDeleted }: StoredRoute): Promise<void> {
    if (isDeleted && !changeSet) return documentFiles.deleteFile(getFilePath(route.id));
    // An invalid edit must fail here, and not replace a readable file with an unreadable one.
    const validRoute = localRouteSchema.parse(route);
    const text = encodeStoredValue(ROUTE_FORMAT, { route: validRoute, check, changeSet, isDeleted });
    await documentFiles.writeText(getFilePath(route.id), text);
  }

  async function writeSummary(summary: RouteSummary): Promise<void> {
    await keyValues.setItem(SUMMARY_KEY_PREFIX + summary.id, encodeStoredValue(SUMMARY_FORMAT, summary));
    setState({ summariesById: summariesById.set(summary.id, summary) });
  }

  async function deleteSummary(routeId: string): Promise<void> {
    await keyValues.removeItem(SUMMARY_KEY_PREFIX + routeId);
    summariesById.delete(routeId);
    setState({ summariesById });
  }

  async function repairSummary(routeId: string, storedRoute: StoredRoute | null): Promise<void> {
    const summary = storedRoute && !storedRoute.isDeleted ? summarizeRoute(storedRoute) : undefined;
    if (JSON.stringify(summary) === JSON.stringify(summariesById.get(routeId))) return;
    await (summary ? writeSummary(summary) : deleteSummary(routeId));
  }

  async function readRoute(routeId: string): Promise<StoredRoute | null> {
    const storedRoute = await readStoredFile(documentFiles, getFilePath(routeId), ROUTE_FORMAT);
    await logFailure('Repairing a route summary', repairSummary(routeId, storedRoute));
    return storedRoute;
  }

  for (const routeId of [...damagedIds, ...unsentRouteIds]) {
    if (!summariesById.has(routeId)) await logFailure('Reading an unlisted route', readRoute(routeId));
  }

  return {
    summaries,
    readRoute,
    async writeRoute(storedRoute) {
      // In this order, a crash never leaves a listed route without its file.
      if (storedRoute.isDeleted) await deleteSummary(storedRoute.route.id);
      await writeFile(storedRoute);
      if (!storedRoute.isDeleted) await writeSummary(summarizeRoute(storedRoute));
    },
  };
}
