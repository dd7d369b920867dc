import type { Prescription } from '@gabarit/core/schemas/teSection';
import type { IgnData } from '@gabarit/routing/matching/ignData';
import type { FeatureReader } from './FeatureReader';
import { LAYERS } from './layers';
import { parseRoadLimit } from './parseRoadLimit';
import { parsePrescription, parseTeSection, parseTeStructure, VIGILANCE_PRESCRIPTIONS } from './parseTeRows';
import { assignUniqueIds, RecordCollector } from './RecordCollector';
import { createWfsClient, type WfsClient, type WfsOptions } from './wfsClient';
import { describeLayer, fetchCatalogue, fetchPages, type WfsLayer } from './wfsLayer';

export interface IgnDownload extends IgnData {
  prescriptions: Prescription[];
  teEdition: string | null;
  bdTopoEdition: string | null;
  /** One line for each value or row that could not be read. */
  warnings: string[];
}

interface DownloadContext extends Pick<WfsOptions, 'reportProgress'> {
  client: WfsClient;
  warnings: string[];
}

/** Describes every layer before the first page, so that a renamed field stops the import within seconds. */
async function describeLayers(client: WfsClient): Promise<Record<keyof typeof LAYERS, WfsLayer>> {
  const catalogue = await fetchCatalogue(client);
  return {
    prescriptions: await describeLayer(client, catalogue, LAYERS.prescriptions),
    sectionLinks: await describeLayer(client, catalogue, LAYERS.sectionLinks),
    structureLinks: await describeLayer(client, catalogue, LAYERS.structureLinks),
    teSections: await describeLayer(client, catalogue, LAYERS.teSections),
    teStructures: await describeLayer(client, catalogue, LAYERS.teStructures),
    roadLimits: await describeLayer(client, catalogue, LAYERS.roadLimits),
  };
}

async function downloadRecords<Item>(
  context: DownloadContext,
  layer: WfsLayer,
  parseRow: (reader: FeatureReader) => Item[],
): Promise<Item[]> {
  const collector = new RecordCollector(layer.name, parseRow);
  for await (const { features, receivedRowCount, totalRowCount } of fetchPages(context.client, layer)) {
    collector.addFeatures(features);
    context.reportProgress?.(`${layer.name}: ${receivedRowCount} of ${totalRowCount ?? 'an unknown number of'} rows`);
  }
  const records = collector.getRecords();
  context.warnings.push(...collector.warnings);
  return records;
}

/** The IDs of the prescriptions linked to each section or structure. */
async function downloadLinks(context: DownloadContext, layer: WfsLayer): Promise<Map<string, string[]>> {
  const links = await downloadRecords(context, layer, (reader) => {
    const [ownerId, prescriptionId] = layer.sortFields.map((field) => reader.readRequiredText(field));
    return ownerId && prescriptionId ? [{ ownerId, prescriptionId }] : [];
  });
  const prescriptionLinks = new Map<string, string[]>();
  for (const { ownerId, prescriptionId } of links) {
    const prescriptionIds = prescriptionLinks.get(ownerId) ?? [];
    if (!prescriptionIds.includes(prescriptionId)) prescriptionLinks.set(ownerId, [...prescriptionIds, prescriptionId]);
  }
  return prescriptionLinks;
}

/** Downloads the TE layers and BD TOPO's limits. Resolves only when every layer is complete and non-empty. */
export async function downloadIgnData(options: WfsOptions): Promise<IgnDownload> {
  const client = createWfsClient(options);
  const context: DownloadContext = { client, reportProgress: options.reportProgress, warnings: [] };
  const layers = await describeLayers(client);
  const teEdition = layers.teSections.edition;
  const bdTopoEdition = layers.roadLimits.edition;

  const prescriptions = await downloadRecords(context, layers.prescriptions, parsePrescription);
  const sectionLinks = await downloadLinks(context, layers.sectionLinks);
  const structureLinks = await downloadLinks(context, layers.structureLinks);
  const teSections = await downloadRecords(context, layers.teSections, (reader) =>
    parseTeSection(reader, { sourceUpdatedAt: teEdition, prescriptionLinks: sectionLinks }),
  );
  const teStructures = await downloadRecords(context, layers.teStructures, (reader) =>
    parseTeStructure(reader, { sourceUpdatedAt: teEdition, prescriptionLinks: structureLinks }),
  );
  const roadLimits = await downloadRecords(context, layers.roadLimits, (reader) =>
    parseRoadLimit(reader, bdTopoEdition),
  );
  return {
    prescriptions: assignUniqueIds([...prescriptions, ...VIGILANCE_PRESCRIPTIONS]),
    teSections: assignUniqueIds(teSections),
    teStructures: assignUniqueIds(teStructures),
    roadLimits: assignUniqueIds(roadLimits),
    teEdition,
    bdTopoEdition,
    warnings: context.warnings,
  };
}
