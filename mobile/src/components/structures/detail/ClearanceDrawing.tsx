import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Margin } from '@gabarit/core/schemas/routeCheck';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { DRAWING_SIZE, DRAWING_VIEW_BOX, getDrawingColors, LOAD_OPACITY } from './drawingStyle';
import type { Fit } from './structureFit';

// Shapes are in meters, with the origin on the road's center line and y pointing up.
const CAB_SIZE_M = { width: 2.5, height: 3.2 };
const DECK_THICKNESS_M = 0.9;
const PIER_WIDTH_M = 0.8;
const PARAPET_HEIGHT_M = 2.2;
const SIDES = [-1, 1];

/** The room left around the convoy where a limit is unknown. */
const SPARE_SIZE_M = { width: 2.4, height: 0.7 };

/** An excess of 1 cm would otherwise be invisible. */
const MIN_BAND_M = 0.14;

interface Size {
  width: number;
  height: number;
}

interface ClearanceDrawingProps {
  heightFit: Fit;
  widthFit: Fit;
  isOverhead: boolean;
  convoy: Convoy | null;
}

function getBandM({ margin }: Margin): number {
  return Math.max(MIN_BAND_M, -margin);
}

function Cab({ scale }: { scale: number }): ReactElement {
  const colors = getDrawingColors(useTheme());
  return (
    <G transform={`scale(${scale})`}>
      {SIDES.map((side) => (
        <Rect key={side} x={side * 0.85 - 0.28} width={0.56} height={0.9} rx={0.14} fill={colors.tire} />
      ))}
      <Rect
        x={-1.25}
        y={0.5}
        width={CAB_SIZE_M.width}
        height={CAB_SIZE_M.height - 0.5}
        rx={0.3}
        fill={colors.vehicle}
      />
      <Rect x={-1} y={1.9} width={2} height={0.95} rx={0.16} fill={colors.glass} />
      <Path
        d="M-0.4 1.4h0.8M-0.4 1.15h0.8M-0.4 0.9h0.8"
        stroke={colors.glass}
        strokeWidth={0.07}
        strokeLinecap="round"
      />
      {SIDES.map((side) => (
        <Circle key={side} cx={side * 0.85} cy={1} r={0.18} fill={colors.glass} />
      ))}
    </G>
  );
}

function ConvoyFront({
  convoy,
  heightFit,
  widthFit,
}: Omit<ClearanceDrawingProps, 'isOverhead'> & { convoy: Convoy }): ReactElement {
  const colors = getDrawingColors(useTheme());
  const { widthM, heightM } = convoy;
  const cabScale = Math.min(1, widthM / CAB_SIZE_M.width, heightM / CAB_SIZE_M.height);
  const load = { x: -widthM / 2, y: cabScale, width: widthM, height: heightM - cabScale };
  const [heightMargin, widthMargin] = [heightFit, widthFit].map(({ margin }) => margin?.severity !== 'none' && margin);
  const sideBandM = widthMargin ? Math.max(MIN_BAND_M, -widthMargin.margin / 2) : 0;

  return (
    <G>
      <Rect {...load} fill={colors.vehicle} opacity={LOAD_OPACITY} />
      <Cab scale={cabScale} />
      {widthMargin &&
        [load.x, -load.x - sideBandM].map((x) => (
          <Rect key={x} {...load} x={x} width={sideBandM} fill={colors[widthMargin.severity]} opacity={0.9} />
        ))}
      {heightMargin && (
        <Rect
          {...load}
          y={heightM - getBandM(heightMargin)}
          height={getBandM(heightMargin)}
          fill={colors[heightMargin.severity]}
          opacity={0.9}
        />
      )}
    </G>
  );
}

/** Marks the known dimensions of an opening that has no convoy in it. */
function DimensionArrows({
  opening,
  heightFit,
  widthFit,
}: Pick<ClearanceDrawingProps, 'heightFit' | 'widthFit'> & { opening: Size }): ReactElement {
  const top = opening.height - 0.15;
  const right = opening.width / 2 - 0.15;
  const heightArrow = `M0 0.15V${top}m-0.3 -0.4l0.3 0.4l0.3 -0.4M-0.3 0.55l0.3 -0.4l0.3 0.4`;
  const widthArrow = `M${-right} 1.2H${right}m-0.4 -0.3l0.4 0.3l-0.4 0.3M${0.4 - right} 0.9l-0.4 0.3l0.4 0.3`;
  return (
    <G
      fill="none"
      stroke={getDrawingColors(useTheme()).vehicle}
      strokeWidth={0.1}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {heightFit.limit && <Path d={heightArrow} />}
      {widthFit.limit && <Path d={widthArrow} />}
    </G>
  );
}

/** The convoy seen from the front, to scale against the opening. A part whose position is unknown is a dashed outline. */
export function ClearanceDrawing({ isOverhead, convoy, ...fits }: ClearanceDrawingProps): ReactElement {
  const colors = getDrawingColors(useTheme());
  const { heightFit, widthFit } = fits;
  const vehicle = convoy ? { width: convoy.widthM, height: convoy.heightM } : CAB_SIZE_M;
  const hasDeck = isOverhead || heightFit.limit !== null;
  const opening = {
    width: widthFit.limit?.limit ?? vehicle.width + SPARE_SIZE_M.width,
    height: heightFit.limit?.limit ?? (hasDeck ? vehicle.height + SPARE_SIZE_M.height : PARAPET_HEIGHT_M),
  };
  const outerWidthM = opening.width + 2 * PIER_WIDTH_M;
  const groundY = DRAWING_SIZE.height - 3;
  const scale = Math.min(
    (DRAWING_SIZE.width - 20) / Math.max(outerWidthM, vehicle.width),
    (groundY - 2) / Math.max(opening.height + DECK_THICKNESS_M, vehicle.height),
  );
  const knownStyle = { fill: colors.structure };
  const unknownStyle = {
    ...knownStyle,
    fillOpacity: 0.25,
    stroke: colors.structure,
    strokeWidth: 0.05,
    strokeDasharray: [0.2, 0.15],
  };

  return (
    <Svg viewBox={DRAWING_VIEW_BOX} width="100%" height="100%">
      <G transform={`translate(${DRAWING_SIZE.width / 2} ${groundY}) scale(${scale} ${-scale})`}>
        {[-outerWidthM / 2, opening.width / 2].map((x) => (
          <Rect
            key={x}
            x={x}
            width={PIER_WIDTH_M}
            height={opening.height}
            {...(widthFit.limit ? knownStyle : unknownStyle)}
          />
        ))}
        {hasDeck && (
          <Rect
            x={-outerWidthM / 2 - 0.2}
            y={opening.height}
            width={outerWidthM + 0.4}
            height={DECK_THICKNESS_M}
            rx={0.12}
            {...(heightFit.limit ? knownStyle : unknownStyle)}
          />
        )}
        {convoy ? <ConvoyFront convoy={convoy} {...fits} /> : <DimensionArrows opening={opening} {...fits} />}
      </G>
      <Path
        d={`M2 ${groundY + 1}H${DRAWING_SIZE.width - 2}`}
        stroke={colors.ground}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
