export interface WfsFeature {
  properties: Record<string, string | number | boolean | null>;
  /** GeoJSON. Absent in a table without geometry. */
  geometry?: { type: string; coordinates: unknown };
}

export interface WfsLayerData {
  name: string;
  abstract: string;
  fields: string[];
  features: WfsFeature[];
}

type FeatureFilter = (feature: WfsFeature) => boolean;

function assertField(layer: WfsLayerData, field: string): void {
  if (!layer.fields.includes(field)) throw new Error(`Illegal property name: ${field} for feature type ${layer.name}`);
}

function parseComparison(layer: WfsLayerData, comparison: string): FeatureFilter {
  const match = /^\(?(\w+) (>|<>) ([\d.]+)\)?$/.exec(comparison);
  if (!match) throw new Error(`Could not parse CQL filter: ${comparison}`);
  const [, field, operator, operand] = match;
  assertField(layer, field);
  return ({ properties }) => {
    const value = properties[field];
    if (typeof value !== 'number') return false;
    return operator === '>' ? value > Number(operand) : value !== Number(operand);
  };
}

/** Supports the part of CQL that the importer uses: an OR of ANDs of numeric comparisons. */
function parseCqlFilter(layer: WfsLayerData, cqlFilter: string): FeatureFilter {
  const alternatives = cqlFilter
    .split(' OR ')
    .map((alternative) => alternative.split(' AND ').map((comparison) => parseComparison(layer, comparison)));
  return (feature) => alternatives.some((filters) => filters.every((filter) => filter(feature)));
}

/** Applies a GetFeature request's CQL_FILTER and SORTBY. */
export function queryFeatures(layer: WfsLayerData, cqlFilter?: string, sortBy?: string): WfsFeature[] {
  const sortFields = sortBy?.split(',') ?? [];
  for (const field of sortFields) assertField(layer, field);
  const getSortKey = ({ properties }: WfsFeature): string => sortFields.map((field) => properties[field]).join('\t');
  const features = cqlFilter ? layer.features.filter(parseCqlFilter(layer, cqlFilter)) : layer.features;
  return features.toSorted((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}
