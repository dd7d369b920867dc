import type { DeviceContext } from '../accountContext';
import { createSerialExecutor } from '../storage/serialExecutor';
import type { LocalNotification } from '../../platform/notifications';
import { logFailure } from '../logFailure';
import type { TripSnapshot } from './tripSnapshot';

const STATUS_ID = 'guidanceStatus';
const INTERRUPTION_ID = 'guidanceInterruption';

const INTERRUPTION_DELAY_S = 45;
const POSTPONEMENT_INTERVAL_MS = 10_000;

/** Covers the distance driven between two postponements. */
const TUNNEL_LOOKAHEAD_M = 300;
const MIN_TUNNEL_SPEED_MPS = 7;

function getTunnelDurationS({ route, state: { distanceAlongM } }: TripSnapshot): number {
  const tunnel = route.tunnels.find(
    ({ startM, endM }) => startM - TUNNEL_LOOKAHEAD_M <= distanceAlongM && distanceAlongM <= endM,
  );
  return tunnel ? Math.round((tunnel.endM - distanceAlongM) / MIN_TUNNEL_SPEED_MPS) : 0;
}

/** The lock screen's view of a trip. */
export class TripNotifications {
  private readonly runSerially = createSerialExecutor();
  private postponedAtMs = -Infinity;

  constructor(private readonly context: DeviceContext) {}

  showStatus(routeName: string, body: string): void {
    this.showNotification({ id: STATUS_ID, kind: 'status', title: routeName, body });
  }

  hideStatus(): void {
    this.cancelNotification(STATUS_ID);
  }

  /** A watchdog held by the system: it fires unless fixes keep postponing it, even if the app has been killed. */
  postponeInterruption(snapshot: TripSnapshot): void {
    const timestampMs = snapshot.state.lastFix?.timestampMs ?? 0;
    if (Math.abs(timestampMs - this.postponedAtMs) < POSTPONEMENT_INTERVAL_MS) return;
    this.postponedAtMs = timestampMs;
    const body = this.context.i18n.t('guidance.notifications.noPosition');
    this.showInterruption(body, INTERRUPTION_DELAY_S + getTunnelDurationS(snapshot));
  }

  showInterruption(body: string, delayS?: number): void {
    const title = this.context.i18n.t('guidance.notifications.interrupted');
    this.showNotification({ id: INTERRUPTION_ID, kind: 'alert', title, body, delayS });
  }

  cancelAll(): void {
    this.postponedAtMs = -Infinity;
    this.cancelNotification(STATUS_ID);
    this.cancelNotification(INTERRUPTION_ID);
  }

  private showNotification(notification: LocalNotification): void {
    const { notifications } = this.context.platform;
    void logFailure(
      'Showing a notification',
      this.runSerially(() => notifications.showNotification(notification)),
    );
  }

  private cancelNotification(id: string): void {
    const { notifications } = this.context.platform;
    void logFailure(
      'Cancelling a notification',
      this.runSerially(() => notifications.cancelNotification(id)),
    );
  }
}
