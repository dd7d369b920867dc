import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useServices';
import { toErrorCode } from '../../services/api/RequestError';
import type { PendingOp } from '../../services/pendingOps/pendingOpStore';
import type { RouteOperationPayload } from '../../services/routes/routeOperations';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';
import { Row } from '../ui/Stack';
import { showToast } from '../ui/Toast';
import { OPERATION_STYLES, OperationStatusPill } from './OperationStatusPill';

export function PendingOpCard({ operation, onDiscard }: { operation: PendingOp; onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pendingOps, routes } = useAccount();
  const showErrorToast = useErrorToast();
  const { id, status, errorCode, createdAt } = operation;
  const buttonProps = { variant: 'tinted', size: 'regular', style: styles.button } as const;

  /** Edits to a route that another device deleted can never be sent, but they can become a new draft. */
  async function keepAsCopy(): Promise<void> {
    await routes.duplicateRoute((operation.payload as RouteOperationPayload).routeId);
    await pendingOps.discardOperation(id);
    showToast(t('routes.actions.duplicated'));
  }

  const recovery =
    errorCode === 'ROUTE_DELETED'
      ? { label: t('routes.queue.keepAsCopy'), onPress: () => void keepAsCopy().catch(showErrorToast) }
      : { label: t('common.retry'), onPress: () => void pendingOps.retryOperation(id).catch(showErrorToast) };

  return (
    <SectionCard {...OPERATION_STYLES[status]} {...pendingOps.describeOperation(operation)}>
      <Row isWrapping gap="sm">
        <OperationStatusPill status={status} />
        <AppText variant="detail" isMuted>
          {formatter.formatDateTime(createdAt)}
        </AppText>
      </Row>
      {errorCode ? (
        <Notice tone={OPERATION_STYLES[status].tone} message={t(`errors.${toErrorCode(errorCode)}`)} />
      ) : null}
      <Row isWrapping gap="sm">
        <Button {...buttonProps} tone="neutral" label={t('routes.queue.discard')} onPress={onDiscard} />
        {errorCode ? <Button {...buttonProps} {...recovery} /> : null}
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
