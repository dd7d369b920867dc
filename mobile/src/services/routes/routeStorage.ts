import { createStore } from 'zustand';
import type { ReadonlyStore } from '../../stores/persistedStore';
import type { AccountStorage } from '../storage/accountStorage';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedFormat';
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
  readRoute(routeId: string): Promise<StoredRoute | null>;
  writeRoute(storedRoute: StoredRoute): Promise<void>;
}

function getFilePath(routeId: string): string {
  return `routes/${routeId}.json`;
}

export async function loadRouteStorage({
  keyValues,
  documentFiles,
}: Pick<AccountStorage, 'keyValues' | 'documentFiles'>): Promise<RouteStorage> {
  const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(SUMMARY_KEY_PREFIX));
  const texts = await Promise.all(keys.map(keyValues.getItem));
  const storedSummaries = texts.filter((text) => text !== null).map((text) => decodeStoredValue(SUMMARY_FORMAT, text));
  const summariesById = new Map(storedSummaries.map((summary) => [summary.id, summary]));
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

  return {
    summaries,
    async readRoute(routeId) {
      const text = await documentFiles.readText(getFilePath(routeId));
      return text === null ? null : decodeStoredValue(ROUTE_FORMAT, text);
    },
    async writeRoute(storedRoute) {
      // In this order, a crash never leaves a listed route without its file.
      if (storedRoute.isDeleted) await deleteSummary(storedRoute.route.id);
      await writeFile(storedRoute);
      if (!storedRoute.isDeleted) await writeSummary(summarizeRoute(storedRoute));
    },
  };
}
