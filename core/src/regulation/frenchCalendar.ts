// Paris time and French public holidays. Hermes has no dependable time-zone support, so both are computed from their
// rules in UTC arithmetic. A day number counts calendar days from 1970-01-01.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Month and day. The two additional holidays of Alsace and Moselle are not included. */
const FIXED_HOLIDAYS = [
  [1, 1],
  [5, 1],
  [5, 8],
  [7, 14],
  [8, 15],
  [11, 1],
  [11, 11],
  [12, 25],
];

/** Easter Monday, Ascension Day and Whit Monday, in days after Easter Sunday. */
const EASTER_HOLIDAY_OFFSETS = [1, 39, 50];

function toDayNumber(year: number, month: number, day: number): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

function getSundayOnOrBefore(dayNumber: number): number {
  return dayNumber - new Date(dayNumber * DAY_MS).getUTCDay();
}

/** Lichtenberg's form of Gauss's Easter formula: the first Sunday after the paschal full moon. */
function getEasterSunday(year: number): number {
  const century = Math.floor(year / 100);
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const fullMoonOffset = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((fullMoonOffset + Math.floor(metonicYear / 11)) / 29);
  return getSundayOnOrBefore(toDayNumber(year, 3, 21) + fullMoonOffset - correction) + 7;
}

/** Summer time runs from 01:00 UTC on the last Sunday of March to 01:00 UTC on the last Sunday of October. */
function getParisOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const getTransitionMs = (month: number): number =>
    getSundayOnOrBefore(toDayNumber(year, month, 31)) * DAY_MS + HOUR_MS;
  return timeMs >= getTransitionMs(3) && timeMs < getTransitionMs(10) ? 2 * HOUR_MS : HOUR_MS;
}

export function getParisDayNumber(timeMs: number): number {
  return Math.floor((timeMs + getParisOffsetMs(timeMs)) / DAY_MS);
}

/** The instant at which Paris clocks show `hour`, which must be 3 or more to lie after a clock change. */
export function getParisTimeMs(dayNumber: number, hour: number): number {
  const wallClockMs = dayNumber * DAY_MS + hour * HOUR_MS;
  return wallClockMs - getParisOffsetMs(wallClockMs);
}

export function isSunday(dayNumber: number): boolean {
  return getSundayOnOrBefore(dayNumber) === dayNumber;
}

export function isPublicHoliday(dayNumber: number): boolean {
  const year = new Date(dayNumber * DAY_MS).getUTCFullYear();
  return (
    FIXED_HOLIDAYS.some(([month, day]) => toDayNumber(year, month, day) === dayNumber) ||
    EASTER_HOLIDAY_OFFSETS.includes(dayNumber - getEasterSunday(year))
  );
}
