import type { RouteReport, RouteTeSection, RouteWarning } from '../schemas/routeCheck';
import { indexByPass } from './alertTargets';
import { ANNOUNCED_WARNING_CODES, type Cue } from './guidanceEvent';
import type { Stretch } from './stretch';
import { advanceBeforeTunnel } from './tunnels';

/** A section's prescriptions are announced, and offered on screen, from this distance before it. */
export const PRESCRIPTION_LEAD_M = 200;

/** The networks overlap, and their sections that start within this distance share one notice. */
const MIN_NOTICE_SPACING_M = 200;

export function listReportCues(reports: RouteReport[], leadM: number, tunnels: Stretch[]): Cue[] {
  return [...indexByPass(reports)].map(([passKey, report]) => {
    const { distanceAlongM } = report;
    return {
      key: `report:${passKey}`,
      triggerDistanceAlongM: advanceBeforeTunnel(tunnels, distanceAlongM - leadM),
      announcement: { type: 'reportAlert', report, isNew: false, distanceAlongM, expiryDistanceAlongM: distanceAlongM },
    };
  });
}

export function listWarningCues(warnings: RouteWarning[], leadM: number, tunnels: Stretch[]): Cue[] {
  return ANNOUNCED_WARNING_CODES.flatMap((code) =>
    warnings
      .filter((warning) => warning.code === code)
      .map(({ distanceAlongM }, index): Cue => ({
        key: `${code}:${index}`,
        triggerDistanceAlongM: advanceBeforeTunnel(tunnels, distanceAlongM - leadM),
        announcement: { type: 'roadWarning', code, distanceAlongM, expiryDistanceAlongM: distanceAlongM },
      })),
  );
}

/** One notice for each followed section that brings a prescription not met earlier on the route. */
export function listPrescriptionCues(teSections: RouteTeSection[]): Cue[] {
  const announcedIds = new Set<string>();
  const cues: Cue[] = [];
  for (const { relation, prescriptionIds, distanceAlongM, exitDistanceAlongM } of teSections) {
    const newIds = prescriptionIds.filter((id) => !announcedIds.has(id));
    if (relation !== 'followed' || newIds.length === 0) continue;
    for (const id of newIds) announcedIds.add(id);
    if (distanceAlongM - (cues.at(-1)?.announcement.distanceAlongM ?? -Infinity) < MIN_NOTICE_SPACING_M) continue;
    cues.push({
      key: `prescription:${newIds[0]}`,
      triggerDistanceAlongM: distanceAlongM - PRESCRIPTION_LEAD_M,
      announcement: { type: 'prescriptionNotice', distanceAlongM, expiryDistanceAlongM: exitDistanceAlongM },
    });
  }
  return cues;
}
