import { areConvoysEqual } from '@gabarit/core/convoy/areConvoysEqual';
import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { useRouteEditor, useRouteState } from './editorContext';

/** Appears whenever the convoy differs from the one for which the geometry was computed. */
export function RecomputeButton(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const isOnline = useIsOnline();
  const isOffered = useRouteState(
    ({ route }) =>
      hasCurrentGeometry(route) && route.convoy !== null && !areConvoysEqual(route.convoy, route.routedConvoy),
  );

  if (!isOffered) return null;
  return (
    <Button
      variant="tinted"
      tone="accent"
      size="regular"
      icon="refresh"
      label={t('editor.recompute')}
      disabled={!isOnline}
      onPress={() => void editor.recomputeRoute()}
    />
  );
}
