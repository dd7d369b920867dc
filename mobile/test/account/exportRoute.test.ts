import { LANGUAGES } from '@gabarit/core/schemas/user';
import { buildReport, buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { describe, expect, test } from '@jest/globals';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { exportRoute } from '../../src/services/export/exportRoute';
import { launchSignedInServices } from '../support/testServices';

const MARKUP_TEXT = '<script>"A" & B</script>';

const PRESCRIPTION = {
  id: 'PP44-1',
  kind: 'particular',
  authority: 'DIR Ouest',
  text: 'Circulation interdite de 7 h à 9 h.',
  maxHeightM: null,
  maxWidthM: null,
  validFrom: null,
  validUntil: null,
};

const FULL_PLAN = {
  structures: [
    buildRouteStructure({ name: 'Pont bas', maxHeightM: 4.3, distanceAlongM: 1_000 }),
    buildRouteStructure({ name: 'Pont sans panneau', distanceAlongM: 2_000 }),
    buildRouteStructure({ name: 'PN 12', type: 'other', subtype: 'levelCrossing', distanceAlongM: 3_000 }),
    buildRouteStructure({ name: 'Pont haut', maxHeightM: 5.2, distanceAlongM: 4_000 }),
  ],
  teSections: [
    {
      id: 'section-1',
      category: 'TE72',
      roadName: 'D 164',
      relation: 'followed',
      distanceAlongM: 0,
      exitDistanceAlongM: 5_000,
      prescriptionIds: [PRESCRIPTION.id],
      sourceUpdatedAt: null,
    },
  ],
  prescriptions: [PRESCRIPTION],
  warnings: [{ code: 'TOLL_PLAZA', distanceAlongM: 500 }],
  maneuvers: [{ type: 'turn', direction: 'right', roadNumber: 'D 67', distanceAlongM: 1_500 }],
  datasets: [{ provider: 'osm', sourceUpdatedAt: '2026-09-15', importedAt: '2026-10-01', label: null }],
};

async function exportFile(
  format,
  { plan: planOverrides = FULL_PLAN, route: routeFields = {}, language = 'en', blockedUserId } = {},
) {
  const { platform, account } = await launchSignedInServices();
  await account.settings.saveState({ language });
  platform.fakeApi.setHandler('PUT /blocks/:id', () => {});
  if (blockedUserId) await account.reports.blockUser(blockedUserId);
  const plan = buildRoutePlan(planOverrides);
  const route = buildRouteContent(routeFields, plan);
  await exportRoute(account, { route, geometry: plan.geometry, check: plan }, format);
  return { ...platform.documents.sharedFiles[0], account };
}

function getSectionText(html, title) {
  const section = html.split('<section>').find((source) => source.includes(`<h2>${title}`));
  return section.replace(/(<[^>]+>|\s)+/g, ' ');
}

function parseGpx(xml) {
  expect(XMLValidator.validate(xml)).toBe(true);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml).gpx;
}

test("a file is named after its route, inside the account's directory", async () => {
  const { path, account } = await exportFile('pdf', { route: { name: '../Pale à Ploërmel: 12/01' } });

  expect(path).toBe(`${account.storage.directory}/exports/Gabarit-Pale-a-Ploermel-12-01.pdf`);
});

describe('the road book', () => {
  test("omits a blocked author's text", async () => {
    const report = { ...buildReport({ text: 'Cheap tires' }), distanceAlongM: 700 };

    const { content } = await exportFile('pdf', { plan: { reports: [report] }, blockedUserId: report.authorId });

    expect(content).not.toContain('Cheap tires');
  });

  test.each([
    ['Conflicts and tight margins', '1.0 Pont bas · Underpass Height 4.30 m Conflict, margin −0.20 m'],
    ['Clearances to measure', '2.0 Pont sans panneau'],
    ['Level crossings', '3.0 PN 12'],
    ['Other structures', '4.0 Pont haut'],
    ['Warnings and reports', '0.5 Toll plaza'],
    ['TE sections', 'D 164 · Followed for 5.0 km TE72 P1'],
    ['Prescriptions', `P1 · Specific prescription · DIR Ouest ${PRESCRIPTION.text}`],
    ['Turn by turn', '1.0 Pont bas Height 4.30 m Conflict, margin −0.20 m 1.5 Turn right · D 67'],
    ['Data sources', '© OpenStreetMap contributors, ODbL 1.0 · Data as of 15 Sep 2026'],
    ['Disclaimer', 'A private aid with no legal value'],
  ])('fills its section "%s"', async (title, expectedText) => {
    expect(getSectionText((await exportFile('pdf')).content, title)).toContain(expectedText);
  });

  test.each(LANGUAGES)('in %s has no unresolved value', async (language) => {
    expect((await exportFile('pdf', { language })).content).not.toMatch(/undefined|null|NaN|{{|\[object/);
  });

  test('keeps a prescription in French under a translated heading', async () => {
    expect(getSectionText((await exportFile('pdf', { language: 'nl' })).content, 'Voorschriften')).toContain(
      PRESCRIPTION.text,
    );
  });

  test('keeps names, prescriptions and reports as text', async () => {
    const plan = {
      structures: [buildRouteStructure({ name: MARKUP_TEXT })],
      prescriptions: [{ ...PRESCRIPTION, text: MARKUP_TEXT }],
      reports: [{ ...buildReport({ text: MARKUP_TEXT }), distanceAlongM: 0 }],
    };

    const { content } = await exportFile('pdf', { plan, route: { name: MARKUP_TEXT } });

    expect(content).not.toContain('<script>');
    expect(content).toContain('<h1>&lt;script&gt;&quot;A&quot; &amp; B&lt;/script&gt;</h1>');
  });

  test('does not print an empty list of conflicts for a route without a convoy', async () => {
    const { content } = await exportFile('pdf', { plan: { convoy: null } });

    expect(getSectionText(content, 'Conflicts')).toContain('No convoy was entered');
  });
});

describe('the GPX file', () => {
  test('holds the geometry as a track, in decimal notation', async () => {
    const coordinates = [
      [-0.01, 47],
      [1e-7, 47.01],
    ];

    const gpx = parseGpx((await exportFile('gpx', { plan: { coordinates } })).content);

    expect(gpx.trk.trkseg.trkpt).toEqual([
      { lat: '47.000000', lon: '-0.010000' },
      { lat: '47.010000', lon: '0.000000' },
    ]);
  });

  test('marks a conflict with a waypoint', async () => {
    const gpx = parseGpx((await exportFile('gpx')).content);

    expect(gpx.wpt.map(({ name }) => name)).toContain('Underpass · Height 4.30\u00A0m');
  });

  test('keeps a name as text, without the characters that XML forbids', async () => {
    const gpx = parseGpx((await exportFile('gpx', { route: { name: `${MARKUP_TEXT}\u000Bend` } })).content);

    expect(gpx.trk.name).toBe(`${MARKUP_TEXT} end`);
  });
});
