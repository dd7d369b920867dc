import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';

export function StartupErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { loadStoredState } = useServices();
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.background }}>
      <EmptyState
        icon="alert-circle"
        tone="error"
        title={t('common.loadFailed')}
        message={t('common.startupFailed')}
        action={{ label: t('common.retry'), onPress: loadStoredState }}
      />
    </View>
  );
}
