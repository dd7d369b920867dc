import { describe, expect, test } from 'vitest';
import { getGuidanceProgress } from '../../src/guidance/guidanceProgress';
import { guidanceStateSchema } from '../../src/guidance/guidanceState';
import { buildPosition, buildRoutePlan, buildRouteStructure } from '../support/builders';
import { TestDrive } from '../support/drives';

const POSITION_ONLY = { speedMps: null, headingDeg: null, accuracyM: null };

/** Deterministic noise between -1 and 1. */
function getJitter(index) {
  return Math.sin(index * 12.9898);
}

function startDrive(planFields = {}) {
  return new TestDrive(buildRoutePlan({ structures: [buildRouteStructure({ maxHeightM: 5 })], ...planFields }));
}

describe('loops and overlaps', () => {
  const bridge = buildRouteStructure({ maxHeightM: 5, distanceAlongM: 1_500 });
  const outAndBack = {
    coordinates: [buildPosition(0), buildPosition(3_000), buildPosition(0)],
    structures: [bridge, { ...bridge, distanceAlongM: 4_500, exitDistanceAlongM: 4_500 }],
  };

  test('10 km remain at the start of a 10 km loop that ends 10 m from it', () => {
    const corners = [
      [0, 0],
      [2_500, 0],
      [2_500, 2_500],
      [0, 2_500],
      [0, 10],
    ];
    const drive = startDrive({ coordinates: corners.map((corner) => buildPosition(...corner)) });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(0, 12), 5));

    expect(getGuidanceProgress(drive.route, drive.state).remainingDistanceM).toBeCloseTo(10_000, -2);
  });

  test.each([
    ['with headings', {}],
    ['with positions only', POSITION_ONLY],
  ])('an out-and-back drive %s is alerted on each pass', (_description, fixFields) => {
    const drive = startDrive(outAndBack).followRoute(fixFields);

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300', 'far 1000', 'near 300']);
  });

  test('a stray fix after a gap does not leave the position on the outward leg', () => {
    const drive = startDrive(outAndBack).followRoute({ toM: 3_300, ...POSITION_ONLY });
    drive.skipTime(7);

    drive.deliverEach([drive.buildFix(buildPosition(2_780), POSITION_ONLY)]);
    drive.followRoute({ fromM: 3_380, toM: 3_600, ...POSITION_ONLY });

    expect(drive.listEvents('offRoute')).toEqual([]);
  });

  test('a stray first fix on a later stretch is corrected by the next one', () => {
    const drive = startDrive();

    drive.deliverEach([drive.buildFix(buildPosition(800))]).followRoute({ fromM: 10, toM: 10 });

    expect(drive.state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(10, 0) });
  });

  test('a state stored on the way out resumes on the return leg', () => {
    const drive = startDrive(outAndBack).followRoute({ toM: 2_000 });
    drive.state = guidanceStateSchema.parse(JSON.parse(JSON.stringify(drive.state)));

    drive.skipTime(130);
    drive.followRoute({ fromM: 3_300, toM: 3_400, ...POSITION_ONLY });

    expect(drive.state).toMatchObject({ status: 'onRoute', distanceAlongM: expect.closeTo(3_400, 0) });
  });

  test('a trace that starts on the return leg is alerted on that leg only', () => {
    const drive = startDrive(outAndBack).followRoute({ fromM: 3_300, ...POSITION_ONLY });

    expect(drive.listEvents('structureAlert').map(({ distanceAlongM }) => distanceAlongM)).toEqual([4_500, 4_500]);
  });

  test('turning back early is announced with the length of route skipped', () => {
    const drive = startDrive(outAndBack).followRoute({ toM: 1_000 });

    drive.followRoute({ fromM: 5_000 });

    expect(drive.listEvents('backOnRoute')[0].skippedDistanceM).toBeGreaterThan(4_000);
  });
});

