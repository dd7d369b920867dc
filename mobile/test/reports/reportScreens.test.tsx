import { buildMeasurement, buildReport } from '@gabarit/core/testing/builders';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { QuickReportDialog } from '../../src/components/reports/QuickReportDialog';
import { BlockedUsersScreen } from '../../src/screens/BlockedUsersScreen';
import { ModerationScreen } from '../../src/screens/ModerationScreen';
import { ReportDetailScreen } from '../../src/screens/ReportDetailScreen';
import { createApiError } from '../support/fakes/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { launchSignedInServices } from '../support/testServices';

// A toast would otherwise start its exit animation in the middle of a slow test.
jest.useFakeTimers();

let platform;
let services;
let account;
let report;
beforeEach(async () => {
  ({ platform, services, account } = await launchSignedInServices());
  report = buildReport({
    text: 'Fallen tree',
    confirmations: 2,
    createdAt: new Date(Date.now() - 2 * 3_600_000).toISOString(),
    measurements: [buildMeasurement()],
    photos: [1, 2].map(() => ({ id: randomUUID(), width: 40, height: 30 })),
  });
});

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));
const goOffline = () => act(async () => platform.deviceStatus.setState({ isOnline: false }));
const refuseRequest = (pattern, code) =>
  platform.fakeApi.setHandler(pattern, () => Promise.reject(createApiError(code)));

