import { containsPosition } from '../geometry/boundingBox';
import { toPoint } from '../geometry/position';
import type { StructureLayer } from '../schemas/mapLayers';
import type { Structure } from '../schemas/structure';
import type { LayerPart } from './mapArea';
import { countStructures, groupOverlappingPins, MAX_CLUSTER_ZOOM, type Pin } from './pinGroups';

interface LayerPin extends Pin {
  structure?: Structure;
  expansionZoom?: number;
}

/** Turns the structures and clusters that would overlap at `zoom` into clusters. */
export function mergeOverlappingPins(layer: StructureLayer, zoom: number): StructureLayer {
  if (zoom > MAX_CLUSTER_ZOOM) return layer;
  const pins: LayerPin[] = [
    ...layer.clusters.map(({ location, ...cluster }) => ({ position: location.coordinates, ...cluster })),
    ...layer.structures.map((structure) => ({ position: structure.location.coordinates, count: 1, structure })),
  ];
  const mergedLayer: StructureLayer = { structures: [], clusters: [] };
  for (const group of groupOverlappingPins(pins, zoom)) {
    const { structure, expansionZoom = zoom + 1 }: Partial<LayerPin> = group.length === 1 ? group[0] : {};
    const location = toPoint(group[0].position);
    if (structure) mergedLayer.structures.push(structure);
    else mergedLayer.clusters.push({ location, count: countStructures(group), expansionZoom });
  }
  return mergedLayer;
}

/** Assembles one layer from the responses stored for other areas. */
export function combineStructureLayers(parts: LayerPart<StructureLayer>[], zoom: number): StructureLayer {
  const combinedLayer: StructureLayer = { structures: [], clusters: [] };
  for (const { layer, boxes } of parts) {
    const isInside = ({ location }: Pick<Structure, 'location'>): boolean =>
      boxes.some((box) => containsPosition(box, location.coordinates));
    combinedLayer.structures.push(...layer.structures.filter(isInside));
    combinedLayer.clusters.push(...layer.clusters.filter(isInside));
  }
  return mergeOverlappingPins(combinedLayer, zoom);
}
