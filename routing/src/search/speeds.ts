import type { ConvoyCategory } from '@gabarit/core/regulation/networks';
import { ArcFlag, getEdge, ROAD_CLASSES, type RoadNetwork } from '../graph/roadGraph';

export interface SpeedLimits {
  motorwayKmh: number;
  roadKmh: number;
  builtUpKmh: number;
}

/** Category 1: Code de la route, article R413-9. */
export const SPEED_LIMITS: Record<ConvoyCategory, SpeedLimits> = {
  1: { motorwayKmh: 80, roadKmh: 60, builtUpKmh: 50 },
  2: { motorwayKmh: 80, roadKmh: 60, builtUpKmh: 40 },
  3: { motorwayKmh: 60, roadKmh: 50, builtUpKmh: 30 },
};

/** The share of its speed limit that a convoy reaches, in the order of `ROAD_CLASSES`. */
const ROAD_CLASS_SPEED_RATIOS = [1, 1, 1, 1, 0.9, 0.75, 0.6, 0.3];
const LINK_SPEED_RATIO = 0.6;
const ROUNDABOUT_SPEED_RATIO = 0.35;

const MOTORWAY_CLASS = ROAD_CLASSES.indexOf('motorway');
const KMH_PER_METER_PER_SECOND = 3.6;

export function getTravelTimeS(graph: RoadNetwork, arc: number, distanceM: number, limits: SpeedLimits): number {
  const edge = getEdge(arc);
  const roadClass = graph.edgeRoadClasses[edge];
  const flags = graph.arcFlags[arc];
  const signedKmh = graph.edgeMaxSpeedsKmh[edge];
  let ratio = ROAD_CLASS_SPEED_RATIOS[roadClass];
  if (flags & ArcFlag.LINK) ratio = Math.min(ratio, LINK_SPEED_RATIO);
  if (flags & ArcFlag.ROUNDABOUT) ratio = Math.min(ratio, ROUNDABOUT_SPEED_RATIO);
  // A low signed limit slows every category in the same proportion.
  if (signedKmh > 0) ratio = Math.min(ratio, signedKmh / getLimitKmh(SPEED_LIMITS[1], roadClass, flags));
  return (distanceM * KMH_PER_METER_PER_SECOND) / (ratio * getLimitKmh(limits, roadClass, flags));
}

function getLimitKmh(limits: SpeedLimits, roadClass: number, flags: number): number {
  if (roadClass === MOTORWAY_CLASS) return limits.motorwayKmh;
  return flags & ArcFlag.BUILT_UP ? limits.builtUpKmh : limits.roadKmh;
}
