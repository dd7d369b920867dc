import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclaimerCard } from '../components/account/DisclaimerCard';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { useUser } from '../hooks/account/useUser';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigators/screenParams';

export function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { disclaimerAcceptedAt } = useUser();

  return (
    <Screen title={t('account.disclaimer.title')} onBack={navigation.goBack}>
      <DisclaimerCard />
      {disclaimerAcceptedAt && (
        <Notice
          tone="success"
          message={t('account.disclaimer.acceptedOn', { date: formatter.formatDate(disclaimerAcceptedAt) })}
        />
      )}
    </Screen>
  );
}
