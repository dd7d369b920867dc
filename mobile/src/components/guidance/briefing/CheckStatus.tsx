import { compareChecks, type CheckChanges } from '@gabarit/core/guidance/checkChanges';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ConflictRow } from '../../conflicts/ConflictRow';
import { PrescriptionCard } from '../../conflicts/PrescriptionCard';
import { ReportRow } from '../../reports/ReportRow';
import { Notice } from '../../ui/Notice';
import { SectionCard } from '../../ui/SectionCard';

function ChangesCard({ changes }: { changes: CheckChanges }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { worsenedConflicts, resolvedConflicts, newReports, newPrescriptions } = changes;
  return (
    <SectionCard
      icon="sync"
      tone="accent"
      title={t('guidance.briefing.changes')}
      subtitle={t('guidance.briefing.checked')}
    >
      {worsenedConflicts.map((structure) => (
        <ConflictRow key={`${structure.id}:${structure.distanceAlongM}`} structure={structure} />
      ))}
      {newReports.map((report) => (
        <ReportRow
          key={`${report.id}:${report.distanceAlongM}`}
          report={report}
          detail={formatter.formatDistanceAlong(report.distanceAlongM)}
        />
      ))}
      {newPrescriptions.map((prescription) => (
        <PrescriptionCard key={prescription.id} prescription={prescription} />
      ))}
      {resolvedConflicts.length > 0 && (
        <Notice tone="success" message={t('guidance.briefing.resolved', { count: resolvedConflicts.length })} />
      )}
    </SectionCard>
  );
}

interface CheckStatusProps {
  recheck: UseQueryResult;
  /** The stored check when the briefing opened. */
  previousCheck: RouteCheck | null;
  check: RouteCheck;
}

/** The progress of the departure check, what it changed, or the date of the stored check that replaces it. */
export function CheckStatus({ recheck, previousCheck, check }: CheckStatusProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (recheck.isFetching) return <Notice tone="neutral" icon="sync" message={t('guidance.briefing.checking')} />;
  if (recheck.isError) {
    const date = check.checkedAt ? formatter.formatDateTime(check.checkedAt) : '–';
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={t('guidance.briefing.storedCheck', { date })}
        action={{ label: t('common.retry'), onPress: () => void recheck.refetch() }}
      />
    );
  }
  if (!previousCheck) return <Notice icon="sync" message={t('guidance.briefing.checked')} />;
  const changes = compareChecks(previousCheck, check);
  const hasChanges = Object.values(changes).some((entries) => entries.length > 0);
  return hasChanges ? (
    <ChangesCard changes={changes} />
  ) : (
    <Notice icon="sync" message={t('guidance.briefing.unchanged')} />
  );
}
