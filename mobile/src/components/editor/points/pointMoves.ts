import { reorderVia, setEndpoint } from '@gabarit/core/routes/editPoints';
import type { NumberedPoint } from '@gabarit/core/routes/numberPoints';
import type { RoutePoint } from '@gabarit/core/schemas/route';
import type { Tone } from '../../../constants/theme';
import type { IconName } from '../../ui/Icon';

export type PointMove = 'setAsStart' | 'setAsEnd' | 'moveUp' | 'moveDown';

export const POINT_MOVE_STYLES: Record<PointMove, { icon: IconName; tone: Tone }> = {
  setAsStart: { icon: 'navigate', tone: 'success' },
  setAsEnd: { icon: 'flag', tone: 'neutral' },
  moveUp: { icon: 'arrow-up', tone: 'brand' },
  moveDown: { icon: 'arrow-down', tone: 'brand' },
};

/** The ways to move `point` in the list without dragging, offered in its dialog and to screen readers. */
export function listPointMoves({ kind, viaNumber }: NumberedPoint, points: RoutePoint[]): PointMove[] {
  const viaCount = points.filter((point) => point.kind === 'via').length;
  const moves: PointMove[] = [];
  if (kind !== 'start') moves.push('setAsStart');
  if (kind !== 'end') moves.push('setAsEnd');
  if (viaNumber !== null && viaNumber > 1) moves.push('moveUp');
  if (viaNumber !== null && viaNumber < viaCount) moves.push('moveDown');
  return moves;
}

export function applyPointMove(points: RoutePoint[], { id, viaNumber }: NumberedPoint, move: PointMove): RoutePoint[] {
  const viaIndex = (viaNumber ?? 1) - 1;
  switch (move) {
    case 'setAsStart':
      return setEndpoint(points, id, 'start');
    case 'setAsEnd':
      return setEndpoint(points, id, 'end');
    case 'moveUp':
      return reorderVia(points, id, viaIndex - 1);
    case 'moveDown':
      return reorderVia(points, id, viaIndex + 1);
  }
}
