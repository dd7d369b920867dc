import { use, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BannerLayout, type Banner } from '../components/ui/BannerLayout';
import { ToastHost } from '../components/ui/Toast';
import { useIsOnline } from '../hooks/useIsOnline';
import { AccountServicesContext, useServices } from '../hooks/useServices';
import { useAppNavigation } from './screenParams';

/** Shows the offline banner, the expired-session banner and toasts around every screen. */
export function StatusLayout({ screenName, children }: PropsWithChildren<{ screenName: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = use(AccountServicesContext);
  const isOnline = useIsOnline();
  const isSessionExpired = useStore(
    useServices().session,
    ({ user, token }) => Boolean(user?.disclaimerAcceptedAt) && token === null,
  );

  function getBanner(): Banner | null {
    if (!account) return null;
    if (!isOnline) return { icon: 'cloud-offline', message: t('common.offlineBanner') };
    if (!isSessionExpired || screenName === 'RenewSession') return null;
    return {
      icon: 'key',
      message: t('common.sessionExpiredBanner'),
      onPress: () => navigation.navigate('RenewSession'),
    };
  }

  return (
    <BannerLayout banner={getBanner()}>
      {children}
      <ToastHost />
    </BannerLayout>
  );
}
