import { deriveZoom, type MapArea } from '@gabarit/core/map/mapArea';
import { MAX_CLUSTER_ZOOM } from '@gabarit/core/map/pinGroups';
import { mergeOverlappingPins } from '@gabarit/core/map/structureLayer';
import { buildTeLayer } from '@gabarit/core/map/teLayer';
import type { LayerQuery, StructureLayer, TeLayer, TeLayerQuery } from '@gabarit/core/schemas/mapLayers';
import { TE_CATEGORIES } from '@gabarit/core/schemas/teSection';
import type { Queryable } from '../database/database';
import { listStructurePins } from '../repositories/structurePinRepository';
import { listPinnedStructures, listStructureIds, listStructuresByIds } from '../repositories/structureRepository';
import { listTeOverviewLines } from '../repositories/teOverviewRepository';
import { listTeSectionIds, listTeSectionsByIds } from '../repositories/teSectionRepository';

/** A request without `zoom` gets the records themselves, unless they are more than this. */
const MAX_RECORD_COUNT = 300;

export async function getTeLayer(database: Queryable, { bbox, zoom, category }: TeLayerQuery): Promise<TeLayer> {
  const categories = category ?? TE_CATEGORIES;
  if (zoom === undefined) {
    const ids = await listTeSectionIds(database, bbox, categories, MAX_RECORD_COUNT + 1);
    if (ids.length <= MAX_RECORD_COUNT) return { teSections: await listTeSectionsByIds(database, ids) };
  }
  const area = { boundingBox: bbox, zoom: zoom ?? deriveZoom(bbox) };
  return buildTeLayer(await listTeOverviewLines(database, area, categories));
}

/** Community structures appear between imports, so they join the stored pins at each request. */
async function getClusteredLayer(database: Queryable, area: MapArea): Promise<StructureLayer> {
  const pins = await listStructurePins(database, area);
  const publicIds = pins.flatMap(({ structureId }) => structureId ?? []);
  const structures = await listPinnedStructures(database, publicIds, area.boundingBox, MAX_RECORD_COUNT);
  return mergeOverlappingPins({ structures, clusters: pins.filter(({ count }) => count > 1) }, area.zoom);
}

export async function getStructureLayer(database: Queryable, { bbox, zoom }: LayerQuery): Promise<StructureLayer> {
  if (zoom === undefined || zoom > MAX_CLUSTER_ZOOM) {
    const ids = await listStructureIds(database, bbox, MAX_RECORD_COUNT + 1);
    if (ids.length <= MAX_RECORD_COUNT) return { structures: await listStructuresByIds(database, ids), clusters: [] };
  }
  return getClusteredLayer(database, { boundingBox: bbox, zoom: Math.min(zoom ?? deriveZoom(bbox), MAX_CLUSTER_ZOOM) });
}
