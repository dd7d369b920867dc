import type { BlockedUser } from '@gabarit/core/schemas/moderation';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { useErrorToast } from '../hooks/useErrorToast';
import { useFormatter } from '../hooks/useFormatter';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

function BlockedUserCard({ id, alias, blockedAt }: BlockedUser): ReactElement {
  const { t } = useTranslation();
  const { reports } = useAccount();
  const date = useFormatter().formatDate(blockedAt);
  const unblockMutation = useMutation({ mutationFn: () => reports.unblockUser(id), onError: useErrorToast() });

  return (
    <SectionCard icon="person" tone="neutral" title={alias} subtitle={t('reports.block.since', { date })}>
      <Button
        variant="tinted"
        size="regular"
        label={t('reports.block.unblock')}
        aria-label={t('reports.block.unblockUser', { alias })}
        isLoading={unblockMutation.isPending}
        onPress={() => unblockMutation.mutate()}
      />
    </SectionCard>
  );
}

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const query = useQuery({
    queryKey: ['blockedUsers'],
    queryFn: ({ signal }) => api.get<{ users: BlockedUser[] }>('/blocks', { signal }),
  });

  return (
    <Screen title={t('reports.block.title')} onBack={navigation.goBack}>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && query.data.users.length === 0 && (
        <EmptyState icon="people" title={t('reports.block.emptyTitle')} message={t('reports.block.emptyMessage')} />
      )}
      {query.isSuccess && query.data.users.map((user) => <BlockedUserCard key={user.id} {...user} />)}
    </Screen>
  );
}
