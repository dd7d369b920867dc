/** A stretch of a line or of an arc, measured from its start. */
export interface Interval {
  startM: number;
  endM: number;
}

/** The length that two intervals share. A negative value is the gap between them. */
export function getOverlapM(left: Interval, right: Interval): number {
  return Math.min(left.endM, right.endM) - Math.max(left.startM, right.startM);
}

export function intersectsAny(intervals: readonly Interval[], interval: Interval): boolean {
  for (const candidate of intervals) {
    if (getOverlapM(candidate, interval) >= 0) return true;
  }
  return false;
}

export function getTotalLengthM(intervals: readonly Interval[]): number {
  return intervals.reduce((totalM, { startM, endM }) => totalM + endM - startM, 0);
}

/** Sorts the intervals and joins those at most `maxGapM` apart. A join keeps its first interval's other fields. */
export function mergeIntervals<Item extends Interval>(intervals: readonly Item[], maxGapM: number): Item[] {
  const mergedIntervals: Item[] = [];
  for (const interval of intervals.toSorted((left, right) => left.startM - right.startM)) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startM - previous.endM <= maxGapM) previous.endM = Math.max(previous.endM, interval.endM);
    else mergedIntervals.push({ ...interval });
  }
  return mergedIntervals;
}
