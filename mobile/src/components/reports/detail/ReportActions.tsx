import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../../hooks/useServices';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { FlagReportDialog } from '../FlagReportDialog';
import { ReviewButton } from '../moderation/ReviewButton';
import { BlockAction } from './BlockAction';
import type { DetailedReport } from './useReportDetail';
import { WithdrawAction } from './WithdrawAction';

function FlagAction({ report }: { report: DetailedReport }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="flag"
        tone="neutral"
        title={t('reports.flag.title')}
        subtitle={report.isFlaggedByViewer ? t('reports.flag.sent') : null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <FlagReportDialog reportId={report.id} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

export function ReportActions({ report }: { report: DetailedReport }): ReactElement {
  const { userId, session } = useAccount();
  const isModerator = useStore(session, ({ user }) => user?.role === 'moderator');
  const { authorId, authorAlias, isAuthorBlocked } = report;
  const isAuthor = authorId === userId;

  return (
    <Card>
      {isAuthor ? <WithdrawAction report={report} /> : <FlagAction report={report} />}
      {!isAuthor && authorId && <BlockAction userId={authorId} alias={authorAlias} isBlocked={isAuthorBlocked} />}
      {isModerator && !report.queueStatus && (
        <ReviewButton reportId={report.id} action={report.status === 'hidden' ? 'restore' : 'hide'} />
      )}
    </Card>
  );
}
