import { describe, expect, test } from 'vitest';
import { indexLine } from '../../src/geometry/indexedLine';
import { toPoint } from '../../src/geometry/position';
import { announceChanges, compareChecks } from '../../src/guidance/checkChanges';
import { prepareGuidanceRoute } from '../../src/guidance/guidanceRoute';
import { applyLiveReports } from '../../src/guidance/liveReports';
import { buildMeasurement, buildPosition, buildReport, buildRoutePlan, buildRouteStructure } from '../support/builders';
import { TestDrive } from '../support/drives';

const bridge = buildRouteStructure({ maxHeightM: 5 });
const plan = buildRoutePlan({ structures: [bridge] });
const location = toPoint(buildPosition(2_000));
const lowMeasurementReport = buildReport({ location, structureId: bridge.id, measurements: [buildMeasurement()] });

function applyReport(report, basePlan = plan) {
  return applyLiveReports(basePlan, indexLine(basePlan.geometry.coordinates), [report]);
}

describe('reports that arrive while driving', () => {
  test('a report more than 25 m from the route is left out', () => {
    expect(applyReport(buildReport({ location: toPoint(buildPosition(2_000, 30)) })).reports).toEqual([]);
  });

  test('a lower measurement turns its structure red', () => {
    expect(applyReport(lowMeasurementReport).structures).toMatchObject([{ id: bridge.id, severity: 'red' }]);
  });

  test('a measurement where no structure is known becomes one', () => {
    const { structures } = applyReport(lowMeasurementReport, buildRoutePlan());

    expect(structures).toMatchObject([{ source: 'community', severity: 'red', distanceAlongM: 2_000 }]);
  });

  test('two measurements of a structure that the plan lacks add it once', () => {
    const emptyPlan = buildRoutePlan();
    const secondReport = buildReport({ location, structureId: bridge.id, measurements: [buildMeasurement()] });
    const line = indexLine(emptyPlan.geometry.coordinates);

    const { structures } = applyLiveReports(emptyPlan, line, [lowMeasurementReport, secondReport]);

    expect(structures).toHaveLength(1);
  });

  test('a measurement of a structure on another road is no conflict', () => {
    expect(applyReport(lowMeasurementReport, buildRoutePlan({ adjacentStructures: [bridge] })).structures).toEqual([]);
  });

  test('a structure already alerted is alerted again once it turns red', () => {
    const drive = new TestDrive(plan).followRoute({ toM: 1_300 });

    drive.route = prepareGuidanceRoute(applyReport(lowMeasurementReport));
    drive.followRoute({ fromM: 1_300, toM: 1_400 });

    expect(drive.listAlerts()).toEqual(['far 1000', 'far 700']);
  });

  test.each([
    [0, ['structureAlert', 'reportAlert']],
    [2_500, []],
  ])('at %i m, a measurement made at 2,000 m announces %j at once', (progressM, expectedTypes) => {
    const announcements = announceChanges(prepareGuidanceRoute(applyReport(lowMeasurementReport)), plan, progressM);

    expect(announcements.map(({ type }) => type)).toEqual(expectedTypes);
  });
});

describe('comparing two checks', () => {
  const buildCheck = (maxHeightM) =>
    buildRoutePlan({ structures: [buildRouteStructure({ id: bridge.id, maxHeightM })] });

  test.each([
    [5, 4.55, 1, 0],
    [4.3, 4.2, 1, 0],
    [4.3, 4.3, 0, 0],
    [4.3, 5, 0, 1],
  ])(
    'a limit that goes from %s m to %s m gives %i worsened and %i resolved',
    (previousM, currentM, worsenedCount, resolvedCount) => {
      expect(compareChecks(buildCheck(previousM), buildCheck(currentM))).toMatchObject({
        worsenedConflicts: { length: worsenedCount },
        resolvedConflicts: { length: resolvedCount },
      });
    },
  );
});
