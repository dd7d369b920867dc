import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../hooks/account/useUser';
import { useAccount } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import { joinDetails } from '../conflicts/conflictWording';
import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function CommunityGroup(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { role } = useUser();
  const { operations } = useStore(useAccount().pendingOps.store);
  const failedCount = operations.filter(({ status }) => status === 'failed').length;
  const queuedCount = operations.length - failedCount;
  const queueSummary = joinDetails([
    failedCount > 0 && t('routes.queue.counts.failed', { count: failedCount }),
    queuedCount > 0 && t('routes.queue.counts.queued', { count: queuedCount }),
  ]);

  return (
    <SettingsGroup title={t('settings.groups.community')}>
      <ListRow
        icon={failedCount > 0 ? 'alert-circle' : 'cloud-upload'}
        tone={failedCount > 0 ? 'error' : 'accent'}
        title={t('routes.queue.title')}
        subtitle={queueSummary || t('routes.queue.emptyTitle')}
        onPress={() => navigate('PendingOps')}
      />
      <ListRow
        icon="person-remove"
        tone="accent"
        title={t('reports.block.title')}
        subtitle={t('settings.blockedUsersSummary')}
        onPress={() => navigate('BlockedUsers')}
      />
      {role === 'moderator' && (
        <ListRow
          icon="shield-checkmark"
          tone="accent"
          title={t('reports.moderation.title')}
          subtitle={t('settings.moderationSummary')}
          onPress={() => navigate('Moderation')}
        />
      )}
    </SettingsGroup>
  );
}
