import type { ModeratedReport } from '@gabarit/core/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { StatusPill } from '../../ui/StatusPill';
import { ReportPhotos } from '../ReportPhotos';
import { ReportRow } from '../ReportRow';
import { ReviewButton } from './ReviewButton';

export function ModerationCard({ report }: { report: ModeratedReport }): ReactElement {
  const { t } = useTranslation();
  const isFlagged = report.flags.length > 0;
  return (
    <Card testID="moderationCard">
      <ReportRow report={report} />
      {report.text ? <AppText>{report.text}</AppText> : null}
      <ReportPhotos report={report} />
      {isFlagged && (
        <Row gap="sm" isWrapping>
          {report.flags.map(({ reason, count }) => (
            <StatusPill
              key={reason}
              tone="accent"
              icon="flag"
              label={`${t(`reports.flag.reasons.${reason}`)} · ${count}`}
            />
          ))}
        </Row>
      )}
      {/* The list recycles cards. The key keeps a pending request from showing on another report. */}
      <Row key={report.id} gap="sm" isWrapping>
        {isFlagged && <ReviewButton reportId={report.id} action="keep" />}
        <ReviewButton reportId={report.id} action={report.status === 'hidden' ? 'restore' : 'hide'} />
      </Row>
    </Card>
  );
}
