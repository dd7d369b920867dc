import { FLAG_REASONS, type FlagReason } from '@gabarit/core/schemas/moderation';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import { invalidateReportQueries } from '../../services/reports/reportQueries';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import type { IconName } from '../ui/Icon';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { showToast } from '../ui/Toast';

const REASON_ICONS: Record<FlagReason, IconName> = {
  false_report: 'close-circle',
  wrong_measurement: 'resize',
  offensive: 'hand-left',
  spam: 'mail-unread',
};

interface FlagReportDialogProps {
  reportId: string;
  onClose(): void;
}

export function FlagReportDialog({ reportId, onClose }: FlagReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const [reason, setReason] = useState<FlagReason | null>(null);
  const flagMutation = useMutation({
    mutationFn: () => api.post(`/reports/${reportId}/flag`, { reason }),
    onSuccess() {
      void invalidateReportQueries(queryClient);
      onClose();
      showToast(t('reports.flag.sent'));
    },
  });
  const choices = FLAG_REASONS.map((value) => ({
    value,
    label: t(`reports.flag.reasons.${value}`),
    icon: REASON_ICONS[value],
  }));

  return (
    <Dialog
      title={t('reports.flag.title')}
      message={t('reports.flag.message')}
      icon="flag"
      onClose={onClose}
      actions={
        <>
          <RequestErrorNotice error={flagMutation.error} />
          <Button
            label={t('reports.flag.send')}
            disabled={reason === null}
            isLoading={flagMutation.isPending}
            onPress={() => flagMutation.mutate()}
          />
        </>
      }
    >
      <ChoiceGrid<FlagReason> choices={choices} selectedValue={reason} onSelect={setReason} />
    </Dialog>
  );
}
