import type { PassageHistoryEntry } from '@gabarit/core/schemas/passage';
import type { TravelDirection } from '@gabarit/core/schemas/routeCheck';
import type { StructureDetail } from '@gabarit/core/schemas/structureDetail';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorCode } from '../../../services/api/RequestError';
import { joinDetails } from '../../conflicts/conflictWording';
import { ReportRow } from '../../reports/ReportRow';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { RetryNotice } from '../../ui/RetryNotice';
import { SectionHeading } from '../../ui/SectionHeading';

const COLLAPSED_PASSAGE_COUNT = 5;
const DIRECTION_ICONS: Record<TravelDirection, IconName> = {
  forward: 'arrow-forward',
  reverse: 'arrow-back',
  unknown: 'swap-horizontal',
};

function HistoryCard({ passages }: { passages: PassageHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePassages = isExpanded ? passages : passages.slice(0, COLLAPSED_PASSAGE_COUNT);

  return (
    <Card>
      <SectionHeading
        title={t('structures.history.title')}
        note={t(passages.length > 0 ? 'structures.history.caution' : 'structures.history.empty')}
      />
      {visiblePassages.map(({ id, convoy, passedAt, direction }) => (
        <ListRow
          key={id}
          leading={<IconDisc icon={DIRECTION_ICONS[direction]} size={36} />}
          title={formatter.formatConvoy(convoy)}
          subtitle={joinDetails([formatter.formatDate(passedAt), t(`structures.history.directions.${direction}`)])}
        />
      ))}
      {visiblePassages.length < passages.length && (
        <Button
          variant="text"
          size="regular"
          label={t('structures.history.showAll', { total: passages.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** A structure's active reports and convoy history, or why they are missing. */
export function StructureActivity({ query }: { query: UseQueryResult<StructureDetail> }): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) return <LoadingState />;
  if (getErrorCode(query.error) === 'NOT_FOUND') return <Notice tone="warning" message={t('structures.removed')} />;
  if (!query.data) {
    return <RetryNotice message={t('structures.detailFailed')} onRetry={query.refetch} />;
  }

  const { reports, passages } = query.data;
  return (
    <>
      <Card>
        <SectionHeading
          title={t('structures.reports')}
          note={reports.length > 0 ? undefined : t('structures.noReports')}
        />
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </Card>
      <HistoryCard passages={passages} />
    </>
  );
}
