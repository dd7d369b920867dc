import { toLatLng } from '@gabarit/core/geometry/position';
import type { LatLng } from '@gabarit/core/schemas/geometry';
import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { getCheckSummary, getConflictNote, joinDetails } from '../../components/conflicts/conflictWording';
import { getStructureTypeLabel } from '../../components/structures/structureDisplay';
import type { ExportContext } from './exportContext';
import { describeLimits, listNamedPoints } from './exportWording';
import { buildMarkup, type Markup } from './markup';

/** About 0.1 m. A fixed count also avoids the exponent notation that GPX forbids, near the Greenwich meridian. */
const COORDINATE_DIGIT_COUNT = 6;

function renderCoordinates({ lat, lng }: LatLng): Markup {
  return { source: `lat="${lat.toFixed(COORDINATE_DIGIT_COUNT)}" lon="${lng.toFixed(COORDINATE_DIGIT_COUNT)}"` };
}

function renderStructureWaypoint(structure: RouteStructure, context: ExportContext): Markup {
  const limits = describeLimits(structure, context);
  const name = joinDetails([getStructureTypeLabel(structure, context.t), limits.at(0)?.limitText]);
  const description = joinDetails([
    structure.name,
    structure.roadName,
    ...limits.flatMap(({ limitText, margin }) => [limitText, margin?.text]),
    getConflictNote(structure, context.t),
  ]);
  const coordinates = renderCoordinates(toLatLng(structure.location.coordinates));
  return buildMarkup`  <wpt ${coordinates}><name>${name}</name><desc>${description}</desc></wpt>\n`;
}

/** GPX 1.1 with a track. It has no `rte` element, which a device would recompute without the convoy's limits. */
export function buildGpx(context: ExportContext): string {
  const { route, geometry, check, t, formatter } = context;
  const description = joinDetails([
    check.convoy && formatter.formatConvoy(check.convoy),
    getCheckSummary(check, t).message,
    t('editor.advisory'),
  ]);
  const waypoints = [
    listNamedPoints(context).map(
      (point) => buildMarkup`  <wpt ${renderCoordinates(point)}><name>${point.name}</name></wpt>\n`,
    ),
    check.structures.map((structure) => renderStructureWaypoint(structure, context)),
  ];
  const trackPoints = geometry.coordinates.map(
    (position) => buildMarkup`<trkpt ${renderCoordinates(toLatLng(position))}/>\n`,
  );

  return buildMarkup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Gabarit" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <name>${route.name}</name>
    <desc>${description}</desc>
    <copyright author="${check.datasets.map(({ provider }) => t(`settings.sources.${provider}.credit`)).join('; ')}"/>
  </metadata>
${waypoints}  <trk>
    <name>${route.name}</name>
    <trkseg>
${trackPoints}    </trkseg>
  </trk>
</gpx>
`.source;
}
