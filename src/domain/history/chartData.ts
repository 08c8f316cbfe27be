import type { TestResult } from '../typing-test/testResult';

const MAX_POINT_COUNT = 60;

export const AXIS_INTERVAL_COUNT = 3;
const AXIS_UNIT_WPM = 5;

export interface ResultPoint {
  /** The point's index in chronological order. */
  x: number;
  wpm: number;
  result: TestResult;
}

function findMedianResult(results: TestResult[]): TestResult {
  results.sort((first, second) => first.wpm - second.wpm);
  return results[Math.floor(results.length / 2)] as TestResult;
}

/**
 * Returns evenly spaced points, oldest first, for `results`, which is newest first. A history of
 * more than MAX_POINT_COUNT results is split into equal buckets, each plotted as its median result.
 */
export function selectResultPoints(results: readonly TestResult[]): ResultPoint[] {
  const oldestFirst = [...results].reverse();
  const bucketCount = Math.min(results.length, MAX_POINT_COUNT);
  const getBucketStart = (index: number): number =>
    Math.floor((index * results.length) / bucketCount);
  return Array.from({ length: bucketCount }, (_, x) => {
    const result = findMedianResult(oldestFirst.slice(getBucketStart(x), getBucketStart(x + 1)));
    return { x, wpm: result.wpm, result };
  });
}

/** Returns round grid values whose AXIS_INTERVAL_COUNT intervals contain all of `wpms`. */
export function createWpmAxis(wpms: readonly number[]): { minWpm: number; stepWpm: number } {
  const lowUnit = Math.floor(Math.min(...wpms) / AXIS_UNIT_WPM);
  const highUnit = Math.ceil(Math.max(...wpms) / AXIS_UNIT_WPM);
  const stepUnits = Math.max(1, Math.ceil((highUnit - lowUnit) / AXIS_INTERVAL_COUNT));
  const spareUnits = stepUnits * AXIS_INTERVAL_COUNT - (highUnit - lowUnit);
  const minUnit = Math.max(0, lowUnit - Math.ceil(spareUnits / 2));
  return { minWpm: minUnit * AXIS_UNIT_WPM, stepWpm: stepUnits * AXIS_UNIT_WPM };
}

/** `fraction` is 0 at the first of `points` and 1 at the last. */
export function findNearestPointIndex(points: readonly { x: number }[], fraction: number): number {
  const xValues = points.map(point => point.x);
  const minX = Math.min(...xValues);
  const targetX = minX + fraction * (Math.max(...xValues) - minX);
  const distances = xValues.map(x => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}
