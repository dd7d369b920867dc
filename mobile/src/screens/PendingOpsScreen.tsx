import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PendingOpCard } from '../components/routes/PendingOpCard';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SPACING } from '../constants/theme';
import { useErrorToast } from '../hooks/useErrorToast';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';
import type { PendingOp } from '../services/pendingOps/pendingOpStore';

export function PendingOpsScreen({ navigation }: ScreenProps<'PendingOps'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showErrorToast = useErrorToast();
  const { pendingOps } = useAccount();
  const { operations } = useStore(pendingOps.store);
  const [operationToDiscard, setOperationToDiscard] = useState<PendingOp | null>(null);
  const failedOperations = operations.filter(({ status }) => status === 'failed');

  function retryFailedOperations(): void {
    Promise.all(failedOperations.map(({ id }) => pendingOps.retryOperation(id))).catch(showErrorToast);
  }

  function discardOperation({ id }: PendingOp): void {
    setOperationToDiscard(null);
    pendingOps.discardOperation(id).catch(showErrorToast);
  }

  return (
    <Screen
      title={t('routes.queue.title')}
      onBack={navigation.goBack}
      isScrollable={operations.length === 0}
      footer={
        failedOperations.length > 1 && (
          <Button icon="refresh" label={t('routes.queue.retryAll')} onPress={retryFailedOperations} />
        )
      }
    >
      {operations.length === 0 ? (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title={t('routes.queue.emptyTitle')}
          message={t('routes.queue.emptyMessage')}
        />
      ) : (
        <FlashList
          data={operations}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingTop: SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }}
          ListHeaderComponent={<Notice message={t('routes.queue.explanation')} />}
          ListHeaderComponentStyle={styles.item}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <PendingOpCard operation={item} onDiscard={() => setOperationToDiscard(item)} />
            </View>
          )}
        />
      )}
      {operationToDiscard && (
        <ConfirmDialog
          isDestructive
          icon="trash"
          title={t('routes.queue.discardTitle')}
          message={t('routes.queue.discardMessage', { title: pendingOps.describeOperation(operationToDiscard).title })}
          confirmLabel={t('routes.queue.discard')}
          onConfirm={() => discardOperation(operationToDiscard)}
          onClose={() => setOperationToDiscard(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
