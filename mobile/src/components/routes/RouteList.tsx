import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useDelayedOperations } from '../../hooks/useDelayedOperations';
import { useAppNavigation } from '../../navigators/screenParams';
import { getRouteOperationId } from '../../services/routes/routeOperations';
import type { RouteSummary } from '../../services/routes/storedRoute';
import { RouteActionsDialog, type RouteActionsRequest } from './RouteActionsDialog';
import { SwipeableRouteCard } from './SwipeableRouteCard';

/** A route added at the top must come into view, not push the scroll position down. */
const UNANCHORED_SCROLL = { disabled: true };

type RouteListProps = Omit<FlashListProps<RouteSummary>, 'renderItem'>;

/** Route cards that open the editor, with their menu and swipe to delete. */
export function RouteList(listProps: RouteListProps): ReactElement {
  const navigation = useAppNavigation();
  const operations = useDelayedOperations();
  const [actionsRequest, setActionsRequest] = useState<RouteActionsRequest | null>(null);

  function renderRoute({ item: route }: { item: RouteSummary }): ReactElement {
    return (
      <SwipeableRouteCard
        route={route}
        operationStatus={operations.find(({ id }) => id === getRouteOperationId(route.id))?.status}
        onPress={() => navigation.navigate('RouteEditor', { routeId: route.id })}
        onMenuPress={() => setActionsRequest({ route, initialStep: 'menu' })}
        onSwipe={() => setActionsRequest({ route, initialStep: 'confirmDeletion' })}
      />
    );
  }

  return (
    <>
      <FlashList
        {...listProps}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        renderItem={renderRoute}
      />
      {actionsRequest && <RouteActionsDialog {...actionsRequest} onClose={() => setActionsRequest(null)} />}
    </>
  );
}
