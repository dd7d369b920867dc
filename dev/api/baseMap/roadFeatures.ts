import type { BoundingBox, Position } from '@gabarit/core/schemas/geometry';
import { getArcCoordinates } from '@gabarit/routing/graph/edgeGeometry';
import {
  ArcFlag,
  getEdge,
  getForwardArc,
  getOppositeArc,
  getRoadName,
  hasArcFlag,
  listOutgoingArcs,
  ROAD_CLASSES,
  type RoadClass,
  type RoadGraph,
} from '@gabarit/routing/graph/roadGraph';
import { searchSpatialIndex } from '@gabarit/routing/graph/spatialIndex';
import { buildLineFeature, type BaseMapClass, type BaseMapFeature } from './baseMapFeature';

const CLASS_STYLES: Record<RoadClass, { roadClass: BaseMapClass; minZoom: number }> = {
  motorway: { roadClass: 'motorway', minZoom: 0 },
  trunk: { roadClass: 'primary', minZoom: 5 },
  primary: { roadClass: 'primary', minZoom: 7 },
  secondary: { roadClass: 'secondary', minZoom: 8 },
  tertiary: { roadClass: 'secondary', minZoom: 8 },
  unclassified: { roadClass: 'minor', minZoom: 9 },
  residential: { roadClass: 'minor', minZoom: 10 },
  service: { roadClass: 'minor', minZoom: 13 },
};
const LINK_MIN_ZOOM = 9;
const MAX_EDGE_COUNT = 25_000;

/** The roads in `box`, by whole classes from the most important, up to `MAX_EDGE_COUNT` edges. */
export function listRoadFeatures(graph: RoadGraph, box: BoundingBox, zoom: number): BaseMapFeature[] {
  const features: BaseMapFeature[] = [];
  let edgeCount = 0;
  for (const [classIndex, classEdges] of groupVisibleEdges(graph, box, zoom).entries()) {
    const { roadClass, minZoom } = CLASS_STYLES[ROAD_CLASSES[classIndex]];
    const edges = classEdges.slice(0, MAX_EDGE_COUNT);
    edgeCount += edges.length;
    if (zoom < minZoom || edgeCount > MAX_EDGE_COUNT) break;

    const unmergedEdges = new Set(edges);
    for (const edge of unmergedEdges) {
      const positions = mergeEdges(graph, edge, unmergedEdges);
      features.push(buildLineFeature({ roadClass, name: getRoadName(graph, edge) }, positions, zoom));
    }
  }
  return features;
}

/** One array for each of `ROAD_CLASSES`. */
function groupVisibleEdges(graph: RoadGraph, box: BoundingBox, zoom: number): number[][] {
  const edgesByClass = ROAD_CLASSES.map((): number[] => []);
  for (const edge of searchSpatialIndex(graph.edgeIndex, box)) {
    if (zoom < LINK_MIN_ZOOM && hasArcFlag(graph, getForwardArc(edge), ArcFlag.LINK)) continue;
    edgesByClass[graph.edgeRoadClasses[edge]].push(edge);
  }
  return edgesByClass;
}

/**
 * The line that continues `edge` at both ends along edges with its label: a single edge is too short to carry a
 * name. Removes the edges of that line from `unmergedEdges`.
 */
function mergeEdges(graph: RoadGraph, edge: number, unmergedEdges: Set<number>): Position[] {
  function isContinuation(arc: number): boolean {
    return unmergedEdges.has(getEdge(arc)) && graph.edgeLabels[getEdge(arc)] === graph.edgeLabels[edge];
  }

  function followArcs(firstArc: number): number[] {
    const arcs: number[] = [];
    let arc: number | undefined = firstArc;
    while (arc !== undefined) {
      arcs.push(arc);
      unmergedEdges.delete(getEdge(arc));
      arc = listOutgoingArcs(graph, graph.arcHeads[arc]).find(isContinuation);
    }
    return arcs;
  }

  const forwardArc = getForwardArc(edge);
  const precedingArcs = followArcs(getOppositeArc(forwardArc)).slice(1).map(getOppositeArc).reverse();
  const arcs = [...precedingArcs, ...followArcs(forwardArc)];
  return arcs.flatMap((arc, index) => getArcCoordinates(graph, arc).slice(index === 0 ? 0 : 1));
}
