import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../../src/AppProviders';
import { ToastHost } from '../../src/components/ui/Toast';
import { GoogleMapView } from '../../src/platform/adapters/GoogleMapView';

const Stack = createStackNavigator();

/** Renders one screen with the real map adapter. `navigationActions` records its attempts to open other screens. */
export async function renderScreen(services, ScreenComponent, params = {}) {
  const navigationActions = [];
  const navigationRef = createNavigationContainerRef();
  services.platform.MapView = GoogleMapView;
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef} onUnhandledAction={(action) => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </AppProviders>,
  );
  return { navigationActions, navigationRef };
}
