import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { getBearingDeg } from '@gabarit/core/geometry/distance';
import { getPositionAlong, sliceLine } from '@gabarit/core/geometry/measuredLine';
import { toPosition } from '@gabarit/core/geometry/position';
import type { RoutePointer } from '@gabarit/core/guidance/detour';
import type { GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { MapCamera, MapHandle, MapPadding } from '../../../platform/mapView';
import type { TripSnapshot } from '../../../services/guidance/tripSnapshot';
import { buildUserMarker } from '../../map/UserPin';
import { buildTripMarkers } from './tripMarkers';
import { useTripLines } from './useTripLines';

/** `free`: the user has moved the map. */
export type CameraMode = 'follow' | 'overview' | 'free';

/** The part of the map that nothing covers. */
export interface MapArea {
  padding: MapPadding;
  heightPx: number;
}

/** One animation lasts until the next fix, so that the map glides. */
const FOLLOW_ANIMATION_MS = 1_000;
const HEADING_SPAN_M = 20;
const STANDSTILL_ZOOM = 16.4;
const ZOOM_PER_MPS = 0.06;
const MIN_ZOOM = 14.8;

/** The vehicle sits in the middle of this bottom strip of the uncovered area, to show the road ahead. */
const VEHICLE_STRIP_HEIGHT_PX = 150;

/** With the margin of a fitted box, this keeps the overview clear of the buttons. */
const OVERVIEW_INSET_PX = 48;

function getCameraPadding({ padding, heightPx }: MapArea, cameraMode: CameraMode): MapPadding {
  if (cameraMode === 'overview')
    return { ...padding, left: padding.left + OVERVIEW_INSET_PX, right: padding.right + OVERVIEW_INSET_PX };
  return { ...padding, top: padding.top + Math.max(0, heightPx - VEHICLE_STRIP_HEIGHT_PX) };
}

function getFollowCamera({ route: { line }, state }: TripSnapshot): MapCamera {
  const { status, lastFix, motion, distanceAlongM, pendingTransition } = state;
  const zoom = Math.max(MIN_ZOOM, STANDSTILL_ZOOM - motion.speedMps * ZOOM_PER_MPS);
  if (lastFix && (status !== 'onRoute' || pendingTransition)) {
    return { center: toPosition(lastFix), zoom, headingDeg: motion.headingDeg ?? 0 };
  }
  const [behind, center, ahead] = [-HEADING_SPAN_M, 0, HEADING_SPAN_M].map((offsetM) =>
    getPositionAlong(line, distanceAlongM + offsetM),
  );
  return { center, zoom, headingDeg: getBearingDeg(behind, ahead) };
}

/** Fixed on screen while the map moves beneath it. A marker would jump with each fix. */
function VehicleArrow({ padding }: { padding: MapPadding }): ReactElement {
  const { map } = useTheme();
  return (
    <View aria-hidden style={[styles.vehicle, padding]}>
      <Svg width={68} height={68} viewBox="0 0 68 68">
        <Circle cx={34} cy={34} r={34} fill={map.route} opacity={0.2} />
        <Circle cx={34} cy={34} r={23} fill={map.route} stroke={map.markerBorder} strokeWidth={2.5} />
        <Path d="M34 20l10 25-10-5.5-10 5.5z" fill={map.markerBorder} />
      </Svg>
    </View>
  );
}

interface TripMapProps {
  snapshot: TripSnapshot;
  progress: GuidanceProgress;
  pointer: RoutePointer | null;
  area: MapArea;
  cameraMode: CameraMode;
  onUserPan(): void;
}

export function TripMap({ snapshot, progress, pointer, area, cameraMode, onUserPan }: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().platform;
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const lines = useTripLines(snapshot, pointer);
  const markers = buildTripMarkers(snapshot.route, progress, t, useFormatter());
  const camera = getFollowCamera(snapshot);
  const isFollowing = cameraMode === 'follow';
  const padding = getCameraPadding(area, cameraMode);

  const showOverview = useEffectEvent(() => {
    const { line } = snapshot.route;
    const remainingCoordinates = sliceLine(line, snapshot.state.distanceAlongM, line.lengthM);
    mapRef.current?.fitBoundingBox(getBoundingBox([camera.center, ...remainingCoordinates]));
  });

  useEffect(() => {
    if (isReady && isFollowing) mapRef.current?.moveCamera(getFollowCamera(snapshot), FOLLOW_ANIMATION_MS);
  }, [isReady, isFollowing, snapshot, area]);

  useEffect(() => {
    if (isReady && cameraMode === 'overview') showOverview();
  }, [isReady, cameraMode, area]);

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={camera}
        lines={lines}
        markers={isFollowing ? markers : [...markers, buildUserMarker(camera.center, t)]}
        padding={padding}
        onReady={() => setIsReady(true)}
        onUserPan={onUserPan}
      />
      {isFollowing && snapshot.state.lastFix && <VehicleArrow padding={padding} />}
    </>
  );
}

const styles = StyleSheet.create({
  vehicle: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
