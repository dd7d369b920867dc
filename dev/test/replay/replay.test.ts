import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { TestReceiver } from '@gabarit/core/testing/drives';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createRandom } from '../../demo/generator/random';
import { auditDrive } from '../../replay/auditDrive';
import { parseGpxTrace } from '../../replay/parseGpxTrace';
import { replayTrace } from '../../replay/replayTrace';
import { simulateDrive } from '../../replay/simulateDrive';

const bridge = buildRouteStructure({ maxHeightM: 5, distanceAlongM: 1_995 });
const plan = buildRoutePlan({ structures: [bridge] });
const fixes = new TestReceiver().buildDriveFixes(plan.geometry.coordinates);

function buildGpx(trackPoints) {
  return `<?xml version="1.0"?><gpx version="1.1"><trk><trkseg>${trackPoints}</trkseg></trk></gpx>`;
}

function runReplay(routeText, traceText) {
  const directory = mkdtempSync(join(tmpdir(), 'gabarit-replay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const paths = [join(directory, 'route.json'), join(directory, 'trace.gpx')];
  writeFileSync(paths[0], routeText);
  writeFileSync(paths[1], traceText);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay/main.ts', ...paths], { encoding: 'utf8' });
}

describe('the replay', () => {
  test('the command prints one JSON event a line for a trace of positions and times', () => {
    const trackPoints = fixes.map(
      ({ lat, lng, timestampMs }) =>
        `<trkpt lat="${lat}" lon="${lng}"><time>${new Date(timestampMs).toISOString()}</time></trkpt>`,
    );

    const { stdout } = runReplay(JSON.stringify(plan), buildGpx(trackPoints.join('\n')));

    const events = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(events.filter(({ type }) => type === 'structureAlert')).toMatchObject([
      { elapsedTimeS: 100, structureId: bridge.id, distanceM: 995 },
      { elapsedTimeS: 170, structureId: bridge.id, distanceM: 295 },
    ]);
  });

  test('the command names the file and the field of an invalid route', () => {
    const { status, stderr } = runReplay(JSON.stringify({ ...plan, geometry: null }), '');

    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/route\.json.*geometry/s) });
  });

  test('structures that share a sentence get one event each', () => {
    const structures = [bridge, buildRouteStructure({ distanceAlongM: 2_095 })];

    const events = replayTrace({ ...plan, structures }, fixes).filter(({ stage }) => stage === 'far');

    expect(events.map(({ distanceM }) => distanceM)).toEqual([995, 1_095]);
  });
});

describe('reading GPX', () => {
  test.each(['2027-01-05T08:00:00Z', '2027-01-05T09:00:00.000+01:00', '2027-01-05T08:00:00'])(
    'the time %s is 08:00 UTC',
    (time) => {
      const [fix] = parseGpxTrace(buildGpx(`<trkpt lat="47" lon="2"><time>${time}</time></trkpt>`));

      expect(fix.timestampMs).toBe(Date.parse('2027-01-05T08:00:00Z'));
    },
  );

  test('speed, course and dilution of precision are read when present', () => {
    const details = '<time>2027-01-05T08:00:00Z</time><speed>12.5</speed><course>90</course><hdop>30</hdop>';

    expect(parseGpxTrace(buildGpx(`<trkpt lat="47" lon="2">${details}</trkpt>`))).toMatchObject([
      { speedMps: 12.5, headingDeg: 90, accuracyM: 150 },
    ]);
  });

  test.each([
    ['a point without a time', buildGpx('<trkpt lat="47" lon="2"/>'), /Track point 1.*time/s],
    ['a track without points', buildGpx(''), /at least one <trkpt>/],
  ])('%s is refused', (_description, text, expectedMessage) => {
    expect(() => parseGpxTrace(text)).toThrow(expectedMessage);
  });
});

describe('auditing a drive', () => {
  const noisyFixes = simulateDrive(plan, createRandom(1));

  test('a noisy drive has no finding', () => {
    expect(auditDrive(plan, noisyFixes)).toEqual([]);
  });

  test('an alert that comes too late is a finding', () => {
    const fixesWithGap = noisyFixes.filter(({ trueDistanceAlongM }) => Math.abs(trueDistanceAlongM - 1_200) > 300);

    expect(auditDrive(plan, fixesWithGap)).toMatchObject([{ kind: 'missedAlert' }]);
  });
});
