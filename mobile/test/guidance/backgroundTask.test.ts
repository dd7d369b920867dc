// Runs the real task and the real Expo adapters. Only the libraries beneath them are stubbed, and nothing is rendered.
import { TestReceiver } from '@gabarit/core/testing/drives';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import {
  hasServicesEnabledAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { speak } from 'expo-speech';
import { defineTask } from 'expo-task-manager';
import { expoLocation } from '../../src/platform/adapters/expoLocation';
import { createExpoNotifications } from '../../src/platform/adapters/expoNotifications';
import { createExpoSpeech } from '../../src/platform/adapters/expoSpeech';
import { createExpoTripLocation } from '../../src/platform/adapters/expoTripLocation';
import { registerGuidanceTask } from '../../src/platform/adapters/guidanceTask';
import { createServices } from '../../src/services/createServices';
import { createTestPlatform } from '../support/testPlatform';
import { flushPromises, startTestTrip } from '../support/trips';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => true }));
jest.mock('expo-speech', () => ({ speak: jest.fn((_text, { onDone }) => onDone()), stop: async () => {} }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    seekTo: async () => {},
    addListener(_eventName, listener) {
      void Promise.resolve({ didJustFinish: true }).then(listener);
      return { remove() {} };
    },
  })),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: () => Promise.reject(new Error('Not authorized to use background location services')),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler() {},
  scheduleNotificationAsync: jest.fn(async () => {}),
  cancelScheduledNotificationAsync: async () => {},
  dismissNotificationAsync: async () => {},
}));

beforeEach(() => void jest.clearAllMocks());

function createNativeTestPlatform() {
  return createTestPlatform({
    speech: createExpoSpeech(),
    tripLocation: createExpoTripLocation(),
    notifications: createExpoNotifications(),
  });
}

/** Launches the app as the system does for a fix, and calls the task with each fix. */
async function runBackgroundLaunch(platform, fixes) {
  platform.deviceStatus.setState({ isForeground: false, isOnline: false });
  const services = createServices(platform);
  registerGuidanceTask(services);
  const [, runTask] = defineTask.mock.lastCall;
  for (const { lat, lng, timestampMs, speedMps, headingDeg } of fixes) {
    const coords = { latitude: lat, longitude: lng, accuracy: 5, speed: speedMps, heading: headingDeg };
    await runTask({ data: { locations: [{ coords, timestamp: timestampMs }] }, error: null });
    await flushPromises();
  }
  services.closeAccount();
}

async function driveKilledTrip(toM) {
  const trip = await startTestTrip({ maneuvers: [] }, createNativeTestPlatform());
  await trip.services.settings.saveState({ language: 'fr' });
  trip.services.closeAccount();
  await flushPromises();
  jest.clearAllMocks();
  const fixes = trip.buildDriveFixes(trip.trip.plan.geometry.coordinates, { toM, stepM: 20 });
  await runBackgroundLaunch({ ...trip.platform, speech: createExpoSpeech() }, fixes);
}

async function getTripLocationAccess(platform) {
  const { account } = await startTestTrip({}, platform);
  return account.guidance.store.getState().activeTrip.store.getState().locationAccess;
}

test('launched in the background and offline, the task calls expo-speech at both thresholds', async () => {
  await driveKilledTrip(1_800);

  expect(speak.mock.calls).toMatchObject([
    [
      'Danger. Dans un kilomètre, passage sous pont, hauteur limitée à 4 mètres 30. Votre convoi\u00A0: 4 mètres 50.',
      { language: 'fr' },
    ],
    [
      'Danger. Dans 300 mètres, passage sous pont, hauteur limitée à 4 mètres 30. Votre convoi\u00A0: 4 mètres 50.',
      { language: 'fr' },
    ],
  ]);
});

test('a background launch does not start the foreground service, which Android would refuse', async () => {
  await driveKilledTrip(100);

  expect(startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('speech is audible in silent mode and in the background, over lowered music', async () => {
  await driveKilledTrip(1_100);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

test('the audio mode is set once, because on Android it also reroutes a call', async () => {
  await driveKilledTrip(1_800);

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('a red alert activates the audio session, chimes, speaks, then releases the session', async () => {
  await driveKilledTrip(1_100);

  const [activation, release] = setIsAudioActiveAsync.mock.invocationCallOrder;
  const [chime] = createAudioPlayer.mock.results[0].value.play.mock.invocationCallOrder;
  const [speech] = speak.mock.invocationCallOrder;
  expect([activation < chime, chime < speech, speech < release]).toEqual([true, true, true]);
});

test('the interruption notification is handed to the system in advance', async () => {
  await driveKilledTrip(100);

  expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { title: 'Guidage interrompu' }, trigger: { type: 'timeInterval', seconds: 45 } },
  ]);
});

test('a trip starts location updates that never pause, with a foreground service', async () => {
  await startTestTrip({}, createNativeTestPlatform());

  expect(startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Guidance is running', killServiceOnDestroy: true },
  });
});

test('a fix without a trip stops the location updates', async () => {
  await runBackgroundLaunch(createNativeTestPlatform(), [new TestReceiver().buildFix([2, 47])]);

  expect(stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('without the background permission, a trip still has fixes in the foreground', async () => {
  const platform = createNativeTestPlatform();
  platform.tripLocation.getBackgroundPermission = async () => 'denied';

  expect(await getTripLocationAccess(platform)).toBe('foregroundOnly');
});

test('a trip reports that location is switched off for the whole phone', async () => {
  hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await getTripLocationAccess(createNativeTestPlatform())).toBe('none');
});

test("watching the position never opens Android's settings dialog", async () => {
  await expoLocation.watchFixes(() => {});

  expect(watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('the task lasts until the overdue timers have fired', async () => {
  registerGuidanceTask(createServices(createNativeTestPlatform()));
  const [, runTask] = defineTask.mock.lastCall;
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 1);

  await runTask({ data: { locations: [] }, error: null });

  expect(timerCallback).toHaveBeenCalled();
});
