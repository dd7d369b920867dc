import { hash } from 'node:crypto';
import { z } from 'zod';
import { featureCollectionSchema, type Feature } from './FeatureReader';
import { assertRequiredFields, type LayerDefinition } from './layers';
import { parseXml, type WfsClient } from './wfsClient';

/** The service cuts a larger COUNT silently. */
const PAGE_SIZE = 5_000;

const capabilitiesSchema = z.object({
  WFS_Capabilities: z.object({
    FeatureTypeList: z.object({
      FeatureType: z.array(z.object({ Name: z.string(), Abstract: z.string().catch('') })),
    }),
  }),
});

const featureTypeSchema = z.object({
  schema: z.object({
    complexType: z.object({
      complexContent: z.object({
        extension: z.object({ sequence: z.object({ element: z.array(z.object({ name: z.string() })) }) }),
      }),
    }),
  }),
});

/** `numberMatched` can be the string "unknown". */
const pageSchema = featureCollectionSchema.extend({ numberMatched: z.int().nullable().catch(null) });

/** The edition of each published layer, by layer name. */
export type Catalogue = Map<string, string | null>;

export interface WfsLayer {
  name: string;
  edition: string | null;
  sortFields: string[];
  cqlFilter?: string;
}

export interface WfsPage {
  features: Feature[];
  receivedRowCount: number;
  totalRowCount: number | null;
}

export async function fetchCatalogue(client: WfsClient): Promise<Catalogue> {
  const capabilities = await client({ REQUEST: 'GetCapabilities' }, (body) => capabilitiesSchema.parse(parseXml(body)));
  const featureTypes = capabilities.WFS_Capabilities.FeatureTypeList.FeatureType;
  return new Map(featureTypes.map(({ Name, Abstract }) => [Name, Abstract.match(/\d{4}-\d\d-\d\d/g)?.at(-1) ?? null]));
}

/** Finds the layer's current name and verifies its fields. */
export async function describeLayer(
  client: WfsClient,
  catalogue: Catalogue,
  definition: LayerDefinition,
): Promise<WfsLayer> {
  const name = definition.names.find((candidateName) => catalogue.has(candidateName));
  if (!name) throw new Error(`The WFS service publishes no layer ${definition.names.join(' or ')}.`);

  const { schema } = await client({ REQUEST: 'DescribeFeatureType', TYPENAMES: name }, (body) =>
    featureTypeSchema.parse(parseXml(body)),
  );
  const fieldNames = schema.complexType.complexContent.extension.sequence.element.map((element) => element.name);
  assertRequiredFields(definition, name, fieldNames);
  const sortFields = definition.sortFieldPatterns.map((pattern) => {
    const sortField = fieldNames.find((fieldName) => pattern.test(fieldName));
    if (!sortField) throw new Error(`${name} has no field matching ${pattern}. Its fields: ${fieldNames.join(', ')}.`);
    return sortField;
  });
  return { name, edition: catalogue.get(name) ?? null, sortFields, cqlFilter: definition.cqlFilter };
}

function fetchPage(client: WfsClient, layer: WfsLayer, startIndex: number): Promise<z.infer<typeof pageSchema>> {
  const parameters = {
    REQUEST: 'GetFeature',
    TYPENAMES: layer.name,
    OUTPUTFORMAT: 'application/json',
    SRSNAME: 'EPSG:4326',
    SORTBY: layer.sortFields.join(','),
    COUNT: String(PAGE_SIZE),
    STARTINDEX: String(startIndex),
    ...(layer.cqlFilter && { CQL_FILTER: layer.cqlFilter }),
  };
  return client(parameters, (body) => pageSchema.parse(JSON.parse(body)));
}

/** Yields every page of a layer, and throws unless the pages add up to the whole layer. */
export async function* fetchPages(client: WfsClient, layer: WfsLayer): AsyncGenerator<WfsPage> {
  const previousRowHashes = new Set<string>();
  let receivedRowCount = 0;
  let totalRowCount: number | null = null;
  while (totalRowCount === null || receivedRowCount < totalRowCount) {
    const { features, numberMatched } = await fetchPage(client, layer, receivedRowCount);
    totalRowCount ??= numberMatched;
    if (features.length === 0) break;

    // A row that comes back on a later page has displaced another.
    const rowHashes = features.map((feature) => hash('sha1', JSON.stringify(feature), 'base64'));
    if (rowHashes.some((rowHash) => previousRowHashes.has(rowHash))) {
      throw new Error(`${layer.name} is incomplete: the page at STARTINDEX=${receivedRowCount} repeats earlier rows.`);
    }
    for (const rowHash of rowHashes) previousRowHashes.add(rowHash);
    receivedRowCount += features.length;
    yield { features, receivedRowCount, totalRowCount };
  }
  if (totalRowCount !== null && receivedRowCount !== totalRowCount) {
    throw new Error(`${layer.name} is incomplete: received ${receivedRowCount} of ${totalRowCount} rows.`);
  }
}
