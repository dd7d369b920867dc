import { buildPosition, buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { buildRouteContent } from '@gabarit/core/testing/routeBuilders';
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BriefingScreen } from '../../src/screens/BriefingScreen';
import { GuidanceScreen } from '../../src/screens/GuidanceScreen';
import { VoiceSettingsScreen } from '../../src/screens/VoiceSettingsScreen';
import { renderScreen } from '../support/renderScreen';
import { createTestPlatform } from '../support/testPlatform';
import { launchSignedInServices } from '../support/testServices';
import { flushPromises, LOW_BRIDGE, startTestTrip } from '../support/trips';

// Otherwise a toast animates outside `act`. `flushPromises` needs the real `setImmediate`.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });

/** TanStack Query and the stack navigator both update from a timer. */
function flushUpdates() {
  return act(() => flushPromises().then(() => jest.advanceTimersByTimeAsync(1)));
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

describe('the departure briefing', () => {
  const storedPlan = buildRoutePlan({ checkedAt: '2027-01-04T12:00:00.000Z' });

  /** Without `currentStructures`, the new check fails. */
  async function renderBriefing(currentStructures, platform = createTestPlatform(), routeFields = {}) {
    platform.fakeApi.setHandler('PUT /routes/:id', () => ({ revision: 1 }));
    if (currentStructures)
      platform.fakeApi.setHandler('POST /route/check', () => buildRoutePlan({ structures: currentStructures }));
    const { services, account } = await launchSignedInServices(platform);
    const draft = account.routes.createDraft();
    draft.updateRoute(buildRouteContent(routeFields, storedPlan), storedPlan);
    await draft.closeRoute();
    const { navigationActions } = await renderScreen(services, BriefingScreen, { routeId: draft.getState().route.id });
    await screen.findByText(/Checked just now|could not be checked/);
    await flushUpdates();
    return { guidance: account.guidance, navigationActions };
  }

  test('a conflict found by the new check is shown as a change', async () => {
    await renderBriefing([LOW_BRIDGE]);

    expect(screen.getByText('Changed since the last check')).toBeOnTheScreen();
  });

  test('a conflict on a route computed without the convoy leads back to the editor', async () => {
    const { navigationActions } = await renderBriefing([LOW_BRIDGE], createTestPlatform(), { routedConvoy: null });

    await pressControl('Edit the route');

    expect(navigationActions).toMatchObject([{ payload: { name: 'RouteEditor' } }]);
  });

  test('Start is disabled until each red conflict is acknowledged', async () => {
    await renderBriefing([LOW_BRIDGE]);
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

    await pressControl(/Pont des Tanneries/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test.each([
    [{}, '1 clearance not verified'],
    [{ type: 'other', subtype: 'levelCrossing' }, '1 level crossing'],
  ])('the structure %j is listed under "%s"', async (fields, expectedTitle) => {
    await renderBriefing([buildRouteStructure(fields)]);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('without a network it shows the date of the stored check', async () => {
    await renderBriefing();

    expect(screen.getByText(/use the check of Mon 4 Jan 2027/)).toBeOnTheScreen();
  });

  test('Start begins a trip in the chosen role, without a network too', async () => {
    const { guidance } = await renderBriefing();

    await pressControl('Survey', 'radio');
    await pressControl('Start');

    expect(guidance.store.getState().activeTrip.getSnapshot().trip.role).toBe('survey');
  });

  test('without location permission, navigation is blocked with an explanation', async () => {
    const platform = createTestPlatform();
    platform.location.permission = 'denied';
    const { guidance } = await renderBriefing([], platform);

    await pressControl('Start');

    expect(guidance.hasActiveTrip()).toBe(false);
    expect(screen.getByText(/Navigation needs your location/)).toBeOnTheScreen();
  });

  test('without background permission, it warns that guidance stops', async () => {
    const platform = createTestPlatform();
    platform.tripLocation.permission = 'denied';

    await renderBriefing([], platform);

    expect(screen.getByText(/Guidance stops when the screen is locked/)).toBeOnTheScreen();
  });
});

describe('the Navigation screen', () => {
  async function renderTripAt(distanceAlongM) {
    const trip = await startTestTrip({
      maneuvers: [{ type: 'turn', direction: 'right', roadName: 'Quai Saint-Jacques', distanceAlongM: 1_750 }],
    });
    await trip.followRoute({ fromM: distanceAlongM - 200, toM: distanceAlongM });
    await renderScreen(trip.services, GuidanceScreen);
    await flushUpdates();
    return trip;
  }

  test.each([
    ['the distance to the next maneuver', '300 m'],
    ['the maneuver after it', 'Then destination'],
    ['the conflict and its distance', 'Too low · 550 m'],
    ["the convoy's figure", 'Your convoy is 4.50 m high'],
    ['the conflicts ahead', '1 conflict ahead'],
  ])('it shows %s', async (_description, expectedText) => {
    await renderTripAt(1_450);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('it keeps the screen awake only while it is open', async () => {
    const trip = await renderTripAt(200);

    await screen.unmountAsync();

    expect(trip.platform.deviceControls.setDrivingMode.mock.calls).toEqual([[true], [false]]);
  });

  test('a tap on a red alert stops its repetition', async () => {
    const trip = await renderTripAt(1_720);

    await pressControl(/Too low/);
    trip.skipTime(20);
    await act(() => trip.deliverEach([trip.buildFix(buildPosition(1_800))]));

    expect(trip.listTexts().at(-1)).toMatch(/^Danger. In 300 metres/);
  });

  test('an inaccurate fix shows weak GPS', async () => {
    const trip = await renderTripAt(200);

    await act(() => trip.deliverEach([trip.buildFix(buildPosition(200, 80), { accuracyM: 150 })]));

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  test('End asks whether to log the structures passed', async () => {
    await renderTripAt(2_100);

    await pressControl('End');

    expect(screen.getByText(/The convoy passed 1 structure\./)).toBeOnTheScreen();
  });
});

describe('the voice settings', () => {
  test('the sound test speaks after a chime', async () => {
    const { services, platform } = await launchSignedInServices();
    await renderScreen(services, VoiceSettingsScreen);

    await pressControl('Test the sound');

    expect(platform.speech.utterances).toMatchObject([{ hasChime: true, language: 'en' }]);
  });

  test('a chosen alert distance is used by guidance', async () => {
    const trip = await startTestTrip();
    await renderScreen(trip.services, VoiceSettingsScreen);

    await pressControl(/^500/, 'radio');
    await act(() => trip.followRoute({ fromM: 1_420, toM: 1_520 }));

    expect(trip.listTexts().at(-1)).toMatch(/^Danger. In 500 metres/);
  });
});
