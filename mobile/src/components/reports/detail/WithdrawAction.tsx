import type { Report } from '@gabarit/core/schemas/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigators/screenParams';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';

export function WithdrawAction({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { reports } = useAccount();
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function withdrawReport(): void {
    setIsConfirming(false);
    reports.withdrawReport(report).then(() => navigation.goBack(), showErrorToast);
  }

  return (
    <>
      <ListRow icon="trash" tone="neutral" title={t('reports.withdraw.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash"
          title={t('reports.withdraw.title')}
          message={t('reports.withdraw.message')}
          confirmLabel={t('reports.withdraw.confirm')}
          onConfirm={withdrawReport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
