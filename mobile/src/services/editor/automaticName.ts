import { buildEndpointsName } from '@gabarit/core/routes/routeName';
import type { Route } from '@gabarit/core/schemas/route';
import type { TFunction } from 'i18next';
import type { OpenRoute } from '../routes/openRoute';

function hasAutomaticName(route: Route, t: TFunction): boolean {
  const defaultNamePattern = t('routes.defaultName', { date: '.*\\d.*', time: '\\d+:\\d+' });
  return new RegExp(`^${defaultNamePattern}$`).test(route.name) || route.name === buildEndpointsName(route);
}

/** Names the route after its start and its end, until the user names it. Returns a function that stops this. */
export function maintainAutomaticName(openRoute: OpenRoute, t: TFunction): () => void {
  let isAutomatic = hasAutomaticName(openRoute.getState().route, t);
  return openRoute.subscribe(({ route }, { route: previousRoute }) => {
    if (route.name !== previousRoute.name) isAutomatic = hasAutomaticName(route, t);
    if (!isAutomatic || route === previousRoute) return;
    const name = buildEndpointsName(route);
    if (name && name !== route.name) openRoute.updateRoute({ name });
  });
}
