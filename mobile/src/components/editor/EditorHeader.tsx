import { getRouteStatus } from '@gabarit/core/routes/routeStatus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigators/screenParams';
import type { SaveState } from '../../services/routes/openRoute';
import { Icon, type IconName } from '../ui/Icon';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useRouteState } from './editorContext';
import { RouteMenuDialog } from './RouteMenuDialog';

const SAVE_STATE_ICONS: Record<SaveState, IconName> = {
  new: 'create-outline',
  saving: 'cloud-upload-outline',
  saved: 'cloud-done-outline',
  waitingForNetwork: 'phone-portrait-outline',
  syncFailed: 'cloud-offline-outline',
  storageFailed: 'alert-circle',
};

function SaveStatus(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const saveState = useRouteState((state) => state.saveState);
  const departureAt = useRouteState(({ route }) => route.departureAt);
  const status = useRouteState(({ route }) => getRouteStatus(route, Date.now()));
  return (
    <>
      <Icon name={SAVE_STATE_ICONS[saveState]} size={14} color={colors.onGradient} />{' '}
      {saveState === 'saved'
        ? t(`editor.statuses.${status}`, { date: departureAt && formatter.formatDateTime(departureAt) })
        : t(`editor.saveStates.${saveState}`)}
    </>
  );
}

export function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useRouteState(({ route }) => route.name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={<SaveStatus />}
        onBack={navigation.goBack}
        action={{ icon: 'ellipsis-horizontal', label: t('editor.menu.title'), onPress: () => setIsMenuOpen(true) }}
      />
      {isMenuOpen && <RouteMenuDialog onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
