import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { RequestErrorNotice } from '../ui/RequestErrorNotice';
import { Screen } from '../ui/Screen';
import { DisclaimerCard } from './DisclaimerCard';

/** Once the server has recorded the acceptance, the root navigator replaces onboarding with the Map. */
export function DisclaimerStep({ alias, onBack }: { alias: string; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const [isAccepted, setIsAccepted] = useState(false);
  const acceptance = useMutation({ mutationFn: () => profile.updateProfile({ alias, disclaimerAccepted: true }) });

  return (
    <Screen
      title={t('account.disclaimer.title')}
      subtitle={t('account.onboarding.step', { number: 2, total: 2 })}
      onBack={onBack}
      footer={
        <>
          <RequestErrorNotice error={acceptance.error} />
          <CheckboxRow title={t('account.disclaimer.accept')} isChecked={isAccepted} onChange={setIsAccepted} />
          <Button
            label={t('account.onboarding.finish')}
            disabled={!isAccepted}
            isLoading={acceptance.isPending}
            onPress={acceptance.mutate}
          />
        </>
      }
    >
      <DisclaimerCard />
    </Screen>
  );
}
