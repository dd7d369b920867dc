import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME, RADII, ROAD_SIGN_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Paper stays white in the dark theme. */
const { colors, tones, map } = LIGHT_THEME;

const SIGN_ROW_OFFSETS = [24, 48, 72, 96];

function Page(): ReactElement {
  return <Rect width={104} height={140} rx={8} fill={colors.surface} stroke={colors.border} />;
}

/** Two pages of a road book: the route sketch and the list of limits. */
export function RoadBookIllustration(): ReactElement {
  const backgroundColor = useTheme().tones.accent.tint;
  return (
    <View aria-hidden style={{ backgroundColor, borderRadius: RADII.input }}>
      <Svg width="100%" height={112} viewBox="0 0 260 124">
        <G transform="translate(134 14) rotate(7)">
          <Page />
          {SIGN_ROW_OFFSETS.map((y) => (
            <G key={y} strokeLinecap="round">
              <Circle
                cx={28}
                cy={y}
                r={7}
                fill={ROAD_SIGN_COLORS.face}
                stroke={ROAD_SIGN_COLORS.ring}
                strokeWidth={3}
              />
              <Path d={`M44 ${y - 3}h46`} stroke={tones.neutral.solid} strokeWidth={3.5} />
              <Path d={`M44 ${y + 4}h28`} stroke={map.roadCasing} strokeWidth={3} />
            </G>
          ))}
        </G>
        <G transform="translate(34 20) rotate(-5)" strokeLinecap="round" strokeLinejoin="round">
          <Page />
          <Rect x={8} y={8} width={88} height={16} rx={5} fill={tones.brand.solid} />
          <Path d="M16 16h38" stroke={tones.brand.onSolid} strokeWidth={3.5} />
          <Rect x={8} y={30} width={88} height={66} rx={5} fill={map.land} />
          <Path d="M20 84l12-17 17 4 10-17 14 1 11-13" fill="none" stroke={map.route} strokeWidth={4} />
          <Circle cx={20} cy={84} r={5} fill={tones.success.solid} />
          <Circle cx={54} cy={62} r={5} fill={tones.warning.solid} />
          <Circle cx={84} cy={42} r={5} fill={tones.neutral.solid} />
        </G>
      </Svg>
    </View>
  );
}
