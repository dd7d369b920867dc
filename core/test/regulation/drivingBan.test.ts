import { expect, test } from 'vitest';
import { findDrivingBan } from '../../src/regulation/drivingBan';
import { isPublicHoliday } from '../../src/regulation/frenchCalendar';

test.each([
  ['a winter weekend', '2027-01-09T12:00+01:00', '2027-01-11T06:00+01:00'],
  ['a summer weekend', '2027-07-03T12:00+02:00', '2027-07-05T06:00+02:00'],
  ['the weekend when summer time ends', '2026-10-24T12:00+02:00', '2026-10-26T06:00+01:00'],
  ['Easter, when summer time starts', '2027-03-27T12:00+01:00', '2027-03-30T06:00+02:00'],
  ['Ascension Day', '2027-05-05T12:00+02:00', '2027-05-07T06:00+02:00'],
  ['8 May on a Saturday', '2027-05-07T12:00+02:00', '2027-05-10T06:00+02:00'],
  ['Whit Monday', '2027-05-15T12:00+02:00', '2027-05-18T06:00+02:00'],
  ["New Year's Day on a Friday", '2026-12-31T12:00+01:00', '2027-01-02T06:00+01:00'],
])('the ban of %s runs from %s to %s', (_name, start, end) => {
  const ban = { startMs: Date.parse(start), endMs: Date.parse(end) };

  const bans = [ban.startMs - 1, ban.startMs, ban.endMs - 1, ban.endMs].map((timeMs) => findDrivingBan(timeMs, 0));

  expect(bans).toEqual([null, ban, ban, null]);
});

test('a trip that is still under way on Saturday at noon meets the ban', () => {
  const ban = findDrivingBan(Date.parse('2027-01-09T09:00+01:00'), 4 * 3_600);

  expect(ban.startMs).toBe(Date.parse('2027-01-09T12:00+01:00'));
});

test.each(['2025-04-21', '2026-04-06', '2028-04-17', '2035-03-26', '2038-04-26', '2049-04-19', '2076-04-20'])(
  'Easter Monday falls on %s',
  (date) => {
    expect(isPublicHoliday(Date.parse(date) / 86_400_000)).toBe(true);
  },
);
