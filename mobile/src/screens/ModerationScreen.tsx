import { MODERATION_FILTERS, type ModerationFilter } from '@gabarit/core/schemas/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModerationList } from '../components/reports/moderation/ModerationList';
import { Screen } from '../components/ui/Screen';
import { SegmentedTabs } from '../components/ui/SegmentedTabs';
import { SPACING } from '../constants/theme';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const [filter, setFilter] = useState<ModerationFilter>('flagged');
  const tabs = MODERATION_FILTERS.map((value) => ({ value, label: t(`reports.moderation.filters.${value}`) }));
  const reloadLists = (): void => void queryClient.resetQueries({ queryKey: ['moderation'] });

  return (
    <Screen
      title={t('reports.moderation.title')}
      isScrollable={false}
      action={{ icon: 'refresh', label: t('reports.moderation.refresh'), onPress: reloadLists }}
      onBack={navigation.goBack}
    >
      <View style={styles.tabs}>
        <SegmentedTabs<ModerationFilter> tabs={tabs} selectedValue={filter} onSelect={setFilter} />
      </View>
      <ModerationList key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
