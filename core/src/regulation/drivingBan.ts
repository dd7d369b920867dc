// Code de la route, article R433-4: no oversize convoy from 12:00 on a Saturday or the eve of a public holiday to
// 06:00 on Monday or the day after the holiday.
import { getParisDayNumber, getParisTimeMs, isPublicHoliday, isSunday } from './frenchCalendar';

const BAN_START_HOUR = 12;
const BAN_END_HOUR = 6;

/** `startMs` is inclusive and `endMs` exclusive. */
export interface DrivingBan {
  startMs: number;
  endMs: number;
}

function isFullBanDay(dayNumber: number): boolean {
  return isSunday(dayNumber) || isPublicHoliday(dayNumber);
}

/** The ban in force at `timeMs`, or else the next one. A holiday beside a Sunday extends the weekend's ban. */
function getNextBan(timeMs: number): DrivingBan {
  const today = getParisDayNumber(timeMs);
  let firstDay = timeMs < getParisTimeMs(today, BAN_END_HOUR) ? today - 1 : today;
  while (!isFullBanDay(firstDay)) firstDay++;
  let lastDay = firstDay;
  while (isFullBanDay(firstDay - 1)) firstDay--;
  while (isFullBanDay(lastDay + 1)) lastDay++;
  return { startMs: getParisTimeMs(firstDay - 1, BAN_START_HOUR), endMs: getParisTimeMs(lastDay + 1, BAN_END_HOUR) };
}

/** The first ban that a trip starts in or runs into. */
export function findDrivingBan(departureMs: number, durationS: number): DrivingBan | null {
  const ban = getNextBan(departureMs);
  return ban.startMs <= departureMs + durationS * 1_000 ? ban : null;
}
