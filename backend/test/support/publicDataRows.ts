import { runTransaction } from '../../src/database/database';
import { replaceTeData } from '../../src/repositories/ignRepository';
import { syncPublicStructures } from '../../src/repositories/publicStructureRepository';

/** Makes `structures` the active public structures, as an import does. */
export function storeStructures(database, structures) {
  const mergedStructures = structures.map(({ absorbedIds = [], ...structure }) => ({ structure, absorbedIds }));
  return runTransaction(database, (transaction) => syncPublicStructures(transaction, mergedStructures));
}

/** Replaces the TE sections and prescriptions, as an import does. */
export function storeTeData(database, { teSections = [], prescriptions = [] }) {
  const data = {
    teSections: teSections.map((section, index) => ({ id: `section-${index}`, prescriptionIds: [], ...section })),
    prescriptions: prescriptions.map((prescription) => ({ kind: 'particular', ...prescription })),
    teStructures: [],
  };
  return runTransaction(database, (transaction) => replaceTeData(transaction, data));
}
