import { LIMIT_FIELDS } from '@gabarit/core/conflicts/margin';
import { numberPoints, type NumberedPoint } from '@gabarit/core/routes/numberPoints';
import { DIMENSIONS, type Dimension, type RouteStructure } from '@gabarit/core/schemas/routeCheck';
import type { SnappedPoint } from '@gabarit/core/schemas/routePlan';
import type { Wording } from '../guidance/wording/spokenQuantities';
import type { ExportContext } from './exportContext';

/** The route's points at their positions on the road, each with its label or else its road's name. */
export function listNamedPoints({
  route,
  t,
}: ExportContext): (NumberedPoint & Partial<SnappedPoint> & { name: string })[] {
  return numberPoints(route.points).map((point, index) => {
    const snappedPoint = route.snappedPoints.at(index);
    const kindLabel = t(`editor.pointKinds.${point.kind}`, { number: point.viaNumber });
    const locationName = point.label || snappedPoint?.roadName;
    return { ...point, ...snappedPoint, name: locationName ? `${kindLabel} · ${locationName}` : kindLabel };
  });
}

/** "Height 4.30 m" */
export function describeLimit(dimension: Dimension, limit: number, { t, formatter }: Wording): string {
  return `${t(`common.dimensions.${dimension}`)} ${formatter.formatDimension(dimension, limit)}`;
}

interface LimitDescription {
  limitText: string;
  /** Missing without a convoy. */
  margin?: { text: string; severity: RouteStructure['severity'] };
}

/** Every limit of a structure, the worst for the convoy first. */
export function describeLimits(structure: RouteStructure, wording: Wording): LimitDescription[] {
  if (structure.margins.length === 0) {
    return DIMENSIONS.flatMap((dimension) => {
      const limit = structure[LIMIT_FIELDS[dimension]];
      return limit === null ? [] : { limitText: describeLimit(dimension, limit, wording) };
    });
  }
  return structure.margins.map((margin) => ({
    limitText: describeLimit(margin.dimension, margin.limit, wording),
    margin: {
      text: wording.t(`conflicts.margins.${margin.severity}`, { margin: wording.formatter.formatMargin(margin) }),
      severity: margin.severity,
    },
  }));
}
