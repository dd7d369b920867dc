import { buildMeasurement, buildReport, buildStructure, TEST_CONVOY } from '@gabarit/core/testing/builders';
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StructureDetailScreen } from '../../src/screens/StructureDetailScreen';
import { StructureSearchScreen } from '../../src/screens/StructureSearchScreen';
import { createApiError } from '../support/fakes/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { launchSignedInServices } from '../support/testServices';

jest.useFakeTimers();

describe('Structure search', () => {
  const MATCH = { ...buildStructure({ name: 'Pont Neuf', maxHeightM: 4.3 }), distanceM: 2_500 };

  async function renderSearch(result = {}) {
    const { platform, services, account } = await launchSignedInServices();
    platform.fakeApi.setHandler('GET /structures/search', () => ({ structures: [], unknownStructures: [], ...result }));
    await account.convoyProfiles.saveState({ lastConvoy: TEST_CONVOY });
    await account.mapPreferences.saveState({ camera: { center: [4.8, 45.7], zoom: 12 } });
    const { navigationActions } = await renderScreen(services, StructureSearchScreen);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    return {
      navigationActions,
      getLastParams: () => platform.fakeApi.listRequests('GET /structures/search').at(-1).params,
    };
  }

  test('sends the filters with the center of the map', async () => {
    const { getLastParams } = await renderSearch();

    fireEvent.changeText(screen.getByLabelText('Height'), ' 4,5');
    fireEvent.press(screen.getByRole('radio', { name: 'Tunnel' }));
    fireEvent.press(screen.getByRole('tab', { name: '50 km' }));

    await waitFor(() =>
      expect(getLastParams()).toEqual({ lng: 4.8, lat: 45.7, minHeightM: 4.5, type: 'tunnel', radiusM: 50_000 }),
    );
  });

  test('takes its minimums from the convoy', async () => {
    const { getLastParams } = await renderSearch();

    fireEvent.press(screen.getByRole('button', { name: 'My convoy' }));

    await waitFor(() => expect(getLastParams()).toMatchObject({ minHeightM: 4.5, minWidthM: 3.5, minWeightT: 60 }));
  });

  test('an invalid minimum replaces the results with its error', async () => {
    await renderSearch({ structures: [MATCH] });

    fireEvent.changeText(screen.getByLabelText('Height'), '450');

    expect(screen.getByText('Enter 0 to 10')).toBeOnTheScreen();
    expect(screen.queryByText('Pont Neuf')).toBeNull();
  });

  test('lists unknown limits after the matches, under their own heading', async () => {
    const unknownStructure = { ...buildStructure({ name: 'Pont Vieux' }), distanceM: 100 };

    await renderSearch({ structures: [MATCH], unknownStructures: [unknownStructure] });

    const texts = screen.getAllByText(/^Pont|^Limit unknown/).map(({ props }) => props.children);
    expect(texts).toEqual(['Pont Neuf', 'Limit unknown · 1 structure', 'Pont Vieux']);
  });

  test('says when no structure matches', async () => {
    await renderSearch();

    expect(screen.getByText('No structure matches')).toBeOnTheScreen();
  });

  test('a result opens its structure', async () => {
    const { navigationActions } = await renderSearch({ structures: [MATCH] });

    fireEvent.press(screen.getByText('Pont Neuf'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'StructureDetail', params: { structure: MATCH } } }]);
  });
});

