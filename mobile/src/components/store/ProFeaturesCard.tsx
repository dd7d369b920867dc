import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RoadBookIllustration } from './RoadBookIllustration';

export function ProFeaturesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <RoadBookIllustration />
      <AppText variant="headline" role="heading">
        {t('store.productName')}
      </AppText>
      <ListRow icon="book" title={t('store.formats.pdf.title')} subtitle={t('store.formats.pdf.summary')} />
      <ListRow icon="navigate" title={t('store.formats.gpx.title')} subtitle={t('store.formats.gpx.summary')} />
    </Card>
  );
}
