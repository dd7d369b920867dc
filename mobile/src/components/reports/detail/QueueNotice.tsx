import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { toErrorCode } from '../../../services/api/RequestError';
import { findOperation } from '../../../services/reports/reportOperations';
import { Notice } from '../../ui/Notice';

/** Explains why the user's own report is not on the server yet. */
export function QueueNotice({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { pendingOps } = useAccount();
  const showErrorToast = useErrorToast();
  const operation = useStore(pendingOps.store, ({ operations }) => findOperation(operations, 'report', reportId));
  if (!operation) return null;
  if (operation.status === 'queued') return <Notice message={t('reports.detail.queuedNotice')} />;

  return (
    <Notice
      tone="error"
      message={t(`errors.${toErrorCode(operation.errorCode)}`)}
      action={{
        label: t('common.retry'),
        onPress: () => pendingOps.retryOperation(operation.id).catch(showErrorToast),
      }}
    />
  );
}
