import type { StackNavigationOptions } from '@react-navigation/stack';

/** For the steps of one screen. As a stack, they keep their text and follow the back button and gesture. */
export const STEP_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
