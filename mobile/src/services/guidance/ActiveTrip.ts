import { silenceTarget } from '@gabarit/core/guidance/announceCues';
import { shouldRequestReroute } from '@gabarit/core/guidance/rejoin';
import type { LocationFix } from '@gabarit/core/schemas/locationFix';
import { createStore, type StoreApi } from 'zustand';
import type { Settings } from '../../stores/settingsStore';
import type { AccountContext } from '../accountContext';
import type { ReportService } from '../reports/reportService';
import { fetchDetour } from './fetchDetour';
import { createLocationFeed, type LocationAccess, type LocationFeed } from './locationFeed';
import { logFailure } from '../logFailure';
import { TripAnnouncer } from './TripAnnouncer';
import { TripNotifications } from './TripNotifications';
import {
  applyAlertDistances,
  applyDetour,
  applyFixes,
  applyReports,
  createSnapshot,
  type TripSnapshot,
  type TripUpdate,
} from './tripSnapshot';
import type { StoredTrip, TripStorage } from './tripStorage';

/** Progress is also stored after every event, so that a restart repeats no alert. */
const SAVE_INTERVAL_MS = 10_000;

export interface ActiveTripState {
  snapshot: TripSnapshot;
  locationAccess: LocationAccess;
  detourRequest: 'idle' | 'pending' | 'failed';
}

/** Runs one trip outside React: feeds fixes to the engine, announces its events and stores its state. */
export class ActiveTrip {
  readonly store: StoreApi<ActiveTripState>;
  private readonly notifications: TripNotifications;
  private readonly announcer: TripAnnouncer;
  private readonly locationFeed: LocationFeed;
  private readonly reportWatch: ReturnType<ReportService['watchRouteAhead']>;
  private readonly unsubscribers: (() => void)[];
  private savedAtMs = 0;
  private detourRequestedAtMs: number | null = null;
  private isStopped = false;

  constructor(
    private readonly context: AccountContext,
    reports: ReportService,
    private readonly storage: TripStorage,
    storedTrip: StoredTrip,
  ) {
    const snapshot = createSnapshot(storedTrip, context.settings.getState());
    this.store = createStore<ActiveTripState>(() => ({
      snapshot,
      locationAccess: 'background',
      detourRequest: 'idle',
    }));
    this.notifications = new TripNotifications(context);
    this.announcer = new TripAnnouncer(context, this.notifications, () => this.getSnapshot());
    this.locationFeed = createLocationFeed(context, (fix) => {
      if (context.platform.deviceStatus.getState().isForeground) void this.handleFixes([fix]);
    });
    this.reportWatch = reports.watchRouteAhead(storedTrip.reports, (nearbyReports) => {
      void this.commitUpdate(applyReports(this.getSnapshot(), nearbyReports));
    });
    this.unsubscribers = [
      context.settings.subscribe((settings) => this.handleSettings(settings)),
      context.platform.deviceStatus.subscribe(({ isForeground }, previousStatus) => {
        if (isForeground && !previousStatus.isForeground) void this.resumeTracking();
        if (!isForeground && previousStatus.isForeground) this.handleBackground();
      }),
    ];
  }

  getSnapshot(): TripSnapshot {
    return this.store.getState().snapshot;
  }

  async startTracking(): Promise<void> {
    this.announcer.announceText('notice', this.context.i18n.t('voice.started'));
    await this.resumeTracking();
  }

  /** After a launch in the background, the system is already delivering fixes, and Android refuses a new start. */
  async resumeTracking(): Promise<void> {
    const snapshot = this.getSnapshot();
    if (snapshot.state.status === 'arrived') return this.stopTracking();
    this.reportWatch.updateProgress(snapshot.route.line, snapshot.state.distanceAlongM);
    this.notifications.postponeInterruption(snapshot);
    if (!this.context.platform.deviceStatus.getState().isForeground) return;
    this.notifications.hideStatus();
    this.store.setState({ locationAccess: await this.locationFeed.startFeed() });
  }

  async handleFixes(fixes: LocationFix[]): Promise<void> {
    if (this.isStopped) return;
    const saving = this.commitUpdate(applyFixes(this.getSnapshot(), fixes));
    const snapshot = this.getSnapshot();
    const { route, state } = snapshot;
    this.notifications.postponeInterruption(snapshot);
    this.reportWatch.updateProgress(route.line, state.distanceAlongM);
    if (this.context.connection.getState().canSend && shouldRequestReroute(state, this.detourRequestedAtMs)) {
      void this.requestDetour();
    }
    if (state.status === 'arrived') await this.stopTracking();
    await saving;
  }

  async requestDetour(): Promise<void> {
    const { snapshot, detourRequest } = this.store.getState();
    const { lastFix } = snapshot.state;
    if (!lastFix || detourRequest === 'pending') return;
    this.detourRequestedAtMs = lastFix.timestampMs;
    this.store.setState({ detourRequest: 'pending' });

    const detour = await fetchDetour(this.context.api, snapshot, lastFix);
    const isStillNeeded = !this.isStopped && this.getSnapshot().state.status === 'offRoute';
    this.store.setState({ detourRequest: isStillNeeded && !detour ? 'failed' : 'idle' });
    if (!isStillNeeded) return;
    if (!detour) return this.announcer.announceNoDetour();
    void this.commitUpdate({ snapshot: applyDetour(this.getSnapshot(), detour), events: [] });
    this.announcer.announceDetour(detour);
  }

  silenceAlert(targetKey: string): void {
    const snapshot = this.getSnapshot();
    this.store.setState({ snapshot: { ...snapshot, state: silenceTarget(snapshot.state, targetKey) } });
  }

  async stopTrip(): Promise<void> {
    this.announcer.stopSpeaking();
    await this.stopTracking();
  }

  private async stopTracking(): Promise<void> {
    if (this.isStopped) return;
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.reportWatch.stopWatching();
    this.notifications.cancelAll();
    await logFailure('Stopping location updates', this.locationFeed.stopFeed());
  }

  private async commitUpdate({ snapshot, events }: TripUpdate): Promise<void> {
    const previous = this.store.getState();
    const hasNewDeviation = previous.detourRequest === 'failed' && events.some(({ type }) => type === 'offRoute');
    this.store.setState({ snapshot, detourRequest: hasNewDeviation ? 'idle' : previous.detourRequest });
    this.announcer.announceEvents(events);

    const timestampMs = snapshot.state.lastFix?.timestampMs ?? 0;
    const hasChanged = events.length > 0 || snapshot.route !== previous.snapshot.route;
    if (!hasChanged && Math.abs(timestampMs - this.savedAtMs) < SAVE_INTERVAL_MS) return;
    this.savedAtMs = timestampMs;
    await logFailure('Storing the trip', this.storage.saveTrip(snapshot));
  }

  private handleSettings(settings: Settings): void {
    if (!settings.isVoiceEnabled) this.announcer.stopSpeaking();
    const { farAlertDistanceM, nearAlertDistanceM } = this.getSnapshot().route.alertDistances;
    if (settings.farAlertDistanceM !== farAlertDistanceM || settings.nearAlertDistanceM !== nearAlertDistanceM) {
      this.store.setState({ snapshot: applyAlertDistances(this.getSnapshot(), settings) });
    }
  }

  private handleBackground(): void {
    const { t } = this.context.i18n;
    if (this.store.getState().locationAccess === 'background') {
      this.notifications.showStatus(this.getSnapshot().trip.routeName, t('guidance.notifications.active'));
    } else {
      this.announcer.announceText('warning', t('voice.paused'));
      this.notifications.showInterruption(t('voice.paused'));
    }
  }
}
