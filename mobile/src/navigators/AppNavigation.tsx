import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { AccountServicesContext } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';

const RESUMED_TRIP_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Guidance' }] };

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const account = use(AccountServicesContext);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      initialState={account?.guidance.hasActiveTrip() ? RESUMED_TRIP_STATE : undefined}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
