import { findRoutePointer, type Detour } from '@gabarit/core/guidance/detour';
import {
  isAnnouncement,
  isRedAlert,
  type Announcement,
  type GuidanceEvent,
  type StatusEvent,
} from '@gabarit/core/guidance/guidanceEvent';
import type { AccountContext } from '../accountContext';
import { getFormatter } from '../i18n/formatter';
import { SpeechQueue, type Prompt, type PromptPriority } from './SpeechQueue';
import type { TripNotifications } from './TripNotifications';
import type { TripSnapshot } from './tripSnapshot';
import {
  describeAnnouncement,
  describeDetour,
  describeRoutePointer,
  describeStatusEvent,
} from './wording/eventWording';
import { joinParts, type Wording } from './wording/spokenQuantities';

function getPriority(announcement: Announcement): PromptPriority {
  switch (announcement.type) {
    case 'structureAlert':
      if (!isRedAlert(announcement)) return 'structure';
      return announcement.stage === 'repeat' ? 'redRepeat' : 'redAlert';
    case 'lastJunctionWarning':
      return 'warning';
    case 'maneuverPrompt':
      return announcement.stage === 'execute' ? 'turn' : 'notice';
    default:
      return 'notice';
  }
}

/** Turns a trip's events into speech, vibration and the text on the lock screen. */
export class TripAnnouncer {
  private readonly queue: SpeechQueue;
  private hasAnnouncedNoDetour = false;

  constructor(
    private readonly context: AccountContext,
    private readonly notifications: TripNotifications,
    private readonly getSnapshot: () => TripSnapshot,
  ) {
    this.queue = new SpeechQueue(context.platform.speech, () => context.settings.getState().language);
  }

  announceEvents(events: GuidanceEvent[]): void {
    if (
      events.some((event) => isRedAlert(event) || event.type === 'offRoute' || event.type === 'lastJunctionWarning')
    ) {
      this.context.platform.deviceControls.vibrateAlert();
    }
    this.deliverPrompts(
      events
        .filter((event) => event.type !== 'structurePassed')
        .map((event) =>
          isAnnouncement(event) ? this.createAnnouncementPrompt(event) : this.createStatusPrompt(event),
        ),
    );
  }

  announceText(priority: PromptPriority, text: string): void {
    this.deliverPrompts([{ priority, getText: () => text }]);
  }

  announceDetour(detour: Detour): void {
    const getText = (): string | null =>
      this.getSnapshot().detour === detour ? describeDetour(detour, this.getWording()) : null;
    this.deliverPrompts([{ priority: 'warning', getText }]);
  }

  /** Spoken once per deviation, however many requests fail. */
  announceNoDetour(): void {
    if (!this.hasAnnouncedNoDetour) this.announceText('warning', this.describeNoDetour('voice.noDetour'));
    this.hasAnnouncedNoDetour = true;
  }

  stopSpeaking(): void {
    this.queue.clearPrompts();
  }

  private getWording(): Wording {
    const { i18n, settings } = this.context;
    return { t: i18n.t, formatter: getFormatter(settings.getState().language) };
  }

  private describeNoDetour(reasonKey: 'voice.noDetour' | 'voice.noNetwork'): string {
    const { plannedRoute, detour, state } = this.getSnapshot();
    const pointer = findRoutePointer(plannedRoute, detour, state);
    return joinParts(
      [this.context.i18n.t(reasonKey), pointer && describeRoutePointer(pointer, this.getWording())],
      ' ',
    );
  }

  private createAnnouncementPrompt(announcement: Announcement): Prompt {
    const announcedGeometryId = this.getSnapshot().geometryId;
    return {
      priority: getPriority(announcement),
      getText: () => {
        const { geometryId, state } = this.getSnapshot();
        const isCurrent =
          geometryId === announcedGeometryId &&
          state.status === 'onRoute' &&
          state.distanceAlongM <= announcement.expiryDistanceAlongM;
        return isCurrent ? describeAnnouncement(announcement, state.distanceAlongM, this.getWording()) : null;
      },
    };
  }

  /** A change of status never goes stale: a driver who left the itinerary hears of it, even once back on it. */
  private createStatusPrompt(event: StatusEvent): Prompt {
    const isOffline = event.type === 'offRoute' && !this.context.connection.getState().canSend;
    if (event.type === 'offRoute') this.hasAnnouncedNoDetour = isOffline;
    const text = joinParts(
      [describeStatusEvent(event, this.getWording()), isOffline && this.describeNoDetour('voice.noNetwork')],
      ' ',
    );
    return { priority: 'warning', getText: () => text };
  }

  private deliverPrompts(prompts: Prompt[]): void {
    const { platform, settings } = this.context;
    if (prompts.length > 0 && !platform.deviceStatus.getState().isForeground) {
      const text = joinParts(
        prompts.map((prompt) => prompt.getText()),
        ' ',
      );
      if (text) this.notifications.showStatus(this.getSnapshot().trip.routeName, text);
    }
    if (settings.getState().isVoiceEnabled) this.queue.enqueuePrompts(prompts);
  }
}
