import { groupOverlappingPins, MAX_CLUSTER_ZOOM } from '@gabarit/core/map/pinGroups';
import { separatePins, type SizedPin } from '@gabarit/core/map/separatePins';
import type { StructureCluster, StructureLayer } from '@gabarit/core/schemas/mapLayers';
import type { Structure } from '@gabarit/core/schemas/structure';
import type { TFunction } from 'i18next';
import type { MapCamera, MapMarker } from '../../platform/mapView';
import type { Formatter } from '../../services/i18n/formatter';
import type { DisplayedReport } from '../../services/reports/reportOperations';
import { buildReportMarker } from '../reports/ReportPin';
import { getDisplayedLimit } from '../structures/structureDisplay';
import { RoundPin } from './RoundPin';
import { buildStructureMarker } from './StructurePin';

const LIMIT_PIN_WIDTH_PX = 80;
const ROUND_PIN_SIZE_PX = 36;

/** A hazard keeps its own icon unless the map is this crowded, or zoomed out further than this. */
const MAX_REPORT_PIN_COUNT = 30;
const MIN_REPORT_PIN_ZOOM = 10;

const CLUSTER_STYLES = { structures: { tone: 'neutral', zIndex: 1 }, reports: { tone: 'warning', zIndex: 5 } } as const;

type SizedMarker = MapMarker & SizedPin;

interface MarkerContext {
  zoom: number;
  t: TFunction;
  formatter: Formatter;
  openStructure(structure: Structure): void;
  openReport(reportId: string): void;
  moveCamera(camera: MapCamera): void;
}

function buildClusterMarker(
  kind: keyof typeof CLUSTER_STYLES,
  { location, count, expansionZoom }: StructureCluster,
  { zoom, t, moveCamera }: MarkerContext,
): SizedMarker {
  const { tone, zIndex } = CLUSTER_STYLES[kind];
  const label = count < 1_000 ? String(count) : `${Math.round(count / 1_000)}k`;
  const widthPx = 28 + 4 * label.length;
  return {
    id: `${kind}:${location.coordinates}`,
    position: location.coordinates,
    content: <RoundPin tone={tone} label={label} size={widthPx} />,
    contentKey: label,
    accessibilityLabel: t(`map.clusters.${kind}`, { total: count }),
    zIndex,
    widthPx,
    // Offline, a cluster stored for a lower zoom can be past its expansion zoom.
    onPress: () => moveCamera({ center: location.coordinates, zoom: Math.max(zoom, expansionZoom) }),
  };
}

function groupReports(reports: DisplayedReport[], zoom: number): DisplayedReport[][] {
  if (zoom > MAX_CLUSTER_ZOOM || (zoom >= MIN_REPORT_PIN_ZOOM && reports.length <= MAX_REPORT_PIN_COUNT)) {
    return reports.slice(0, MAX_REPORT_PIN_COUNT).map((report) => [report]);
  }
  const pins = reports.map((report) => ({ report, position: report.location.coordinates, count: 1 }));
  return groupOverlappingPins(pins, zoom).map((group) => group.map(({ report }) => report));
}

function buildReportMarkers(reports: DisplayedReport[], context: MarkerContext): SizedMarker[] {
  const { zoom, t, openReport } = context;
  return groupReports(reports, zoom).map((group) => {
    const [report] = group;
    return group.length > 1
      ? buildClusterMarker(
          'reports',
          { location: report.location, count: group.length, expansionZoom: zoom + 2 },
          context,
        )
      : { ...buildReportMarker(report, t), widthPx: ROUND_PIN_SIZE_PX, onPress: () => openReport(report.id) };
  });
}

/** The Map's structures, clusters and reports, none covering another. */
export function buildHomeMarkers(
  layer: StructureLayer,
  reports: DisplayedReport[],
  context: MarkerContext,
): MapMarker[] {
  const structureMarkers = layer.structures.map((structure) => ({
    ...buildStructureMarker(structure, context.t, context.formatter),
    widthPx: getDisplayedLimit(structure) ? LIMIT_PIN_WIDTH_PX : ROUND_PIN_SIZE_PX,
    onPress: () => context.openStructure(structure),
  }));
  const clusterMarkers = layer.clusters.map((cluster) => buildClusterMarker('structures', cluster, context));
  return separatePins([...structureMarkers, ...clusterMarkers, ...buildReportMarkers(reports, context)], context.zoom);
}
