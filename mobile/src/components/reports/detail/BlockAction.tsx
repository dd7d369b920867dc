import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';

interface BlockActionProps {
  userId: string;
  alias: string;
  isBlocked: boolean;
}

export function BlockAction({ userId, alias, isBlocked }: BlockActionProps): ReactElement {
  const { t } = useTranslation();
  const { reports } = useAccount();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function blockUser(): void {
    setIsConfirming(false);
    reports.blockUser(userId).catch(showErrorToast);
  }

  if (isBlocked) {
    return (
      <ListRow
        icon="person-add"
        tone="neutral"
        title={t('reports.block.unblockUser', { alias })}
        onPress={() => void reports.unblockUser(userId).catch(showErrorToast)}
      />
    );
  }

  const title = t('reports.block.action', { alias });
  return (
    <>
      <ListRow icon="ban" tone="neutral" title={title} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon="ban"
          title={title}
          message={t('reports.block.message')}
          confirmLabel={t('reports.block.confirm')}
          onConfirm={blockUser}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
