import type { ExportContext } from '../exportContext';
import { buildMarkup } from '../markup';
import {
  renderConflicts,
  renderLevelCrossings,
  renderOtherStructures,
  renderUnknownClearances,
  renderWarnings,
} from './hazardSections';
import { renderPrescriptions, renderTeSections } from './networkSections';
import {
  renderCheckSummary,
  renderConvoy,
  renderDataSources,
  renderDisclaimer,
  renderHeader,
  renderPoints,
} from './overviewSections';
import { renderRouteSketch } from './routeSketch';
import { STYLESHEET } from './stylesheet';
import { renderTurns } from './turnSection';

const SECTION_RENDERERS = [
  renderHeader,
  renderConvoy,
  renderCheckSummary,
  renderRouteSketch,
  renderConflicts,
  renderPoints,
  renderWarnings,
  renderLevelCrossings,
  renderUnknownClearances,
  renderOtherStructures,
  renderTeSections,
  renderPrescriptions,
  renderTurns,
  renderDataSources,
  renderDisclaimer,
];

/** A printable HTML document. It loads no resource, so it prints offline. */
export function buildRoadBook(context: ExportContext): string {
  return buildMarkup`<!doctype html>
<html lang="${context.formatter.language}">
<head>
<meta charset="utf-8">
<title>${context.route.name}</title>
<style>${STYLESHEET}</style>
</head>
<body>${SECTION_RENDERERS.map((renderSection) => renderSection(context))}</body>
</html>`.source;
}
