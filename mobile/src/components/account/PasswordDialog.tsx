import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useUser';
import { useAccount } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { showToast } from '../ui/Toast';
import { getNewPasswordError, getPasswordError } from './fieldErrors';
import { NewPasswordField, PasswordField } from './PasswordField';

export function PasswordDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useAccount();
  // Read once, so that saving a first password does not change the form while it closes.
  const [hasPassword] = useState(useUser().hasPassword);
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const currentPasswordError = hasPassword ? getPasswordError(currentPassword, t) : null;
  const newPasswordError = getNewPasswordError(newPassword, t);

  const change = useMutation({
    mutationFn: profile.changePassword,
    onSuccess() {
      onClose();
      showToast(t('account.password.saved'));
    },
  });

  function submitForm(): void {
    setAreErrorsShown(true);
    if (currentPasswordError || newPasswordError || change.isPending) return;
    change.mutate({ newPassword, currentPassword: hasPassword ? currentPassword : undefined });
  }

  function openPasswordReset(): void {
    onClose();
    navigation.navigate('RenewSession', { isPasswordReset: true });
  }

  return (
    <Dialog
      icon="key"
      title={t(hasPassword ? 'account.password.change' : 'account.password.create')}
      message={t('account.password.endsOtherSessions')}
      actions={<Button label={t('account.password.save')} isLoading={change.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <RequestErrorNotice error={change.error} />
      {hasPassword && (
        <PasswordField
          label={t('account.password.current')}
          value={currentPassword}
          error={areErrorsShown ? currentPasswordError : null}
          onChangeText={setCurrentPassword}
        />
      )}
      <NewPasswordField
        value={newPassword}
        error={areErrorsShown ? newPasswordError : null}
        onChangeText={setNewPassword}
        onSubmitEditing={submitForm}
      />
      {hasPassword && (
        <Button variant="text" size="regular" label={t('account.password.forgotten')} onPress={openPasswordReset} />
      )}
    </Dialog>
  );
}
