// Keeps the report store current for the watched areas. Invariant: an area is synchronized only by a request sent after
// the server confirmed its subscription, so every change is either in that response or in a later event.
import { addAreaMargin, containsBox } from '@gabarit/core/reports/watchedArea';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import { MAX_SUBSCRIBED_BOX_COUNT, type ReportEvent } from '@gabarit/core/schemas/live';
import type { ReportList } from '@gabarit/core/schemas/report';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountContext } from '../accountContext';
import { LiveConnection } from './LiveConnection';
import { listReportsInBox, type ReportStore } from './reportStore';

export interface AreaWatch {
  /** Cheap when `box` is already covered. Each call also reconnects the socket if that is due. */
  updateArea(box: BoundingBox): void;
  stopWatching(): void;
}

interface Area {
  requestedBox: BoundingBox;
  box: BoundingBox;
  isTruncated: boolean;
  /** Null until a request has been sent under the current connection, and again after it fails. */
  synchronization: { isComplete: boolean } | null;
  onFetched?(box: BoundingBox): void;
}

export class ReportFeed {
  private readonly areas = new Map<AreaWatch, Area>();
  private readonly connection: LiveConnection;

  constructor(
    private readonly context: AccountContext,
    private readonly store: ReportStore,
  ) {
    this.connection = new LiveConnection(context, {
      onSubscriptionConfirmed: () => this.synchronizeAreas(),
      onEvent: (event) => this.applyEvent(event),
      onDisconnected: () => this.freezeAreas(),
    });
  }

  /** `onFetched` is called each time the store has received the reports of a whole box. */
  watchArea(onFetched?: Area['onFetched']): AreaWatch {
    const watch: AreaWatch = {
      updateArea: (requestedBox) => {
        if (this.isCovered(watch, requestedBox)) return this.connection.checkConnection();
        const box = addAreaMargin(requestedBox);
        const area: Area = { requestedBox, box, isTruncated: false, synchronization: null, onFetched };
        this.areas.set(watch, area);
        this.updateSubscription();
        // A network that blocks WebSockets must still show markers.
        if (!this.connection.isConnected && this.context.connection.getState().canSend) void this.fetchArea(area);
      },
      stopWatching: () => {
        if (this.areas.delete(watch)) this.updateSubscription();
      },
    };
    return watch;
  }

  private isCovered(watch: AreaWatch, box: BoundingBox): boolean {
    const area = this.areas.get(watch);
    return area !== undefined && (shallow(area.requestedBox, box) || (!area.isTruncated && containsBox(area.box, box)));
  }

  private updateSubscription(): void {
    this.connection.setBoxes([...this.areas.values()].slice(0, MAX_SUBSCRIBED_BOX_COUNT).map(({ box }) => box));
  }

  private freezeAreas(): void {
    for (const area of this.areas.values()) area.synchronization = null;
    if (this.areas.size > 0) this.store.setFreshness({ isFrozen: true });
  }

  private synchronizeAreas(): void {
    for (const area of this.areas.values()) if (!area.synchronization) void this.synchronizeArea(area);
    this.updateFreshness();
  }

  /** The next heartbeat repeats a failed request. */
  private async synchronizeArea(area: Area): Promise<void> {
    const synchronization = { isComplete: false };
    area.synchronization = synchronization;
    synchronization.isComplete = await this.fetchArea(area);
    if (!synchronization.isComplete && area.synchronization === synchronization) {
      area.synchronization = null;
      this.store.setFreshness({ isFrozen: true });
    }
    this.updateFreshness();
  }

  private updateFreshness(): void {
    const isSynchronized = [...this.areas.values()].every(({ synchronization }) => synchronization?.isComplete);
    if (isSynchronized && this.connection.isConnected) {
      this.store.setFreshness({ isFrozen: false, lastUpdatedAtMs: Date.now() });
    }
  }

  /** Resolves to whether the request succeeded. */
  private async fetchArea(area: Area): Promise<boolean> {
    // A report that an event adds during the request can be missing from the response, and must stay.
    const previousReports = listReportsInBox(this.store.getState().reportsById.values(), area.box);
    const params = { bbox: area.box.map((degrees) => degrees.toFixed(6)).join(',') };
    const list = await this.context.api.get<ReportList>('/reports', { params }).catch(() => null);
    if (!list) return false;

    area.isTruncated = list.isTruncated;
    this.store.setFreshness({ lastUpdatedAtMs: Date.now() });
    this.store.putReports(list.reports);
    if (!list.isTruncated) {
      const activeIds = new Set(list.reports.map(({ id }) => id));
      this.store.removeReports(previousReports.filter(({ id }) => !activeIds.has(id)));
      area.onFetched?.(area.box);
    }
    return true;
  }

  private applyEvent(event: ReportEvent): void {
    const isRemoval = event.type === 'report.removed';
    const report = isRemoval ? this.store.getState().reportsById.get(event.reportId) : event.report;
    if (isRemoval) this.store.removeReports([{ id: event.reportId, revision: event.revision }]);
    else this.store.putReports([event.report]);
    // A structure's pin and detail show its measurements and reports.
    if (report?.structureId && event.type !== 'report.updated') {
      void this.context.queryClient.invalidateQueries({ queryKey: ['structures'] });
    }
  }
}
