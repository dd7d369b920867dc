import { MIN_SHARED_LINE_ZOOM } from '@gabarit/core/map/teLayer';
import type { TeLayer, TeLine } from '@gabarit/core/schemas/mapLayers';
import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';
import type { Theme } from '../../constants/theme';
import type { MapLine } from '../../platform/mapView';

/** With the pins and the reports, this keeps a map to about 300 native views. */
const MAX_LINE_COUNT = 170;

interface LineWidths {
  /** A network alone on its road. */
  basePx: number;
  /** What it gains for each network drawn over it. */
  stepPx: number;
  /** The part of a step that is left in the map's color, so that two dark colors do not blend. */
  gapPx: number;
}

function getLineWidths(zoom: number): LineWidths {
  if (zoom < 7) return { basePx: 1, stepPx: 0.5, gapPx: 0 };
  if (zoom < MIN_SHARED_LINE_ZOOM) return { basePx: 1.5, stepPx: 1, gapPx: 0 };
  return zoom < 12 ? { basePx: 2.5, stepPx: 4.5, gapPx: 1.5 } : { basePx: 4, stepPx: 6, gapPx: 2 };
}

/** Zoomed out, the layer does not say where networks overlap, so every heavier one is assumed to. */
function listCoveringCategories({ category, sharedWith = [] }: TeLine, zoom: number): readonly TeCategory[] {
  return zoom < MIN_SHARED_LINE_ZOOM ? TE_CATEGORIES.slice(TE_CATEGORIES.indexOf(category) + 1) : sharedWith;
}

/**
 * Networks that share a road are drawn as concentric stripes, the heaviest on top and narrowest.
 * They use the z-indexes 0 to 9.
 */
export function buildTeLines(layer: TeLayer, zoom: number, categories: readonly TeCategory[], theme: Theme): MapLine[] {
  const { basePx, stepPx, gapPx } = getLineWidths(zoom);
  const lines = layer.teSections.flatMap((line) => {
    if (!categories.includes(line.category)) return [];
    const coveringCount = listCoveringCategories(line, zoom).filter((other) => categories.includes(other)).length;
    const stripe = {
      id: `te:${line.id}`,
      coordinates: line.geometry.coordinates,
      color: theme.teColors[line.category],
      widthPx: basePx + stepPx * coveringCount,
      zIndex: 2 * TE_CATEGORIES.indexOf(line.category),
    };
    if (!line.sharedWith) return [stripe];
    const gap = {
      id: `${stripe.id}:gap`,
      color: theme.map.land,
      widthPx: stripe.widthPx - stepPx + gapPx,
      zIndex: stripe.zIndex + 1,
    };
    return coveringCount > 0 ? [stripe, { ...stripe, ...gap }] : [];
  });
  return lines.slice(0, MAX_LINE_COUNT);
}

/** Whether `buildTeLines` has to leave out the smallest sections. */
export function exceedsLineLimit({ teSections }: TeLayer, categories: readonly TeCategory[]): boolean {
  return teSections.filter((line) => !line.sharedWith && categories.includes(line.category)).length > MAX_LINE_COUNT;
}
