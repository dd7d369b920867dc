import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { OUTLINE_SIZE } from '../../services/routes/routeOutline';
import { IconDisc } from '../ui/IconDisc';

const SIZE_PX = 52;

/** In outline units. The disc encloses the outline's square, with a margin. */
const CENTER = OUTLINE_SIZE / 2;
const RADIUS = OUTLINE_SIZE * 0.9;
const VIEW_BOX = [CENTER - RADIUS, CENTER - RADIUS, 2 * RADIUS, 2 * RADIUS].join(' ');

/** The route's shape on a tinted disc, with a dot at its end. */
export function RouteThumbnail({ outline }: { outline: string | null }): ReactElement {
  const { brand, accent } = useTheme().tones;
  if (!outline) return <IconDisc icon="git-branch" size={SIZE_PX} />;
  const [endX, endY] = outline.split(/[ ,]/).slice(-2);
  return (
    <View aria-hidden>
      <Svg width={SIZE_PX} height={SIZE_PX} viewBox={VIEW_BOX}>
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={brand.tint} />
        <Polyline
          points={outline}
          fill="none"
          stroke={brand.text}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={endX} cy={endY} r={12} fill={accent.text} />
      </Svg>
    </View>
  );
}
