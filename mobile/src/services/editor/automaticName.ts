import { buildEndpointsName } from '@gabarit/core/routes/routeName';
import type { OpenRoute } from '../routes/openRoute';

/** Renames the route when its start or its end changes, until the user names it. Returns a function that stops this. */
export function maintainAutomaticName(openRoute: OpenRoute): () => void {
  let lastEndpointsName = buildEndpointsName(openRoute.getState().route);
  return openRoute.subscribe(({ route }) => {
    const name = buildEndpointsName(route);
    if (name === null || name === lastEndpointsName) return;
    lastEndpointsName = name;
    if (route.isNameAutomatic && name !== route.name) openRoute.updateRoute({ name });
  });
}
