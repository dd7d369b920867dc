import { getBoundingBox } from '../geometry/boundingBox';
import { toLineString } from '../geometry/position';
import { projectOntoSegment } from '../geometry/segment';
import type { Position } from '../schemas/geometry';
import type { TeLayer, TeLine } from '../schemas/mapLayers';
import { TE_CATEGORIES } from '../schemas/teSection';
import { chainLines } from './chainLines';
import { clipLine } from './clipLine';
import type { LayerPart } from './mapArea';

/** Below this zoom a layer has no `sharedWith` lines: they would be too many, and too short to see. */
export const MIN_SHARED_LINE_ZOOM = 9;

/** Lines that are drawn alike. */
export interface TeLineGroup extends Pick<TeLine, 'category' | 'sharedWith' | 'sourceUpdatedAt'> {
  lines: Position[][];
}

function getSpanDeg(coordinates: Position[]): number {
  const [west, south, east, north] = getBoundingBox(coordinates);
  return east - west + north - south;
}

function mergeGroups(groups: TeLineGroup[]): Map<string, TeLineGroup> {
  const groupsByKey = new Map<string, TeLineGroup>();
  for (const group of groups) {
    const key = [group.category, ...(group.sharedWith ?? [])].join('+');
    groupsByKey.set(key, { ...group, lines: group.lines.concat(groupsByKey.get(key)?.lines ?? []) });
  }
  return groupsByKey;
}

/**
 * Chains each network into as few lines as possible. They are sorted so that a map can draw only the first ones:
 * the networks before their shared parts, and each from the largest to the smallest.
 */
export function buildTeLayer(groups: TeLineGroup[]): TeLayer {
  const walks = [...mergeGroups(groups)].flatMap(([key, group]) =>
    chainLines(group.lines).map((coordinates, index) => ({
      id: `${key}:${index}`,
      group,
      coordinates,
      sharedRank: group.sharedWith ? 1 : 0,
      spanDeg: getSpanDeg(coordinates),
    })),
  );
  walks.sort((left, right) => left.sharedRank - right.sharedRank || right.spanDeg - left.spanDeg);
  return {
    teSections: walks.map(({ id, group: { category, sharedWith, sourceUpdatedAt }, coordinates }) => ({
      id,
      category,
      sharedWith,
      geometry: toLineString(coordinates),
      prescription: null,
      sourceUpdatedAt,
    })),
  };
}

/** Assembles one layer from the responses stored for other areas. */
export function combineTeLayers(parts: LayerPart<TeLayer>[]): TeLayer {
  return buildTeLayer(
    parts.flatMap(({ layer, boxes }) =>
      layer.teSections.map((line) => ({
        ...line,
        lines: boxes.flatMap((box) => clipLine(line.geometry.coordinates, box)),
      })),
    ),
  );
}

/** The nearest line of each network within `radiusM` of `position`, from the lightest network to the heaviest. */
export function findNearestLines(lines: readonly TeLine[], position: Position, radiusM: number): TeLine[] {
  const nearbyLines = lines
    .map((line) => ({ line, offsetM: getOffsetM(line.geometry.coordinates, position) }))
    .filter(({ offsetM }) => offsetM <= radiusM)
    .sort((left, right) => left.offsetM - right.offsetM);
  return TE_CATEGORIES.flatMap((category) => nearbyLines.find(({ line }) => line.category === category)?.line ?? []);
}

function getOffsetM(coordinates: Position[], position: Position): number {
  let offsetM = Infinity;
  for (let index = 1; index < coordinates.length; index++) {
    offsetM = Math.min(offsetM, projectOntoSegment(position, coordinates[index - 1], coordinates[index]).offsetM);
  }
  return offsetM;
}
