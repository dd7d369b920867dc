export function compareRouteOrder(left: { distanceAlongM: number }, right: { distanceAlongM: number }): number {
  return left.distanceAlongM - right.distanceAlongM;
}
