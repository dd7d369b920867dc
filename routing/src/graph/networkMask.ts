import { TE_CATEGORIES, type TeCategory } from '@gabarit/core/schemas/teSection';

/** Bit `i` of a network mask stands for `TE_CATEGORIES[i]`. */
export function getNetworkMask(networks: readonly TeCategory[]): number {
  return networks.reduce((mask, network) => mask | (1 << TE_CATEGORIES.indexOf(network)), 0);
}
