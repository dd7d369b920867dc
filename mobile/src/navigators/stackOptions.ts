import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own headers. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
