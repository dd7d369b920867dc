import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingOp } from '../../services/pendingOps/pendingOpStore';
import { StatusPill } from '../ui/StatusPill';

export const OPERATION_STYLES = {
  queued: { tone: 'neutral', icon: 'cloud-upload' },
  failed: { tone: 'error', icon: 'cloud-offline' },
} as const;

export function OperationStatusPill({ status }: Pick<PendingOp, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <StatusPill {...OPERATION_STYLES[status]} label={t(`routes.queue.statuses.${status}`)} />;
}
