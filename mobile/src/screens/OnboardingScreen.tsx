import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { DisclaimerStep } from '../components/account/DisclaimerStep';
import { ProfileStep } from '../components/account/ProfileStep';
import { STACK_OPTIONS } from '../navigators/stackOptions';

/** As a stack, the steps keep their text and follow the back button and gesture. */
const Steps = createStackNavigator<{ Profile: undefined; Acceptance: { alias: string } }>();

export function OnboardingScreen(): ReactElement {
  return (
    <Steps.Navigator screenOptions={STACK_OPTIONS}>
      <Steps.Screen name="Profile">
        {({ navigation }) => <ProfileStep onContinue={(alias) => navigation.navigate('Acceptance', { alias })} />}
      </Steps.Screen>
      <Steps.Screen name="Acceptance">
        {({ navigation, route }) => <DisclaimerStep alias={route.params.alias} onBack={navigation.goBack} />}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
