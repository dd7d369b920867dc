import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import type { ExportableRoute } from '../../services/export/exportContext';
import { exportRoute, type ExportFormat } from '../../services/export/exportRoute';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';

interface ExportCardProps {
  format: ExportFormat;
  /** Null disables the button. */
  exportableRoute: ExportableRoute | null;
}

export function ExportCard({ format, exportableRoute }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const sharing = useMutation({ mutationFn: (route: ExportableRoute) => exportRoute(account, route, format) });
  const isRoadBook = format === 'pdf';

  return (
    <SectionCard
      icon={isRoadBook ? 'book' : 'navigate'}
      title={t(`store.formats.${format}.title`)}
      subtitle={t(`store.formats.${format}.summary`)}
    >
      <AppText variant="detail">{t(`store.formats.${format}.content`)}</AppText>
      {sharing.isError && <Notice tone="error" message={t('store.export.failed')} />}
      <Button
        variant={isRoadBook ? 'gradient' : 'tinted'}
        icon="share"
        label={t(`store.formats.${format}.share`)}
        disabled={!exportableRoute}
        isLoading={sharing.isPending}
        onPress={() => exportableRoute && sharing.mutate(exportableRoute)}
      />
    </SectionCard>
  );
}
