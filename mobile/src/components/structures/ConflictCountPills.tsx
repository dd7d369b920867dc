import type { ConflictCounts } from '@gabarit/core/conflicts/conflictCounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { SEVERITY_STYLES } from './severityStyle';

const COUNTED_SEVERITIES = ['red', 'amber', 'unknown'] as const;

/** `counts` is null for a route that has not been checked. A route is never called clear or safe. */
export function ConflictCountPills({ counts }: { counts: ConflictCounts | null }): ReactElement {
  const { t } = useTranslation();
  if (!counts) return <StatusPill tone="neutral" icon="help-circle" label={t('common.notChecked')} />;

  const severities = COUNTED_SEVERITIES.filter((severity) => counts[severity] > 0);
  if (severities.length === 0) return <StatusPill tone="brand" label={t('common.noKnownConflict')} />;

  return (
    <Row gap="xs">
      {severities.map((severity) => (
        <StatusPill
          key={severity}
          {...SEVERITY_STYLES[severity]}
          label={String(counts[severity])}
          accessibilityLabel={t(`common.severityCounts.${severity}`, { count: counts[severity] })}
        />
      ))}
    </Row>
  );
}
