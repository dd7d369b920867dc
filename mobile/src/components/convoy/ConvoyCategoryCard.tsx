import { getConvoyValue } from '@gabarit/core/conflicts/margin';
import { getConvoyCategory } from '@gabarit/core/regulation/networks';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';
import { EligibleNetworks } from './NetworkPills';

/** The regulation's category and networks for a convoy, which is null until its form is valid. */
export function ConvoyCategoryCard({ convoy }: { convoy: Convoy | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!convoy) return <Notice message={t('convoy.formHint')} />;

  return (
    <SectionCard
      icon="ribbon-outline"
      title={t('convoy.category', { category: getConvoyCategory(convoy) })}
      subtitle={t('convoy.axleLoad', {
        load: formatter.formatDimension('axleLoad', getConvoyValue(convoy, 'axleLoad')),
      })}
    >
      <EligibleNetworks convoy={convoy} />
      <AppText variant="caption" isMuted>
        {t('convoy.permitHint')}
      </AppText>
    </SectionCard>
  );
}
