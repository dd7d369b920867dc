import { describe, expect, test } from 'vitest';
import { getGuidanceProgress } from '../../src/guidance/guidanceProgress';
import { buildPosition, buildReport, buildRoutePlan } from '../support/builders';
import { TestDrive } from '../support/drives';

function listPrompts(maneuvers, planFields = {}) {
  const drive = new TestDrive(buildRoutePlan({ maneuvers, ...planFields })).followRoute();
  return drive.listEvents('maneuverPrompt');
}

function buildTurn(distanceAlongM, fields = {}) {
  return { type: 'turn', direction: 'right', distanceAlongM, ...fields };
}

describe('maneuvers', () => {
  test.each([
    [30, [400, 100]],
    [80, [1_000, 200]],
  ])('at a planned %i km/h, a turn is prompted at %j m', (speedKmh, expectedDistancesM) => {
    const prompts = listPrompts([buildTurn(3_000, { durationAlongS: 3_000 / (speedKmh / 3.6) })]);

    expect(prompts.map(({ distanceM }) => distanceM)).toEqual(expectedDistancesM);
  });

  test('a motorway exit is first prompted at 2 km', () => {
    expect(listPrompts([buildTurn(3_000, { type: 'offRamp' })])[0].distanceM).toBe(2_000);
  });

  test('a turn is not prompted before the previous one is made', () => {
    const prompts = listPrompts([buildTurn(2_000), buildTurn(2_100)]);

    expect(prompts.map(({ distanceAlongM }) => distanceAlongM)).toEqual([2_000, 2_000, 2_100]);
  });

  test('a turn that closely follows another is chained to its prompt', () => {
    expect(listPrompts([buildTurn(2_000), buildTurn(2_100)])[0].chainedManeuver.distanceAlongM).toBe(2_100);
  });

  test('a long leg starts with its length', () => {
    const [firstPrompt] = listPrompts([buildTurn(8_000)], { coordinates: [buildPosition(0), buildPosition(9_000)] });

    expect(firstPrompt).toMatchObject({ stage: 'continue', distanceM: 7_900 });
  });

  test('the remaining time follows the planned time of each leg', () => {
    const maneuvers = [
      { type: 'depart', distanceAlongM: 0, durationAlongS: 0 },
      buildTurn(4_000, { durationAlongS: 200 }),
      { type: 'arrive', distanceAlongM: 5_000, durationAlongS: 600 },
    ];

    const drive = new TestDrive(buildRoutePlan({ maneuvers, durationS: 600 })).followRoute({ toM: 2_000 });

    expect(getGuidanceProgress(drive.route, drive.state).remainingDurationS).toBeCloseTo(500);
  });
});

describe('notices', () => {
  function startPrescriptionDrive(sectionFields) {
    const teSections = sectionFields.map((fields) => ({
      id: 'section',
      category: 'TE72',
      sourceUpdatedAt: null,
      roadName: null,
      relation: 'followed',
      prescriptionIds: ['PP1'],
      exitDistanceAlongM: fields.distanceAlongM + 500,
      ...fields,
    }));
    const limits = { maxHeightM: null, maxWidthM: null, validFrom: null, validUntil: null };
    const prescriptions = [{ id: 'PP1', kind: 'particular', authority: null, text: 'Au pas.', ...limits }];
    return new TestDrive(buildRoutePlan({ teSections, prescriptions }));
  }

  test('a prescription is announced on entering its first section only', () => {
    const drive = startPrescriptionDrive([{ distanceAlongM: 1_000 }, { distanceAlongM: 3_000 }]).followRoute();

    expect(drive.listEvents('prescriptionNotice')).toMatchObject([{ distanceAlongM: 1_000 }]);
  });

  test('a section that is only crossed gives no notice', () => {
    const drive = startPrescriptionDrive([{ distanceAlongM: 1_000, relation: 'crossed' }]).followRoute();

    expect(drive.listEvents('prescriptionNotice')).toEqual([]);
  });

  test("inside a section, its prescription's text is available", () => {
    const drive = startPrescriptionDrive([{ distanceAlongM: 1_000 }]).followRoute({ toM: 1_200 });

    expect(getGuidanceProgress(drive.route, drive.state).currentPrescriptions).toMatchObject([{ text: 'Au pas.' }]);
  });

  test.each([
    ['reportAlert', { reports: [{ ...buildReport(), distanceAlongM: 3_000 }] }],
    ['roadWarning', { warnings: [{ code: 'TOLL_PLAZA', distanceAlongM: 3_000 }] }],
  ])('a %s is given once, at 1,000 m', (eventType, planFields) => {
    const drive = new TestDrive(buildRoutePlan(planFields)).followRoute();

    expect(drive.listEvents(eventType)).toMatchObject([{ distanceM: 1_000 }]);
  });
});
