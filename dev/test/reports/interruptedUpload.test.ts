import { subscribeAround } from '@gabarit/backend/testing/liveSocket';
import { createImage, createIsolatedPosition, listReportsAround } from '@gabarit/backend/testing/reportRequests';
import { startTestApi } from '@gabarit/backend/testing/testApi';
import { toPoint } from '@gabarit/core/geometry/position';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPhonePlatform, createPhoneStorage, launchReportService } from '../support/reportingPhone';

const PHOTO_WIDTHS = [10, 20, 30];
const REQUEST_COUNT = 1 + PHOTO_WIDTHS.length;
/** Each request has a step before it and one before its response. Two more delete the photos and the operation. */
const STEP_INDEXES = Array.from({ length: 2 * REQUEST_COUNT + 2 }, (_, index) => index);
const EXPECTED_OUTCOME = { photoWidthsByReport: [PHOTO_WIDTHS], createdEventCount: 1, localFileCount: 0 };

const api = await startTestApi();
const photoUris = await Promise.all(
  PHOTO_WIDTHS.map(async (width) => (await createImage(width).jpeg().toBuffer()).toString('base64')),
);

/** Calls `onStep` before each effect of an upload. */
function createInstrumentedPlatform(storage, onStep) {
  const { keyValueStorage, documentFiles } = storage;
  const platform = createPhonePlatform(api.url, {
    ...storage,
    keyValueStorage: { ...keyValueStorage, removeItem: (key) => onStep().then(() => keyValueStorage.removeItem(key)) },
    documentFiles: {
      ...documentFiles,
      deleteDirectory: (path) => onStep().then(() => documentFiles.deleteDirectory(path)),
    },
  });
  platform.httpClient.interceptors.request.use((config) => onStep().then(() => config));
  platform.httpClient.interceptors.response.use((response) => onStep().then(() => response));
  return platform;
}

/**
 * Runs the app until its queue is empty. Each fault strikes `stepIndex` steps after the previous one: a `kill` stops the
 * app there for good and launches it again, and an `error` fails the step. Resolves to the number of faults that struck.
 */
function drainQueue(storage, author, faults) {
  let faultCount = 0;
  let stepIndex = 0;

  return new Promise((resolve, reject) => {
    async function launchApp() {
      const platform = createInstrumentedPlatform(storage, async () => {
        const fault = faults[faultCount];
        if (fault?.stepIndex !== stepIndex++) return;
        faultCount++;
        stepIndex = 0;
        if (fault.kind === 'kill') return new Promise(() => launchApp().catch(reject));
        // A reconnection ends the queue's backoff.
        setImmediate(() => [false, true].forEach((isOnline) => platform.deviceStatus.setState({ isOnline })));
        throw new AxiosError('Network Error');
      });
      const { pendingOps } = await launchReportService(platform, author);
      pendingOps.store.subscribe(({ operations }) => operations.length === 0 && resolve(faultCount));
    }
    launchApp().catch(reject);
  });
}

async function countCreatedEvents(live) {
  const events = [await live.readEvent()];
  while (events.at(-1).report.photos.length < PHOTO_WIDTHS.length) events.push(await live.readEvent());
  return events.filter(({ type }) => type === 'report.created').length;
}

/** Queues a report offline, sends it through `faults`, and returns what another driver receives. */
async function uploadReport(faults) {
  const [author, driver] = await Promise.all([api.createUser(), api.createUser()]);
  const location = toPoint(createIsolatedPosition());
  const live = await subscribeAround(api.url, driver, [location.coordinates]);
  const storage = createPhoneStorage();
  const offlinePlatform = createPhonePlatform(api.url, storage);
  offlinePlatform.deviceStatus.setState({ isOnline: false });
  const { reports } = await launchReportService(offlinePlatform, author);
  await reports.submitReport({ type: 'obstacle', location, measurements: [] }, photoUris);

  const faultCount = await drainQueue(storage, author, faults);

  const storedReports = await listReportsAround(driver, { location });
  return {
    faultCount,
    photoWidthsByReport: storedReports.map(({ photos }) => photos.map(({ width }) => width)),
    createdEventCount: await countCreatedEvents(live),
    localFileCount: storage.documentFiles.files.size,
  };
}

test.each(STEP_INDEXES)('an app killed at step %i ends with one report and all its photos', async (stepIndex) => {
  expect(await uploadReport([{ kind: 'kill', stepIndex }])).toEqual({ ...EXPECTED_OUTCOME, faultCount: 1 });
});

test.each(STEP_INDEXES)(
  'a lost request, response or write at step %i ends with one report and all its photos',
  async (stepIndex) => {
    expect(await uploadReport([{ kind: 'error', stepIndex }])).toEqual({ ...EXPECTED_OUTCOME, faultCount: 1 });
  },
);

test('any sequence of kills and losses ends with one report and all its photos', async () => {
  const fault = fc.record({ kind: fc.constantFrom('kill', 'error'), stepIndex: fc.integer({ min: 0, max: 5 }) });

  await fc.assert(
    fc.asyncProperty(fc.array(fault, { minLength: 2, maxLength: 4 }), async (faults) => {
      expect(await uploadReport(faults)).toMatchObject(EXPECTED_OUTCOME);
    }),
    { seed: 7, numRuns: 20 },
  );
});
