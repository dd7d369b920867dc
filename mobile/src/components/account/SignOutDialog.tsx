import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAccount, useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import { signOut } from '../../services/account/sessionActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';

/** Names everything that exists only on this phone, since signing out deletes it. */
export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const account = useAccount();
  const unsentCount = useStore(account.pendingOps.store, ({ operations }) => operations.length);
  const convoyCount = useStore(account.convoyProfiles, ({ profiles }) => profiles.length);
  const signOutMutation = useMutation({ mutationFn: () => signOut(services, account), onError: useErrorToast() });

  function openUnsentItems(): void {
    onClose();
    navigation.navigate('PendingOps');
  }

  return (
    <ConfirmDialog
      icon="log-out"
      title={t('account.signOut.title')}
      confirmLabel={t(unsentCount > 0 ? 'account.signOut.confirmAnyway' : 'account.signOut.action')}
      message={t('account.signOut.message')}
      isDestructive={unsentCount > 0}
      isLoading={signOutMutation.isPending}
      onConfirm={signOutMutation.mutate}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="error"
          message={t('account.signOut.unsentItems', { count: unsentCount })}
          action={{ label: t('account.signOut.review'), onPress: openUnsentItems }}
        />
      )}
      {convoyCount > 0 && <Notice tone="warning" message={t('account.signOut.savedConvoys', { count: convoyCount })} />}
    </ConfirmDialog>
  );
}
