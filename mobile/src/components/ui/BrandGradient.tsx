import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function BrandGradient(viewProps: ViewProps): ReactElement {
  return <LinearGradient colors={useTheme().gradient} start={[0, 0]} end={[1, 0]} {...viewProps} />;
}
