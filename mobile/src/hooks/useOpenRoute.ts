import { useEffect, useState } from 'react';
import { showToast } from '../components/ui/Toast';
import type { OpenRoute } from '../services/routes/openRoute';
import { useAccount } from './useServices';

export type OpenRouteResult =
  { status: 'ready'; openRoute: OpenRoute } | { status: 'loading' | 'missing' | 'unreadable'; openRoute?: undefined };

/** Opens a route, or a new draft without `routeId`. Unmounting stores its edits and closes it. */
export function useOpenRoute(routeId?: string): OpenRouteResult {
  const { i18n, routes } = useAccount();
  const [result, setResult] = useState<OpenRouteResult>({ status: 'loading' });

  useEffect(() => {
    const opening = routeId ? routes.openRoute(routeId) : Promise.resolve(routes.createDraft());
    let isMounted = true;
    opening.then(
      (openRoute) => isMounted && setResult(openRoute ? { status: 'ready', openRoute } : { status: 'missing' }),
      () => isMounted && setResult({ status: 'unreadable' }),
    );
    return () => {
      isMounted = false;
      opening.then(
        (openRoute) => openRoute?.closeRoute().catch(() => showToast(i18n.t('routes.storageFailed'), 'error')),
        () => undefined,
      );
    };
  }, [i18n, routes, routeId]);

  useEffect(
    () =>
      result.openRoute?.subscribe(({ route }, previousState) => {
        if (route.id !== previousState.route.id) showToast(i18n.t('routes.bothVersionsKept'), 'brand');
      }),
    [i18n, result],
  );

  return result;
}
