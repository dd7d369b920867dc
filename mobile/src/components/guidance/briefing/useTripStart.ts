import type { Trip } from '@gabarit/core/guidance/trip';
import { CommonActions, type Route } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigators/screenParams';
import type { Platform } from '../../../platform/platform';
import {
  getLocationAccess,
  requestTripPermissions,
  type LocationAccess,
} from '../../../services/guidance/locationFeed';
import { showToast } from '../../ui/Toast';

type PermissionState = LocationAccess | 'notRequested';

interface TripStart {
  permissionState: PermissionState | undefined;
  isStarting: boolean;
  /** Asks for the permissions, then opens the Navigation screen unless location is refused. */
  startTrip(trip: Trip): void;
}

async function getPermissionState(platform: Platform): Promise<PermissionState> {
  const foregroundStatus = await platform.location.getPermission();
  const status =
    foregroundStatus === 'granted' ? await platform.tripLocation.getBackgroundPermission() : foregroundStatus;
  return status === 'undetermined' ? 'notRequested' : getLocationAccess(platform);
}

export function useTripStart(): TripStart {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const isForeground = useStore(account.platform.deviceStatus, (status) => status.isForeground);
  // Read again on each return to the foreground, such as from the phone's settings.
  const permissions = useQuery({
    queryKey: ['locationPermissions'],
    queryFn: () => getPermissionState(account.platform),
    enabled: isForeground,
    staleTime: 0,
    gcTime: 0,
  });

  const start = useMutation({
    async mutationFn(trip: Trip) {
      const access = await requestTripPermissions(account);
      await permissions.refetch();
      if (access === 'none') return showToast(t('guidance.status.noLocation'), 'error');
      await account.guidance.startTrip(trip);
      if (access === 'foregroundOnly') showToast(t('guidance.location.foregroundOnly'), 'error');
      // Drops the editor and its map, which would otherwise stay mounted for the whole trip.
      const [tabsRoute] = navigation.getState().routes;
      navigation.dispatch(
        CommonActions.reset({ index: 1, routes: [tabsRoute as Route<'Tabs'>, { name: 'Guidance' }] }),
      );
    },
    onError: useErrorToast(),
  });

  return { permissionState: permissions.data, isStarting: start.isPending, startTrip: start.mutate };
}
