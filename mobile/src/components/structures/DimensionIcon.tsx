import type { Dimension } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const PATHS: Record<Dimension, string> = {
  height: 'M8 2v12M5 5l3-3 3 3M5 11l3 3 3-3',
  width: 'M2 8h12M5 5L2 8l3 3M11 5l3 3-3 3',
  length: 'M2 4v8M14 4v8M2 8h12',
  weight: 'M4.5 6.5h7l2 7.5h-11zM8 6.5a2.2 2.2 0 1 0 0-4.4 2.2 2.2 0 0 0 0 4.4',
  axleLoad: 'M2.5 9v5M13.5 9v5M2.5 11.5h11M8 2v6M5.5 5.5L8 8l2.5-2.5',
};

interface DimensionIconProps {
  dimension: Dimension;
  color: string;
  size?: number;
}

export function DimensionIcon({ dimension, color, size = 14 }: DimensionIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16">
      <Path
        d={PATHS[dimension]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
