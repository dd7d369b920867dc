import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BannerLayout, type Banner } from '../components/ui/BannerLayout';
import { ToastHost } from '../components/ui/Toast';
import { useIsOnline } from '../hooks/useIsOnline';
import { AccountServicesContext, useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';
import type { StackParams } from './screenParams';

const RESUMED_TRIP_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Guidance' }] };

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const account = use(AccountServicesContext);
  const isOnline = useIsOnline();
  const isSessionExpired = useStore(
    useServices().session,
    ({ user, token }) => Boolean(user?.disclaimerAcceptedAt) && token === null,
  );
  const [rootNavigation] = useState(createNavigationContainerRef<StackParams>);
  const [screenName, setScreenName] = useState<string>();

  function getBanner(): Banner | null {
    if (!account) return null;
    if (!isOnline) return { icon: 'cloud-offline', message: t('common.offlineBanner') };
    if (!isSessionExpired || screenName === 'RenewSession') return null;
    return {
      icon: 'key',
      message: t('common.sessionExpiredBanner'),
      onPress: () => rootNavigation.navigate('RenewSession'),
    };
  }

  return (
    <BannerLayout banner={getBanner()}>
      <NavigationContainer
        ref={rootNavigation}
        theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
        initialState={account?.guidance.hasActiveTrip() ? RESUMED_TRIP_STATE : undefined}
        onStateChange={() => setScreenName(rootNavigation.getCurrentRoute()?.name)}
      >
        <RootNavigator />
      </NavigationContainer>
      <ToastHost />
    </BannerLayout>
  );
}
