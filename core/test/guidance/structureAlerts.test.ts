import { describe, expect, test } from 'vitest';
import { listDecisiveMargins } from '../../src/guidance/alertTargets';
import { silenceTarget } from '../../src/guidance/announceCues';
import { getGuidanceProgress } from '../../src/guidance/guidanceProgress';
import { buildPosition, buildRoutePlan, buildRouteStructure, TEST_CONVOY } from '../support/builders';
import { TestDrive } from '../support/drives';

const CLEAR = { maxHeightM: 5 };
const RED = { maxHeightM: 4.3 };

function startDrive(structureFields, planFields = {}) {
  const structures = structureFields.map((fields) => buildRouteStructure(fields, planFields.convoy));
  return new TestDrive(buildRoutePlan({ structures, ...planFields }));
}

describe('thresholds', () => {
  test.each([
    ['a structure without conflict', CLEAR],
    ['a red conflict', RED],
    ['an unknown clearance', {}],
    ['a level crossing', { type: 'other', subtype: 'levelCrossing' }],
  ])('%s is alerted once at 1,000 m and once at 300 m', (_description, fields) => {
    expect(startDrive([fields]).followRoute().listAlerts()).toEqual(['far 1000', 'near 300']);
  });

  test('the alert distances follow the setting', () => {
    const plan = buildRoutePlan({ structures: [buildRouteStructure({ distanceAlongM: 3_000 })] });

    const drive = new TestDrive(plan, { farAlertDistanceM: 2_000, nearAlertDistanceM: 500 }).followRoute();

    expect(drive.listAlerts()).toEqual(['far 2000', 'near 500']);
  });

  test('a structure 80 m away but 1,500 m along the route is alerted by its distance along the route', () => {
    const coordinates = [buildPosition(0), buildPosition(710), buildPosition(710, 80), buildPosition(-1_000, 80)];

    const drive = startDrive([{ ...CLEAR, distanceAlongM: 1_500 }], { coordinates }).followRoute();

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300']);
  });

  test('one batch of fixes from 1,200 m to 250 m gives one alert with the true distance', () => {
    const drive = startDrive([RED]);

    drive.deliverBatch(drive.buildDriveFixes(drive.route.line.coordinates, { fromM: 800, toM: 1_750 }));

    expect(drive.listEvents('structureAlert')).toMatchObject([{ stage: 'near', distanceM: 250 }]);
  });

  test('an alert that weak fixes overshot is given once the position is corrected', () => {
    const plan = buildRoutePlan({ structures: [buildRouteStructure()] });
    const drive = new TestDrive(plan, { farAlertDistanceM: 1_000, nearAlertDistanceM: 150 }).followRoute({
      toM: 1_840,
    });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(2_020), 2, { accuracyM: 200 }));
    drive.followRoute({ fromM: 1_860 });

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 150']);
  });

  test('backing up past a structure does not repeat its alert', () => {
    const drive = startDrive([CLEAR]).followRoute({ toM: 2_030 });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(1_980), 3)).followRoute({ fromM: 1_990 });

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300']);
  });

  test('a trip that starts inside a limit is alerted to it', () => {
    const drive = startDrive([{ ...RED, distanceAlongM: 0, exitDistanceAlongM: 900 }]).followRoute({ fromM: 20 });

    expect(drive.listAlerts()).toEqual(['near 0']);
  });

  test('a bridge far inside a height limit has its own alerts', () => {
    const limit = { ...RED, distanceAlongM: 1_200, exitDistanceAlongM: 4_500, overheadDistancesAlongM: [1_200, 4_000] };

    expect(startDrive([limit]).followRoute().listAlerts()).toEqual(['far 1000', 'near 300', 'far 1000', 'near 300']);
  });
});

describe('shared sentences', () => {
  const motorwayBridges = [1_500, 2_500, 4_000].map((distanceAlongM) => ({ distanceAlongM, isOnMotorway: true }));

  test('structures close together share each alert', () => {
    const drive = startDrive([CLEAR, { distanceAlongM: 2_040 }]).followRoute();

    expect(drive.listEvents('structureAlert').map(({ targets }) => targets.length)).toEqual([2, 2]);
  });

  const buildLimit = (distanceAlongM, fields) => ({
    type: 'other',
    subtype: 'heightLimit',
    distanceAlongM,
    exitDistanceAlongM: distanceAlongM + 1_000,
    ...fields,
  });

  test('a limit that resumes after a junction is announced as one', () => {
    const drive = startDrive([buildLimit(1_500), buildLimit(2_600), buildLimit(3_700)]).followRoute();

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300']);
  });

  test('a traffic order that resumes after a junction is not announced again', () => {
    const order = { subtype: 'trafficOrder', maxWeightT: 3.5 };
    const drive = startDrive([
      buildLimit(1_500, order),
      buildLimit(2_900, { ...order, lastJunctionDistanceAlongM: 2_800 }),
    ]);

    drive.followRoute();

    expect(drive.events.filter(({ distanceAlongM }) => distanceAlongM === 2_900)).toEqual([]);
  });

  test.each([
    ['with another figure', CLEAR, { maxHeightM: 4.8 }],
    ['as an underpass', {}, { type: 'underpass', subtype: null }],
    ['too low for the convoy', RED, RED],
  ])('a limit that resumes %s has its own alerts', (_description, firstFields, secondFields) => {
    const drive = startDrive([buildLimit(1_500, firstFields), buildLimit(2_600, secondFields)]).followRoute();

    expect(drive.listAlerts()).toHaveLength(4);
  });

  test('a red conflict is announced before a milder structure at the same spot', () => {
    const [firstAlert] = startDrive([CLEAR, RED]).followRoute().listEvents('structureAlert');

    expect(firstAlert.targets).toMatchObject([{ structure: { severity: 'red' } }]);
  });

  test('unknown clearances on a motorway are announced together, once', () => {
    const drive = startDrive(motorwayBridges).followRoute();

    expect(drive.listEvents('structureAlert')).toMatchObject([{ stage: 'series', targets: { length: 3 } }]);
  });

  test('a convoy above 4.50 m is alerted to each unknown clearance on a motorway', () => {
    const drive = startDrive(motorwayBridges, { convoy: { ...TEST_CONVOY, heightM: 4.51 } }).followRoute();

    expect(drive.listAlerts()).toHaveLength(6);
  });

  test('a series joined halfway counts only the bridges ahead', () => {
    const drive = startDrive(motorwayBridges).followRoute({ fromM: 2_000 });

    expect(drive.listEvents('structureAlert')).toMatchObject([{ distanceM: 500, targets: { length: 2 } }]);
  });
});

