import { buildPosition } from '@gabarit/core/testing/builders';
import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/constants/theme';
import {
  buildStraightPlan,
  getMarker,
  getRouteLine,
  listPointRows,
  longPressMap,
  openEditor,
  pressButton,
  typeText,
} from '../support/editorSteps';
import { createApiError } from '../support/fakes/fakeApi';
import { fireCoordinateEvent } from '../support/mapEvents';

// Otherwise the autosave fires in the middle of a slow test.
jest.useFakeTimers();

/** Holds each `POST /route` response until its function in the returned list is called. */
function deferPlans(fakeApi) {
  const responders = [];
  fakeApi.setHandler(
    'POST /route',
    ({ body }) => new Promise((resolve) => responders.push(async () => resolve(buildStraightPlan(body)))),
  );
  return responders;
}

function setOnline(platform, isOnline) {
  return act(async () => platform.deviceStatus.setState({ isOnline }));
}

describe('points', () => {
  test('long presses add the start, the end, then each via in its nearest leg', async () => {
    await openEditor([0, 3_000, 2_000, 1_000]);

    expect(listPointRows()).toEqual(['Road 0, Start', 'Road 1000, Via 1', 'Road 2000, Via 2', 'Road 3000, End']);
  });

  test('a start marker dragged past the end stays the start', async () => {
    await openEditor([0, 3_000]);

    await fireCoordinateEvent(getMarker('Start'), 'dragEnd', buildPosition(4_000));

    expect(listPointRows()).toEqual(['Road 4000, Start', 'Road 3000, End']);
  });

  test('a screen reader action moves a via up', async () => {
    await openEditor([0, 3_000, 1_000, 2_000]);

    await fireEventAsync(screen.getByLabelText(/, Via 2/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(listPointRows()).toEqual(['Road 0, Start', 'Road 2000, Via 1', 'Road 1000, Via 2', 'Road 3000, End']);
  });

  test('a name typed in the point dialog is kept when the dialog is closed', async () => {
    await openEditor([0, 3_000]);
    await pressButton('Options for Start');
    await typeText('Point name', ' Depot ');

    await pressButton('Close');

    expect(listPointRows()).toEqual(['Depot, Start', 'Road 3000, End']);
  });

  test('deleting the end removes the line', async () => {
    await openEditor([0, 3_000]);
    await pressButton('Options for End');

    await pressButton('Delete');

    expect(getRouteLine()).toBeUndefined();
  });

  test('the current position becomes the next point', async () => {
    await openEditor([3_000]);

    await pressButton('My position');

    expect(await screen.findByLabelText(/^Road 0, End/)).toBeOnTheScreen();
  });

  test('coordinates with decimal commas become the next point', async () => {
    await openEditor();
    await pressButton('Coordinates');
    await typeText('Latitude and longitude', '47,65; -2,08');

    await pressButton('Add the start');

    expect(listPointRows()).toEqual(['47.65000, -2.08000, Start']);
  });

  test('the coordinates dialog reopens with the text that was typed before closing it', async () => {
    await openEditor();
    await pressButton('Coordinates');
    await typeText('Latitude and longitude', '47,65;');
    await pressButton('Close');

    await pressButton('Coordinates');

    expect(screen.getByLabelText('Latitude and longitude')).toHaveDisplayValue('47,65;');
  });

  test('a 26th via is refused with the reason', async () => {
    await openEditor();

    await act(async () => {
      for (let index = 0; index < 28; index++) await longPressMap(index * 100);
    });

    expect(listPointRows()).toHaveLength(27);
    expect(screen.getAllByText('A route holds at most 25 vias. Delete or move one.')).not.toHaveLength(0);
  });

  test('redo repeats an undone swap', async () => {
    await openEditor([0, 3_000]);
    await pressButton('Swap start and end');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(listPointRows()).toEqual(['Road 3000, Start', 'Road 0, End']);
  });
});

describe('route name', () => {
  test('an unnamed route follows the roads of its start and its end', async () => {
    await openEditor([0, 3_000]);

    await fireCoordinateEvent(getMarker('End'), 'dragEnd', buildPosition(4_000));

    expect(screen.getByText('Road 0 → Road 4000')).toBeOnTheScreen();
  });

  test('a typed name is kept through an undo and later edits', async () => {
    await openEditor([0, 3_000]);
    await pressButton('Route options');
    await typeText('Route name', 'Lyon → Redon');
    await pressButton('Done');

    await pressButton('Undo');
    await longPressMap(4_000);

    expect(screen.getByText('Lyon → Redon')).toBeOnTheScreen();
  });
});

describe('geometry', () => {
  const expectLine = (vertexCount, strokeColor) =>
    expect(getRouteLine()).toMatchObject({ coordinates: Array(vertexCount).fill({}), strokeColor });

  test('the previous line stays, dimmed, until the new one arrives', async () => {
    const { fakeApi } = await openEditor([0, 3_000]);
    deferPlans(fakeApi);

    await longPressMap(1_000);

    expectLine(2, LIGHT_THEME.map.inactiveRoute);
  });

  test('a response that arrives after that of a later edit is dropped', async () => {
    const { fakeApi } = await openEditor([0]);
    const responders = deferPlans(fakeApi);
    await longPressMap(3_000);
    await longPressMap(1_000);

    await act(responders[1]);
    await act(responders[0]);

    expectLine(3, LIGHT_THEME.map.route);
  });

  test('the point that cannot be routed is marked', async () => {
    const { fakeApi } = await openEditor([0, 3_000]);
    fakeApi.setHandler('POST /route', () => Promise.reject(createApiError('POINT_OFF_ROAD', { pointIndex: 1 })));

    await longPressMap(1_000);

    expect(screen.getByText('Via 1 · Cannot be reached')).toBeOnTheScreen();
  });

  test('offline, reordered points keep their roads and the route is marked out of date', async () => {
    const { platform } = await openEditor([0, 3_000]);
    await setOnline(platform, false);

    await pressButton('Swap start and end');

    expect(listPointRows()).toEqual(['Road 3000, Start', 'Road 0, End']);
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('an edit made offline is computed on reconnecting', async () => {
    const { platform } = await openEditor([0, 3_000]);
    await setOnline(platform, false);
    await longPressMap(1_000);

    await setOnline(platform, true);

    expectLine(3, LIGHT_THEME.map.route);
  });

  test('offline, undo gives back the up-to-date line', async () => {
    const { platform } = await openEditor([0, 3_000]);
    await setOnline(platform, false);
    await longPressMap(1_000);

    await pressButton('Undo');

    expectLine(2, LIGHT_THEME.map.route);
  });
});
