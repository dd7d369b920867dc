import { downloadIgnData } from '@gabarit/backend/importers/ign/downloadIgnData';
import { buildPosition } from '@gabarit/core/testing/builders';
import { describe, expect, test } from 'vitest';
import {
  buildPrescriptionFeature,
  buildRoadFeature,
  buildSectionFeature,
  buildStructureFeature,
  buildTestLayers,
  startTestWfs,
} from '../support/ignFixtures';

async function downloadFromWfs(serverOptions, clientOptions = {}) {
  const { wfsOptions } = await startTestWfs(serverOptions);
  return downloadIgnData({ ...wfsOptions, ...clientOptions });
}

async function downloadStructure(properties) {
  return (await downloadFromWfs({ features: { teStructures: [buildStructureFeature(properties)] } })).teStructures[0];
}

function buildSectionFeatures(count) {
  return Array.from({ length: count }, (_, index) => buildSectionFeature({ identifiant_te: `T${index}` }));
}

describe('protocol', () => {
  test('advances by the rows received when the server cuts a page short', async () => {
    const download = await downloadFromWfs({ features: { teSections: buildSectionFeatures(5) }, maxPageSize: 2 });

    expect(download.teSections.map(({ id }) => id)).toEqual(['TE72:T0', 'TE72:T1', 'TE72:T2', 'TE72:T3', 'TE72:T4']);
  });

  test('reads until an empty page when numberMatched is unknown', async () => {
    const features = { teSections: buildSectionFeatures(5) };

    const download = await downloadFromWfs({ features, maxPageSize: 2, numberMatched: 'unknown' });

    expect(download.teSections).toHaveLength(5);
  });

  test.each(['rateLimit', 'serverError', 'xmlErrorWithStatus200', 'truncatedJson', 'noResponse'])(
    'retries a page after the fault %s',
    async (fault) => {
      const download = await downloadFromWfs({ faults: [fault] }, { requestTimeoutMs: 1_000 });

      expect(download.prescriptions[0].id).toBe('P1');
    },
  );

  test("reports the service's own message when an XML error persists", async () => {
    const download = downloadFromWfs({ faults: Array(6).fill('xmlErrorWithStatus200') });

    await expect(download).rejects.toThrow(/GetFeature SECUROUT.TE:prescritpion_te failed.*Pool exhausted/);
  });

  test('fails when fewer rows arrive than numberMatched', async () => {
    await expect(downloadFromWfs({ numberMatched: 3 })).rejects.toThrow('received 1 of 3 rows');
  });

  test('fails when a page repeats a row of the previous page', async () => {
    const features = { teSections: buildSectionFeatures(4) };

    const download = downloadFromWfs({ features, maxPageSize: 2, hasOverlappingPages: true });

    await expect(download).rejects.toThrow('repeats earlier rows');
  });

  test('fails on an empty layer', async () => {
    const download = downloadFromWfs({ features: { teStructures: [] } });

    await expect(download).rejects.toThrow('SECUROUT.TE:franchissement_te contains no record');
  });

  test('stops before the first page when a limit field was renamed', async () => {
    const layers = buildTestLayers().map((layer) => ({
      ...layer,
      fields: layer.fields.map((field) => field.replace('restriction_de_hauteur_te', 'hauteur_maximale')),
    }));
    const { wfsOptions, requests } = await startTestWfs({ layers });

    await expect(downloadIgnData(wfsOptions)).rejects.toThrow('has no field restriction_de_hauteur_te');
    expect(requests.map((request) => request.REQUEST)).not.toContain('GetFeature');
  });

  test('finds the prescriptions under their earlier layer name', async () => {
    const layers = buildTestLayers().map((layer) => ({ ...layer, name: layer.name.replace('tpion', 'ption') }));

    expect((await downloadFromWfs({ layers })).prescriptions[0].id).toBe('P1');
  });

  test('sorts a link table on both of its identifiers', async () => {
    const { wfsOptions, requests } = await startTestWfs();

    await downloadIgnData(wfsOptions);

    expect(requests.map((request) => request.SORTBY)).toContain('identifiant_troncon_te,identifiant_prescription_te');
  });

  test("dates records with the edition in the layer's abstract", async () => {
    expect((await downloadFromWfs()).teSections[0].sourceUpdatedAt).toBe('2026-09-15');
  });
});

