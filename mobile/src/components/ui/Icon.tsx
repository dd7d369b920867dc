import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** Filled shapes that Ionicons lacks, on a 24 × 24 grid. */
const CUSTOM_ICON_PATHS = {
  bridge: 'M1.5 5h21v14.5H18V17a6 6 0 0 0-12 0v2.5H1.5z',
  'damaged-bridge': 'M1.5 4H12L9 7.5l2 2-1 1.9A6 6 0 0 0 6 17v3H1.5zM14.5 4h8v16H18v-3a6 6 0 0 0-5.5-6l1-1.8-1.9-1.8z',
  'uneven-road': 'M1 17v-3c3 0 2.5-6 5.5-6S9 13.5 12 13.5 14.5 8 17.5 8 20 14 23 14v3z',
  truck:
    'M1 4.5h13V15h1V7.5h5l3 5V17h-1.3a3.3 3.3 0 0 0-6.4 0H9.7a3.3 3.3 0 0 0-6.4 0H1zM16.5 9v3.5h4.7L19.1 9zM6.5 15.5a2.3 2.3 0 1 0 .01 0zM18.5 15.5a2.3 2.3 0 1 0 .01 0z',
};

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the screen-reader label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color ?? colors.text;
  if (!isCustomIcon(name)) return <Ionicons name={name} size={size} color={iconColor} aria-hidden />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={CUSTOM_ICON_PATHS[name]} fill={iconColor} />
      </Svg>
    </View>
  );
}
