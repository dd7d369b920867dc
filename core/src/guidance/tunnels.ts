import type { RouteStructure } from '../schemas/routeCheck';
import type { Stretch } from './stretch';

/** A shorter tunnel costs only a few fixes. */
const MIN_TUNNEL_LENGTH_M = 150;

/** Covers a sentence before the entrance, and the receiver's recovery after the exit. */
const TUNNEL_PADDING_M = 150;

/** The stretches in which no fix is expected, in route order. Tunnels in close succession form one. */
export function listTunnelStretches(structures: RouteStructure[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { type, distanceAlongM, exitDistanceAlongM } of structures) {
    if (type !== 'tunnel' || exitDistanceAlongM - distanceAlongM < MIN_TUNNEL_LENGTH_M) continue;
    const startM = distanceAlongM - TUNNEL_PADDING_M;
    const endM = exitDistanceAlongM + TUNNEL_PADDING_M;
    const previous = stretches.at(-1);
    if (previous && startM <= previous.endM) previous.endM = Math.max(previous.endM, endM);
    else stretches.push({ startM, endM });
  }
  return stretches;
}

export function findTunnel(tunnels: Stretch[], distanceAlongM: number): Stretch | undefined {
  return tunnels.find(({ startM, endM }) => startM < distanceAlongM && distanceAlongM <= endM);
}

/** Moves a trigger that lies in a tunnel to before its entrance. */
export function advanceBeforeTunnel(tunnels: Stretch[], triggerDistanceAlongM: number): number {
  return findTunnel(tunnels, triggerDistanceAlongM)?.startM ?? triggerDistanceAlongM;
}
