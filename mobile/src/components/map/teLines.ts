import { MIN_SHARED_LINE_ZOOM } from '@gabarit/core/map/teLayer';
import type { TeLayer, TeLine } from '@gabarit/core/schemas/mapLayers';
import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import type { Theme } from '../../constants/theme';
import type { MapLine } from '../../platform/mapView';

/** With the pins and the reports, this keeps a map to about 300 native views. */
const MAX_LINE_COUNT = 170;

/** The width of a network alone on its road, and what it gains for each network drawn over it. */
function getLineWidths(zoom: number): { basePx: number; stepPx: number } {
  if (zoom < 7) return { basePx: 1, stepPx: 0.5 };
  if (zoom < MIN_SHARED_LINE_ZOOM) return { basePx: 1.5, stepPx: 1 };
  return zoom < 12 ? { basePx: 3, stepPx: 2.5 } : { basePx: 4, stepPx: 4 };
}

/** Zoomed out, the layer does not say where networks overlap, so every heavier one is assumed to. */
function listCoveringCategories({ category, sharedWith = [] }: TeLine, zoom: number): readonly TeCategory[] {
  return zoom < MIN_SHARED_LINE_ZOOM ? TE_CATEGORIES.slice(TE_CATEGORIES.indexOf(category) + 1) : sharedWith;
}

/**
 * Networks that share a road are drawn as concentric stripes, the heaviest on top and narrowest.
 * They use the z-indexes 0 to 4.
 */
export function buildTeLines(layer: TeLayer, zoom: number, categories: readonly TeCategory[], theme: Theme): MapLine[] {
  const { basePx, stepPx } = getLineWidths(zoom);
  const lines = layer.teSections.flatMap((line) => {
    const coveringCount = listCoveringCategories(line, zoom).filter((other) => categories.includes(other)).length;
    if (!categories.includes(line.category) || (line.sharedWith && coveringCount === 0)) return [];
    return {
      id: `te:${line.id}`,
      coordinates: line.geometry.coordinates,
      color: theme.teColors[line.category],
      widthPx: basePx + stepPx * coveringCount,
      zIndex: TE_CATEGORIES.indexOf(line.category),
    };
  });
  return lines.slice(0, MAX_LINE_COUNT);
}
