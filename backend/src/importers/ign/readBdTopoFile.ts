import { createReadStream } from 'node:fs';
import { json } from 'node:stream/consumers';
import type { IgnRoadLimit } from '@gabarit/routing/matching/ignData';
import { featureCollectionSchema, FeatureReader, type Feature } from './FeatureReader';
import { assertRequiredFields, LAYERS } from './layers';
import { parseRoadLimit } from './parseRoadLimit';
import { assignUniqueIds, RecordCollector } from './RecordCollector';

export interface BdTopoExtract {
  roadLimits: IgnRoadLimit[];
  /** The `cleabs` of every section in the file, with or without a limit. */
  sectionIds: string[];
  /** The file states no edition: this is the last modification of any of its sections. */
  sourceUpdatedAt: string | null;
  warnings: string[];
}

async function readFeatures(filePath: string): Promise<Feature[]> {
  const content = await json(createReadStream(filePath)).catch((error: Error) => {
    throw new Error(`Cannot read ${filePath} as GeoJSON: ${error.message}`, { cause: error });
  });
  const collection = featureCollectionSchema.safeParse(content).data;
  if (!collection?.features.length) throw new Error(`${filePath} is not a GeoJSON FeatureCollection with features.`);
  return collection.features;
}

/** Reads a GeoJSON export of BD TOPO's `troncon_de_route`. */
export async function readBdTopoFile(filePath: string): Promise<BdTopoExtract> {
  const features = await readFeatures(filePath);
  const fieldNames = new Set<string>();
  const sectionIds: string[] = [];
  let sourceUpdatedAt: string | null = null;
  for (const feature of features) {
    for (const fieldName of Object.keys(feature.properties)) fieldNames.add(fieldName);
    const reader = new FeatureReader(feature);
    const sectionId = reader.readText('cleabs');
    if (sectionId) sectionIds.push(sectionId);
    const modifiedAt = reader.readDate('date_modification');
    if (modifiedAt && modifiedAt > (sourceUpdatedAt ?? '')) sourceUpdatedAt = modifiedAt;
  }
  assertRequiredFields(LAYERS.roadLimits, filePath, [...fieldNames]);

  const collector = new RecordCollector(filePath, (reader) => parseRoadLimit(reader, sourceUpdatedAt));
  collector.addFeatures(features);
  const roadLimits = assignUniqueIds(collector.getRecords());
  const { warnings } = collector;
  if (!sourceUpdatedAt) warnings.push(`${filePath} has no readable date_modification: its limits will show no date`);
  return { roadLimits, sectionIds, sourceUpdatedAt, warnings };
}
