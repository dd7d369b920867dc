import { sliceLine } from '@gabarit/core/geometry/measuredLine';
import { toPosition } from '@gabarit/core/geometry/position';
import type { RoutePointer } from '@gabarit/core/guidance/detour';
import { useMemo } from 'react';
import { useTheme } from '../../../hooks/useTheme';
import type { MapLine } from '../../../platform/mapView';
import type { TripSnapshot } from '../../../services/guidance/tripSnapshot';

const LINE_WIDTH_PX = 9;

/** The remaining line is split at a multiple of this length, so that a fix redraws only its short near part. */
const SPLIT_INTERVAL_M = 3_000;

/** The whole route in grey, beneath what remains of it. A detour is dashed, in the accent color. */
export function useTripLines(
  { route: { line }, plannedRoute, detour, state }: TripSnapshot,
  pointer: RoutePointer | null,
): MapLine[] {
  const { map, tones } = useTheme();
  const progressM = state.distanceAlongM;
  const plannedFromM = Math.max(progressM, detour?.lengthM ?? 0);
  const splitM = Math.min(line.lengthM, (Math.floor(plannedFromM / SPLIT_INTERVAL_M) + 1) * SPLIT_INTERVAL_M);
  const farCoordinates = useMemo(() => sliceLine(line, splitM, line.lengthM), [line, splitM]);
  const plannedCoordinates = plannedRoute.plan.geometry.coordinates;
  const remainingStyle = { color: map.route, widthPx: LINE_WIDTH_PX, zIndex: 2 };

  const lines: MapLine[] = [
    { id: 'casing', coordinates: plannedCoordinates, color: map.routeCasing, widthPx: LINE_WIDTH_PX + 5, zIndex: 0 },
    { id: 'traveled', coordinates: plannedCoordinates, color: map.inactiveRoute, widthPx: LINE_WIDTH_PX, zIndex: 1 },
    { id: 'remainingNear', coordinates: sliceLine(line, plannedFromM, splitM), ...remainingStyle },
    { id: 'remainingFar', coordinates: farCoordinates, ...remainingStyle },
  ];
  if (progressM < plannedFromM) {
    const coordinates = sliceLine(line, progressM, plannedFromM);
    lines.push({ id: 'detour', coordinates, color: tones.accent.text, widthPx: 7, isDashed: true, zIndex: 3 });
  }
  if (pointer && state.lastFix) {
    const coordinates = [toPosition(state.lastFix), pointer.position];
    lines.push({ id: 'pointer', coordinates, color: map.label, widthPx: 3, isDashed: true, zIndex: 3 });
  }
  return lines;
}
