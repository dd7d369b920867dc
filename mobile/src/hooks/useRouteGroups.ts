import { groupRoutes } from '@gabarit/core/routes/groupRoutes';
import type { RouteStatus } from '@gabarit/core/schemas/route';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { RouteSummaryStore } from '../services/routes/routeStorage';
import type { RouteSummary } from '../services/routes/storedRoute';
import { useAccount } from './useServices';

export type RouteGroups = Record<RouteStatus, RouteSummary[]>;

function readGroups(summaries: RouteSummaryStore): RouteGroups {
  return groupRoutes([...summaries.getState().summariesById.values()], Date.now());
}

/** The phone's routes by status. It updates only with focus, so an autosave does not sort a covered list. */
export function useRouteGroups(): RouteGroups {
  const { routes, platform } = useAccount();
  const [groups, setGroups] = useState(() => readGroups(routes.summaries));

  useFocusEffect(
    useCallback(() => {
      const updateGroups = (): void => setGroups(readGroups(routes.summaries));
      updateGroups();
      // A route can reach its archive date while the app is in the background.
      const unsubscribers = [routes.summaries.subscribe(updateGroups), platform.deviceStatus.subscribe(updateGroups)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [routes, platform]),
  );

  return groups;
}
