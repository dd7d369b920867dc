import { combineStructureLayers } from '@gabarit/core/map/structureLayer';
import { combineTeLayers } from '@gabarit/core/map/teLayer';

export const TE_LAYER_SOURCE = { queryKey: 'teSections', path: '/te-sections', combineParts: combineTeLayers };

/** Every query for structures starts with the key `structures`, which a new measurement invalidates. */
export const STRUCTURE_LAYER_SOURCE = {
  queryKey: 'structures',
  path: '/structures',
  combineParts: combineStructureLayers,
};
