import type { DataProvider, Dataset } from '@gabarit/core/schemas/dataSource';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../conflicts/conflictWording';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { SectionCard } from '../ui/SectionCard';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { listDatasetDates } from './datasetWording';

const PROVIDER_ICONS: Record<DataProvider, IconName> = { ignTe: 'git-network', ignBdTopo: 'resize', osm: 'map' };

interface DataSourceCardProps {
  provider: DataProvider;
  /** Undefined while the server's list is unknown. The credit is shown regardless. */
  datasets: Dataset[] | undefined;
}

export function DataSourceCard({ provider, datasets }: DataSourceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dataset = datasets?.find((candidate) => candidate.provider === provider);

  return (
    <SectionCard
      icon={PROVIDER_ICONS[provider]}
      title={joinDetails([t(`settings.sources.${provider}.title`), dataset?.label])}
      subtitle={t(`settings.sources.${provider}.credit`)}
    >
      <AppText variant="detail">{t(`settings.sources.${provider}.content`)}</AppText>
      {datasets && (
        <Row gap="xs" isWrapping>
          {dataset ? (
            listDatasetDates(dataset, t, formatter).map((label) => (
              <StatusPill key={label} tone="brand" label={label} />
            ))
          ) : (
            <StatusPill tone="warning" icon="warning" label={t('settings.sources.notImported')} />
          )}
        </Row>
      )}
    </SectionCard>
  );
}
