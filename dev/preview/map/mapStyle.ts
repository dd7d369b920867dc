import { toLineString } from '@gabarit/core/geometry/position';
import type { Theme } from '@gabarit/mobile/src/constants/theme';
import type { MapLine } from '@gabarit/mobile/src/platform/mapView';
import type { FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] };
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_FONTS = ['Roboto', 'Helvetica', 'Arial'];

function filterClasses(...roadClasses: string[]): ExpressionSpecification {
  return ['in', ['get', 'roadClass'], ['literal', roadClasses]];
}

function buildRoadWidth(casingPx: number): ExpressionSpecification {
  const buildWidthAtScale = (scale: number): ExpressionSpecification => [
    '+',
    casingPx,
    ['*', scale, ['match', ['get', 'roadClass'], 'motorway', 2.2, 'primary', 2, 'secondary', 1.5, 1]],
  ];
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    8,
    buildWidthAtScale(0.9),
    12,
    buildWidthAtScale(2),
    17,
    buildWidthAtScale(11),
  ];
}

export function buildBaseLayers({ map }: Theme): LayerSpecification[] {
  const roadLayer = {
    type: 'line',
    source: 'roads',
    layout: ROUND_LINE,
    filter: filterClasses('motorway', 'primary', 'secondary', 'minor'),
  } as const;
  const labelLayer = {
    type: 'symbol',
    source: 'roads',
    paint: { 'text-color': map.label, 'text-halo-color': map.land, 'text-halo-width': 1.5 },
  } as const;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    {
      ...roadLayer,
      id: 'rivers',
      filter: filterClasses('river'),
      paint: { 'line-color': map.water, 'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 8, 2, 17, 70] },
    },
    { ...roadLayer, id: 'roadCasings', paint: { 'line-color': map.roadCasing, 'line-width': buildRoadWidth(1.2) } },
    { ...roadLayer, id: 'roads', paint: { 'line-color': map.road, 'line-width': buildRoadWidth(0) } },
    {
      ...roadLayer,
      id: 'railways',
      filter: filterClasses('railway'),
      paint: { 'line-color': map.railway, 'line-width': 1.5, 'line-dasharray': [4, 3] },
    },
    {
      ...labelLayer,
      id: 'roadNames',
      minzoom: 12,
      filter: roadLayer.filter,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONTS,
        'text-size': 11,
        'text-offset': [0, -1],
      },
    },
    {
      ...labelLayer,
      id: 'townNames',
      filter: filterClasses('town'),
      layout: { 'text-field': ['get', 'name'], 'text-font': LABEL_FONTS, 'text-size': 13 },
    },
  ];
}

export function buildMapStyle(theme: Theme): StyleSpecification {
  const overlayLayer: LineLayerSpecification = {
    id: 'lines',
    type: 'line',
    source: 'lines',
    layout: { ...ROUND_LINE, 'line-sort-key': ['get', 'zIndex'] },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'widthPx'],
      'line-dasharray': ['case', ['get', 'isDashed'], ['literal', [1, 2]], ['literal', [1, 0]]],
    },
  };
  const layers = buildBaseLayers(theme);
  const firstLabelIndex = layers.findIndex(({ type }) => type === 'symbol');
  layers.splice(firstLabelIndex, 0, overlayLayer);
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { roads: { type: 'geojson', data: EMPTY_COLLECTION }, lines: { type: 'geojson', data: EMPTY_COLLECTION } },
    layers,
  };
}

export function toLineFeatures(lines: MapLine[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ coordinates, isDashed = false, zIndex = 0, ...properties }) => ({
      type: 'Feature',
      geometry: toLineString(coordinates),
      properties: { ...properties, isDashed, zIndex },
    })),
  };
}
