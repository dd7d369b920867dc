import type { Margin } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { DRAWING_VIEW_BOX, getDrawingColors, LOAD_OPACITY } from './drawingStyle';

const ROAD_Y = 68;
const GAUGE = { x: 6, y: 120, width: 208, height: 12, rx: 6 };

/** The x of each axle: one under the cab, a third of the others under the coupling, and the rest at the rear. */
function listAxlePositions(axleCount: number, spacing: number): number[] {
  const driveAxleCount = Math.round((axleCount - 1) / 3);
  return [
    184,
    ...Array.from({ length: driveAxleCount }, (_, index) => 156 - index * spacing),
    ...Array.from({ length: axleCount - 1 - driveAxleCount }, (_, index) => 30 + index * spacing),
  ];
}

function ConvoySide({ axleCount, severity }: { axleCount: number; severity: Margin['severity'] }): ReactElement {
  const colors = getDrawingColors(useTheme());
  const axleSpacing = Math.min(14, 126 / axleCount);
  const wheelRadius = axleSpacing / 2 - 0.6;
  return (
    <G>
      <Rect x={28} y={8} width={122} height={40} rx={4} fill={colors[severity]} opacity={LOAD_OPACITY} />
      <Path d="M20 49h148V26a4 4 0 0 1 4-4h17a6 6 0 0 1 5.6 4l5.4 14v18H20z" fill={colors.vehicle} />
      <Path d="M180 27h10l5 13h-15z" fill={colors.glass} />
      {listAxlePositions(axleCount, axleSpacing).map((x) => (
        <G key={x}>
          <Circle cx={x} cy={ROAD_Y - wheelRadius} r={wheelRadius} fill={colors.tire} />
          <Circle cx={x} cy={ROAD_Y - wheelRadius} r={wheelRadius / 3} fill={colors.glass} />
        </G>
      ))}
    </G>
  );
}

/** The convoy's figure as a bar, with a mark at the limit. */
function Gauge({ margin: { limit, convoyValue, severity } }: { margin: Margin }): ReactElement {
  const colors = getDrawingColors(useTheme());
  const scale = GAUGE.width / (1.05 * Math.max(limit, convoyValue));
  return (
    <G>
      <Rect {...GAUGE} fill={colors.structure} opacity={0.4} />
      <Rect {...GAUGE} width={convoyValue * scale} fill={colors[severity]} />
      {severity === 'red' && <Rect {...GAUGE} width={limit * scale} fill={colors.vehicle} />}
      <Rect
        x={GAUGE.x + limit * scale - 3}
        y={GAUGE.y - 5}
        width={4}
        height={GAUGE.height + 10}
        rx={2}
        fill={colors.mark}
      />
    </G>
  );
}

interface LoadDrawingProps {
  isBridge: boolean;
  /** Both are absent without a convoy, which leaves a faint generic one. */
  margin?: Margin;
  axleCount?: number;
}

/** The convoy seen from the side, over a gauge of its weight, axle load or length against the limit. */
export function LoadDrawing({ isBridge, margin, axleCount = 5 }: LoadDrawingProps): ReactElement {
  const colors = getDrawingColors(useTheme());
  const offsetY = (isBridge ? 0 : 26) + (margin ? 0 : 12);
  return (
    <Svg viewBox={DRAWING_VIEW_BOX} width="100%" height="100%">
      <G transform={`translate(0 ${offsetY})`}>
        {isBridge && <Rect x={10} y={98} width={200} height={8} fill={colors.water} />}
        {isBridge && <Path d="M6 72h208v34h-14a42 26 0 0 0-84 0h-12a42 26 0 0 0-84 0H6z" fill={colors.structure} />}
        <Rect x={2} y={ROAD_Y} width={216} height={5} rx={2.5} fill={colors.ground} />
        <G opacity={margin ? 1 : 0.4}>
          <ConvoySide axleCount={axleCount} severity={margin?.severity ?? 'none'} />
        </G>
      </G>
      {margin && <Gauge margin={margin} />}
    </Svg>
  );
}
