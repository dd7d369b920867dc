import { containsPosition } from '@gabarit/core/geometry/boundingBox';
import { toPoint } from '@gabarit/core/geometry/position';
import type { BoundingBox } from '@gabarit/core/schemas/geometry';
import type { RoadGraph } from '@gabarit/routing/graph/roadGraph';
import { RAILWAY, RIVER } from '../../demo/description/corridors';
import { locatePoint } from '../../demo/description/localPoint';
import { TOWNS } from '../../demo/description/towns';
import { buildCorridorLines } from '../../demo/generator/corridorLines';
import { FIRST_DEMO_WAY_ID } from '../../demo/generator/osmElements';
import { buildLineFeature, type BaseMapFeature } from './baseMapFeature';

const CORRIDOR_LINES = buildCorridorLines();

export function isDemoGraph(graph: RoadGraph): boolean {
  return graph.edgeWayIds[0] >= FIRST_DEMO_WAY_ID;
}

/** What the road graph lacks: the whole river and railway, and the towns inside `box`. */
export function listDemoFeatures(box: BoundingBox, zoom: number): BaseMapFeature[] {
  const towns = Object.values(TOWNS)
    .filter(({ center }) => containsPosition(box, locatePoint(center)))
    .map(({ name, center }): BaseMapFeature => {
      return { type: 'Feature', properties: { roadClass: 'town', name }, geometry: toPoint(locatePoint(center)) };
    });
  return [
    buildLineFeature({ roadClass: 'river', name: RIVER.name }, CORRIDOR_LINES.river, zoom),
    buildLineFeature({ roadClass: 'railway', name: RAILWAY.name }, CORRIDOR_LINES.railway, zoom),
    ...towns,
  ];
}
