import { getPositionAlong } from '@gabarit/core/geometry/measuredLine';
import { isConflict } from '@gabarit/core/guidance/alertTargets';
import type { GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import type { GuidanceRoute } from '@gabarit/core/guidance/guidanceRoute';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../../platform/mapView';
import { describeInstruction } from '../../../services/guidance/wording/maneuverWording';
import type { Formatter } from '../../../services/i18n/formatter';
import { RoundPin } from '../../map/RoundPin';
import { buildStructureMarker } from '../../map/StructurePin';
import { buildReportMarker } from '../../reports/ReportPin';

/** Each marker is a native view, so each kind is limited to the nearest few. */
const MAX_MARKER_COUNT = 15;
const NEARBY_DISTANCE_M = 3_000;

function buildPointMarkers({ plan, line }: GuidanceRoute, t: TFunction): MapMarker[] {
  return plan.maneuvers
    .filter(({ type }) => type === 'via' || type === 'arrive')
    .map((maneuver) => ({
      id: `point:${maneuver.viaNumber ?? 'end'}`,
      position: getPositionAlong(line, maneuver.distanceAlongM),
      content:
        maneuver.type === 'via' ? (
          <RoundPin tone="brand" label={String(maneuver.viaNumber)} />
        ) : (
          <RoundPin tone="neutral" icon="flag" />
        ),
      contentKey: maneuver.type,
      accessibilityLabel: describeInstruction(maneuver, t),
    }));
}

/** The vias and the end, the conflicts and reports ahead, and the other structures nearby, each where it starts. */
export function buildTripMarkers(
  route: GuidanceRoute,
  progress: GuidanceProgress,
  t: TFunction,
  formatter: Formatter,
): MapMarker[] {
  const nearbyUntilM = route.line.lengthM - progress.remainingDistanceM + NEARBY_DISTANCE_M;
  const placeMarker = (marker: MapMarker, distanceAlongM: number): MapMarker => ({
    ...marker,
    id: `${marker.id}:${distanceAlongM}`,
    position: getPositionAlong(route.line, distanceAlongM),
  });
  const structureMarkers = progress.structuresAhead
    .filter((structure) => isConflict(structure) || structure.distanceAlongM <= nearbyUntilM)
    .slice(0, MAX_MARKER_COUNT)
    .map((structure) => placeMarker(buildStructureMarker(structure, t, formatter), structure.distanceAlongM));
  const reportMarkers = progress.reportsAhead
    .slice(0, MAX_MARKER_COUNT)
    .map((report) => placeMarker(buildReportMarker(report, t), report.distanceAlongM));
  return [...buildPointMarkers(route, t), ...structureMarkers, ...reportMarkers];
}
