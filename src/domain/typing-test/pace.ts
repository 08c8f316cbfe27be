import { calculateWpm } from './metrics';

const INTERVAL_SEC = 5;

/** The number of correct characters at the end of each interval, up to the last edit. */
export type PaceLog = readonly number[];

export interface PaceSample {
  endSec: number;
  wpm: number;
}

export function recordPace(log: PaceLog, elapsedSec: number, correctChars: number): PaceLog {
  const intervalIndex = Math.floor(elapsedSec / INTERVAL_SEC);
  const earlierCounts = Array.from({ length: intervalIndex }, (_, index) => getCount(log, index));
  return [...earlierCounts, correctChars];
}

/** An interval after the last edit has the count of that edit. */
function getCount(log: PaceLog, intervalIndex: number): number {
  return log[Math.min(intervalIndex, log.length - 1)] ?? 0;
}

/** Returns the WPM of each interval. A remainder under half an interval joins the last one. */
export function getPaceSamples(log: PaceLog, elapsedSec: number): PaceSample[] {
  const intervalCount = Math.max(1, Math.round(elapsedSec / INTERVAL_SEC));
  return Array.from({ length: intervalCount }, (_, index) => {
    const isLast = index === intervalCount - 1;
    const startSec = index * INTERVAL_SEC;
    const endSec = isLast ? elapsedSec : startSec + INTERVAL_SEC;
    const endCount = getCount(log, isLast ? log.length : index);
    const addedChars = Math.max(0, endCount - getCount(log, index - 1));
    return { endSec, wpm: calculateWpm(addedChars, endSec - startSec) };
  });
}