describe('Report detail', () => {
  function serveDetail(overrides) {
    platform.fakeApi.setHandler('GET /reports/:id', () => ({ ...report, viewerVote: null, ...overrides }));
  }

  async function renderDetail(overrides) {
    serveDetail(overrides);
    await renderScreen(services, ReportDetailScreen, { reportId: report.id });
    await screen.findByText('Fallen tree');
  }

  const emitEvent = (event) => act(async () => platform.sockets.openedSockets[0].emitMessage(event));

  test.each([/^Escort 12 · 2 hours ago$/, /^Height 4.20\sm$/, 'Measured by laser'])('shows %s', async (text) => {
    await renderDetail();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens a viewer that moves between the photos', async () => {
    await renderDetail();

    await fireEventAsync.press(screen.getByLabelText('Photo 1'));
    await fireEventAsync.press(screen.getByLabelText('Next photo'));

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('counts a vote changed offline at once, and says that it is queued', async () => {
    await renderDetail({ viewerVote: 'still' });
    await goOffline();

    await pressText('Gone');

    expect(screen.getAllByLabelText(/^(Confirmed|Disputed): 1$/)).toHaveLength(2);
    expect(screen.getByText(/Your vote is queued/)).toBeOnTheScreen();
  });

  test('does not count a refused vote', async () => {
    refuseRequest('POST /reports/:id/vote', 'FORBIDDEN');
    await renderDetail();

    await pressText('Still there');

    expect(await screen.findByText(/Your vote was not sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirmed: 2')).toBeOnTheScreen();
  });

  test("follows other users' votes", async () => {
    await renderDetail();

    await emitEvent({ type: 'report.updated', report: { ...report, confirmations: 3, revision: 1 } });

    expect(screen.getByLabelText('Confirmed: 3')).toBeOnTheScreen();
  });

  test('drops the content of a report that is hidden while it is open', async () => {
    account.reports.store.putReports([report]);
    await renderDetail();
    refuseRequest('GET /reports/:id', 'NOT_FOUND');

    await emitEvent({ type: 'report.removed', reportId: report.id, revision: 1 });

    expect(await screen.findByText('Report removed')).toBeOnTheScreen();
  });

  test('offers no vote on an expired report', async () => {
    await renderDetail({ status: 'expired' });

    expect(screen.queryByText('Still there')).toBeNull();
  });

  test('offers a retry for a report that could not be sent', async () => {
    refuseRequest('POST /reports', 'FORBIDDEN');
    const reportId = await account.reports.submitReport({
      type: 'obstacle',
      location: report.location,
      measurements: [],
    });
    await renderScreen(services, ReportDetailScreen, { reportId });

    await pressText('Try again');

    expect(platform.fakeApi.listRequests('POST /reports')).toHaveLength(2);
  });

  test('lets the author withdraw the report after a confirmation', async () => {
    await renderDetail({ authorId: account.userId });

    await pressText('Withdraw my report');
    await pressText('Withdraw');

    expect(platform.fakeApi.listRequests(`DELETE /reports/${report.id}`)).toHaveLength(1);
  });

  test('keeps the flag dialog open with its error when offline', async () => {
    await renderDetail();
    await goOffline();

    for (const text of ['Flag this report', 'Spam', 'Send to the moderators']) await pressText(text);

    expect(await screen.findByText(/The server did not answer/)).toBeOnTheScreen();
  });

  test('hides the text of a copy that predates the block', async () => {
    await renderDetail();
    platform.fakeApi.setHandler(`PUT /blocks/${report.authorId}`, () => {});

    await act(() => account.reports.blockUser(report.authorId));

    expect(screen.queryByText('Fallen tree')).toBeNull();
  });

  test('hides the text once its author is blocked', async () => {
    await renderDetail();
    platform.fakeApi.setHandler(`PUT /blocks/${report.authorId}`, () =>
      serveDetail({ text: null, isAuthorBlocked: true }),
    );

    await pressText('Block Escort 12');
    await pressText('Block');

    expect(await screen.findByText(/You blocked this author/)).toBeOnTheScreen();
    expect(screen.queryByText('Fallen tree')).toBeNull();
  });
});

describe('Moderation', () => {
  test.each([
    ['Flagged', 'Hide', 'hide', { flags: [{ reason: 'spam', count: 2 }] }],
    ['Flagged', 'Keep', 'restore', { flags: [{ reason: 'spam', count: 2 }] }],
    ['Hidden', 'Restore', 'restore', { flags: [], status: 'hidden' }],
  ])('a report leaves the %s list after "%s"', async (tabLabel, buttonLabel, endpoint, overrides) => {
    const reports = [{ ...report, ...overrides }];
    platform.fakeApi.setHandler(`POST /moderation/reports/${report.id}/${endpoint}`, () => void reports.pop());
    platform.fakeApi.setHandler('GET /moderation/reports', ({ params }) => ({
      reports: reports.filter(() => params.filter === tabLabel.toLowerCase()),
      nextOffset: null,
    }));
    await renderScreen(services, ModerationScreen);

    await pressText(tabLabel);
    await pressText(buttonLabel);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  test('shows the refusal of an account without the role', async () => {
    refuseRequest('GET /moderation/reports', 'FORBIDDEN');

    await renderScreen(services, ModerationScreen);

    expect(await screen.findByText('Your account is not allowed to do this.')).toBeOnTheScreen();
  });
});

test('Blocked users is empty after the last user is unblocked', async () => {
  const users = [{ id: report.authorId, alias: 'Escort 12', blockedAt: report.createdAt }];
  platform.fakeApi.setHandler('GET /blocks', () => ({ users: [...users] }));
  platform.fakeApi.setHandler(`DELETE /blocks/${report.authorId}`, () => void users.pop());
  await renderScreen(services, BlockedUsersScreen);

  await pressText('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('Blocked users, opened offline, loads by itself on reconnection', async () => {
  platform.fakeApi.setHandler('GET /blocks', () => ({ users: [] }));
  await goOffline();
  await renderScreen(services, BlockedUsersScreen);
  await screen.findByText('You are offline');

  await act(async () => platform.deviceStatus.setState({ isOnline: true }));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('the one-tap dialog reports the position at which it opened', async () => {
  const DrivingScreen = ({ route }) => <QuickReportDialog position={route.params.position} onClose={jest.fn()} />;
  const { navigationRef } = await renderScreen(services, DrivingScreen, { position: [2, 47] });
  await act(async () => navigationRef.setParams({ position: [2.01, 47] }));

  await pressText('Roadworks');

  expect(platform.fakeApi.listRequests('POST /reports')).toMatchObject([
    { body: { type: 'roadworks', location: { coordinates: [2, 47] } } },
  ]);
});
