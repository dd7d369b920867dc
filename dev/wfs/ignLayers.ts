import type { WfsFeature, WfsLayerData } from './queryFeatures';

/** The names and fields that IGN publishes, written apart from the importer's table so that tests compare the two. */
const IGN_LAYER_SCHEMAS = {
  teSections: {
    name: 'SECUROUT.TE:troncon_te',
    fields: `identifiant_te reseau_te categorie_te cpx_numero nom_voie_ban_droite cpx_gestionnaire
      largeur_de_chaussee`,
  },
  teStructures: {
    name: 'SECUROUT.TE:franchissement_te',
    fields: `identifiant_te nom_du_franchissement nature type_de_franchissement restriction_de_hauteur_te
      restriction_de_largeur_te restriction_de_longueur_te restriction_de_tonnage_te vigilance
      passage_a_niveau_difficile nom_commune gestionnaire_du_franchissement numero_de_la_voie`,
  },
  prescriptions: {
    name: 'SECUROUT.TE:prescritpion_te',
    fields: `identifiant_prescription type_de_prescription gestionnaire_te prescription largeur_prescription
      hauteur_prescription date_de_debut_de_validite date_de_fin_de_validite`,
  },
  sectionLinks: {
    name: 'SECUROUT.TE:troncon_te_lien_prescription',
    fields: 'identifiant_troncon_te identifiant_prescription_te',
  },
  // IGN does not document this layer's fields. These names follow those of the other link table.
  structureLinks: {
    name: 'SECUROUT.TE:franchissement_te_lien_prescription',
    fields: 'identifiant_franchissement_te identifiant_prescription_te',
  },
  roadSections: {
    name: 'BDTOPO_V3:troncon_de_route',
    fields: `cleabs restriction_de_hauteur restriction_de_largeur restriction_de_longueur restriction_de_poids_total
      restriction_de_poids_par_essieu position_par_rapport_au_sol sens_de_circulation acces_vehicule_leger cpx_numero
      nom_voie_ban_gauche nom_collaboratif_gauche importance`,
  },
};

export type IgnFeatures = Record<keyof typeof IGN_LAYER_SCHEMAS, WfsFeature[]>;

/** IGN's six layers, filled with `features`. A field that a feature omits is served as null. */
export function buildIgnLayers(features: IgnFeatures, edition: string): WfsLayerData[] {
  return Object.entries(IGN_LAYER_SCHEMAS).map(([layerKey, { name, fields }]) => ({
    name,
    abstract: `Données fictives ; édition ${edition}`,
    fields: fields.split(/\s+/),
    features: features[layerKey as keyof IgnFeatures],
  }));
}
