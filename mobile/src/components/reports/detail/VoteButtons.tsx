import { voteSchema } from '@gabarit/core/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAccount } from '../../../hooks/useServices';
import { findOperation } from '../../../services/reports/reportOperations';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import type { DetailedReport } from './useReportDetail';

const VOTE_STYLES = {
  still: { tone: 'brand', icon: 'thumbs-up' },
  gone: { tone: 'neutral', icon: 'thumbs-down' },
} as const;

export function VoteButtons({ report }: { report: DetailedReport }): ReactElement {
  const { t } = useTranslation();
  const { reports, pendingOps, connection } = useAccount();
  const showErrorToast = useErrorToast();
  const canSend = useStore(connection, (state) => state.canSend);
  const voteStatus = useStore(
    pendingOps.store,
    ({ operations }) => findOperation(operations, 'reportVote', report.id)?.status,
  );

  return (
    <>
      {voteStatus === 'queued' && !canSend && <Notice icon="cloud-upload" message={t('reports.detail.voteQueued')} />}
      {voteStatus === 'failed' && <Notice tone="error" message={t('reports.detail.voteFailed')} />}
      <Row gap="sm">
        {voteSchema.options.map((vote) => (
          <Button
            key={vote}
            variant="tinted"
            {...VOTE_STYLES[vote]}
            {...(vote === report.viewerVote && { variant: 'solid', icon: 'checkmark-circle', 'aria-selected': true })}
            label={t(`reports.votes.${vote}`)}
            style={styles.button}
            onPress={() => void reports.submitVote(report, vote).catch(showErrorToast)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