describe('poor reception', () => {
  function crawlWithJitter(drive) {
    const positions = Array.from({ length: 300 }, (_, second) =>
      buildPosition(900 + second / 1.2 + 5 * getJitter(second), 5 * getJitter(second * 7)),
    );
    return drive.deliverEach(positions.map((position) => drive.buildFix(position, POSITION_ONLY)));
  }

  test('3 km/h with 5 m of jitter crosses a threshold once', () => {
    expect(crawlWithJitter(startDrive()).listAlerts()).toEqual(['far 1000']);
  });

  test('15 s of fixes 80 m off with 150 m accuracy stay on route, with a weak signal', () => {
    const drive = crawlWithJitter(startDrive());

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(1_150, 80), 15, { accuracyM: 150 }));

    expect(drive.state).toMatchObject({ status: 'onRoute', weakSignalSinceMs: expect.any(Number) });
  });

  test('a lasting weak signal is announced once', () => {
    const drive = startDrive();

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(0), 120, { accuracyM: 2_000 }));

    expect(drive.events).toMatchObject([{ type: 'weakSignal' }]);
  });

  test('one stray fix 120 m ahead of a stopped convoy is no deviation', () => {
    const drive = startDrive().followRoute({ toM: 500, ...POSITION_ONLY });

    drive.deliverBatch([drive.buildFix(buildPosition(620), POSITION_ONLY)]);
    drive.deliverEach(drive.buildStationaryFixes(buildPosition(500), 30, POSITION_ONLY));

    expect(drive.listEvents('offRoute')).toEqual([]);
  });

  test('one stray fix does not carry the position across a tight loop', () => {
    const corners = [
      [0, 0],
      [560, 0],
      [560, 60],
      [500, 60],
      [500, -500],
    ];
    const drive = startDrive({ coordinates: corners.map((corner) => buildPosition(...corner)) });
    drive.followRoute({ toM: 460, ...POSITION_ONLY });

    drive.deliverEach(
      [buildPosition(560, 30), buildPosition(485, -25)].map((position) => drive.buildFix(position, POSITION_ONLY)),
    );

    expect(drive.state.furthestDistanceAlongM).toBeLessThan(560);
  });

  test('a fix delivered late does not move the position back', () => {
    const drive = startDrive();
    const lateFix = drive.buildFix(buildPosition(0));

    drive.followRoute({ toM: 100 }).deliverBatch([lateFix]);

    expect(drive.state.distanceAlongM).toBeCloseTo(100);
  });

  test('alerts continue after the clock is set back', () => {
    const drive = startDrive().followRoute({ toM: 500 });

    drive.skipTime(-3_600);
    drive.followRoute({ fromM: 510 });

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300']);
  });
});

describe('leaving the route', () => {
  test.each([
    [51, 11, 'offRoute'],
    [51, 10, 'onRoute'],
    [49, 60, 'onRoute'],
  ])('%i m off the line for %i fixes, one a second, is %s', (offsetM, fixCount, expectedStatus) => {
    const drive = startDrive().followRoute({ toM: 500 });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(500, offsetM), fixCount));

    expect(drive.state.status).toBe(expectedStatus);
  });

  test('a parallel road 200 m away gets no turn prompt and no structure alert', () => {
    const drive = startDrive({ maneuvers: [{ type: 'turn', direction: 'left', distanceAlongM: 3_000 }] });

    drive.followRoute({ toM: 50 }).followPath([buildPosition(50, 200), buildPosition(4_000, 200)]);

    expect(drive.events).toMatchObject([{ type: 'offRoute' }]);
  });

  test('45 minutes in a lay-by 70 m off the line give one announcement', () => {
    const drive = startDrive().followRoute({ toM: 50 });
    const positions = Array.from({ length: 2_700 }, (_, second) => buildPosition(50, 70 + 15 * getJitter(second)));

    drive.deliverEach(positions.map((position) => drive.buildFix(position)));

    expect(drive.events).toMatchObject([{ type: 'offRoute' }]);
  });

  test('returning from a lay-by repeats no alert', () => {
    const drive = startDrive().followRoute({ toM: 1_200 });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(1_200, 70), 60)).followRoute({ fromM: 1_220 });

    expect(drive.listAlerts()).toEqual(['far 1000', 'near 300']);
  });

  test('crossing the route is not rejoining it', () => {
    const drive = startDrive().followPath([buildPosition(1_000, 300), buildPosition(1_000, -300)]);

    expect(drive.listEvents('backOnRoute')).toEqual([]);
  });

  test('driving the route the wrong way is off route', () => {
    const drive = startDrive().followRoute({ toM: 900 });

    drive.followPath([buildPosition(900), buildPosition(500)]);

    expect(drive.state.status).toBe('offRoute');
  });

  test('backing up 300 m at walking pace is no deviation', () => {
    const drive = startDrive().followRoute({ toM: 900 });

    drive.followPath([buildPosition(900), buildPosition(600)], { stepM: 2 });

    expect(drive.listEvents('offRoute')).toEqual([]);
  });

  test('parking beyond the destination is an arrival and no deviation', () => {
    const drive = startDrive().followRoute();

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(5_100, 100), 30));

    expect(drive.events.at(-1).type).toBe('arrival');
  });
});

describe('passages', () => {
  test('a structure driven through is passed once', () => {
    expect(startDrive().followRoute().listEvents('structurePassed')).toHaveLength(1);
  });

  test('a convoy stopped at a bridge has not passed it, whatever the jitter', () => {
    const drive = startDrive().followRoute({ toM: 1_990 });

    drive.deliverEach(drive.buildStationaryFixes(buildPosition(2_020), 5));

    expect(drive.listEvents('structurePassed')).toEqual([]);
  });

  test('a structure driven around is not passed', () => {
    const drive = startDrive().followRoute({ toM: 1_800 });

    drive.followPath([buildPosition(1_800, 100), buildPosition(2_200, 100)]).followRoute({ fromM: 2_200 });

    expect(drive.listEvents('structurePassed')).toEqual([]);
  });

  test('a structure in kilometers of open road without a fix is not passed', () => {
    const drive = startDrive().followRoute({ toM: 500 });

    drive.skipTime(600);
    drive.followRoute({ fromM: 4_000 });

    expect(drive.listEvents('structurePassed')).toEqual([]);
  });
});
