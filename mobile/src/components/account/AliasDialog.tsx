import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useUser';
import { useAccount } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { AliasField } from './AliasField';
import { getAliasError } from './fieldErrors';

export function AliasDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const [alias, setAlias] = useState(useUser().alias);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const update = useMutation({ mutationFn: profile.updateProfile, onSuccess: onClose });
  const aliasError = getAliasError(alias, t);

  function submitForm(): void {
    setIsErrorShown(true);
    if (!aliasError) update.mutate({ alias });
  }

  return (
    <Dialog
      icon="person"
      title={t('account.alias.change')}
      actions={<Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <RequestErrorNotice error={update.error} />
      <AliasField
        autoFocus
        value={alias}
        error={isErrorShown ? aliasError : null}
        onChangeText={setAlias}
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
