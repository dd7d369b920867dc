import { assessStructure } from '@gabarit/core/conflicts/severity';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import { findLastJunctionM, isOnMotorway, type RoadContext } from './roadContext';
import type { Pass } from './structurePasses';

/** One pass through `structure`, assessed for `convoy`, with distances in whole meters. */
export function createRouteStructure(
  structure: Structure,
  pass: Pass,
  context: RoadContext,
  convoy: Convoy | null,
): RouteStructure {
  const distanceAlongM = Math.round(pass.startM);
  const { severity, margins } = assessStructure(structure, convoy);
  return {
    severity,
    margins,
    distanceAlongM,
    exitDistanceAlongM: Math.round(pass.endM),
    lastJunctionDistanceAlongM: findLastJunctionM(context, distanceAlongM),
    overheadDistancesAlongM: [...new Set(pass.overheadDistancesM?.map(Math.round))].sort((left, right) => left - right),
    direction: pass.direction ?? 'unknown',
    isOnMotorway: isOnMotorway(context, distanceAlongM),
    ...structure,
  };
}
