import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DARK_THEME, LIGHT_THEME } from './constants/theme';
import { AccountServicesContext, ServicesContext } from './hooks/useServices';
import { ThemeContext } from './hooks/useTheme';
import { createQueryClient } from './services/api/queryClient';
import type { Services } from './services/createServices';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const account = useStore(services.appState, (state) => state.account);
  const themePreference = useStore(services.settings, (settings) => settings.theme);
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const [signedOutQueryClient] = useState(() => createQueryClient(() => false));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={services.i18n}>
          <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
            <ServicesContext value={services}>
              {/* The key discards every screen's state when the account changes. */}
              <AccountServicesContext key={account?.userId} value={account}>
                <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
                  {children}
                </QueryClientProvider>
              </AccountServicesContext>
            </ServicesContext>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
