import type { Limits, StructureSubtype, StructureType } from '@gabarit/core/schemas/structure';
import { TE_CATEGORIES, type Prescription } from '@gabarit/core/schemas/teSection';
import type { IgnTeSection, IgnTeStructure } from '@gabarit/routing/matching/ignData';
import type { CodeListEntry, FeatureReader } from './FeatureReader';

export interface TeLayerContext {
  sourceUpdatedAt: string | null;
  /** Prescription IDs by `identifiant_te`. */
  prescriptionLinks: Map<string, string[]>;
}

const CIVIL_STRUCTURE_CODE = 'OA';

const NATURES: (CodeListEntry & { subtype: StructureSubtype | null })[] = [
  { code: CIVIL_STRUCTURE_CODE, label: "Ouvrage d'Art", subtype: null },
  { code: 'PN', label: 'Passage à Niveau', subtype: 'levelCrossing' },
  { code: 'PORTIQUE', label: 'Portique', subtype: 'gantry' },
  { code: 'FEUX', label: 'Feux de signalisation', subtype: 'roadLayout' },
  { code: 'AERIEN', label: 'Ouvrage aérien', subtype: 'overheadLine' },
  { code: 'GIR', label: 'Giratoire', subtype: 'roadLayout' },
  { code: 'RETR', label: 'Rétrécissement', subtype: 'narrowing' },
  { code: 'AV', label: 'Aménagement voirie', subtype: 'roadLayout' },
];

const CROSSING_TYPES: (CodeListEntry & { type: StructureType })[] = [
  { code: 'P', label: 'Voie portée', type: 'bridge' },
  { code: 'F', label: 'Voie franchie', type: 'underpass' },
];

const VIGILANCES: CodeListEntry[] = [
  { code: 'CONSULT', label: 'Consultation obligatoire' },
  { code: 'ACCOMP', label: "Forces de l'ordre obligatoires" },
  { code: 'GABARIT', label: 'Gabarit très particulier' },
  { code: 'SCHEMA', label: 'Schéma(s) de passage' },
];

const DIFFICULT_LEVEL_CROSSING: CodeListEntry = { code: 'PN', label: 'Passage à niveau difficile' };

function getVigilanceId({ code }: CodeListEntry): string {
  return `vigilance:${code}`;
}

/** A structure's vigilance flags reach the driver as prescriptions, in their official wording. */
export const VIGILANCE_PRESCRIPTIONS: Prescription[] = [...VIGILANCES, DIFFICULT_LEVEL_CROSSING].map((vigilance) => ({
  id: getVigilanceId(vigilance),
  kind: 'particular',
  authority: null,
  text: vigilance.label,
  maxHeightM: null,
  maxWidthM: null,
  validFrom: null,
  validUntil: null,
}));

export function parsePrescription(reader: FeatureReader): Prescription[] {
  const id = reader.readRequiredText('identifiant_prescription');
  if (!id) return [];
  return [
    {
      id,
      kind: /^pg$|g[eé]n[eé]ral/i.test(reader.readText('type_de_prescription') ?? '') ? 'general' : 'particular',
      authority: reader.readText('gestionnaire_te'),
      text: reader.readText('prescription') ?? '',
      maxHeightM: reader.readLimit('hauteur_prescription', 'm'),
      maxWidthM: reader.readLimit('largeur_prescription', 'm'),
      validFrom: reader.readDate('date_de_debut_de_validite'),
      validUntil: reader.readDate('date_de_fin_de_validite'),
    },
  ];
}

export function parseTeSection(reader: FeatureReader, context: TeLayerContext): IgnTeSection[] {
  const sourceId = reader.readRequiredText('identifiant_te');
  const category =
    TE_CATEGORIES.find((candidate) => reader.hasValue('reseau_te', candidate)) ??
    reader.recordIssue('reseau_te', TE_CATEGORIES.join(', '));
  if (!sourceId || !category) return [];
  return reader.readLines().map((coordinates) => ({
    id: `${category}:${sourceId}`,
    category,
    roadName: reader.readText('cpx_numero') ?? reader.readText('nom_voie_ban_droite'),
    coordinates,
    prescriptionIds: context.prescriptionLinks.get(sourceId) ?? [],
    sourceUpdatedAt: context.sourceUpdatedAt,
  }));
}

function classifyStructure(reader: FeatureReader, limits: Limits): Pick<IgnTeStructure, 'type' | 'subtype'> {
  const nature = reader.findCode('nature', NATURES);
  if (nature?.subtype) return { type: 'other', subtype: nature.subtype };
  const crossingType = reader.findCode('type_de_franchissement', CROSSING_TYPES);
  if (crossingType) return { type: crossingType.type, subtype: null };
  if (nature?.code !== CIVIL_STRUCTURE_CODE) return { type: 'other', subtype: null };
  // Unless its limits say that it carries the road, the structure may span it, with an unknown clearance.
  return { type: limits.maxWeightT !== null && limits.maxHeightM === null ? 'bridge' : 'underpass', subtype: null };
}

function readVigilanceIds(reader: FeatureReader): string[] {
  const vigilance = reader.findCode('vigilance', VIGILANCES);
  const vigilances = vigilance ? [vigilance] : [];
  if (reader.readFlag('passage_a_niveau_difficile')) vigilances.push(DIFFICULT_LEVEL_CROSSING);
  return vigilances.map(getVigilanceId);
}

export function parseTeStructure(reader: FeatureReader, context: TeLayerContext): IgnTeStructure[] {
  const id = reader.readRequiredText('identifiant_te');
  if (!id) return [];
  const limits: Limits = {
    maxHeightM: reader.readLimit('restriction_de_hauteur_te', 'm'),
    maxWidthM: reader.readLimit('restriction_de_largeur_te', 'm'),
    maxLengthM: reader.readLimit('restriction_de_longueur_te', 'm'),
    maxWeightT: reader.readLimit('restriction_de_tonnage_te', 't'),
    maxAxleLoadT: null,
  };
  return reader.readPoints().map((position) => ({
    id,
    ...classifyStructure(reader, limits),
    name: reader.readText('nom_du_franchissement'),
    roadName: reader.readText('numero_de_la_voie'),
    position,
    limits,
    prescriptionIds: [...(context.prescriptionLinks.get(id) ?? []), ...readVigilanceIds(reader)],
    sourceUpdatedAt: context.sourceUpdatedAt,
  }));
}
