import { RADIANS_PER_DEGREE } from '@gabarit/core/geometry/distance';
import type { Maneuver, TurnDirection } from '@gabarit/core/schemas/routePlan';
import { TURN_SIDES } from '../../services/guidance/wording/maneuverWording';

/** Paths in a 48 × 48 box: the way to take, and the roads not taken. */
interface Drawing {
  arrow: string;
  otherRoads?: string;
}

const TURN_ARROWS: Record<TurnDirection, string> = {
  sharpLeft: 'M34 43V9L11 32M11 19v13h13',
  left: 'M35 43V24a6 6 0 0 0-6-6H8M17 9l-9 9 9 9',
  slightLeft: 'M31 43V27L13 9M13 22V9h13',
  straight: 'M24 43V6M14 16 24 6l10 10',
  slightRight: 'M17 43V27L35 9M35 22V9H22',
  right: 'M13 43V24a6 6 0 0 1 6-6h21M31 9l9 9-9 9',
  sharpRight: 'M14 43V9l23 23M37 19v13H24',
};

const BRANCH_DRAWINGS = {
  left: { arrow: 'M32 43V31L11 10M11 22V10h12', otherRoads: 'M32 31V6' },
  straight: { arrow: TURN_ARROWS.straight },
  right: { arrow: 'M16 43V31l21-21M37 22V10H25', otherRoads: 'M16 31V6' },
};

const EXIT_BEARINGS_DEG: Record<TurnDirection, number> = {
  sharpLeft: -135,
  left: -90,
  slightLeft: -45,
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 135,
};

/** Traffic goes round counterclockwise, from the bottom to the exit. */
function drawRoundabout(direction: TurnDirection): Drawing {
  const bearingDeg = EXIT_BEARINGS_DEG[direction];
  const getPoint = (radius: number, offsetDeg = 0): string => {
    const angleRad = (bearingDeg + offsetDeg) * RADIANS_PER_DEGREE;
    return `${(24 + radius * Math.sin(angleRad)).toFixed(1)} ${(24 - radius * Math.cos(angleRad)).toFixed(1)}`;
  };
  const arc = `A8 8 0 ${bearingDeg < 0 ? 1 : 0} 0 ${getPoint(8)}`;
  return {
    arrow: `M24 45V32${arc}L${getPoint(21)}M${getPoint(16, -22)}L${getPoint(21)}L${getPoint(16, 22)}`,
    otherRoads: 'M24 32a8 8 0 0 1 0-16 8 8 0 0 1 0 16',
  };
}

export function drawManeuver({ type, direction = 'straight' }: Maneuver): Drawing {
  switch (type) {
    case 'roundabout':
      return drawRoundabout(direction);
    case 'fork':
    case 'onRamp':
    case 'offRamp':
      return BRANCH_DRAWINGS[TURN_SIDES[direction]];
    case 'merge':
      return { arrow: 'M37 43 24 27V6M14 16 24 6l10 10', otherRoads: 'M24 27 11 43' };
    case 'uTurn':
      return { arrow: 'M37 43V18a10.5 10.5 0 0 0-21 0v18M8 28l8 8 8-8' };
    default:
      return { arrow: TURN_ARROWS[direction] };
  }
}
