import { toPoint } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import type { ReportType } from '@gabarit/core/schemas/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount } from '../../hooks/useServices';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import { showToast } from '../ui/Toast';
import { listReportTypeChoices } from './reportDisplay';

interface QuickReportDialogProps {
  position: Position;
  onClose(): void;
}

/** One tap reports a hazard where the vehicle was when the dialog opened. */
export function QuickReportDialog({ position, onClose }: QuickReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { reports, connection } = useAccount();
  const showErrorToast = useErrorToast();
  const [location] = useState(toPoint(position));

  async function submitReport(type: ReportType): Promise<void> {
    onClose();
    const id = await reports.submitReport({ type, location, measurements: [] });
    showToast(t(connection.getState().canSend ? 'reports.composer.saved' : 'reports.composer.queued'), 'success', {
      label: t('reports.composer.undo'),
      onPress: () => void reports.withdrawReport({ id, type }).catch(showErrorToast),
    });
  }

  return (
    <Dialog title={t('reports.composer.quickTitle')} icon="megaphone" tone="warning" onClose={onClose}>
      <ChoiceGrid
        choices={listReportTypeChoices(t)}
        onSelect={(type) => void submitReport(type).catch(showErrorToast)}
      />
    </Dialog>
  );
}
