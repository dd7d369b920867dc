import { areConvoysEqual } from '@gabarit/core/convoy/areConvoysEqual';
import type { Route } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigators/screenParams';
import { Notice } from '../../ui/Notice';

/** Leads back to the editor when the route has red conflicts that the router has not yet tried to avoid. */
export function RecomputeNotice({ route, check }: { route: Route; check: RouteCheck }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRedConflict = check.structures.some(({ severity }) => severity === 'red');
  if (!hasRedConflict || !route.avoidConflicts || areConvoysEqual(route.convoy, route.routedConvoy)) return null;

  function openEditor(): void {
    if (navigation.getState().routes.at(-2)?.name === 'RouteEditor') navigation.goBack();
    else navigation.replace('RouteEditor', { routeId: route.id });
  }

  return (
    <Notice
      tone="accent"
      icon="git-branch"
      message={t('guidance.briefing.notComputedForConvoy')}
      action={{ label: t('guidance.briefing.editRoute'), onPress: openEditor }}
    />
  );
}
