import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import { useDelayedOperations } from '../../hooks/useDelayedOperations';
import { useAccount } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import type { PendingOp } from '../../services/pendingOps/pendingOpStore';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';
import { Column } from '../ui/Stack';
import { OPERATION_STYLES } from './OperationStatusPill';

function UnsentItemsLink({ operations }: { operations: PendingOp[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failedCount = operations.filter((operation) => operation.status === 'failed').length;
  const status = failedCount > 0 ? 'failed' : 'queued';
  return (
    <Card style={styles.link}>
      <ListRow
        {...OPERATION_STYLES[status]}
        title={t(`routes.queue.counts.${status}`, { count: failedCount || operations.length })}
        subtitle={t('routes.queue.keptOnPhone')}
        onPress={() => navigation.navigate('PendingOps')}
      />
    </Card>
  );
}

/** Tells what is unsent, a sync conflict's outcome and a failed refresh. Renders nothing when all is in sync. */
export function SyncNotices({ pull }: { pull: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const { connection, routes } = useAccount();
  const operations = useDelayedOperations();
  const { copyName } = useStore(routes.syncConflict);
  // The app's banner already explains a missing network or session.
  const hasPullFailed = useStore(connection, (state) => state.canSend) && pull.isError && !pull.isFetching;
  if (operations.length === 0 && !copyName && !hasPullFailed) return null;

  return (
    <Column style={styles.notices}>
      {operations.length > 0 && <UnsentItemsLink operations={operations} />}
      {copyName ? (
        <Notice
          icon="git-compare"
          message={t('routes.list.syncConflict', { name: copyName })}
          action={{ label: t('common.close'), onPress: () => routes.syncConflict.setState({ copyName: null }) }}
        />
      ) : null}
      {hasPullFailed && <RetryNotice message={t('routes.list.pullFailed')} onRetry={pull.refetch} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  link: { paddingVertical: SPACING.md },
});
