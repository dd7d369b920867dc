import { getBoundingBox } from '@gabarit/core/geometry/boundingBox';
import { measureLine } from '@gabarit/core/geometry/measuredLine';
import type { Position } from '@gabarit/core/schemas/geometry';
import { getEdgeCoordinates, getVertexPosition } from '../../graph/edgeGeometry';
import { appendToGroup } from '../../graph/grouping';
import { ArcFlag, getForwardArc, hasArcFlag, type RoadNetwork } from '../../graph/roadGraph';
import { searchSpatialIndex } from '../../graph/spatialIndex';
import { getEdgeAttributes, type OsmSource } from '../osmSource';
import { getPoint, type OsmNodes } from '../readNodes';
import type { BridgeDeck } from '../readWays';
import type { Site } from './sites';

type Segment = [Position, Position];

/** The points where each edge passes beneath a bridge. */
export type DeckCrossings = Map<number, Site[]>;

export function findDeckCrossings(graph: RoadNetwork, source: OsmSource): DeckCrossings {
  const crossings: DeckCrossings = new Map();
  for (const deck of source.ways.decks) {
    for (const segment of listDeckSegments(source.nodes, deck)) {
      for (const edge of searchSpatialIndex(graph.edgeIndex, getBoundingBox(segment))) {
        if (getEdgeAttributes(source, edge).cover || !isBelowDeck(graph, edge, deck)) continue;
        for (const distanceAlongM of listIntersectionDistancesM(graph, edge, segment)) {
          const key = `way/${graph.edgeWayIds[edge]}/beneath/${deck.wayId}`;
          appendToGroup(crossings, edge, { edge, distanceAlongM, key });
        }
      }
    }
  }
  return crossings;
}

function listDeckSegments(nodes: OsmNodes, { nodeIds }: BridgeDeck): Segment[] {
  const positions = nodeIds
    .map((nodeId) => getPoint(nodes, nodeId))
    .map((point) => (nodes.isPresent[point] ? getVertexPosition(nodes.coordinates, point) : null));
  return positions.flatMap((start, index): Segment[] => {
    const end = positions[index + 1];
    return start && end ? [[start, end]] : [];
  });
}

/** On equal layers, a road that is no bridge itself counts as the lower one. */
function isBelowDeck(graph: RoadNetwork, edge: number, deck: BridgeDeck): boolean {
  const layer = graph.edgeLayers[edge];
  return layer < deck.layer || (layer === deck.layer && !hasArcFlag(graph, getForwardArc(edge), ArcFlag.BRIDGE));
}

function listIntersectionDistancesM(graph: RoadNetwork, edge: number, deckSegment: Segment): number[] {
  const coordinates = getEdgeCoordinates(graph, edge);
  return coordinates.slice(1).flatMap((end, index) => {
    const ratio = findIntersectionRatio([coordinates[index], end], deckSegment);
    if (ratio === null) return [];
    const { distancesAlongM } = measureLine(coordinates);
    return [distancesAlongM[index] + ratio * (distancesAlongM[index + 1] - distancesAlongM[index])];
  });
}

/** Where `road` crosses `deck`, from 0 to 1 along `road`. Segments that share a vertex meet at grade. */
function findIntersectionRatio(road: Segment, deck: Segment): number | null {
  const [startSide, endSide] = road.map((position) => getSide(deck, position));
  if (startSide === endSide || startSide * endSide > 0) return null;
  if (getSide(road, deck[0]) * getSide(road, deck[1]) > 0) return null;
  const sharesVertex = road.some(([lng, lat]) => deck.some((vertex) => vertex[0] === lng && vertex[1] === lat));
  return sharesVertex ? null : startSide / (startSide - endSide);
}

/** Positive to the left of the segment's line, and proportional to the distance from it. */
function getSide([start, end]: Segment, [lng, lat]: Position): number {
  return (end[0] - start[0]) * (lat - start[1]) - (end[1] - start[1]) * (lng - start[0]);
}
