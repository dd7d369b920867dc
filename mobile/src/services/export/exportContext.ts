import type { LineString } from '@gabarit/core/schemas/geometry';
import type { RouteContent } from '@gabarit/core/schemas/route';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import type { Wording } from '../guidance/wording/spokenQuantities';

/** A route whose geometry is up to date, with a check of that geometry. */
export interface ExportableRoute {
  route: RouteContent;
  geometry: LineString;
  check: RouteCheck;
}

export type ExportContext = ExportableRoute & Wording;
