import { buildPosition } from '@gabarit/core/testing/builders';
import { onTestFinished } from 'vitest';
import { buildIgnLayers } from '../../wfs/ignLayers';
import { startWfsServer } from '../../wfs/wfsServer';

function buildLineGeometry(startEastM, endEastM) {
  return { type: 'LineString', coordinates: [buildPosition(startEastM), buildPosition(endEastM)] };
}

export function buildSectionFeature(properties = {}, geometry = buildLineGeometry(0, 1_000)) {
  return { properties: { identifiant_te: 'T1', reseau_te: 'TE72', cpx_numero: 'D1', ...properties }, geometry };
}

export function buildStructureFeature(properties = {}, geometry = { type: 'Point', coordinates: buildPosition(500) }) {
  return { properties: { identifiant_te: 'F1', nature: 'OA', type_de_franchissement: 'F', ...properties }, geometry };
}

export function buildPrescriptionFeature(properties = {}) {
  return { properties: { identifiant_prescription: 'P1', prescription: 'Circulation de nuit.', ...properties } };
}

export function buildRoadFeature(properties = {}, geometry = buildLineGeometry(800, 850)) {
  return { properties: { cleabs: 'TRONROUT1', restriction_de_hauteur: 4.8, ...properties }, geometry };
}

/** Synthetic records: one row in each layer, along the line that runs due east from the test origin. */
export function buildTestLayers(features = {}) {
  return buildIgnLayers(
    {
      teSections: [buildSectionFeature()],
      teStructures: [buildStructureFeature()],
      prescriptions: [buildPrescriptionFeature()],
      sectionLinks: [{ properties: { identifiant_troncon_te: 'T1', identifiant_prescription_te: 'P1' } }],
      structureLinks: [{ properties: { identifiant_franchissement_te: 'F1', identifiant_prescription_te: 'P1' } }],
      roadSections: [buildRoadFeature()],
      ...features,
    },
    '2026-09-15',
  );
}

/** Starts a WFS server that stops after the test. */
export async function startTestWfs({ features, ...serverOptions } = {}) {
  const server = await startWfsServer({ layers: buildTestLayers(features), ...serverOptions });
  onTestFinished(() => server.stopServer());
  return { requests: server.requests, wfsOptions: { wfsUrl: server.url, retryDelayMs: 1, requestIntervalMs: 0 } };
}
