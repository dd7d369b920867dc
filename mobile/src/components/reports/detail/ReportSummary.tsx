import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { Row } from '../../ui/Stack';
import { StatusPill } from '../../ui/StatusPill';
import { REPORT_ICONS } from '../reportDisplay';
import type { DetailedReport } from './useReportDetail';

const STATUS_STYLES = {
  active: { tone: 'warning', icon: 'radio-button-on' },
  expired: { tone: 'neutral', icon: 'time' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
  queued: { tone: 'brand', icon: 'cloud-upload' },
  failed: { tone: 'error', icon: 'alert-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export function ReportSummary({ report }: { report: DetailedReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = report.queueStatus ?? (report.isWithdrawn ? 'withdrawn' : report.status);

  return (
    <>
      <Row>
        <IconDisc icon={REPORT_ICONS[report.type]} tone="warning" size={56} />
        <View style={styles.titles}>
          <AppText variant="headline" role="heading">
            {t(`common.reportTypes.${report.type}`)}
          </AppText>
          <AppText variant="detail" isMuted>
            {report.authorAlias} · {formatter.formatAge(report.createdAt)}
          </AppText>
        </View>
      </Row>
      <Row gap="sm" isWrapping>
        <StatusPill {...STATUS_STYLES[status]} label={t(`reports.statuses.${status}`)} />
        {status === 'active' && (
          <StatusPill
            tone="neutral"
            icon="time"
            label={t('reports.detail.until', { time: formatter.formatDateTime(report.expiresAt) })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
