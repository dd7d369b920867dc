import { buildRouteStructure, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';
import { getCheckSummary } from '../../src/components/conflicts/conflictWording';
import { ConvoyProfilesScreen } from '../../src/screens/ConvoyProfilesScreen';
import { longPressMap, openEditor, pressButton, pressText, typeConvoy, typeText } from '../support/editorSteps';
import { renderScreen } from '../support/renderScreen';
import { launchServices, launchSignedInServices } from '../support/testServices';

// Otherwise the autosave fires in the middle of a slow test.
jest.useFakeTimers();

const PROFILE = { id: 'lowLoader', name: 'Low loader', convoy: TEST_CONVOY };

/** A route of 5 km with `structures`, given `TEST_CONVOY` from its profile, on the Convoy tab. */
async function openRouteWithConvoy(structures = []) {
  const editor = await openEditor([0, 5_000], { structures });
  await editor.account.convoyProfiles.saveState({ profiles: [PROFILE] });
  await pressText('Convoy');
  await pressButton(PROFILE.name);
  return { ...editor, getLastPlanRequest: () => editor.fakeApi.listRequests('POST /route').at(-1).body };
}

describe('convoy form', () => {
  test('a height typed as 4,50 reads 4.50 when the form is reopened', async () => {
    await openRouteWithConvoy();
    await typeText('Height', '4,50');

    await pressText('Points');
    await pressText('Convoy');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('4.50');
  });

  test('a new route offers the last convoy without filling the form', async () => {
    const { account } = await openEditor();
    await account.convoyProfiles.saveState({ lastConvoy: TEST_CONVOY });

    await pressText('Convoy');

    expect(screen.getByLabelText('Last convoy')).not.toBeChecked();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('');
  });

  test('a valid convoy is remembered as the last one', async () => {
    const { account } = await openRouteWithConvoy();

    await typeText('Gross weight', '70,5');

    expect(account.convoyProfiles.getState().lastConvoy).toEqual({ ...TEST_CONVOY, weightT: 70.5 });
  });

  test('the category and the networks follow the typed weight', async () => {
    await openRouteWithConvoy();

    await typeText('Gross weight', '48');

    expect(screen.getByText('Category 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Eligible networks: 2TE48, TE72, TE94, TE120')).toBeOnTheScreen();
  });

  test('a value out of range disables Navigate and shows the range', async () => {
    await openRouteWithConvoy();

    await typeText('Height', '7.1');

    expect(screen.getByLabelText('Navigate')).toBeDisabled();
    expect(screen.getByText('From 1 to 7 m')).toBeOnTheScreen();
  });

  test('an out-of-date geometry disables Navigate with the reason', async () => {
    const { platform } = await openRouteWithConvoy();
    await act(async () => platform.deviceStatus.setState({ isOnline: false }));

    await longPressMap(1_000);

    expect(screen.getByLabelText('Navigate')).toBeDisabled();
    expect(screen.getByText('To navigate, the route must be recomputed')).toBeOnTheScreen();
  });

  test('Navigate opens the briefing of the edited route', async () => {
    const { account, navigationActions } = await openRouteWithConvoy();

    await pressButton('Navigate');

    const [{ payload }] = navigationActions;
    const { route } = (await act(() => account.routes.openRoute(payload.params.routeId))).getState();
    expect(payload.name).toBe('Briefing');
    expect(route.convoy).toEqual(TEST_CONVOY);
  });
});

describe('conflicts', () => {
  test('a change of height updates the severities without a request', async () => {
    const { fakeApi } = await openRouteWithConvoy([buildRouteStructure({ maxHeightM: 4.3 })]);

    await typeText('Height', '4.25');

    expect(screen.getByLabelText('1 tight margin')).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /route.*')).toHaveLength(1);
  });

  test('recomputing sends the convoy to the router', async () => {
    const { getLastPlanRequest } = await openRouteWithConvoy();

    await pressButton('Recompute for this convoy');

    expect(getLastPlanRequest().convoy).toEqual(TEST_CONVOY);
  });

  test('turning off "Avoid conflicts" requests a route that ignores limits', async () => {
    const { getLastPlanRequest } = await openRouteWithConvoy();
    await pressText('Conflicts');

    await pressButton('Avoid conflicts');

    expect(getLastPlanRequest().avoidConflicts).toBe(false);
  });

  test('a bypass that still passes the structure is reported as not found', async () => {
    await openRouteWithConvoy([buildRouteStructure({ maxHeightM: 4.3 })]);
    await pressText('Conflicts');

    await pressButton('Find a way round');

    expect(screen.getByText('No way round was found. Try moving a point.')).toBeOnTheScreen();
  });

  test('the location avoided for an amber conflict can be removed again', async () => {
    const { fakeApi } = await openRouteWithConvoy([buildRouteStructure({ name: 'Pont Neuf', maxHeightM: 4.55 })]);
    await pressText('Conflicts');
    await pressText('Pont Neuf');
    await pressButton('Find a way round');

    await pressButton('Stop avoiding location 1');

    expect(fakeApi.listRequests('POST /route').map(({ body }) => body.avoidLocations.length)).toEqual([0, 1, 0]);
  });

  test('400 red conflicts mount only a few rows and markers', async () => {
    await openRouteWithConvoy(
      Array.from({ length: 400 }, (_value, index) =>
        buildRouteStructure({ distanceAlongM: index * 7, maxHeightM: 4.3 }),
      ),
    );

    await pressText('Conflicts');

    expect(screen.getAllByLabelText('Find a way round').length).toBeLessThan(30);
    expect(screen.UNSAFE_getAllByType(Marker).length).toBeLessThan(30);
  });

  test.each([
    ['no convoy', null, [null], 'Not checked'],
    ['no structure', 4.5, [], 'No known conflict'],
    ['an unknown clearance above 4.30 m', 4.5, [null], '1 clearance not verified · No known conflict'],
    ['an unknown clearance at 4.30 m', 4.3, [null], 'No known conflict · 1 clearance not verified'],
    ['every severity', 4.5, [null, 4.55, 4.3], '1 conflict · 1 tight margin · 1 clearance not verified'],
  ])('the summary words a route with %s', async (_description, heightM, limitsM, expectedMessage) => {
    const { services } = await launchServices();
    const convoy = heightM && { ...TEST_CONVOY, heightM };
    const structures = limitsM.map((maxHeightM) => buildRouteStructure({ maxHeightM }, convoy));

    expect(getCheckSummary({ convoy, structures }, services.i18n.t).message).toBe(expectedMessage);
  });
});

test('the Network tab gives the distance outside the networks of the convoy', async () => {
  const section = {
    id: '1',
    category: 'TE72',
    roadName: 'D 1',
    relation: 'followed',
    sourceUpdatedAt: null,
    prescriptionIds: [],
  };
  await openEditor([0, 5_000], { teSections: [{ ...section, distanceAlongM: 0, exitDistanceAlongM: 3_000 }] });
  await pressText('Convoy');
  await typeConvoy();

  await pressText('Network');

  expect(screen.getByText(/^2.0\skm outside the networks/)).toBeOnTheScreen();
});

describe('saved convoys', () => {
  async function openProfiles(profiles) {
    const launched = await launchSignedInServices();
    await launched.account.convoyProfiles.saveState({ profiles });
    await renderScreen(launched.services, ConvoyProfilesScreen);
    return launched;
  }

  test('an added convoy is still there after a restart', async () => {
    const { platform } = await openProfiles([]);
    await pressButton('Add a convoy');
    await typeText('Convoy name', 'Transformer');
    await typeConvoy();

    await pressButton('Save convoy');

    const { account } = await launchServices(platform);
    expect(account.convoyProfiles.getState().profiles).toMatchObject([{ name: 'Transformer', convoy: TEST_CONVOY }]);
  });

  test('leaving a changed form asks first', async () => {
    await openProfiles([PROFILE]);
    await pressText(PROFILE.name);
    await typeText('Height', '4,8');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the convoy from the list', async () => {
    await openProfiles([PROFILE]);
    await pressText(PROFILE.name);
    await pressButton('Delete this convoy');

    await pressButton('Delete');

    expect(screen.getByText('No saved convoy')).toBeOnTheScreen();
  });
});
