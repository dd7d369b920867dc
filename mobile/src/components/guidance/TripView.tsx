import { toPosition } from '@gabarit/core/geometry/position';
import { findRoutePointer } from '@gabarit/core/guidance/detour';
import { getGuidanceProgress, type GuidanceProgress } from '@gabarit/core/guidance/guidanceProgress';
import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { ActiveTrip, ActiveTripState } from '../../services/guidance/ActiveTrip';
import { logFailure } from '../../services/logFailure';
import { QuickReportDialog } from '../reports/QuickReportDialog';
import { EndTripDialog } from './EndTripDialog';
import { GuidanceHeader } from './GuidanceHeader';
import { LocationNotice } from './LocationNotice';
import { TripMap, type CameraMode } from './map/TripMap';
import { MapControls } from './MapControls';
import { OffRouteCard } from './OffRouteCard';
import { PrescriptionsDialog } from './PrescriptionsDialog';
import { RouteAheadDialog } from './RouteAheadDialog';
import { StructureAlertCard } from './StructureAlertCard';
import { TripBadges } from './TripBadges';
import { TripLayout } from './TripLayout';
import { TripPanel } from './TripPanel';
import { useTripState } from './useTripState';

type DialogName = 'end' | 'routeAhead' | 'prescriptions' | 'report';

function useDrivingMode(): void {
  const { deviceControls } = useServices().platform;
  useFocusEffect(
    useCallback(() => {
      void logFailure('Enabling driving mode', deviceControls.setDrivingMode(true));
      return () => void logFailure('Disabling driving mode', deviceControls.setDrivingMode(false));
    }, [deviceControls]),
  );
}

interface MainAlertProps {
  activeTrip: ActiveTrip;
  tripState: ActiveTripState;
  progress: GuidanceProgress;
}

function MainAlert({ activeTrip, tripState, progress }: MainAlertProps): ReactElement | null {
  const { route, state } = tripState.snapshot;
  const { featuredTarget, isFeaturedTargetRepeating } = progress;
  if (tripState.locationAccess === 'none') return <LocationNotice access="none" />;
  if (state.status === 'offRoute') {
    return <OffRouteCard detourRequest={tripState.detourRequest} onRequestDetour={() => activeTrip.requestDetour()} />;
  }
  if (state.status !== 'onRoute' || !featuredTarget) return null;
  return (
    <StructureAlertCard
      target={featuredTarget}
      progressM={state.distanceAlongM}
      farAlertDistanceM={route.alertDistances.farAlertDistanceM}
      onSilence={isFeaturedTargetRepeating ? () => activeTrip.silenceAlert(featuredTarget.key) : undefined}
    />
  );
}

export function TripView({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement {
  const tripState = useTripState(activeTrip);
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  useDrivingMode();
  usePreventRemove(true, () => setDialogName('end'));

  const { snapshot } = tripState;
  const { route, state, plannedRoute, detour, trip } = snapshot;
  const progress = getGuidanceProgress(route, state);
  const pointer = findRoutePointer(plannedRoute, detour, state);
  const closeDialog = (): void => setDialogName(null);

  return (
    <>
      <TripLayout
        renderMap={(area) => (
          <TripMap
            snapshot={snapshot}
            progress={progress}
            pointer={pointer}
            area={area}
            cameraMode={cameraMode}
            onUserPan={() => setCameraMode('free')}
          />
        )}
        header={<GuidanceHeader tripState={tripState} nextManeuvers={progress.nextManeuvers} pointer={pointer} />}
        alerts={
          <>
            <MainAlert activeTrip={activeTrip} tripState={tripState} progress={progress} />
            <TripBadges tripState={tripState} progress={progress} />
          </>
        }
        controls={
          <MapControls
            speedMps={state.status === 'arrived' ? 0 : state.motion.speedMps}
            isFollowing={cameraMode === 'follow'}
            onToggleCamera={() => setCameraMode(cameraMode === 'follow' ? 'overview' : 'follow')}
            onReport={state.lastFix ? () => setDialogName('report') : undefined}
            onShowPrescriptions={
              progress.currentPrescriptions.length > 0 ? () => setDialogName('prescriptions') : undefined
            }
          />
        }
        panel={
          <TripPanel
            progress={progress}
            state={state}
            onShowRouteAhead={() => setDialogName('routeAhead')}
            onEnd={() => setDialogName('end')}
          />
        }
      />
      {dialogName === 'end' && <EndTripDialog snapshot={snapshot} onClose={closeDialog} />}
      {dialogName === 'routeAhead' && (
        <RouteAheadDialog snapshot={snapshot} progress={progress} onClose={closeDialog} />
      )}
      {dialogName === 'prescriptions' && (
        <PrescriptionsDialog
          initialPrescriptions={progress.currentPrescriptions}
          convoy={trip.plan.convoy}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'report' && state.lastFix && (
        <QuickReportDialog position={toPosition(state.lastFix)} onClose={closeDialog} />
      )}
    </>
  );
}
