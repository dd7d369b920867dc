import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import type { RouteSummary } from '../../services/routes/storedRoute';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

const ACTIONS = [
  { value: 'share', icon: 'qr-code', needsGeometry: true },
  { value: 'export', icon: 'document-text', needsGeometry: true },
  { value: 'duplicate', icon: 'copy', needsGeometry: false },
  { value: 'delete', icon: 'trash', tone: 'error', needsGeometry: false },
] as const;

export interface RouteActionsRequest {
  route: RouteSummary;
  initialStep: 'menu' | 'confirmDeletion';
}

/** A route's menu and its delete confirmation. They share one modal, because iOS presents one at a time. */
export function RouteActionsDialog({
  route,
  initialStep,
  onClose,
}: RouteActionsRequest & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { routes } = useAccount();
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const [step, setStep] = useState(initialStep);
  const hasGeometry = route.outline !== null && !route.isGeometryStale;

  function openScreen(name: 'Briefing' | 'ShareRoute' | 'ExportRoute'): void {
    onClose();
    navigation.navigate(name, { routeId: route.id });
  }

  function reportOutcome(operation: Promise<unknown>, successMessage: string): void {
    onClose();
    operation.then(() => showToast(successMessage), showErrorToast);
  }

  if (step === 'confirmDeletion') {
    const deleteRoute = (): void => reportOutcome(routes.deleteRoute(route.id), t('routes.deletion.done'));
    return (
      <Dialog
        icon="trash"
        tone="error"
        title={t('routes.deletion.title')}
        message={t('routes.deletion.message', { name: route.name })}
        onClose={onClose}
      >
        <Button variant="solid" tone="error" label={t('common.delete')} onPress={deleteRoute} />
        <Button variant="tinted" tone="neutral" label={t('common.cancel')} onPress={onClose} />
      </Dialog>
    );
  }

  const handlers = {
    share: () => openScreen('ShareRoute'),
    export: () => openScreen('ExportRoute'),
    duplicate: () => reportOutcome(routes.duplicateRoute(route.id), t('routes.actions.duplicated')),
    delete: () => setStep('confirmDeletion'),
  };
  const choices = ACTIONS.filter(({ needsGeometry }) => hasGeometry || !needsGeometry).map((action) => ({
    ...action,
    label: t(`routes.actions.${action.value}`),
  }));

  return (
    <Dialog icon="git-branch" title={route.name} onClose={onClose}>
      {hasGeometry && route.convoy ? (
        <Button icon="navigate" label={t('routes.actions.navigate')} onPress={() => openScreen('Briefing')} />
      ) : (
        <Notice message={t(hasGeometry ? 'routes.actions.needsConvoy' : 'routes.actions.needsGeometry')} />
      )}
      <ChoiceGrid choices={choices} onSelect={(action) => handlers[action]()} />
    </Dialog>
  );
}
