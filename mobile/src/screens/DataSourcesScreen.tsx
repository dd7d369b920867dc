import { DATA_PROVIDERS } from '@gabarit/core/schemas/dataSource';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSourceCard } from '../components/settings/DataSourceCard';
import { LoadingState } from '../components/ui/LoadingState';
import { Notice } from '../components/ui/Notice';
import { RetryNotice } from '../components/ui/RetryNotice';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { useDatasets } from '../hooks/useDatasets';
import type { ScreenProps } from '../navigators/screenParams';

export function DataSourcesScreen({ navigation }: ScreenProps<'DataSources'>): ReactElement {
  const { t } = useTranslation();
  const { data: datasets, isPending, isLoadingError, refetch } = useDatasets();

  return (
    <Screen title={t('settings.sources.title')} onBack={navigation.goBack}>
      {isPending ? (
        <LoadingState />
      ) : (
        <>
          {isLoadingError && <RetryNotice message={t('settings.sources.datesUnavailable')} onRetry={refetch} />}
          {DATA_PROVIDERS.map((provider) => (
            <DataSourceCard key={provider} provider={provider} datasets={datasets} />
          ))}
          <SectionCard
            icon="people"
            tone="accent"
            title={t('settings.sources.community.title')}
            subtitle={t('settings.sources.community.content')}
          />
          <Notice tone="neutral" message={t('account.disclaimer.independence.text')} />
        </>
      )}
    </Screen>
  );
}