describe('Structure detail', () => {
  const LOW_BRIDGE = buildStructure({ maxHeightM: 4.3 });

  async function renderDetail(structure, { getDetail = () => ({}), isOnline = true, ...params } = {}) {
    const { platform, services } = await launchSignedInServices();
    const emptyDetail = { ...structure, prescriptions: [], reports: [], passages: [] };
    platform.fakeApi.setHandler('GET /structures/:id', async () => ({ ...emptyDetail, ...(await getDetail()) }));
    platform.deviceStatus.setState({ isOnline });
    const rendering = await renderScreen(services, StructureDetailScreen, {
      structure,
      convoy: TEST_CONVOY,
      ...params,
    });
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    return { platform, ...rendering };
  }

  test.each([
    [{ maxHeightM: 4.3 }, 'Your convoy is 0.20 m too high'],
    [{ maxHeightM: 4.55 }, 'Tight margin +0.05 m'],
    [{ maxHeightM: 5, maxWeightT: 44 }, 'Your convoy is 16 t too heavy'],
    [{ laneHeightsM: [2, 4.8] }, 'Lane 1 is too low'],
    [{ isBelowSigningHeight: true }, 'Your convoy is >0.20 m too high · Exact clearance unknown'],
    [{}, 'Clearance not verified. Measure it before you pass.'],
  ])('an underpass with %j reads "%s"', async (limits, expectedVerdict) => {
    await renderDetail(buildStructure(limits));

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  test('a generous measurement leaves a clearance unverified', async () => {
    await renderDetail(buildStructure({ measurements: [buildMeasurement({ valueM: 6 })] }));

    expect(screen.getByText(/^Clearance not verified/)).toBeOnTheScreen();
  });

  test('a tap on another limit compares that dimension', async () => {
    await renderDetail(buildStructure({ maxHeightM: 4.3, maxWidthM: 3 }));

    fireEvent.press(screen.getByLabelText('Width 3.00 m'));

    expect(screen.getByText('Your convoy is 0.50 m too wide')).toBeOnTheScreen();
  });

  test('shows the measurement beside the public limit', async () => {
    await renderDetail(LOW_BRIDGE, { getDetail: () => ({ measurements: [buildMeasurement({ valueM: 4.2 })] }) });

    expect(screen.getByLabelText('Height 4.30 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Community measurement 4.20 m')).toBeOnTheScreen();
  });

  test('gives each source its own figure and date', async () => {
    const sources = [{ provider: 'ignBdTopo', maxHeightM: 4.3, sourceUpdatedAt: '2022-06-15' }];

    await renderDetail(buildStructure({ maxHeightM: 4, sources }));

    expect(screen.getByText('Height 4.30 m 15 Jun 2022')).toBeOnTheScreen();
  });

  test('lists the active reports', async () => {
    await renderDetail(LOW_BRIDGE, { getDetail: () => ({ reports: [buildReport()] }) });

    expect(screen.getByText('Obstacle')).toBeOnTheScreen();
  });

  test('lists a passage with its convoy, date and direction', async () => {
    const passage = { id: 'passage', convoy: TEST_CONVOY, passedAt: '2027-01-04T12:00:00Z', direction: 'reverse' };

    await renderDetail(LOW_BRIDGE, { getDetail: () => ({ passages: [passage] }) });

    expect(screen.getByText('22 × 3.50 × 4.50 m · 60 t')).toBeOnTheScreen();
    expect(screen.getByText('4 Jan 2027 · Reverse')).toBeOnTheScreen();
  });

  test('offline, judges the structure that it was given', async () => {
    await renderDetail(LOW_BRIDGE, { isOnline: false });

    expect(screen.getByText('Your convoy is 0.20 m too high')).toBeOnTheScreen();
  });

  test('says when the structure is no longer listed', async () => {
    await renderDetail(LOW_BRIDGE, { getDetail: () => Promise.reject(createApiError('NOT_FOUND')) });

    expect(screen.getByText(/no longer listed/)).toBeOnTheScreen();
  });

  test("a prescription's limit shows its text without a request", async () => {
    const structure = buildStructure({
      type: 'other',
      subtype: 'prescription',
      maxHeightM: 4.4,
      prescriptionIds: ['PP1'],
    });
    const prescription = { id: 'PP1', kind: 'particular', text: 'Hauteur limitée', maxHeightM: 4.4, maxWidthM: null };

    const { platform } = await renderDetail(structure, { prescriptions: [prescription] });

    expect(screen.getByText('Hauteur limitée')).toBeOnTheScreen();
    expect(platform.fakeApi.listRequests('GET /structures/:id')).toEqual([]);
  });

  test('opens the report composer on the structure', async () => {
    const { navigationActions } = await renderDetail(LOW_BRIDGE);

    fireEvent.press(screen.getByRole('button', { name: 'Report on this structure' }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'ReportComposer', params: { structure: LOW_BRIDGE } } },
    ]);
  });
});