describe('TE sections', () => {
  test('keeps one identifier in each of its networks, with its prescriptions', async () => {
    const teSections = [buildSectionFeature({ reseau_te: '1te' }), buildSectionFeature({ reseau_te: 'TE 72' })];

    expect((await downloadFromWfs({ features: { teSections } })).teSections).toMatchObject([
      { id: '1TE:T1', category: '1TE', prescriptionIds: ['P1'] },
      { id: 'TE72:T1', category: 'TE72', prescriptionIds: ['P1'] },
    ]);
  });

  test('splits a MultiLineString into one section for each part', async () => {
    const line = [buildPosition(0), buildPosition(100)];
    const teSections = [buildSectionFeature({}, { type: 'MultiLineString', coordinates: [line, line] })];

    const download = await downloadFromWfs({ features: { teSections } });

    expect(download.teSections.map(({ id }) => id)).toEqual(['TE72:T1', 'TE72:T1#2']);
  });

  test('warns about one invalid row among many', async () => {
    const teSections = [...buildSectionFeatures(150), buildSectionFeature({ reseau_te: 'TE200' })];

    const download = await downloadFromWfs({ features: { teSections } });

    expect(download.warnings).toEqual([expect.stringContaining('reseau_te is "TE200"')]);
  });
});

describe('TE structures', () => {
  test.each([
    ['4,35', 4.35],
    [' 4.35 m', 4.35],
    [0, null],
    [-1, null],
  ])('reads the height %j as %s', async (value, expectedHeightM) => {
    const structure = await downloadStructure({ restriction_de_hauteur_te: value });

    expect(structure.limits.maxHeightM).toBe(expectedHeightM);
  });

  test('fails when the limits are not numbers', async () => {
    await expect(downloadStructure({ restriction_de_hauteur_te: 'basse' })).rejects.toThrow('is "basse"');
  });

  test.each([
    ['OA', 'P', 'bridge', null],
    ['ouvrage d’art', 'VOIE FRANCHIE', 'underpass', null],
    ['OA', null, 'underpass', null],
    ['PASSAGE A NIVEAU', null, 'other', 'levelCrossing'],
    ['aerien', 'F', 'other', 'overheadLine'],
    ['AUTRE', null, 'other', null],
  ])('classifies nature %s with crossing type %s as %s', async (nature, crossingType, type, subtype) => {
    expect(await downloadStructure({ nature, type_de_franchissement: crossingType })).toMatchObject({ type, subtype });
  });

  test('links the vigilance flags as prescriptions', async () => {
    const structure = await downloadStructure({ vigilance: 'consult', passage_a_niveau_difficile: true });

    expect(structure.prescriptionIds).toEqual(['P1', 'vigilance:CONSULT', 'vigilance:PN']);
  });
});

describe('prescriptions', () => {
  test.each(['2027-03-01', '2027-03-01Z', '2027-03-01T00:00:00Z', '01/03/2027'])('reads the date %s', async (date) => {
    const prescriptions = [buildPrescriptionFeature({ date_de_fin_de_validite: date })];

    expect((await downloadFromWfs({ features: { prescriptions } })).prescriptions[0].validUntil).toBe('2027-03-01');
  });
});

describe('BD TOPO', () => {
  test('downloads only the sections that carry a limit', async () => {
    const roadSections = [
      buildRoadFeature(),
      buildRoadFeature({ cleabs: 'TRONROUT2', restriction_de_hauteur: null, restriction_de_poids_par_essieu: 13 }),
    ];
    const messages = [];

    await downloadFromWfs({ features: { roadSections } }, { reportProgress: (message) => messages.push(message) });

    expect(messages).toContain('BDTOPO_V3:troncon_de_route: 1 of 1 rows');
  });

  test('ignores the national axle limit of 13 t', async () => {
    const roadSections = [buildRoadFeature({ restriction_de_poids_par_essieu: 13 })];

    expect((await downloadFromWfs({ features: { roadSections } })).roadLimits[0].limits.maxAxleLoadT).toBeNull();
  });
});
