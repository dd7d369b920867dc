import type { ModerationFilter, ModerationPage } from '@gabarit/core/schemas/moderation';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useServices';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { ModerationCard } from './ModerationCard';

export function ModerationList({ filter }: { filter: ModerationFilter }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const insets = useSafeAreaInsets();
  const query = useInfiniteQuery({
    queryKey: ['moderation', filter],
    queryFn: ({ pageParam: offset, signal }) =>
      api.get<ModerationPage>('/moderation/reports', { params: { filter, offset }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    staleTime: 0,
  });
  const refetchList = (): void => void query.refetch();

  if (query.isError) return <ErrorState error={query.error} onRetry={refetchList} />;
  if (query.isPending) return <LoadingState />;
  // A new report shifts the pages, so two of them can hold the same one.
  const reportsById = new Map(query.data.pages.flatMap((page) => page.reports.map((report) => [report.id, report])));
  if (reportsById.size === 0) {
    return (
      <EmptyState
        icon="shield-checkmark"
        title={t('reports.moderation.emptyTitle')}
        message={t(`reports.moderation.emptyMessages.${filter}`)}
      />
    );
  }

  return (
    <FlashList
      data={[...reportsById.values()]}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ModerationCard report={item} />
        </View>
      )}
      contentContainerStyle={{ paddingTop: SPACING.sm, paddingBottom: insets.bottom }}
      ListFooterComponent={query.hasNextPage ? LoadingState : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
