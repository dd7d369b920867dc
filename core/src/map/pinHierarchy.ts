import type { Position } from '../schemas/geometry';
import { countStructures, groupOverlappingPins, MAX_CLUSTER_ZOOM, type Pin } from './pinGroups';

/** A pin, and the inclusive range of zoom levels at which it is drawn. */
interface ZoomedPin extends Pin {
  /** Null for a cluster. */
  structureId: string | null;
  minZoom: number;
  maxZoom: number;
}

/** Clusters each zoom level from the one above. At every level, each structure is counted in exactly one pin. */
export function buildPinHierarchy(structures: readonly { id: string; position: Position }[]): ZoomedPin[] {
  const absorbedPins: ZoomedPin[] = [];
  let pins = structures.map(({ id, position }): ZoomedPin => ({
    structureId: id,
    position,
    count: 1,
    minZoom: 0,
    maxZoom: MAX_CLUSTER_ZOOM,
  }));
  for (let zoom = MAX_CLUSTER_ZOOM; zoom >= 0; zoom--) {
    pins = groupOverlappingPins(pins, zoom).map((group) => {
      if (group.length === 1) return group[0];
      for (const pin of group) {
        if (pin.maxZoom > zoom) absorbedPins.push({ ...pin, minZoom: zoom + 1 });
      }
      return {
        structureId: null,
        position: group[0].position,
        count: countStructures(group),
        minZoom: 0,
        maxZoom: zoom,
      };
    });
  }
  return absorbedPins.concat(pins);
}
