export interface LayerDefinition {
  /** The names under which IGN has published the layer, newest first. */
  names: string[];
  /** Together they identify a row, so that pages neither repeat nor drop one. */
  sortFieldPatterns: RegExp[];
  /** A missing limit field would read as null, which means "no conflict": the import stops instead. */
  requiredFields: string[];
  cqlFilter?: string;
}

/** The national limit, which BD TOPO repeats on ordinary roads. */
export const DEFAULT_AXLE_LOAD_T = 13;

export const LAYERS = {
  teSections: {
    names: ['SECUROUT.TE:troncon_te'],
    sortFieldPatterns: [/^identifiant_te$/i, /^reseau_te$/i],
    requiredFields: ['identifiant_te', 'reseau_te'],
  },
  teStructures: {
    names: ['SECUROUT.TE:franchissement_te'],
    sortFieldPatterns: [/^identifiant_te$/i],
    requiredFields: [
      'identifiant_te',
      'nature',
      'type_de_franchissement',
      'restriction_de_hauteur_te',
      'restriction_de_largeur_te',
      'restriction_de_longueur_te',
      'restriction_de_tonnage_te',
    ],
  },
  prescriptions: {
    // The first name is misspelled in IGN's catalogue.
    names: ['SECUROUT.TE:prescritpion_te', 'SECUROUT.TE:prescription_te'],
    sortFieldPatterns: [/^identifiant_prescription$/i],
    requiredFields: ['identifiant_prescription', 'prescription', 'hauteur_prescription', 'largeur_prescription'],
  },
  sectionLinks: {
    names: ['SECUROUT.TE:troncon_te_lien_prescription'],
    sortFieldPatterns: [/^id.*troncon/i, /^id.*prescri/i],
    requiredFields: [],
  },
  structureLinks: {
    names: ['SECUROUT.TE:franchissement_te_lien_prescription'],
    sortFieldPatterns: [/^id.*franchissement|^identifiant_te$/i, /^id.*prescri/i],
    requiredFields: [],
  },
  roadLimits: {
    names: ['BDTOPO_V3:troncon_de_route'],
    sortFieldPatterns: [/^cleabs$/i],
    requiredFields: [
      'cleabs',
      'restriction_de_hauteur',
      'restriction_de_largeur',
      'restriction_de_longueur',
      'restriction_de_poids_total',
      'restriction_de_poids_par_essieu',
    ],
    cqlFilter: [
      'restriction_de_hauteur > 0',
      'restriction_de_largeur > 0',
      'restriction_de_longueur > 0',
      'restriction_de_poids_total > 0',
      `(restriction_de_poids_par_essieu > 0 AND restriction_de_poids_par_essieu <> ${DEFAULT_AXLE_LOAD_T})`,
    ].join(' OR '),
  },
} satisfies Record<string, LayerDefinition>;

export function assertRequiredFields(layer: LayerDefinition, sourceName: string, fieldNames: string[]): void {
  const presentFields = new Set(fieldNames.map((fieldName) => fieldName.toLowerCase()));
  const missingFields = layer.requiredFields.filter((fieldName) => !presentFields.has(fieldName));
  if (missingFields.length > 0) throw new Error(`${sourceName} has no field ${missingFields.join(', ')}.`);
}
