import { DEFAULT_SEARCH_FILTERS, parseMinimums, type SearchFilters } from '@gabarit/core/map/searchFilters';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchForm } from '../components/structures/search/SearchForm';
import { buildSearchRows, SearchResultRow } from '../components/structures/search/SearchResultRow';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { Screen } from '../components/ui/Screen';
import { SPACING } from '../constants/theme';
import { useStructureSearch } from '../hooks/map/useStructureSearch';

export function StructureSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_SEARCH_FILTERS);
  const { data: result, error, refetch } = useStructureSearch(filters);
  const rows = useMemo(() => (result ? buildSearchRows(result, t) : []), [result, t]);
  const clearAction = {
    icon: 'close',
    label: t('structures.search.clear'),
    onPress: () => setFilters(DEFAULT_SEARCH_FILTERS),
  } as const;

  function updateFilters(changes: Partial<SearchFilters>): void {
    setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
  }

  function renderStatus(): ReactElement | null {
    if (parseMinimums(filters).invalidFields.length > 0) return null;
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
  }

  return (
    <Screen
      title={t('structures.search.title')}
      subtitle={t('structures.search.subtitle')}
      action={filters === DEFAULT_SEARCH_FILTERS ? undefined : clearAction}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <SearchResultRow row={item} />}
        ListHeaderComponent={<SearchForm filters={filters} onChange={updateFilters} />}
        ListEmptyComponent={renderStatus()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
});
