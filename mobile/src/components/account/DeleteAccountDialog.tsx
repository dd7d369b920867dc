import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProAccess } from '../../hooks/account/useProAccess';
import { useAccount, useServices } from '../../hooks/useServices';
import { deleteAccount } from '../../services/account/sessionActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { showToast } from '../ui/Toast';

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const { entitlement } = useProAccess();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services, account),
    onSuccess: () => showToast(t('account.deletion.done')),
  });

  return (
    <Dialog
      icon="trash"
      tone="error"
      title={t('account.deletion.title')}
      onClose={onClose}
      actions={
        <>
          <CheckboxRow title={t('account.deletion.acknowledge')} isChecked={isConfirmed} onChange={setIsConfirmed} />
          <Button
            variant="solid"
            tone="error"
            label={t('account.deletion.confirm')}
            disabled={!isConfirmed}
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
          <Button variant="tinted" tone="neutral" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <RequestErrorNotice error={deletion.error} />
      {entitlement && <Notice tone="warning" message={t('account.deletion.subscription')} />}
      <AppText isMuted>{t('account.deletion.removed')}</AppText>
      <AppText isMuted>{t('account.deletion.kept')}</AppText>
    </Dialog>
  );
}
