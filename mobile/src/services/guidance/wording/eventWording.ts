import type { Detour, RoutePointer } from '@gabarit/core/guidance/detour';
import type { Announcement, StatusEvent } from '@gabarit/core/guidance/guidanceEvent';
import { describeManeuverPrompt } from './maneuverWording';
import { describeAhead, describeDistance, joinParts, toInlineLabel, type Wording } from './spokenQuantities';
import { describeLimits, describeStructureAlert } from './structureWording';

/** Less than this is the length of a lay-by or a service area. */
const MIN_SPOKEN_SKIPPED_DISTANCE_M = 1_000;

export function describeAnnouncement(announcement: Announcement, progressM: number, wording: Wording): string {
  const { t } = wording;
  const distanceM = announcement.distanceAlongM - progressM;
  switch (announcement.type) {
    case 'structureAlert':
      return describeStructureAlert(announcement, progressM, wording);
    case 'maneuverPrompt':
      return describeManeuverPrompt(announcement, distanceM, wording);
    case 'lastJunctionWarning': {
      const limits = describeLimits(announcement.structure, wording);
      return describeAhead(t('voice.lastJunction', { limits }), distanceM, wording);
    }
    case 'reportAlert': {
      const reportType = toInlineLabel(t(`common.reportTypes.${announcement.report.type}`), wording);
      return describeAhead(
        t(announcement.isNew ? 'voice.newReport' : 'voice.report', { reportType }),
        distanceM,
        wording,
      );
    }
    case 'roadWarning':
      return describeAhead(t(`voice.warnings.${announcement.code}`), distanceM, wording);
    case 'prescriptionNotice':
      return t('voice.prescriptions');
  }
}

export function describeStatusEvent(event: StatusEvent, wording: Wording): string {
  const { t } = wording;
  const hasSkipped = event.type === 'backOnRoute' && event.skippedDistanceM >= MIN_SPOKEN_SKIPPED_DISTANCE_M;
  const skippedText = hasSkipped && t('voice.skipped', { distance: describeDistance(event.skippedDistanceM, wording) });
  return joinParts([t(`voice.${event.type}`), skippedText], ' ');
}

function getPointerDirection(angleDeg: number | null): 'unknown' | 'ahead' | 'behind' | 'left' | 'right' {
  if (angleDeg === null) return 'unknown';
  if (Math.abs(angleDeg) < 45) return 'ahead';
  if (Math.abs(angleDeg) > 135) return 'behind';
  return angleDeg < 0 ? 'left' : 'right';
}

export function describeRoutePointer({ distanceM, angleDeg }: RoutePointer, wording: Wording): string {
  return wording.t(`voice.pointer.${getPointerDirection(angleDeg)}`, {
    distance: describeDistance(distanceM, wording),
  });
}

export function describeDetour({ plan, lengthM }: Detour, wording: Wording): string {
  const { t } = wording;
  const count = plan.structures.filter(
    ({ severity, distanceAlongM }) => severity === 'red' && distanceAlongM < lengthM,
  ).length;
  const detourText = t('voice.detour', { distance: describeDistance(lengthM, wording) });
  return joinParts([detourText, count > 0 && t('voice.detourConflicts', { count })], ' ');
}
