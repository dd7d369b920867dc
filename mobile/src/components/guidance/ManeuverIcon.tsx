import type { Maneuver } from '@gabarit/core/schemas/routePlan';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from '../ui/Icon';
import { drawManeuver } from './maneuverDrawing';

export function ManeuverIcon({
  maneuver,
  size,
  color,
}: {
  maneuver: Maneuver;
  size: number;
  color: string;
}): ReactElement {
  if (maneuver.type === 'arrive') return <Icon name="flag" size={size * 0.8} color={color} />;
  if (maneuver.type === 'via') return <Icon name="location" size={size * 0.8} color={color} />;
  const { arrow, otherRoads } = drawManeuver(maneuver);
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" stroke={color} strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        {otherRoads ? <Path d={otherRoads} opacity={0.35} /> : null}
        <Path d={arrow} />
      </G>
    </Svg>
  );
}
