/** Receives one line for the operator at each step of a long operation. */
export type ProgressReporter = (message: string) => void;

const PERCENT_STEP = 10;

/** Turns the completed fraction of a step into one message for every 10%. */
export function createFractionReporter(
  stepName: string,
  reportProgress?: ProgressReporter,
): (fraction: number) => void {
  let reportedPercent = -1;
  return (fraction) => {
    const percent = Math.floor((100 * fraction) / PERCENT_STEP) * PERCENT_STEP;
    if (percent > reportedPercent) reportProgress?.(`${stepName}: ${percent}%`);
    reportedPercent = percent;
  };
}
