import type { Trip } from '@gabarit/core/guidance/trip';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import { createStore } from 'zustand';
import type { ReadonlyStore } from '../../stores/persistedStore';
import type { AccountContext } from '../accountContext';
import { logFailure } from '../logFailure';
import type { ReportService } from '../reports/reportService';
import { createSerialExecutor } from '../storage/serialExecutor';
import { ActiveTrip } from './ActiveTrip';
import { enqueuePassages, registerPassageUpload } from './passageUpload';
import { createStoredTrip, createTripStorage, type StoredTrip } from './tripStorage';

export interface GuidanceService {
  store: ReadonlyStore<{ activeTrip: ActiveTrip | null }>;
  hasActiveTrip(): boolean;
  /** Rejects if the trip cannot be stored, since it could then not resume after a restart. */
  startTrip(trip: Trip): Promise<void>;
  handleFixes(fixes: LocationFix[]): Promise<void>;
  /** If queueing the passages fails, the trip stays active and keeps them. */
  endTrip(options: { shouldLogPassages: boolean }): Promise<void>;
}

export async function createGuidanceService(context: AccountContext, reports: ReportService): Promise<GuidanceService> {
  const storage = createTripStorage(context.storage.documentFiles);
  const store = createStore<{ activeTrip: ActiveTrip | null }>(() => ({ activeTrip: null }));

  function activateTrip(storedTrip: StoredTrip): ActiveTrip {
    const activeTrip = new ActiveTrip(context, reports, storage, storedTrip);
    store.setState({ activeTrip });
    return activeTrip;
  }

  async function resumeStoredTrip(): Promise<void> {
    const storedTrip = await storage.loadTrip();
    if (storedTrip) void activateTrip(storedTrip).resumeTracking();
  }

  async function startTrip(trip: Trip): Promise<void> {
    if (store.getState().activeTrip) throw new Error('Cannot start a trip while another is active');
    const storedTrip = createStoredTrip(trip);
    await storage.saveTrip(storedTrip);
    if (!context.closeSignal.aborted) await activateTrip(storedTrip).startTracking();
  }

  async function endTrip(shouldLogPassages: boolean): Promise<void> {
    const { activeTrip } = store.getState();
    if (!activeTrip) return;
    const { trip, passages } = activeTrip.getSnapshot();
    if (shouldLogPassages) await enqueuePassages(context, trip.routeName, passages);
    await activeTrip.stopTrip();
    await storage.deleteTrip();
    store.setState({ activeTrip: null });
  }

  registerPassageUpload(context);
  context.closeSignal.addEventListener('abort', () => void store.getState().activeTrip?.stopTrip());
  // A trip is a copy of a route and can be started again, so an unreadable one must not block the whole app.
  await logFailure('Resuming the stored trip', resumeStoredTrip());

  // One at a time, so that a double tap cannot leave a second trip running that nothing stops.
  const runSerially = createSerialExecutor();
  return {
    store,
    hasActiveTrip: () => store.getState().activeTrip !== null,
    startTrip: (trip) => runSerially(() => startTrip(trip)),
    async handleFixes(fixes) {
      await store.getState().activeTrip?.handleFixes(fixes);
    },
    endTrip: ({ shouldLogPassages }) => runSerially(() => endTrip(shouldLogPassages)),
  };
}
