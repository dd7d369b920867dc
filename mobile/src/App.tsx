import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppErrorBoundary } from './AppErrorBoundary';
import { AppProviders } from './AppProviders';
import { useTheme } from './hooks/useTheme';
import { AppNavigation } from './navigators/AppNavigation';
import { StartupErrorScreen } from './screens/StartupErrorScreen';
import type { Services } from './services/createServices';

void SplashScreen.preventAutoHideAsync();

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

export function App({ services }: { services: Services }): ReactElement | null {
  const status = useStore(services.appState, (state) => state.status);
  // Map markers are drawn once, so the icon font must be loaded before the first screen.
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isLoading = status === 'loading' || (!isFontLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppProviders services={services}>
      <ThemedStatusBar />
      <AppErrorBoundary>{status === 'failed' ? <StartupErrorScreen /> : <AppNavigation />}</AppErrorBoundary>
    </AppProviders>
  );
}