describe('red conflicts', () => {
  test('the alert repeats every 10 s inside 300 m until the conflict is reached', () => {
    const drive = startDrive([RED]).followRoute({ fromM: 1, stepM: 5 });

    expect(drive.listRepeats().map(({ distanceM }) => distanceM)).toEqual([250, 200, 150, 100, 50]);
  });

  test('the alert keeps repeating while the convoy is stopped', () => {
    const drive = startDrive([RED]).followRoute({ toM: 1_710 });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(1_710), 35));

    expect(drive.listRepeats()).toHaveLength(3);
  });

  test('a red weight does not hide a tight height', () => {
    const margins = listDecisiveMargins(buildRouteStructure({ maxWeightT: 19, maxHeightM: 4.55 }));

    expect(margins.map(({ dimension }) => dimension)).toEqual(['weight', 'height']);
  });

  test('a conflict 600 m inside a tunnel is announced again at the entrance', () => {
    const tunnel = { ...CLEAR, type: 'tunnel', distanceAlongM: 2_000, exitDistanceAlongM: 2_800 };

    const drive = startDrive([tunnel, { ...RED, distanceAlongM: 2_600 }]).followRoute({ toM: 1_990 });

    expect(drive.events.at(-1)).toMatchObject({ stage: 'beforeTunnel', distanceAlongM: 2_600 });
  });

  test('an amber conflict does not repeat', () => {
    expect(
      startDrive([{ maxHeightM: 4.55 }])
        .followRoute()
        .listRepeats(),
    ).toEqual([]);
  });

  test('silencing one conflict leaves the next one repeating', () => {
    const drive = startDrive([RED, { ...RED, distanceAlongM: 4_000 }]).followRoute({ toM: 1_720 });

    drive.state = silenceTarget(drive.state, drive.route.targets[0].key);
    drive.followRoute({ fromM: 1_730 });

    expect(new Set(drive.listRepeats().map(({ distanceAlongM }) => distanceAlongM))).toEqual(new Set([4_000]));
  });

  test('the conflict stays on screen until the route exits it', () => {
    const drive = startDrive([{ ...RED, exitDistanceAlongM: 3_000 }, { distanceAlongM: 3_100 }]);

    drive.followRoute({ toM: 2_990 });

    expect(getGuidanceProgress(drive.route, drive.state).featuredTarget.structure.severity).toBe('red');
  });

  test('a long conflict does not hide a tight bridge inside it', () => {
    const weightLimit = { type: 'other', maxWeightT: 7.5, distanceAlongM: 500, exitDistanceAlongM: 4_000 };

    const drive = startDrive([weightLimit, { maxHeightM: 4.55 }]).followRoute({ toM: 1_500 });

    expect(getGuidanceProgress(drive.route, drive.state).secondaryTarget.structure.severity).toBe('amber');
  });

  test('the last junction before two conflicts is announced once, before it is reached', () => {
    const conflicts = [4_000, 4_500].map((distanceAlongM) => ({
      ...RED,
      distanceAlongM,
      lastJunctionDistanceAlongM: 1_000,
    }));

    const drive = startDrive(conflicts).followRoute();

    expect(drive.listEvents('lastJunctionWarning')).toMatchObject([{ distanceAlongM: 1_000, distanceM: 600 }]);
  });
});

describe('90 s without a fix in a tunnel, with a red conflict 200 m after its exit', () => {
  const tunnel = { ...CLEAR, type: 'tunnel', distanceAlongM: 1_500, exitDistanceAlongM: 3_300 };
  const startTunnelDrive = () => startDrive([tunnel, { ...RED, distanceAlongM: 3_500 }]).followRoute({ toM: 1_490 });

  test('the conflict is announced before the tunnel', () => {
    expect(startTunnelDrive().events.at(-1)).toMatchObject({ stage: 'beforeTunnel', distanceAlongM: 3_500 });
  });

  test('a stray fix at each end is no deviation', () => {
    const drive = startTunnelDrive();

    drive.deliverBatch([drive.buildFix(buildPosition(1_500, 70))]);
    drive.skipTime(90);
    drive.deliverBatch([drive.buildFix(buildPosition(3_300, 70))]).followRoute({ fromM: 3_310 });

    expect(drive.listEvents('offRoute')).toEqual([]);
  });

  test('the tunnel counts as passed', () => {
    const drive = startTunnelDrive();

    drive.skipTime(90);
    drive.followRoute({ fromM: 3_310, toM: 3_400 });

    expect(drive.listEvents('structurePassed')).toMatchObject([{ structure: { type: 'tunnel' } }]);
  });
});
