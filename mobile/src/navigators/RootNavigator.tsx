import { createStackNavigator } from '@react-navigation/stack';
import { use, type ComponentProps, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountServicesContext, useServices } from '../hooks/useServices';
import { AccountScreen } from '../screens/AccountScreen';
import { ArchivedRoutesScreen } from '../screens/ArchivedRoutesScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { BriefingScreen } from '../screens/BriefingScreen';
import { ConvoyProfilesScreen } from '../screens/ConvoyProfilesScreen';
import { DataSourcesScreen } from '../screens/DataSourcesScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { DisplaySettingsScreen } from '../screens/DisplaySettingsScreen';
import { ExportRouteScreen } from '../screens/ExportRouteScreen';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { ImportRouteScreen } from '../screens/ImportRouteScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PendingOpsScreen } from '../screens/PendingOpsScreen';
import { ReportComposerScreen } from '../screens/ReportComposerScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { RouteEditorScreen } from '../screens/RouteEditorScreen';
import { ShareRouteScreen } from '../screens/ShareRouteScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoreScreen } from '../screens/StoreScreen';
import { StructureDetailScreen } from '../screens/StructureDetailScreen';
import { VoiceSettingsScreen } from '../screens/VoiceSettingsScreen';
import type { StackParams } from './screenParams';
import { STACK_OPTIONS } from './stackOptions';
import { StatusLayout } from './StatusLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

const NAVIGATOR_PROPS: Pick<ComponentProps<typeof Stack.Navigator>, 'screenOptions' | 'layout'> = {
  screenOptions: STACK_OPTIONS,
  layout: ({ state, children }) => <StatusLayout screenName={state.routes[state.index].name}>{children}</StatusLayout>,
};

/** On a map, a swipe from the edge pans instead of going back. */
const MAP_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const account = use(AccountServicesContext);
  const hasAcceptedDisclaimer = useStore(useServices().session, ({ user }) => Boolean(user?.disclaimerAcceptedAt));

  if (!account || !hasAcceptedDisclaimer) {
    return (
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        {account ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RenewSession" component={SignInScreen} />
      <Stack.Screen name="StructureDetail" component={StructureDetailScreen} />
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="ConvoyProfiles" component={ConvoyProfilesScreen} />
      <Stack.Screen name="ArchivedRoutes" component={ArchivedRoutesScreen} />
      <Stack.Screen name="ShareRoute" component={ShareRouteScreen} />
      <Stack.Screen name="ImportRoute" component={ImportRouteScreen} />
      <Stack.Screen name="ExportRoute" component={ExportRouteScreen} />
      <Stack.Screen name="PendingOps" component={PendingOpsScreen} />
      <Stack.Screen name="Briefing" component={BriefingScreen} />
      <Stack.Screen name="Guidance" component={GuidanceScreen} options={MAP_SCREEN_OPTIONS} />
      <Stack.Screen name="ReportComposer" component={ReportComposerScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DisplaySettings" component={DisplaySettingsScreen} />
      <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
    </Stack.Navigator>
  );
}
